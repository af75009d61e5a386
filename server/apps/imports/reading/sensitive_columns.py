"""Removes passwords, SSNs, passport numbers and birth dates before anything is stored."""

import re

from apps.imports.importers.base import ImportField
from apps.imports.reading.cells import NumberedRow
from apps.imports.reading.headings import count_known_headings
from apps.imports.vocabulary.text import split_words

SENSITIVE_HEADING_PATTERN = re.compile(
    r"pass ?(word|wd|code|port)|social ?security|birth|(ssn|dob|pwd)(?![a-z])"
    r"|\b(ssn\w*|s s n|ss|last ?(4|four)|social( no| number)?$"
    r"|d o b|yob|born|b ?day|pw|pswd?|pass|pp( no| num| number|$)|credentials?)\b"
)
SSN_PATTERN = re.compile(r"\d{3}-\d{2}-\d{4}")


def is_sensitive_heading(heading: str) -> bool:
    return SENSITIVE_HEADING_PATTERN.search(" ".join(split_words(heading))) is not None


def find_sensitive_indexes(
    rows: list[NumberedRow], heading_index: int, fields: list[ImportField]
) -> list[int]:
    """Return the columns to drop. An unknown heading may continue in the row above or below."""
    headings = rows[heading_index][1]
    adjacent_rows = [cells for _, cells in rows[max(heading_index - 1, 0) : heading_index + 2]]
    return [
        index
        for index, heading in enumerate(headings)
        if not count_known_headings(fields, [heading])
        and any(is_sensitive_heading(cells[index]) for cells in adjacent_rows if index < len(cells))
    ]


def omit_sensitive_cells(
    cells: list[str], sensitive_indexes: list[int], column_count: int
) -> list[str]:
    """Return `cells`, padded to `column_count`, without SSNs and those at `sensitive_indexes`."""
    padded_cells = cells + [""] * (column_count - len(cells))
    # Each unquoted separator adds a cell, and may move a sensitive value one column to the right.
    surplus_count = len(cells) - column_count if any(cells[column_count:]) else 0
    for index in sensitive_indexes:
        for shifted_index in range(index + 1, index + 1 + surplus_count):
            padded_cells[shifted_index] = padded_cells[shifted_index] and "(removed)"
    return [
        "" if SSN_PATTERN.fullmatch(text) else text
        for index, text in enumerate(padded_cells)
        if index not in sensitive_indexes
    ]
