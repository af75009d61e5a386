from typing import Any

from apps.accounts.models import User
from apps.candidates.models import Candidate, CandidateStatus
from apps.core.after_commit import publish_change
from apps.core.writes import omit_superseded_status, save_changes
from apps.submissions.models import OPEN_SUBMISSION_STATUSES, Submission, SubmissionStatus
from apps.submissions.services.duplicates import (
    MATCHED_FIELD_NAMES,
    mark_duplicates,
    recalculate_duplicates,
)
from apps.submissions.services.placements import delete_placement, save_placement
from apps.submissions.services.status_links import (
    link_candidate_status,
    recalculate_candidate_status,
)


def build_submission(user: User, fields: dict[str, Any]) -> Submission:
    """Return an unsaved submission of `user` for the validated `fields`."""
    return Submission(company_id=user.company_id, **{"user": user, **fields})


def create_submission(actor: User, fields: dict[str, Any]) -> Submission:
    placement_dates = fields.pop("placement", {})
    submission = build_submission(actor, fields)
    candidate = submission.candidate
    candidate.lock_and_reload()
    mark_duplicates([submission])
    submission.save(force_insert=True)

    if submission.status == SubmissionStatus.PLACED:
        save_placement(submission, placement_dates)
        link_candidate_status(candidate, CandidateStatus.PLACED, submission.updated_at)
    elif submission.status not in OPEN_SUBMISSION_STATUSES:
        recalculate_candidate_status(candidate, submission.updated_at)
    elif candidate.status != CandidateStatus.PLACED:
        link_candidate_status(candidate, CandidateStatus.SUBMITTED, submission.updated_at)

    topics = ["submissions", "requirements"] if submission.requirement_id else ["submissions"]
    publish_change(actor.company_id, topics)
    return submission


def update_submission(
    submission: Submission, candidate: Candidate, changes: dict[str, Any]
) -> None:
    """Apply `changes` to `submission`. The caller has locked `candidate`, then `submission`."""
    changes = omit_superseded_status(submission, changes)
    placement_dates = changes.pop("placement", {})
    previous_status = submission.status
    is_status_changed = changes.get("status", previous_status) != previous_status
    if is_status_changed:
        changes["status_linked_at"] = None
    save_changes(submission, changes)

    is_placed = submission.status == SubmissionStatus.PLACED
    if is_placed:
        save_placement(submission, placement_dates)
    elif previous_status == SubmissionStatus.PLACED:
        delete_placement(submission)

    if is_status_changed and is_placed:
        link_candidate_status(candidate, CandidateStatus.PLACED, submission.updated_at)
    elif is_status_changed:
        recalculate_candidate_status(candidate, submission.updated_at)

    if not changes.keys().isdisjoint(MATCHED_FIELD_NAMES):
        recalculate_duplicates(candidate)
    topics = ["submissions", "requirements"] if "requirement" in changes else ["submissions"]
    publish_change(submission.company_id, topics)
