from rest_framework import status
from rest_framework.exceptions import AuthenticationFailed

from apps.core.errors import ApiError


class CompanyNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "company_not_found"
    default_detail = "Company code not recognised"


class EmailDomainNotAllowedError(ApiError):
    default_code = "email_domain_not_allowed"

    def __init__(self) -> None:
        message = "This email domain isn't allowed. Use your company email."
        super().__init__(message, fields={"email": [message]})


class InvalidCredentialsError(AuthenticationFailed):
    default_code = "invalid_credentials"
    default_detail = "Email or password is incorrect."


class InvalidTokenError(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "Your session has ended. Sign in again."


class UserDeactivatedError(AuthenticationFailed):
    default_code = "user_deactivated"
    default_detail = "Your account was deactivated. Contact your admin."
