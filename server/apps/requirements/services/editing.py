from typing import Any

from apps.accounts.models import User
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes
from apps.notifications.models import NotificationKind
from apps.notifications.services import notify_users
from apps.requirements.models import Requirement, RequirementAssignment


def set_assignees(actor: User, requirement: Requirement, assignees: list[User]) -> None:
    """Replace the assignees of the locked `requirement`, and notify the added ones."""
    assignments = RequirementAssignment.objects.filter(requirement=requirement)
    assignments.exclude(user__in=assignees).delete()
    kept_user_ids = set(assignments.values_list("user_id", flat=True))
    added_users = [user for user in assignees if user.id not in kept_user_ids]
    RequirementAssignment.objects.bulk_create(
        RequirementAssignment(company_id=actor.company_id, requirement=requirement, user=user)
        for user in added_users
    )
    notify_users(
        [user for user in added_users if user != actor],
        kind=NotificationKind.ASSIGNMENT,
        title="New requirement",
        body=f"{actor.full_name} assigned {requirement.job_title} at {requirement.client} to you",
        target_type="requirement",
        target_id=requirement.id,
    )


def create_requirement(actor: User, fields: dict[str, Any]) -> Requirement:
    assignees = fields.pop("assignees", [])
    requirement = Requirement.objects.create(
        company_id=actor.company_id, created_by=actor, **fields
    )
    set_assignees(actor, requirement, assignees)
    publish_change(actor.company_id, ["requirements"])
    return requirement


def update_requirement(actor: User, requirement: Requirement, changes: dict[str, Any]) -> None:
    assignees = changes.pop("assignees", None)
    save_changes(requirement, changes)
    if assignees is not None:
        set_assignees(actor, requirement, assignees)
    publish_change(actor.company_id, ["requirements"])
