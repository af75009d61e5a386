"""Sorts a sheet's rows into ready, duplicate and refused. The preview and the commit share it."""

from collections.abc import Callable, Hashable
from dataclasses import dataclass, field

from apps.imports.importers.base import BATCH_SIZE, Importer, Record
from apps.imports.models import ImportJob, ImportSheet
from apps.imports.reading.headings import suggest_mapping
from apps.imports.services.row_parser import RowError, RowParser
from apps.imports.vocabulary.dates import detect_date_order


@dataclass(slots=True)
class ReviewedRow:
    number: int
    cells: list[str]
    record: Record
    errors: list[RowError]
    # The earlier row of the file that this one repeats.
    original_row_number: int | None = None


@dataclass
class Review:
    sheet: ImportSheet
    mapping: list[str | None]
    ready_rows: list[ReviewedRow] = field(default_factory=list)
    duplicate_rows: list[ReviewedRow] = field(default_factory=list)
    refused_rows: list[ReviewedRow] = field(default_factory=list)


def review_sheet(
    job: ImportJob, importer: Importer, report_progress: Callable[[float], None]
) -> Review:
    sheet = job.sheets.get(index=job.sheet_index)
    review = Review(sheet, job.mapping or suggest_mapping(importer.fields, sheet.headings))
    importer.date_order = job.date_order or detect_date_order(collect_date_texts(review, importer))

    parser = RowParser(importer, review.mapping, job.answers)
    valid_rows: list[ReviewedRow] = []
    for index, (row_number, cells) in enumerate(sheet.rows):
        if index % BATCH_SIZE == 0:
            report_progress(index / sheet.row_count)
        if parser.is_empty_row(cells):
            continue
        row = ReviewedRow(row_number, cells, *parser.parse_row(cells))
        (review.refused_rows if row.errors else valid_rows).append(row)
    if valid_rows:
        review.ready_rows, review.duplicate_rows = separate_duplicates(valid_rows, importer)
    return review


def collect_date_texts(review: Review, importer: Importer) -> set[str]:
    date_names = {import_field.name for import_field in importer.fields if import_field.is_date}
    indexes = [index for index, name in enumerate(review.mapping) if name in date_names]
    return {cells[index] for _, cells in review.sheet.rows for index in indexes}


def separate_duplicates(
    rows: list[ReviewedRow], importer: Importer
) -> tuple[list[ReviewedRow], list[ReviewedRow]]:
    """Return the new rows, and those that repeat a stored record or an earlier row."""
    file_keys = {key for row in rows for key in importer.list_lookup_keys(row.record)}
    # A stored record has no row number.
    row_numbers_by_key: dict[Hashable, int | None] = {
        key: None
        for stored_record in importer.fetch_stored_records([row.record for row in rows])
        for key in importer.list_keys(stored_record)
        if key in file_keys
    }
    new_rows, duplicate_rows = [], []
    for row in rows:
        lookup_keys = importer.list_lookup_keys(row.record)
        if known_keys := [key for key in lookup_keys if key in row_numbers_by_key]:
            row.original_row_number = row_numbers_by_key[known_keys[0]]
            duplicate_rows.append(row)
            continue
        new_rows.append(row)
        for key in importer.list_keys(row.record):
            row_numbers_by_key.setdefault(key, row.number)
    return new_rows, duplicate_rows
