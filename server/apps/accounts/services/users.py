from typing import Any

from apps.accounts.errors import LastAdminError
from apps.accounts.models import Role, User, UserQuerySet
from apps.accounts.schedules import archive_schedules
from apps.accounts.services.invites import send_invite, validate_new_email
from apps.accounts.services.sign_in import validate_email_domain
from apps.accounts.services.targets import build_target_fields
from apps.accounts.sessions import end_sessions
from apps.companies.services import lock_company
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes


def lock_company_and_user(user: User) -> None:
    """Lock the company and then `user`, and reload both."""
    company = lock_company(user.company_id)
    user.lock_and_reload()
    user.company = company


def filter_other_admins(user: User) -> UserQuerySet:
    """Return the admins except `user` who can sign in."""
    return User.objects.filter_can_sign_in().filter(role=Role.ADMIN).exclude(pk=user.pk)


def validate_user_changes(user: User, changes: dict[str, Any]) -> None:
    will_be_active = changes.get("active", user.active)
    will_be_admin = will_be_active and changes.get("role", user.role) == Role.ADMIN
    loses_admin_access = user.active and user.is_admin and not will_be_admin
    if loses_admin_access and not filter_other_admins(user).exists():
        raise LastAdminError
    if changes.get("email", user.email) != user.email:
        validate_new_email(user.company, changes["email"])
    elif will_be_active and not user.active:
        validate_email_domain(user.company, user.email)


def build_target_changes(user: User, changes: dict[str, Any]) -> dict[str, Any]:
    role = changes.get("role", user.role)
    if "weekly_submission_target" in changes:
        return build_target_fields(user.company, role, changes["weekly_submission_target"])
    if role != user.role and not user.has_custom_target:
        return build_target_fields(user.company, role, custom_target=None)
    return {}


def update_user(actor: User, user: User, changes: dict[str, Any]) -> None:
    """Apply `changes`. Call lock_company_and_user and validate_user_changes first."""
    previous_login = (user.email, user.active)
    if "office" in changes or "active" in changes:
        archive_schedules([user])
    save_changes(user, {**changes, **build_target_changes(user, changes)})
    if (user.email, user.active) != previous_login:
        # A code that was mailed to the earlier address, or before a deactivation, must not work.
        user.one_time_codes.all().delete()
        if user.active and user.invited_at is not None:
            send_invite(user, actor)
    if not (user.active and user.is_admin):
        # A former admin has seen the codes of their pending invites, so those are replaced.
        pending_invitees = user.invitees.filter(invited_at__isnull=False)
        for invitee in pending_invitees.select_for_update(no_key=True):
            send_invite(invitee, inviter=None)
    if not user.active:
        end_sessions(user.company_id, user.sessions.all())
    publish_change(user.company_id, ["users"])
