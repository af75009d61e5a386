from typing import Any

from rest_framework import status
from rest_framework.exceptions import APIException


class ApiError(APIException):
    """A refusal with a stable `default_code`. The app shows `detail` and `fields` to the user."""

    status_code: int = status.HTTP_400_BAD_REQUEST

    def __init__(
        self,
        detail: str | None = None,
        *,
        fields: dict[str, list[str]] | None = None,
        context: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(detail)
        self.fields = fields
        self.context = context


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class RowNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "not_found"
    default_detail = "This record was deleted or is no longer assigned to you."


class IdConflictError(ConflictError):
    default_code = "id_conflict"
    default_detail = "This record already exists and is not available to you."


class StaleWriteError(ConflictError):
    default_code = "stale_write"
    default_detail = "Someone changed this record after your edit."
