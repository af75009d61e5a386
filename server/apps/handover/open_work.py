"""The work that a user holds, and its transfer to a successor. updated_at is left unchanged."""

from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.candidates.services.assignments import assign_candidates
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes
from apps.interviews.models import Interview, InterviewOutcome
from apps.notifications.models import NotificationKind
from apps.notifications.services import notify_users


def filter_candidates(user: User) -> QuerySet[Candidate]:
    candidates = user.supported_candidates if user.is_support else user.candidates
    return candidates.filter(deleted_at=None)


def filter_interviews(user: User) -> QuerySet[Interview]:
    # An interview that has started stays with `user`, because it has earned them points.
    interviews = user.supported_interviews if user.is_support else user.interviews
    return interviews.filter(outcome=InterviewOutcome.SCHEDULED, starts_at__gte=timezone.now())


def count_open_work(user: User) -> dict[str, int]:
    return {
        "candidate_count": filter_candidates(user).count(),
        "interview_count": filter_interviews(user).count(),
    }


def transfer_candidates(actor: User, user: User, successor: User | None) -> None:
    candidates = list(filter_candidates(user).select_for_update(no_key=True).order_by("id"))
    if user.is_support:
        for candidate in candidates:
            save_changes(candidate, {"support_user": successor})
    elif successor:
        assign_candidates(actor, candidates, successor)


def transfer_interviews(actor: User, user: User, successor: User | None) -> None:
    field_name = "support_user" if user.is_support else "user"
    interviews = filter_interviews(user).select_related("candidate")
    for interview in interviews.select_for_update(of=["self"], no_key=True).order_by("id"):
        save_changes(interview, {field_name: successor})
        if successor and successor != actor:
            notify_users(
                [successor],
                kind=NotificationKind.INTERVIEW,
                title="Interview handed over to you",
                body=f"{interview.candidate.full_name} with {interview.client}",
                target_type="interview",
                target_id=interview.id,
            )


def transfer_open_work(actor: User, user: User, successor: User | None) -> None:
    """Move the work of user.role to `successor`. Only support work can be left with no one."""
    transfer_candidates(actor, user, successor)
    transfer_interviews(actor, user, successor)
    publish_change(user.company_id, ["candidates", "submissions", "interviews", "requirements"])
