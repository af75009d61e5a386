from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework.exceptions import ValidationError

from apps.accounts.codes import consume_code
from apps.accounts.errors import IncorrectPasswordError, InvalidCodeError
from apps.accounts.models import CodePurpose, Session, User
from apps.accounts.schedules import archive_schedules
from apps.accounts.services.sign_in import (
    find_active_user,
    get_company_by_code,
    validate_email_domain,
)
from apps.accounts.sessions import end_sessions
from apps.accounts.tasks import send_password_reset_code
from apps.core.after_commit import enqueue_task, publish_change


def validate_new_password(user: User, password: str) -> None:
    try:
        validate_password(password, user)
    except DjangoValidationError as error:
        raise ValidationError({"password": error.messages}) from error


def replace_password(user: User, password: str, kept_session: Session | None = None) -> None:
    """Store `password`, and revoke the user's codes and every session except `kept_session`."""
    validate_new_password(user, password)
    if user.invited_at is not None:
        archive_schedules([user])
        publish_change(user.company_id, ["users"])
    user.set_password(password)
    user.invited_at = None
    user.save(update_fields=["password", "invited_at"])
    user.one_time_codes.all().delete()
    sessions = user.sessions.exclude(pk=kept_session.pk) if kept_session else user.sessions.all()
    end_sessions(user.company_id, sessions)


def accept_invite(company_code: str, email: str, invite_code: str, password: str) -> User:
    user = find_active_user(company_code, email)
    if user is None or not consume_code(user, CodePurpose.INVITE, invite_code):
        raise InvalidCodeError("inviteCode")
    replace_password(user, password)
    return user


def request_password_reset(company_code: str, email: str) -> None:
    company = get_company_by_code(company_code)
    validate_email_domain(company, email)
    enqueue_task(send_password_reset_code, str(company.id), email.lower())


def reset_password(company_code: str, email: str, reset_code: str, password: str) -> User:
    user = find_active_user(company_code, email)
    if user is None or not consume_code(user, CodePurpose.PASSWORD_RESET, reset_code):
        raise InvalidCodeError("resetCode")
    replace_password(user, password)
    return user


def change_password(session: Session, current_password: str, password: str) -> None:
    # A reset may have committed since the request was authenticated, and must not be overwritten.
    session.user.lock_and_reload()
    if not session.user.check_password(current_password):
        raise IncorrectPasswordError
    replace_password(session.user, password, kept_session=session)
