"""Reads XLSX and XLS files in a child process.

Calamine allocates every cell between the outermost values of a sheet, and aborts its process when
that fails. One distant value in a 5 KB file would otherwise end the worker.
"""

import json
import signal
import subprocess
import sys
from collections.abc import Iterator
from itertools import groupby
from operator import itemgetter
from tempfile import TemporaryFile
from typing import IO

from django.conf import settings

from apps.imports.errors import LimitExceededError, UnreadableFileError
from apps.imports.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from apps.imports.reading import workbook_process
from apps.imports.reading.cells import Rows

# SIGABRT follows a failed allocation, and SIGKILL or SIGXCPU the CPU limit.
LIMIT_RETURN_CODES = (
    workbook_process.LIMIT_EXIT_CODE,
    -signal.SIGABRT,
    -signal.SIGKILL,
    -signal.SIGXCPU,
)


def convert_workbook(content: bytes, output: IO[bytes]) -> None:
    process = subprocess.run(
        [sys.executable, "-m", workbook_process.__name__],
        cwd=settings.BASE_DIR,
        input=content,
        stdout=output,
    )
    if process.returncode in LIMIT_RETURN_CODES:
        raise LimitExceededError(
            f"This file is too large to read. A sheet can have {MAX_ROW_COUNT:,} rows and "
            f"{MAX_COLUMN_COUNT} columns, and a stray cell far from the table counts. "
            "Copy the table into a new file."
        )
    if process.returncode != 0:
        raise UnreadableFileError


def read_workbook_sheets(content: bytes) -> Iterator[tuple[str, Rows]]:
    """Yield the name and the filled rows of each visible sheet that has any."""
    with TemporaryFile() as output:
        convert_workbook(content, output)
        output.seek(0)
        for (_, name), lines in groupby(map(json.loads, output), key=itemgetter(0, 1)):
            yield name, ((row_number, cells) for _, _, row_number, cells in lines)
