"""The accepted file types, and the reader of each."""

from collections.abc import Iterable
from pathlib import PurePath
from zipfile import BadZipFile, ZipFile, is_zipfile

from django.core.files.uploadedfile import UploadedFile

from apps.imports.errors import LimitExceededError, UnreadableFileError
from apps.imports.importers.base import ImportField
from apps.imports.limits import MAX_FILE_BYTES, MAX_UNPACKED_BYTES, MEGABYTE
from apps.imports.reading.cells import Rows
from apps.imports.reading.text_files import read_text_rows
from apps.imports.reading.workbooks import read_workbook_sheets

TEXT_SUFFIXES = (".csv", ".tsv", ".txt")
WORKBOOK_SUFFIXES = (".xlsx", ".xlsm", ".xls")


def get_suffix(file_name: str) -> str:
    return PurePath(file_name).suffix.lower()


def validate_upload(upload: UploadedFile) -> None:
    """Apply the checks that need no parsing, so that the request itself is refused."""
    if get_suffix(upload.name or "") not in TEXT_SUFFIXES + WORKBOOK_SUFFIXES:
        raise UnreadableFileError("Choose a CSV, TSV, XLSX or XLS file.")
    if not upload.size:
        raise UnreadableFileError("This file is empty.")
    if upload.size > MAX_FILE_BYTES:
        raise LimitExceededError(
            f"This file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it into smaller ones."
        )
    if is_zipfile(upload) and get_unpacked_size(upload) > MAX_UNPACKED_BYTES:
        raise LimitExceededError(
            f"This file unpacks to more than {MAX_UNPACKED_BYTES // MEGABYTE} MB. "
            "Split it into smaller ones."
        )


def get_unpacked_size(upload: UploadedFile) -> int:
    try:
        with ZipFile(upload) as archive:
            return sum(member.file_size for member in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise UnreadableFileError from error


def read_sheets(
    file_name: str, content: bytes, fields: list[ImportField]
) -> Iterable[tuple[str, Rows]]:
    """Return the name and the rows of each sheet."""
    if get_suffix(file_name) in TEXT_SUFFIXES:
        return [(file_name, read_text_rows(content, fields))]
    return read_workbook_sheets(content)
