from collections import Counter

from django.db.models import QuerySet

from apps.candidates.models import Candidate

SAMPLE_CANDIDATE_COUNT = 1000
MAX_SUGGESTION_COUNT = 200


def list_common_skills(candidates: QuerySet[Candidate]) -> list[str]:
    """Return the tags of the newest `candidates`, most frequent first, one spelling a tag."""
    newest_candidates = candidates.order_by("-created_at")[:SAMPLE_CANDIDATE_COUNT]
    skills = [
        skill for tags in newest_candidates.values_list("skills", flat=True) for skill in tags
    ]
    spelling_by_key = {skill.casefold(): skill for skill in skills}
    key_counts = Counter(skill.casefold() for skill in skills)
    return [spelling_by_key[key] for key, _ in key_counts.most_common(MAX_SUGGESTION_COUNT)]
