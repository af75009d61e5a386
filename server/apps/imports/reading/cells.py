import re
from collections.abc import Iterator

# Control characters other than whitespace, and zero-width spaces.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff]")

# The row number that a spreadsheet shows, and the text of each cell.
NumberedRow = tuple[int, list[str]]
Rows = Iterator[NumberedRow]


def clean_cell(text: str) -> str:
    return text and INVISIBLE_CHARACTERS.sub("", text).strip()
