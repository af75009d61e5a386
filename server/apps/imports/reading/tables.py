"""Finds the table in a sheet."""

from typing import Any

from apps.imports import limits
from apps.imports.errors import LimitExceededError, UnreadableFileError
from apps.imports.importers.base import ImportField
from apps.imports.reading.cells import NumberedRow, Rows
from apps.imports.reading.headings import (
    HEADING_SEARCH_ROW_COUNT,
    count_known_headings,
    format_heading,
    suggest_mapping,
)
from apps.imports.reading.sensitive_columns import (
    find_sensitive_indexes,
    is_sensitive_heading,
    omit_sensitive_cells,
)

MIN_KNOWN_HEADING_COUNT = 2
# Higher, because values such as "Consultant" and "Available" are also known headings.
MIN_REPEATED_HEADING_COUNT = 3


def validate_row_count(row_count: int) -> None:
    if row_count > limits.MAX_ROW_COUNT:
        raise LimitExceededError(
            f"This sheet has more than {limits.MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )


def list_filled_rows(rows: Rows) -> list[NumberedRow]:
    filled_rows: list[NumberedRow] = []
    for row_number, cells in rows:
        if any(cells[limits.MAX_COLUMN_COUNT :]):
            raise LimitExceededError(
                f"Row {row_number} has more than {limits.MAX_COLUMN_COUNT} columns. "
                "Delete the ones you don't need."
            )
        if any(cells):
            filled_rows.append((row_number, cells[: limits.MAX_COLUMN_COUNT]))
            validate_row_count(len(filled_rows) - HEADING_SEARCH_ROW_COUNT)
    return filled_rows


def find_heading_index(rows: list[NumberedRow], fields: list[ImportField]) -> int:
    """Return the first row with the most known headings, or else the first that is half filled."""
    first_rows = [cells for _, cells in rows[:HEADING_SEARCH_ROW_COUNT]]
    known_counts = [count_known_headings(fields, cells) for cells in first_rows]
    if max(known_counts) >= MIN_KNOWN_HEADING_COUNT:
        return known_counts.index(max(known_counts))
    cell_counts = [sum(map(bool, cells)) for cells in first_rows]
    return next(index for index, count in enumerate(cell_counts) if count > max(cell_counts) / 2)


def find_heading_rows(
    rows: list[NumberedRow], headings: list[str], fields: list[ImportField]
) -> dict[int, list[str]]:
    """Return, by row number, the `rows` that equal or resemble `headings`."""
    folded_headings = set(map(str.casefold, headings)) - {""}

    def resembles_headings(cells: list[str]) -> bool:
        # The set intersection spares most rows the slower matching of spellings.
        return (
            len(folded_headings.intersection(map(str.casefold, cells))) >= MIN_KNOWN_HEADING_COUNT
            and count_known_headings(fields, cells) >= MIN_REPEATED_HEADING_COUNT
        )

    return {
        row_number: cells
        for row_number, cells in rows
        if cells == headings or resembles_headings(cells)
    }


def describe_layout(headings: list[str], fields: list[ImportField]) -> dict[int, str | None]:
    """Return the field name of each known column, and None for each sensitive one, by index."""
    return {
        index: name
        for index, name in enumerate(suggest_mapping(fields, headings))
        if name or is_sensitive_heading(headings[index])
    }


def validate_layouts(
    heading_rows: dict[int, list[str]], main_row_number: int, fields: list[ImportField]
) -> None:
    """Refuse a second table with other columns, whose values would go to the wrong fields."""
    main_layout = describe_layout(heading_rows[main_row_number], fields)
    matching_numbers = {
        row_number
        for row_number, cells in heading_rows.items()
        if describe_layout(cells, fields) == main_layout
    }
    for row_number in heading_rows:
        # A row beside a matching one is the other half of a heading of two rows.
        if matching_numbers.isdisjoint((row_number - 1, row_number, row_number + 1)):
            first_number, second_number = sorted((main_row_number, row_number))
            raise UnreadableFileError(
                f"Rows {first_number} and {second_number} start tables with different columns. "
                "Put each table on its own sheet, or in its own file."
            )


def extract_table(rows: Rows, fields: list[ImportField]) -> dict[str, Any] | None:
    """Return the fields of an ImportSheet, or None when there is no row under the headings."""
    filled_rows = list_filled_rows(rows)
    if not filled_rows:
        return None
    heading_index = find_heading_index(filled_rows, fields)
    heading_row_number, headings = filled_rows[heading_index]
    heading_rows = find_heading_rows(filled_rows, headings, fields)
    validate_layouts(heading_rows, heading_row_number, fields)

    sensitive_indexes = find_sensitive_indexes(filled_rows, heading_index, fields)
    data_rows = [
        (row_number, omit_sensitive_cells(cells, sensitive_indexes, len(headings)))
        for row_number, cells in filled_rows[heading_index + 1 :]
        if row_number not in heading_rows
    ]
    if not data_rows:
        return None
    validate_row_count(len(data_rows))
    return {
        "heading_row_number": heading_row_number,
        "headings": omit_sensitive_cells(headings, sensitive_indexes, len(headings)),
        "sensitive_headings": [format_heading(headings, index) for index in sensitive_indexes],
        "row_count": len(data_rows),
        "rows": data_rows,
    }
