from celery import shared_task
from django.core.mail import send_mail
from django.utils import timezone

from apps.accounts.codes import issue_code
from apps.accounts.mail import build_password_reset_mail
from apps.accounts.models import CodePurpose, OneTimeCode, Session, User
from apps.companies.services import run_for_each_company
from apps.core.after_commit import enqueue_task
from apps.core.isolation import open_company_transaction


# smtplib's errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=6)
def deliver_mail(recipient: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[recipient])


@shared_task
def send_password_reset_code(company_id: str, email: str) -> None:
    """Look `email` up in the worker, so that the request takes the same time for any address."""
    with open_company_transaction(company_id):
        # The lock lets a concurrent email change or deactivation revoke the new code.
        users = User.objects.select_for_update(no_key=True)
        if user := users.filter(email=email, active=True).first():
            code = issue_code(user, CodePurpose.PASSWORD_RESET)
            enqueue_task(deliver_mail, *build_password_reset_mail(user, code))


def delete_expired_company_credentials() -> None:
    now = timezone.now()
    Session.objects.filter(expires_at__lt=now).delete()
    OneTimeCode.objects.filter(expires_at__lt=now).delete()


@shared_task
def delete_expired_credentials() -> None:
    run_for_each_company(delete_expired_company_credentials)
