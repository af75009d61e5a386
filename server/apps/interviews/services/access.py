from uuid import UUID

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.interviews.models import Interview


def is_candidate_visible(user: User, candidate_id: UUID) -> bool:
    return Candidate.objects.filter_visible_rows(user).filter(pk=candidate_id).exists()


def has_own_records(user: User, candidate_id: UUID) -> bool:
    """Return whether `user` is the recruiter of a submission or interview of `candidate_id`."""
    return not user.is_support and (
        user.submissions.filter(candidate_id=candidate_id).exists()
        or user.interviews.filter(candidate_id=candidate_id).exists()
    )


def can_schedule_interview(user: User, interview: Interview) -> bool:
    """After a reassignment, the earlier recruiter may only continue what they started."""
    if is_candidate_visible(user, interview.candidate_id):
        return True
    if user.is_support:
        return False
    if interview.submission:
        return interview.submission.user_id == user.id
    return user.interviews.filter(
        candidate_id=interview.candidate_id, client__iexact=interview.client
    ).exists()
