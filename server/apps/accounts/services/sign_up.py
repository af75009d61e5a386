"""Company sign-up. Nothing is stored before the admin's email is confirmed.

The pending state is a signed token that holds the email, the hash of the mailed code and the id of
the future company. That id makes the token create at most one company.
"""

from typing import Any
from uuid import UUID, uuid4

from django.core import signing
from django.utils.crypto import constant_time_compare

from apps.accounts.codes import CONFIRMATION_LIFETIME, generate_code, hash_code
from apps.accounts.errors import InvalidCodeError
from apps.accounts.mail import build_sign_up_mail, build_welcome_mail
from apps.accounts.models import Role, User
from apps.accounts.services.passwords import validate_new_password
from apps.accounts.services.sign_in import authenticate_user
from apps.accounts.tasks import deliver_mail
from apps.companies.models import Company
from apps.companies.services import generate_company_code
from apps.core.after_commit import enqueue_task
from apps.core.isolation import set_current_company
from apps.core.writes import lock_row_id

TOKEN_SALT = "company-sign-up"


def build_admin(fields: dict[str, Any]) -> User:
    """Return the unsaved admin of `fields`, whose password has passed validation."""
    admin = User(email=fields["email"].lower(), full_name=fields["full_name"], role=Role.ADMIN)
    validate_new_password(admin, fields["password"])
    return admin


def start_sign_up(fields: dict[str, Any]) -> str:
    """Mail a confirmation code, and return the token that confirm_sign_up needs with it."""
    email = build_admin(fields).email
    code = generate_code()
    enqueue_task(deliver_mail, *build_sign_up_mail(email, code))
    claims = {"company_id": str(uuid4()), "email": email, "code_hash": hash_code(code)}
    return signing.dumps(claims, salt=TOKEN_SALT)


def verify_sign_up_token(token: str, email: str, code: str) -> UUID:
    """Return the company id in `token` if `code` is the one that was mailed to `email`."""
    try:
        claims = signing.loads(token, salt=TOKEN_SALT, max_age=CONFIRMATION_LIFETIME)
    except signing.BadSignature as error:
        raise InvalidCodeError("confirmationCode") from error
    if claims["email"] != email or not constant_time_compare(claims["code_hash"], hash_code(code)):
        raise InvalidCodeError("confirmationCode")
    return UUID(claims["company_id"])


def confirm_sign_up(fields: dict[str, Any]) -> User:
    """Create the company and return its admin. A replay is an ordinary sign-in."""
    admin = build_admin(fields)
    company_id = verify_sign_up_token(
        fields["sign_up_token"], admin.email, fields["confirmation_code"]
    )
    lock_row_id(company_id)
    if company := Company.objects.filter(pk=company_id).first():
        return authenticate_user(company.code, admin.email, fields["password"])

    admin.company = Company.objects.create(
        id=company_id,
        name=fields["name"],
        code=generate_company_code(fields["name"]),
        allowed_domains=[admin.email.rpartition("@")[2]],
        time_zone=fields["time_zone"],
    )
    set_current_company(company_id)
    admin.set_password(fields["password"])
    admin.save(force_insert=True)
    enqueue_task(deliver_mail, *build_welcome_mail(admin))
    return admin
