from typing import Any

from django.utils import timezone

from apps.accounts.codes import issue_code
from apps.accounts.errors import EmailTakenError, InviteNotPendingError
from apps.accounts.mail import build_invite_mail
from apps.accounts.models import CodePurpose, User
from apps.accounts.services.sign_in import validate_email_domain
from apps.accounts.services.targets import build_target_fields
from apps.accounts.tasks import deliver_mail
from apps.companies.models import Company
from apps.companies.services import lock_company
from apps.core.after_commit import enqueue_task, publish_change
from apps.core.writes import save_changes


def validate_new_email(company: Company, email: str) -> None:
    validate_email_domain(company, email)
    if User.objects.filter(email=email).exists():
        raise EmailTakenError


def send_invite(user: User, inviter: User | None) -> None:
    """Replace the invite code of `user`, mail it after commit, and set user.invite_code."""
    save_changes(user, {"invited_at": timezone.now(), "invited_by": inviter})
    user.invite_code = issue_code(user, CodePurpose.INVITE)
    if user.active:
        enqueue_task(deliver_mail, *build_invite_mail(user, user.invite_code))
    publish_change(user.company_id, ["users"])


def invite_user(company: Company, fields: dict[str, Any], inviter: User | None) -> User:
    """Create and invite a user. The returned instance carries invite_code.

    `fields` has email, full_name and role, and optionally id, office and weekly_submission_target.
    """
    company = lock_company(company.id)
    email = fields["email"].strip().lower()
    validate_new_email(company, email)
    target_fields = build_target_fields(
        company, fields["role"], fields.get("weekly_submission_target")
    )
    user = User(company=company, **{**fields, **target_fields, "email": email})
    user.set_unusable_password()
    user.save(force_insert=True)
    send_invite(user, inviter)
    return user


def resend_invite(user: User, inviter: User | None) -> None:
    user.lock_and_reload()
    if not user.active or user.invited_at is None:
        raise InviteNotPendingError
    send_invite(user, inviter)
