from django.db.models import F, Func, Q, QuerySet, TextField, Value
from django.db.models.functions import Concat
from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.candidates.models import CandidateStatus, Visa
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
