from datetime import date
from typing import Any

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.companies.periods import get_company_date, get_period_bounds
from apps.core.fields import validate_year
from apps.core.filters import ApiFilterSet, ChoiceListFilter, VisibleRowFilter
from apps.core.models import MAX_TEXT_LENGTH
from apps.requirements.models import Requirement
from apps.submissions.models import PlacementQuerySet, SubmissionQuerySet, SubmissionStatus
from apps.submissions.services.names import NameColumn, list_matching_names

FILTERS_AVAILABLE_TO_SUPPORT = {"candidateId", "vendor", "vendorName", "client"}


class CompanyDateFilter(filters.DateFilter):
    """Bounds an instant by an inclusive date in company time. `lookup_expr` is gte or lt."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validators=[validate_year], **kwargs)

    def filter(self, queryset: QuerySet, day: date | None) -> QuerySet:
        if day is None:
            return queryset
        period = get_period_bounds(self.parent.request.user.company, "day", day)
        bound = period.starts_at if self.lookup_expr == "gte" else period.ends_at
        return super().filter(queryset, bound)


class SupportRestrictedFilterSet(ApiFilterSet):
    """Ignores the filters that would reveal a hidden field to a Support Specialist."""

    user_id = VisibleRowFilter(User)
    candidate_id = VisibleRowFilter(Candidate)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.request.user.is_support:
            for name in self.filters.keys() - FILTERS_AVAILABLE_TO_SUPPORT:
                del self.filters[name]


class SubmissionFilterSet(SupportRestrictedFilterSet):
    date_from = CompanyDateFilter(field_name="submitted_at", lookup_expr="gte")
    date_to = CompanyDateFilter(field_name="submitted_at", lookup_expr="lt")
    requirement_id = VisibleRowFilter(Requirement)
    vendor = filters.CharFilter(
        method="filter_by_vendor", max_length=MAX_TEXT_LENGTH, help_text="Any part of vendorName."
    )
    vendor_name = filters.CharFilter(method="filter_by_whole_name", max_length=MAX_TEXT_LENGTH)
    client = filters.CharFilter(method="filter_by_whole_name", max_length=MAX_TEXT_LENGTH)
    status = ChoiceListFilter(choices=SubmissionStatus.choices)
    is_quiet = filters.BooleanFilter(method="filter_quiet")

    def filter_by_vendor(self, submissions: QuerySet, name: str, text: str) -> QuerySet:
        # Only an admin sees too many rows to compare each with `text`.
        if self.request.user.is_admin:
            return submissions.filter(vendor_name__in=list_matching_names("vendor_name", text))
        return submissions.filter(vendor_name__icontains=text)

    def filter_by_whole_name(
        self, submissions: QuerySet, column: NameColumn, text: str
    ) -> QuerySet:
        names = [name for name in list_matching_names(column, text) if name.lower() == text.lower()]
        return submissions.filter(**{f"{column}__in": names})

    def filter_quiet(self, submissions: SubmissionQuerySet, name: str, is_quiet: bool) -> QuerySet:
        if not is_quiet:
            return submissions
        return submissions.filter_editable_rows(self.request.user).filter_quiet()


class PlacementFilterSet(SupportRestrictedFilterSet):
    date_from = CompanyDateFilter(field_name="created_at", lookup_expr="gte")
    date_to = CompanyDateFilter(field_name="created_at", lookup_expr="lt")
    ends_soon = filters.BooleanFilter(method="filter_ending_soon")

    def filter_ending_soon(
        self, placements: PlacementQuerySet, name: str, ends_soon: bool
    ) -> QuerySet:
        today = get_company_date(self.request.user.company)
        return placements.filter_ending_soon(today) if ends_soon else placements
