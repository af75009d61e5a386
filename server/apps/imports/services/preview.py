"""Summarizes a review for the app, and lists its refused rows for download."""

from itertools import islice
from typing import Any

from apps.core.models import MAX_TEXT_LENGTH
from apps.imports.importers.base import Importer
from apps.imports.limits import MAX_ANSWER_LENGTH
from apps.imports.models import ImportJob
from apps.imports.reading.headings import format_heading
from apps.imports.services.review import Review, ReviewedRow
from apps.imports.services.row_parser import RowError
from apps.imports.vocabulary.text import clean_text, fold_text

MAX_ISSUE_COUNT = 100
MAX_SAMPLE_ROW_COUNT = 100
MAX_ISSUE_ROW_NUMBER_COUNT = 10


def build_preview(job: ImportJob, importer: Importer, review: Review) -> dict[str, Any]:
    """Return the data of ImportPreviewSerializer."""
    errors = (error for row in review.refused_rows for error in row.errors)
    sheets = job.sheets.order_by("index").values("index", "name", "row_count", "refusal_message")
    return {
        "sheets": list(sheets),
        "heading_row_number": review.sheet.heading_row_number,
        "sensitive_headings": review.sheet.sensitive_headings,
        "columns": [describe_column(review, index) for index in range(len(review.mapping))],
        "target_fields": [
            {
                "name": field.name,
                "label": field.label,
                "is_required": field.is_required,
                "choices": field.choices,
            }
            for field in importer.fields
        ],
        "ambiguous_date": next((error.value for error in errors if error.needs_date_order), None),
        "issues": list_issues(review),
        "ready_rows": describe_rows(importer, review.ready_rows),
        "duplicate_rows": describe_rows(importer, review.duplicate_rows),
    }


def describe_column(review: Review, index: int) -> dict[str, Any]:
    example = next((cells[index] for _, cells in review.sheet.rows if cells[index]), "")
    return {
        "heading": format_heading(review.sheet.headings, index),
        "example": clean_text(example)[:MAX_TEXT_LENGTH],
        "field": review.mapping[index],
    }


def describe_rows(importer: Importer, rows: list[ReviewedRow]) -> list[dict[str, Any]]:
    descriptions = []
    for row in rows[:MAX_SAMPLE_ROW_COUNT]:
        title, details = importer.describe_record(row.record)
        descriptions.append(
            {
                "row_number": row.number,
                "title": title,
                "details": details,
                "original_row_number": row.original_row_number,
            }
        )
    return descriptions


def list_issues(review: Review) -> list[dict[str, Any]]:
    """Group the errors by field and value, so that one answer settles all rows of a group."""
    groups: dict[object, tuple[RowError, list[int]]] = {}
    for row in review.refused_rows:
        for error in row.errors:
            if not error.needs_date_order:
                key = (error.field, fold_text(error.value), error.hint)
                groups.setdefault(key, (error, []))[1].append(row.number)
    return [describe_issue(review, *group) for group in islice(groups.values(), MAX_ISSUE_COUNT)]


def describe_issue(review: Review, error: RowError, row_numbers: list[int]) -> dict[str, Any]:
    field = error.field
    column, hint = None, error.hint
    if field and field.name in review.mapping:
        column = format_heading(review.sheet.headings, review.mapping.index(field.name))
    elif field and not error.value:
        hint = "No column is matched to it"
    return {
        "field": field.name if field else None,
        "column": column,
        "value": error.value[:MAX_ANSWER_LENGTH],
        "message": error.format_message(),
        "hint": hint,
        "choices": error.choices or [],
        "can_answer": is_answerable(error),
        "row_numbers": row_numbers[:MAX_ISSUE_ROW_NUMBER_COUNT],
        "row_count": len(row_numbers),
    }


def is_answerable(error: RowError) -> bool:
    if error.field is None or len(error.value) > MAX_ANSWER_LENGTH:
        return False
    return bool(error.value) or not error.field.is_identifier


def list_refused_rows(review: Review) -> list[list[Any]] | None:
    """Return a heading row and the refused rows, in a form that can be fixed and imported."""
    if not review.refused_rows:
        return None
    rows: list[list[Any]] = [["Original row", "What to fix", *review.sheet.headings]]
    for row in review.refused_rows:
        causes = " ".join(f"{error.format_message()}. {error.hint}." for error in row.errors)
        rows.append([row.number, causes, *row.cells])
    return rows
