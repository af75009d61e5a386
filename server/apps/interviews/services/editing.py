from copy import copy
from typing import Any
from uuid import UUID

from apps.accounts.models import RECRUITER_ROLES, User
from apps.candidates.models import Candidate, CandidateStatus
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes
from apps.interviews.errors import CandidateDeletedError, CandidateUnavailableError
from apps.interviews.models import UNCOUNTED_OUTCOMES, Interview
from apps.interviews.services.access import can_schedule_interview
from apps.interviews.services.notifications import notify_about_change, notify_about_creation
from apps.interviews.services.reminders import send_reminders
from apps.submissions.models import SubmissionStatus
from apps.submissions.services.status_links import (
    link_candidate_status,
    link_submission_status,
    recalculate_candidate_status,
)


def lock_candidate(candidate_id: UUID) -> Candidate | None:
    """Return the locked candidate, or None when deleted. A concurrent deletion is awaited."""
    candidates = Candidate.objects.select_for_update(no_key=True)
    return candidates.filter(pk=candidate_id, deleted_at=None).first()


def select_recruiter(actor: User, interview: Interview) -> User:
    if actor.role in RECRUITER_ROLES:
        return actor
    submission = interview.submission
    if submission and submission.user.active and not submission.user.is_support:
        return submission.user
    return interview.candidate.owner


def link_statuses(interview: Interview, candidate: Candidate, *, links_submission: bool) -> None:
    """Apply the saved outcome of `interview` to the locked `candidate` and to its submission."""
    linked_at = interview.updated_at
    if submission := interview.submission:
        submission.lock_and_reload()
        if submission.status == SubmissionStatus.PLACED:
            return
        if links_submission:
            link_submission_status(submission, SubmissionStatus.INTERVIEW, linked_at)
    if interview.is_open:
        link_candidate_status(candidate, CandidateStatus.INTERVIEWING, linked_at)
    else:
        recalculate_candidate_status(candidate, linked_at)


def create_interview(actor: User, fields: dict[str, Any]) -> Interview:
    interview = Interview(company_id=actor.company_id, **fields)
    candidate = lock_candidate(interview.candidate_id)
    if candidate is None or not can_schedule_interview(actor, interview):
        raise CandidateUnavailableError
    interview.candidate = candidate
    interview.user = select_recruiter(actor, interview)
    if actor.is_support:
        interview.support_user = actor
    interview.save()

    link_statuses(
        interview, candidate, links_submission=interview.outcome not in UNCOUNTED_OUTCOMES
    )
    reminder_count = send_reminders(Interview.objects.filter(pk=interview.pk))
    if reminder_count == 0:
        notify_about_creation(actor, interview)
    publish_change(actor.company_id, ["interviews"])
    if interview.support_user_id:
        publish_access_change(interview, [interview.support_user_id])
    return interview


def update_interview(actor: User, interview: Interview, changes: dict[str, Any]) -> None:
    previous = copy(interview)
    save_changes(interview, changes)
    if interview.outcome != previous.outcome:
        if candidate := lock_candidate(interview.candidate_id):
            link_statuses(interview, candidate, links_submission=interview.is_open)
        elif interview.is_open:
            raise CandidateDeletedError

    notify_about_change(actor, previous, interview)
    send_reminders(Interview.objects.filter(pk=interview.pk))
    publish_change(actor.company_id, ["interviews"])
    if changed_users := interview.participants ^ previous.participants:
        publish_access_change(interview, [user.id for user in changed_users])


def publish_access_change(interview: Interview, support_user_ids: list[UUID]) -> None:
    """A support person sees the candidate and submissions of the interviews that they support."""
    publish_change(interview.company_id, ["candidates", "submissions"], support_user_ids)
