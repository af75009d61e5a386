from django.db.models import QuerySet
from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.candidates.models import CandidateQuerySet, CandidateStatus, Visa
from apps.candidates.search import build_skill_condition, build_text_condition
from apps.companies.periods import get_company_date
from apps.core.filters import ApiFilterSet, ChoiceListFilter, VisibleRowFilter
from apps.core.models import MAX_TEXT_LENGTH


class SearchTextFilter(filters.CharFilter):
    """Requires each word of the value in the row's search_text."""

    def filter(self, queryset: QuerySet, search: str) -> QuerySet:
        return queryset.filter(*map(build_text_condition, search.split()))


class CandidateFilterSet(ApiFilterSet):
    search = SearchTextFilter(max_length=MAX_TEXT_LENGTH)
    skill = filters.CharFilter(method="filter_by_skill", max_length=MAX_TEXT_LENGTH)
    status = ChoiceListFilter(choices=CandidateStatus.choices)
    visa = ChoiceListFilter(choices=Visa.choices)
    owner_id = VisibleRowFilter(User)
    is_idle = filters.BooleanFilter(method="filter_idle")
    visa_expires_soon = filters.BooleanFilter(method="filter_visa_expiring")

    def filter_idle(self, candidates: CandidateQuerySet, name: str, is_enabled: bool) -> QuerySet:
        return candidates.filter_idle() if is_enabled else candidates

    def filter_visa_expiring(
        self, candidates: CandidateQuerySet, name: str, is_enabled: bool
    ) -> QuerySet:
        today = get_company_date(self.request.user.company)
        return candidates.filter_visa_expiring(today) if is_enabled else candidates

    def filter_by_skill(self, candidates: QuerySet, name: str, skill: str) -> QuerySet:
        return candidates.filter(build_skill_condition(skill))
