"""Matches a file's headings to import fields."""

from xlsxwriter.utility import xl_col_to_name

from apps.core.models import MAX_TEXT_LENGTH
from apps.imports.importers.base import ImportField
from apps.imports.vocabulary.text import build_key, clean_text, split_words

# Words that do not change what a heading means. "Months" and "yearly" do, so they are absent.
FILLER_WORDS = {
    *("of", "in", "the", "per", "s", "y", "n", "yes", "no", "optional", "required"),
    *("usd", "hr", "hour", "years", "yrs", "mm", "dd", "yy", "yyyy"),
}
HEADING_SEARCH_ROW_COUNT = 50


def format_heading(headings: list[str], index: int) -> str:
    return clean_text(headings[index])[:MAX_TEXT_LENGTH] or f"Column {xl_col_to_name(index)}"


def suggest_mapping(fields: list[ImportField], headings: list[str]) -> list[str | None]:
    """Return a field name or None for each heading. A field takes its earliest listed spelling."""
    indexes_by_key: dict[str, int] = {}
    for index, heading in enumerate(headings):
        indexes_by_key.setdefault(build_key(heading), index)
    for index, heading in enumerate(headings):
        words = [word for word in split_words(heading) if word not in FILLER_WORDS]
        indexes_by_key.setdefault("".join(words), index)

    mapping: list[str | None] = [None] * len(headings)
    for field in fields:
        for key in field.heading_keys:
            if key in indexes_by_key and mapping[indexes_by_key[key]] is None:
                mapping[indexes_by_key[key]] = field.name
                break
    return mapping


def count_known_headings(fields: list[ImportField], cells: list[str]) -> int:
    return sum(name is not None for name in suggest_mapping(fields, cells))
