from rest_framework import status
from rest_framework.exceptions import AuthenticationFailed

from apps.core.errors import ApiError, ConflictError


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


class InvalidCodeError(ApiError):
    default_code = "invalid_code"

    def __init__(self, field_name: str) -> None:
        message = "This code is wrong, has expired or was already used."
        super().__init__(message, fields={field_name: [message]})


class IncorrectPasswordError(ApiError):
    default_code = "incorrect_password"

    def __init__(self) -> None:
        message = "This isn't your current password."
        super().__init__(message, fields={"currentPassword": [message]})


class TooManyAttemptsError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "throttled"

    def __init__(self, wait_seconds: int) -> None:
        super().__init__(f"Too many attempts. Try again in {wait_seconds // 60} minutes.")
        # DRF copies this attribute to the Retry-After header.
        self.wait = wait_seconds


class SignUpUnavailableError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "sign_up_unavailable"
    default_detail = "New companies can't be set up from the app. Contact your Benchline provider."


class EmailTakenError(ConflictError):
    default_code = "email_taken"

    def __init__(self) -> None:
        message = "Someone in your company already has this email."
        super().__init__(message, fields={"email": [message]})


class LastAdminError(ConflictError):
    default_code = "last_admin"
    default_detail = "Your company needs an active admin. Make someone else an admin first."


class InviteNotPendingError(ConflictError):
    default_code = "invite_not_pending"
    default_detail = "This person has already joined or was deactivated."


class DomainInUseError(ConflictError):
    default_code = "domain_in_use"

    def __init__(self, domain: str) -> None:
        message = f"Active users still sign in with {domain}. Change their emails first."
        super().__init__(message, fields={"allowedDomains": [message]})


class ReportTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "report_too_large"
    default_detail = "The report is too large."
