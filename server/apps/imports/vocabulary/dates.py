import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, timedelta
from time import strptime

from apps.imports.errors import CellValueError
from apps.imports.models import DateOrder
from apps.imports.vocabulary.text import fold_text

DATE_HINT = "Enter a date such as Mar 22, 2027"
SPREADSHEET_EPOCH = date(1899, 12, 30)
# The serial numbers of the years 1982 to 2064. Other numbers are unlikely to be dates.
SERIAL_NUMBER_PATTERN = re.compile(r"([345]\d{4})(?:[.,]\d+)?")
WEEKDAY_PATTERN = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*")
TIME_PATTERN = re.compile(r"(?: at |[ t])\d{1,2}:\d{2}.*$")
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b")

UNAMBIGUOUS_FORMATS = [
    "%Y %m %d",
    "%Y %b %d",
    *(f"%d {month} {year}" for month in ("%b", "%B") for year in ("%Y", "%y")),
    *(f"{month} %d {year}" for month in ("%b", "%B") for year in ("%Y", "%y")),
]
FORMATS_BY_ORDER: dict[str, list[str]] = {
    DateOrder.MONTH_FIRST: ["%m %d %Y", "%m %d %y"],
    DateOrder.DAY_FIRST: ["%d %m %Y", "%d %m %y"],
}


class AmbiguousDateError(CellValueError):
    def __init__(self) -> None:
        super().__init__("could be two dates", "Choose whether the day or the month comes first")


def normalize_date_text(text: str) -> str:
    """Return the day, month and year of `text` in their written order, separated by spaces."""
    text = fold_text(text)
    for pattern in (WEEKDAY_PATTERN, TIME_PATTERN, ORDINAL_SUFFIX_PATTERN):
        text = pattern.sub("", text)
    text = re.sub(r"^(20\d\d)(\d\d)(\d\d)$", r"\1 \2 \3", text)
    parts = re.findall(r"\d+|[^\W\d]+", text)
    return " ".join("sep" if part == "sept" else part for part in parts)


def match_formats(normalized_text: str, date_formats: list[str]) -> date | None:
    for date_format in date_formats:
        with suppress(ValueError):
            return date(*strptime(normalized_text, date_format)[:3])
    return None


def get_dates_by_order(normalized_text: str) -> dict[str, date]:
    """Return the date that a text such as "05 01 2027" means in each order where it is valid."""
    return {
        order: parsed_date
        for order, date_formats in FORMATS_BY_ORDER.items()
        if (parsed_date := match_formats(normalized_text, date_formats))
    }


def detect_date_order(texts: Iterable[str]) -> str | None:
    """Return the order that `texts` settle, or None when none does or they contradict."""
    orders: set[str] = set()
    for text in texts:
        dates_by_order = get_dates_by_order(normalize_date_text(text))
        if len(dates_by_order) == 1:
            orders.update(dates_by_order)
    return orders.pop() if len(orders) == 1 else None


def parse_date(text: str, date_order: str | None) -> date:
    if match := SERIAL_NUMBER_PATTERN.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
    normalized_text = normalize_date_text(text)
    if dates_by_order := get_dates_by_order(normalized_text):
        return select_date(dates_by_order, date_order)
    if parsed_date := match_formats(normalized_text, UNAMBIGUOUS_FORMATS):
        return parsed_date
    raise CellValueError("is not a date", DATE_HINT)


def select_date(dates_by_order: dict[str, date], date_order: str | None) -> date:
    if date_order is None:
        possible_dates = set(dates_by_order.values())
        if len(possible_dates) > 1:
            raise AmbiguousDateError
        return possible_dates.pop()
    if date_order not in dates_by_order:
        raise CellValueError(f"is not written {DateOrder(date_order).label}", DATE_HINT)
    return dates_by_order[date_order]
