from django.contrib.auth.hashers import make_password

from apps.accounts.errors import (
    CompanyNotFoundError,
    EmailDomainNotAllowedError,
    InvalidCredentialsError,
)
from apps.accounts.models import User
from apps.companies.models import Company
from apps.core.isolation import set_current_company


def get_company_by_code(code: str) -> Company:
    company = Company.objects.filter(code=code.strip().upper()).first()
    if company is None:
        raise CompanyNotFoundError
    return company


def validate_email_domain(company: Company, email: str) -> None:
    if email.rpartition("@")[2].lower() not in company.allowed_domains:
        raise EmailDomainNotAllowedError


def find_active_user(company_code: str, email: str) -> User | None:
    """Set the company of `company_code` for this transaction, and look up `email` in it."""
    company = get_company_by_code(company_code)
    validate_email_domain(company, email)
    set_current_company(company.id)
    return User.objects.filter(email=email.lower(), active=True).first()


def authenticate_user(company_code: str, email: str, password: str) -> User:
    user = find_active_user(company_code, email)
    if user is None:
        # Hash the password anyway, so that the response time does not reveal unknown accounts.
        make_password(password)
        raise InvalidCredentialsError
    if not user.check_password(password):
        raise InvalidCredentialsError
    # The lock stops a session from starting during a password change or a deactivation. Taking it
    # before hashing would queue concurrent guesses, and the delay would reveal the account.
    unchanged_user = User.objects.filter(pk=user.pk, password=user.password, active=True)
    if not unchanged_user.select_for_update(no_key=True).exists():
        raise InvalidCredentialsError
    return user
