"""Status changes that follow from a write to another record.

`linked_at` is the updated_at of that write. A link never advances the linked row's updated_at.
To avoid deadlocks, a transaction locks the candidate before any of the candidate's submissions.
"""

from datetime import date, datetime

from django.db.models import Q

from apps.candidates.models import Candidate, CandidateStatus
from apps.companies.periods import get_company_date
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes
from apps.submissions.models import OPEN_SUBMISSION_STATUSES, Submission, SubmissionStatus

PRESERVED_MANUAL_STATUSES = (CandidateStatus.INACTIVE, CandidateStatus.PLACED)


def derive_bench_since(candidate: Candidate) -> date | None:
    """Return the later of bench_since and the end of the candidate's last finished placement."""
    placements = candidate.placements.filter(end_date__lte=get_company_date(candidate.company))
    dates = [candidate.bench_since, *placements.values_list("end_date", flat=True)]
    return max(filter(None, dates), default=None)


def link_candidate_status(candidate: Candidate, status: str, linked_at: datetime) -> None:
    """Set the status of the locked `candidate`."""
    if status == candidate.status == CandidateStatus.SUBMITTED:
        # No tracked field changes, and update() writes no history row.
        Candidate.objects.filter(pk=candidate.pk).update(status_linked_at=linked_at)
        candidate.status_linked_at = linked_at
        return
    changes: dict[str, object] = {"status": status, "status_linked_at": linked_at}
    if candidate.status == CandidateStatus.PLACED or status == CandidateStatus.ON_BENCH:
        changes["bench_since"] = derive_bench_since(candidate)
    save_changes(candidate, changes)
    publish_change(candidate.company_id, ["candidates"])


def link_submission_status(
    submission: Submission, status: SubmissionStatus, linked_at: datetime
) -> None:
    """Set the status of the locked `submission`, which must not be placed."""
    save_changes(submission, {"status": status, "status_linked_at": linked_at})
    publish_change(submission.company_id, ["submissions"])


def derive_candidate_status(candidate: Candidate) -> str:
    today = get_company_date(candidate.company)
    if candidate.placements.filter(Q(end_date=None) | Q(end_date__gt=today)).exists():
        return CandidateStatus.PLACED
    if candidate.interviews.filter(outcome="scheduled").exists():
        return CandidateStatus.INTERVIEWING
    if candidate.submissions.filter(status__in=OPEN_SUBMISSION_STATUSES).exists():
        return CandidateStatus.SUBMITTED
    return candidate.bench_status


def recalculate_candidate_status(candidate: Candidate, linked_at: datetime) -> None:
    """Derive the status of the locked `candidate` from their stored records."""
    if candidate.status_linked_at is None and candidate.status in PRESERVED_MANUAL_STATUSES:
        return
    status = derive_candidate_status(candidate)
    if status != candidate.status:
        link_candidate_status(candidate, status, linked_at)
