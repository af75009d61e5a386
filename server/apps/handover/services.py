from typing import Any

from rest_framework.exceptions import ValidationError

from apps.accounts.models import Role, User
from apps.accounts.services.users import (
    filter_other_admins,
    lock_user,
    update_user,
    validate_user_changes,
)
from apps.handover.open_work import transfer_open_work


def validate_successor(user: User, successor: User) -> None:
    # The row was read before the company lock, and a concurrent request may have changed it.
    successor.refresh_from_db()
    if successor == user or not successor.active or successor.is_support != user.is_support:
        role_name = "Support Specialist" if user.is_support else "recruiter"
        raise ValidationError({"successorId": f"Choose another active {role_name}."})


def get_default_successor(actor: User, user: User) -> User | None:
    """Support work is left unassigned. Recruiting work needs an owner, so an admin takes it."""
    if user.is_support:
        return None
    return actor if actor != user else filter_other_admins(user).earliest("created_at")


def update_user_with_handover(
    actor: User, user: User, changes: dict[str, Any], successor: User | None
) -> None:
    """Apply `changes`, and give `successor` the open work that `user` can no longer hold.

    Without `successor`, a deactivated user keeps the work until an admin hands it over.
    """
    lock_user(user)
    validate_user_changes(user, changes)
    will_be_active = changes.get("active", user.active)
    changes_work_kind = (changes.get("role", user.role) == Role.SUPPORT) != user.is_support
    if successor and (changes_work_kind or not will_be_active):
        validate_successor(user, successor)
        transfer_open_work(actor, user, successor)
    elif changes_work_kind:
        transfer_open_work(actor, user, get_default_successor(actor, user))
    update_user(actor, user, changes)
