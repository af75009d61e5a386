"""The work that a user holds, and its transfer to a successor. updated_at is left unchanged."""

from django.db.models import Q, QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.candidates.services.assignments import assign_candidates
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes
from apps.interviews.models import Interview
from apps.interviews.services.notifications import notify_about_interview
from apps.requirements.models import Requirement, RequirementStatus
from apps.requirements.services.editing import set_assignees


def filter_candidates(user: User) -> QuerySet[Candidate]:
    candidates = user.supported_candidates if user.is_support else user.candidates
    return candidates.filter(deleted_at=None)


def filter_interviews(user: User) -> QuerySet[Interview]:
    # An interview that has started stays with `user`, because it has earned them points.
    interviews = Interview.objects.filter_open().filter(starts_at__gte=timezone.now())
    return interviews.filter(support_user=user) if user.is_support else interviews.filter(user=user)


def filter_requirements(user: User) -> QuerySet[Requirement]:
    """Select unfinished requirements that `user` is assigned to, or created and works on alone."""
    assigned_ids = user.requirement_assignments.values("requirement_id")
    unassigned_ids = user.created_requirements.filter(assignments=None).values("id")
    return Requirement.objects.filter(
        Q(id__in=assigned_ids) | Q(id__in=unassigned_ids),
        status__in=[RequirementStatus.OPEN, RequirementStatus.ON_HOLD],
    )


def count_open_work(user: User) -> dict[str, int]:
    return {
        "candidate_count": filter_candidates(user).count(),
        "interview_count": filter_interviews(user).count(),
        "requirement_count": filter_requirements(user).count(),
    }


def lock_rows(rows: QuerySet) -> list:
    # Lock in id order, so that two overlapping batches cannot deadlock.
    return list(rows.select_for_update(of=["self"], no_key=True).order_by("id"))


def transfer_interviews(actor: User, user: User, successor: User | None) -> None:
    field_name = "support_user" if user.is_support else "user"
    for interview in lock_rows(filter_interviews(user).select_related("candidate")):
        save_changes(interview, {field_name: successor})
        if successor and successor != actor:
            notify_about_interview([successor], interview, "Interview handed over to you")


def transfer_requirements(actor: User, user: User, successor: User) -> None:
    for requirement in lock_rows(filter_requirements(user)):
        assignees = set(User.objects.filter(requirement_assignments__requirement=requirement))
        set_assignees(actor, requirement, list(assignees - {user} | {successor}))


def transfer_open_work(actor: User, user: User, successor: User | None) -> None:
    """Move the work of user.role to `successor`. Only support work can be left with no one."""
    if user.is_support:
        for candidate in lock_rows(filter_candidates(user)):
            save_changes(candidate, {"support_user": successor})
    elif successor:
        assign_candidates(actor, lock_rows(filter_candidates(user)), successor)
        transfer_requirements(actor, user, successor)
    transfer_interviews(actor, user, successor)
    publish_change(user.company_id, ["candidates", "submissions", "interviews", "requirements"])
