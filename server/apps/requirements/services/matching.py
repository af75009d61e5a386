from typing import Any

from django.db.models import IntegerField
from django.db.models.functions import Cast

from apps.accounts.models import User
from apps.candidates.models import Candidate, CandidateStatus
from apps.candidates.search import build_skill_condition
from apps.requirements.models import Requirement

MAX_MATCH_COUNT = 20
MARKETABLE_STATUSES = set(CandidateStatus) - {CandidateStatus.PLACED, CandidateStatus.INACTIVE}


def list_matches(user: User, requirement: Requirement) -> list[dict[str, Any]]:
    """Return the marketable candidates of `user` that share a skill, most shared skills first."""
    skill_keys = [skill.lower() for skill in requirement.skills]
    shared_skill_count = sum(
        Cast(build_skill_condition(skill), IntegerField()) for skill in requirement.skills
    )
    candidates = (
        Candidate.objects.filter_visible_rows(user)
        .alias(shared_skill_count=shared_skill_count)
        .filter(status__in=MARKETABLE_STATUSES, shared_skill_count__gt=0)
        .order_by("-shared_skill_count", "full_name", "id")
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
