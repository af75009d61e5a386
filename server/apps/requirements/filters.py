from django.db.models import QuerySet
from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.candidates.filters import SearchTextFilter
from apps.core.filters import ApiFilterSet, ChoiceListFilter, VisibleRowFilter
from apps.core.models import MAX_TEXT_LENGTH
from apps.requirements.models import RequirementQuerySet, RequirementStatus


class RequirementFilterSet(ApiFilterSet):
    search = SearchTextFilter(max_length=MAX_TEXT_LENGTH)
    status = ChoiceListFilter(choices=RequirementStatus.choices)
    assignee_id = VisibleRowFilter(User, field_name="assignments__user_id")
    has_no_submissions = filters.BooleanFilter(method="filter_without_submissions")

    def filter_without_submissions(
        self, requirements: RequirementQuerySet, name: str, has_no_submissions: bool
    ) -> QuerySet:
        return requirements.filter_without_submissions() if has_no_submissions else requirements
