from django.db.models import F, Func, Q, QuerySet, TextField, Value
from django.db.models.functions import Concat
from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.candidates.models import CandidateQuerySet, CandidateStatus, Visa
from apps.companies.periods import get_company_date
from apps.core.filters import ApiFilterSet, VisibleRowFilter
from apps.core.models import MAX_TEXT_LENGTH

# Every tag between two newlines. A tag never contains one.
NEWLINE = Value("\n")
SKILL_LINES = Concat(
    NEWLINE,
    Func(F("skills"), NEWLINE, function="array_to_string", output_field=TextField()),
    NEWLINE,
    output_field=TextField(),
)


class SkillSearchFilter(filters.CharFilter):
    """Requires each word of the value in the row's skills or in one of `text_field_names`."""

    def __init__(self, text_field_names: list[str]) -> None:
        super().__init__(max_length=MAX_TEXT_LENGTH)
        self.text_field_names = text_field_names

    def filter(self, queryset: QuerySet, search: str) -> QuerySet:
        for term in search.split():
            condition = Q(skill_lines__icontains=term)
            for field_name in self.text_field_names:
                condition |= Q(**{f"{field_name}__icontains": term})
            queryset = queryset.alias(skill_lines=SKILL_LINES).filter(condition)
        return queryset


class CandidateFilterSet(ApiFilterSet):
    search = SkillSearchFilter(["full_name", "job_title", "location"])
    skill = filters.CharFilter(method="filter_by_skill", max_length=MAX_TEXT_LENGTH)
    status = filters.MultipleChoiceFilter(choices=CandidateStatus.choices, distinct=False)
    visa = filters.MultipleChoiceFilter(choices=Visa.choices, distinct=False)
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
        candidates = candidates.alias(skill_lines=SKILL_LINES)
        return candidates.filter(skill_lines__icontains=f"\n{skill}\n")
