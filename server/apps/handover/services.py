from typing import Any

from rest_framework.exceptions import ValidationError

from apps.accounts.models import Role, User
from apps.accounts.services.users import (
    filter_other_admins,
    lock_company_and_user,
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


def update_user_with_handover(actor: User, user: User, fields: dict[str, Any]) -> None:
    """Apply `fields`, and give fields["successor"] the open work that `user` can no longer hold.

    A successor of None unassigns support work. Otherwise, without a successor, a deactivated user
    keeps the work until an admin hands it over.
    """
    changes = {name: value for name, value in fields.items() if name != "successor"}
    lock_company_and_user(user)
    validate_user_changes(user, changes)
    changes_work_kind = (changes.get("role", user.role) == Role.SUPPORT) != user.is_support
    if changes_work_kind or not changes.get("active", user.active):
        if successor := fields.get("successor"):
            validate_successor(user, successor)
            transfer_open_work(actor, user, successor)
        elif changes_work_kind or (user.is_support and "successor" in fields):
            transfer_open_work(actor, user, get_default_successor(actor, user))
    update_user(actor, user, changes)
