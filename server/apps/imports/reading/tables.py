"""Finds the table in a sheet, and removes its sensitive columns."""

import re
from typing import Any

from apps.imports import limits
from apps.imports.errors import LimitExceededError
from apps.imports.reading.files import HEADING_SEARCH_ROW_COUNT, HeadingCounter, Rows
from apps.imports.reading.headings import format_heading, is_sensitive_heading

SSN_PATTERN = re.compile(r"\d{3}-\d{2}-\d{4}")
MIN_KNOWN_HEADING_COUNT = 2

NumberedRow = tuple[int, list[str]]


def validate_row_count(row_count: int) -> None:
    if row_count > limits.MAX_ROW_COUNT:
        raise LimitExceededError(
            f"This sheet has more than {limits.MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )


def list_filled_rows(rows: Rows) -> list[NumberedRow]:
    filled_rows: list[NumberedRow] = []
    for row_number, cells in enumerate(rows, start=1):
        if any(cells[limits.MAX_COLUMN_COUNT :]):
            raise LimitExceededError(
                f"This sheet has more than {limits.MAX_COLUMN_COUNT} columns. "
                "Delete the ones you don't need."
            )
        if any(cells):
            filled_rows.append((row_number, cells[: limits.MAX_COLUMN_COUNT]))
            validate_row_count(len(filled_rows) - HEADING_SEARCH_ROW_COUNT)
    return filled_rows


def find_heading_index(rows: list[NumberedRow], count_headings: HeadingCounter) -> int:
    """Return the first row with the most known headings, or else the first that is half filled."""
    first_rows = [cells for _, cells in rows[:HEADING_SEARCH_ROW_COUNT]]
    known_counts = [count_headings(cells) for cells in first_rows]
    if max(known_counts) >= MIN_KNOWN_HEADING_COUNT:
        return known_counts.index(max(known_counts))
    cell_counts = [sum(map(bool, cells)) for cells in first_rows]
    return next(index for index, count in enumerate(cell_counts) if count > max(cell_counts) / 2)


def find_sensitive_indexes(
    rows: list[NumberedRow], heading_index: int, count_headings: HeadingCounter
) -> list[int]:
    """Return the columns to drop. An unknown heading may continue in the row above or below."""
    headings = rows[heading_index][1]
    adjacent_rows = [cells for _, cells in rows[max(heading_index - 1, 0) : heading_index + 2]]
    return [
        index
        for index, heading in enumerate(headings)
        if not count_headings([heading])
        and any(is_sensitive_heading(cells[index]) for cells in adjacent_rows if index < len(cells))
    ]


def extract_table(rows: Rows, count_headings: HeadingCounter) -> dict[str, Any] | None:
    """Return the fields of an ImportSheet, or None when there is no row under the headings."""
    filled_rows = list_filled_rows(rows)
    if not filled_rows:
        return None
    heading_index = find_heading_index(filled_rows, count_headings)
    heading_row_number, headings = filled_rows[heading_index]
    sensitive_indexes = find_sensitive_indexes(filled_rows, heading_index, count_headings)

    def omit_sensitive_cells(cells: list[str]) -> list[str]:
        padded_cells = cells + [""] * (len(headings) - len(cells))
        return [
            "" if SSN_PATTERN.fullmatch(text) else text
            for index, text in enumerate(padded_cells)
            if index not in sensitive_indexes
        ]

    data_rows = [
        (row_number, omit_sensitive_cells(cells))
        for row_number, cells in filled_rows[heading_index + 1 :]
        if cells != headings
    ]
    if not data_rows:
        return None
    validate_row_count(len(data_rows))
    return {
        "heading_row_number": heading_row_number,
        "headings": omit_sensitive_cells(headings),
        "sensitive_headings": [format_heading(headings, index) for index in sensitive_indexes],
        "row_count": len(data_rows),
        "rows": data_rows,
    }
