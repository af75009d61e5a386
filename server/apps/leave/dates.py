from collections.abc import Collection
from datetime import date, timedelta


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Return every date of the inclusive range."""
    return [start_date + timedelta(days=index) for index in range((end_date - start_date).days + 1)]


def is_working_weekday(working_days: Collection[int], day: date) -> bool:
    return day.isoweekday() % 7 in working_days


def format_date_range(start_date: date, end_date: date) -> str:
    start_text = f"{start_date:%b} {start_date.day}"
    return start_text if start_date == end_date else f"{start_text} – {end_date:%b} {end_date.day}"
