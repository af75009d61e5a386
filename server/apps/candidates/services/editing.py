from typing import Any

from django.utils import timezone

from apps.accounts.models import User
from apps.candidates.errors import OpenInterviewsError
from apps.candidates.models import BENCH_STATUSES, Candidate, CandidateStatus
from apps.candidates.services.assignments import assign_candidates
from apps.companies.periods import get_company_date
from apps.core.after_commit import publish_change
from apps.core.writes import omit_superseded_status, save_changes


def get_manual_status_fields(actor: User, fields: dict[str, Any]) -> dict[str, Any]:
    """Return the fields that follow from `actor` setting fields["status"]."""
    status = fields["status"]
    status_fields: dict[str, Any] = {"status_linked_at": None}
    if status in BENCH_STATUSES:
        status_fields["bench_status"] = status
    if status == CandidateStatus.ON_BENCH and not fields.get("bench_since"):
        status_fields["bench_since"] = get_company_date(actor.company)
    return status_fields


def build_candidate(actor: User, fields: dict[str, Any]) -> Candidate:
    """Return an unsaved candidate for the validated `fields`."""
    fields = {"owner": actor, "status": CandidateStatus.AVAILABLE, **fields}
    fields.update(get_manual_status_fields(actor, fields))
    return Candidate(company_id=actor.company_id, **fields)


def create_candidate(actor: User, fields: dict[str, Any]) -> Candidate:
    candidate = build_candidate(actor, {**fields, "owner": actor})
    candidate.save()
    if "owner" in fields:
        assign_candidates(actor, [candidate], fields["owner"])
    publish_change(actor.company_id, ["candidates"])
    return candidate


def update_candidate(actor: User, candidate: Candidate, changes: dict[str, Any]) -> None:
    changes = omit_superseded_status(candidate, changes)
    if "owner" in changes:
        assign_candidates(actor, [candidate], changes.pop("owner"))
        # A reassignment alone does not advance updated_at.
        if list(changes) == ["updated_at"]:
            return
    if changes.get("status", candidate.status) != candidate.status:
        if candidate.status in (CandidateStatus.PLACED, CandidateStatus.INACTIVE):
            # The stored bench_since belongs to a bench period that has ended.
            changes.setdefault("bench_since", None)
        fields = {"bench_since": candidate.bench_since, **changes}
        changes.update(get_manual_status_fields(actor, fields))
    save_changes(candidate, changes)
    publish_change(actor.company_id, ["candidates"])


def delete_candidate(candidate: Candidate) -> None:
    # Write first: the row lock keeps an interview from being scheduled after the check.
    save_changes(candidate, {"deleted_at": timezone.now()})
    if candidate.interviews.filter(outcome="scheduled").exists():
        raise OpenInterviewsError
    publish_change(candidate.company_id, ["candidates"])
