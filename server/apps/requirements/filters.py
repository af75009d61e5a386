from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.candidates.filters import SKILL_LINES
from apps.core.filters import ApiFilterSet, VisibleRowFilter
from apps.core.models import MAX_TEXT_LENGTH
from apps.requirements.models import RequirementQuerySet, RequirementStatus


class RequirementFilterSet(ApiFilterSet):
    search = filters.CharFilter(method="filter_by_search", max_length=MAX_TEXT_LENGTH)
    status = filters.MultipleChoiceFilter(choices=RequirementStatus.choices, distinct=False)
    assignee_id = VisibleRowFilter(User, field_name="assignments__user_id")
    has_no_submissions = filters.BooleanFilter(method="filter_without_submissions")

    def filter_by_search(self, requirements: QuerySet, name: str, search: str) -> QuerySet:
        requirements = requirements.alias(skill_lines=SKILL_LINES)
        for term in search.split():
            requirements = requirements.filter(
                Q(job_title__icontains=term)
                | Q(client__icontains=term)
                | Q(vendor_name__icontains=term)
                | Q(job_location__icontains=term)
                | Q(skill_lines__icontains=term)
            )
        return requirements

    def filter_without_submissions(
        self, requirements: RequirementQuerySet, name: str, has_no_submissions: bool
    ) -> QuerySet:
        return requirements.filter_without_submissions() if has_no_submissions else requirements
