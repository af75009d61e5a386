from typing import Any

from django.db.models import BooleanField, IntegerField
from django.db.models.expressions import RawSQL

from apps.accounts.models import User
from apps.candidates.models import Candidate, CandidateStatus
from apps.requirements.models import Requirement

MAX_MATCH_COUNT = 20
# Cheaper than the count, which then runs only for the candidates that match.
HAS_SHARED_SKILL_SQL = "lower(skills::text)::text[] && %s::text[]"
SHARED_SKILL_COUNT_SQL = "SELECT count(*) FROM unnest(skills) AS tag WHERE lower(tag) = ANY(%s)"


def list_matches(user: User, requirement: Requirement) -> list[dict[str, Any]]:
    """Return the marketable candidates of `user` that share a skill, most shared skills first."""
    skill_keys = [skill.lower() for skill in requirement.skills]
    shared_skill_count = RawSQL(SHARED_SKILL_COUNT_SQL, [skill_keys], IntegerField())
    candidates = (
        Candidate.objects.filter_visible_rows(user)
        .exclude(status__in=[CandidateStatus.PLACED, CandidateStatus.INACTIVE])
        .filter(RawSQL(HAS_SHARED_SKILL_SQL, [skill_keys], BooleanField()))
        .order_by(shared_skill_count.desc(), "full_name", "id")
    )
    submitted_ids = set(
        requirement.submissions.exclude(status="withdrawn").values_list("candidate_id", flat=True)
    )
    return [
        {
            "candidate": candidate,
            "shared_skills": [skill for skill in candidate.skills if skill.lower() in skill_keys],
            "is_submitted": candidate.id in submitted_ids,
        }
        for candidate in candidates[:MAX_MATCH_COUNT]
    ]
