"""The child process of workbooks.py. It imports nothing from Django, so that it starts quickly.

Reads a workbook from stdin, and prints [sheet index, sheet name, row number, cells] as JSON lines.
"""

import json
import os
import resource
import sys
from collections.abc import Iterator
from io import BytesIO
from typing import Any

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from apps.imports import limits
from apps.imports.reading.cells import Rows, clean_cell

LIMIT_EXIT_CODE = 3


def apply_resource_limits() -> None:
    limits_by_resource = {
        # A core dump would keep the sensitive columns.
        resource.RLIMIT_CORE: 0,
        resource.RLIMIT_CPU: limits.MAX_WORKBOOK_CPU_SECONDS,
        resource.RLIMIT_FSIZE: limits.MAX_UNPACKED_BYTES,
    }
    # macOS reserves more address space than this for every process.
    if sys.platform == "linux":
        limits_by_resource[resource.RLIMIT_AS] = limits.MAX_WORKBOOK_MEMORY_BYTES
    for resource_id, limit in limits_by_resource.items():
        resource.setrlimit(resource_id, (limit, limit))


def format_cell(value: Any) -> str:
    match value:
        case str():
            return clean_cell(value)
        case float():
            # Spreadsheets show 15 significant digits.
            return f"{value:.15g}"
        case CellError():
            return value.value
        case _:
            return str(value)


def read_filled_rows(worksheet: CalamineSheet) -> Rows:
    """A cell that is merged downwards gives its value to each of its filled rows."""
    merges_by_first_row: dict[int, dict[int, int]] = {}
    for (first_row, column), (last_row, _) in worksheet.merged_cell_ranges:
        merges_by_first_row.setdefault(first_row, {})[column] = last_row

    # iter_rows omits empty leading columns.
    padding = [""] * (worksheet.start[1] if worksheet.start else 0)
    open_merges: dict[int, tuple[int, str]] = {}
    value_rows: Iterator[list[Any]] = worksheet.iter_rows(preserve_errors=True)
    for row_index, values in enumerate(value_rows):
        if values.count("") == len(values):
            continue
        cells = padding + [format_cell(value) for value in values]
        for column, last_row in merges_by_first_row.get(row_index, {}).items():
            if column < len(cells):
                open_merges[column] = (last_row, cells[column])
        for column, (last_row, text) in open_merges.items():
            if row_index <= last_row:
                cells[column] = text
        yield row_index + 1, cells


def print_rows(content: bytes) -> None:
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    for index, sheet in enumerate(workbook.sheets_metadata):
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible:
            name = clean_cell(sheet.name)
            for row in read_filled_rows(workbook.get_sheet_by_index(index, load_merged_cells=True)):
                print(json.dumps([index, name, *row]))
    sys.stdout.flush()


def is_limit_error(error: Exception) -> bool:
    # Calamine has no error class for its own limit of 100 million cells.
    if isinstance(error, CalamineError):
        return "Cell limit exceeded" in str(error)
    return isinstance(error, MemoryError | OSError)


if __name__ == "__main__":
    apply_resource_limits()
    try:
        print_rows(sys.stdin.buffer.read())
    except Exception as error:
        if not is_limit_error(error):
            raise
        # sys.exit would flush stdout, fail at RLIMIT_FSIZE again, and change the exit code.
        os._exit(LIMIT_EXIT_CODE)
