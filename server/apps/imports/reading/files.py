"""Turns an uploaded file into rows of text."""

import csv
import re
from collections.abc import Callable, Iterator
from io import BytesIO, StringIO
from itertools import islice
from pathlib import PurePath
from typing import Any
from zipfile import BadZipFile, ZipFile, is_zipfile

from charset_normalizer import from_bytes
from django.core.files.uploadedfile import UploadedFile
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from apps.imports.errors import LimitExceededError, UnreadableFileError
from apps.imports.limits import MAX_FILE_BYTES, MAX_UNPACKED_BYTES, MEGABYTE

TEXT_SUFFIXES = (".csv", ".tsv", ".txt")
WORKBOOK_SUFFIXES = (".xlsx", ".xlsm", ".xls")
# In order of preference: a heading is more likely to contain a comma than a tab.
DELIMITERS = "\t;|,"
HEADING_SEARCH_ROW_COUNT = 50
MAX_HEADING_LINE_LENGTH = 4000
# Control characters other than whitespace, and zero-width spaces.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff]")

Rows = Iterator[list[str]]
HeadingCounter = Callable[[list[str]], int]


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
    file_name: str, content: bytes, count_headings: HeadingCounter
) -> Iterator[tuple[str, Rows]]:
    """Yield the name and the rows of each visible sheet. Rows start at row 1."""
    if get_suffix(file_name) in TEXT_SUFFIXES:
        yield file_name, read_text_rows(content, count_headings)
        return
    try:
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        for index, sheet in enumerate(workbook.sheets_metadata):
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible:
                worksheet = workbook.get_sheet_by_index(index, load_merged_cells=True)
                yield format_cell(sheet.name), read_worksheet_rows(worksheet)
    except CalamineError as error:
        raise UnreadableFileError from error


def read_text_rows(content: bytes, count_headings: HeadingCounter) -> Rows:
    # Without cp_isolation, a short Windows-1252 file is read as another code page.
    decoding = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=1).best()
    if decoding is None:
        raise UnreadableFileError
    text = str(decoding)
    delimiter = sniff_delimiter(text, count_headings)
    # Without strict, an unclosed quote silently joins all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield [format_cell(cell) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number} has a misplaced quotation mark. Fix it, or save the file as XLSX."
        ) from error


def sniff_delimiter(text: str, count_headings: HeadingCounter) -> str:
    """Sniff the heading line alone, because titles and decimal commas mislead csv.Sniffer."""
    lines = islice(StringIO(text.lstrip(), newline=None), HEADING_SEARCH_ROW_COUNT)

    def score_line(line: str) -> tuple[int, bool]:
        phrases = re.split(f"[{DELIMITERS}]", line)
        return count_headings(phrases), len(phrases) > 1

    heading_line = max(
        (line[:MAX_HEADING_LINE_LENGTH] for line in lines), key=score_line, default=""
    )
    sniffer = csv.Sniffer()
    sniffer.preferred = list(DELIMITERS)
    try:
        return sniffer.sniff(heading_line, DELIMITERS).delimiter
    except csv.Error as error:
        raise UnreadableFileError(
            "No columns were found. Separate them with commas, semicolons or tabs."
        ) from error


def read_worksheet_rows(worksheet: CalamineSheet) -> Rows:
    """Yield the rows. A cell that is merged downwards gives its value to each of its rows."""
    merges_by_first_row: dict[int, dict[int, int]] = {}
    for (first_row, column), (last_row, _) in worksheet.merged_cell_ranges:
        merges_by_first_row.setdefault(first_row, {})[column] = last_row

    # iter_rows omits empty leading columns.
    padding = [""] * (worksheet.start[1] if worksheet.start else 0)
    open_merges: dict[int, tuple[int, str]] = {}
    value_rows: Iterator[list[Any]] = worksheet.iter_rows(preserve_errors=True)
    for row_index, values in enumerate(value_rows):
        cells = padding + [format_cell(value) for value in values]
        for column, last_row in merges_by_first_row.get(row_index, {}).items():
            if column < len(cells):
                open_merges[column] = (last_row, cells[column])
        for column, (last_row, text) in open_merges.items():
            if row_index <= last_row:
                cells[column] = text
        yield cells


def format_cell(value: Any) -> str:
    match value:
        case str():
            return value and INVISIBLE_CHARACTERS.sub("", value).strip()
        case float():
            # Spreadsheets show 15 significant digits.
            return f"{value:.15g}"
        case CellError():
            return value.value
        case _:
            return str(value)
