from typing import Any

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.companies.periods import get_company_date
from apps.interviews.models import Interview
from apps.requirements.models import Requirement
from apps.submissions.models import Placement, Submission

MAX_ATTENTION_COUNT = 100


def get_attention_home(user: User) -> dict[str, int]:
    """Count what each filtered list would show `user`, up to MAX_ATTENTION_COUNT."""
    if user.is_support:
        return {}
    today = get_company_date(user.company)
    interviews = Interview.objects.filter_editable_rows(user)
    submissions = Submission.objects.filter_editable_rows(user)
    requirements = Requirement.objects.filter_visible_rows(user)
    candidates = Candidate.objects.filter_visible_rows(user)
    placements = Placement.objects.filter_visible_rows(user)
    rows_by_field: dict[str, Any] = {
        "missing_outcome_count": interviews.filter_needing_outcome(),
        "quiet_submission_count": submissions.filter_quiet(),
        "unsubmitted_requirement_count": requirements.filter_without_submissions(),
        "idle_candidate_count": candidates.filter_idle(),
        "expiring_visa_count": candidates.filter_visa_expiring(today),
        "ending_placement_count": placements.filter_ending_soon(today),
    }
    return {
        field_name: rows[:MAX_ATTENTION_COUNT].count() for field_name, rows in rows_by_field.items()
    }
