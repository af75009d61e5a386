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


class CandidateFilterSet(ApiFilterSet):
    search = filters.CharFilter(method="filter_by_search", max_length=MAX_TEXT_LENGTH)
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

    def filter_by_search(self, candidates: QuerySet, name: str, search: str) -> QuerySet:
        candidates = candidates.alias(skill_lines=SKILL_LINES)
        for term in search.split():
            candidates = candidates.filter(
                Q(full_name__icontains=term)
                | Q(skill_lines__icontains=term)
                | Q(location__icontains=term)
                | Q(job_title__icontains=term)
            )
        return candidates

    def filter_by_skill(self, candidates: QuerySet, name: str, skill: str) -> QuerySet:
        candidates = candidates.alias(skill_lines=SKILL_LINES)
        return candidates.filter(skill_lines__icontains=f"\n{skill}\n")
