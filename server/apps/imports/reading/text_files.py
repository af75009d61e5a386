"""Reads CSV and TSV files."""

import csv
import re
from io import StringIO
from itertools import islice
from math import inf

from charset_normalizer import from_bytes

from apps.imports.errors import UnreadableFileError
from apps.imports.importers.base import ImportField
from apps.imports.reading.cells import Rows, clean_cell
from apps.imports.reading.headings import HEADING_SEARCH_ROW_COUNT, count_known_headings

# In order of preference. The library's own ranking reads some valid UTF-8 as Windows-1252.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# In order of preference: a heading is more likely to contain a comma than a tab.
DELIMITERS = "\t;|,"
MAX_HEADING_LINE_LENGTH = 4000


def decode_text(content: bytes) -> str:
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=inf, preemptive_behaviour=False)
    if not matches:
        raise UnreadableFileError
    return str(min(matches, key=lambda match: ENCODINGS.index(match.encoding)))


def read_text_rows(content: bytes, fields: list[ImportField]) -> Rows:
    text = decode_text(content)
    delimiter = sniff_delimiter(text, fields)
    # Without strict, an unclosed quote silently joins all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield row_number, [clean_cell(cell) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number} has a misplaced quotation mark. Fix it, or save the file as XLSX."
        ) from error


def sniff_delimiter(text: str, fields: list[ImportField]) -> str:
    """Sniff the heading line alone, because titles and decimal commas mislead csv.Sniffer."""
    lines = islice(StringIO(text.lstrip(), newline=None), HEADING_SEARCH_ROW_COUNT)

    def score_line(line: str) -> tuple[int, bool]:
        phrases = re.split(f"[{DELIMITERS}]", line)
        return count_known_headings(fields, phrases), len(phrases) > 1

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
