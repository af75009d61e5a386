from collections.abc import Sequence
from typing import TypedDict

from apps.core.errors import ApiError, ConflictError


class Choice(TypedDict):
    """An answer that the review offers. `value` replaces the text of the cell."""

    value: str
    label: str


class CellValueError(Exception):
    """A cell that cannot be imported. `cause` completes a sentence such as 'Visa “EAD” …'."""

    def __init__(self, cause: str, hint: str, choices: Sequence[Choice] = ()) -> None:
        super().__init__(cause)
        self.cause = cause
        self.hint = hint
        self.choices = list(choices)


class UnreadableFileError(ApiError):
    default_code = "unreadable_file"
    default_detail = "This file can't be read. Save it again as XLSX or CSV, without a password."


class LimitExceededError(ApiError):
    default_code = "limit_exceeded"


class ImportNotReadyError(ConflictError):
    default_code = "import_not_ready"
    default_detail = "This import isn't waiting for a review."


class ImportNotCompletedError(ConflictError):
    default_code = "import_not_completed"
    default_detail = "Only a finished import can be undone."


class DateOrderRequiredError(ConflictError):
    default_code = "date_order_required"
    default_detail = "Choose whether the day or the month comes first in this file's dates."
