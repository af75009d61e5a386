"""Hourly rates and years of experience."""

import re
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from apps.imports.errors import CellValueError
from apps.imports.vocabulary.enums import RATE_TERMS
from apps.imports.vocabulary.text import fold_text, is_placeholder

NUMBER = r"(?:\d{1,9}(?:[.,]\d{0,18})?|\.\d{1,18})"
THOUSANDS_PATTERN = re.compile(r"\d[.,' ]\d{3}(?!\d)")
RANGE_PATTERN = re.compile(r"\d\D{0,8}(?:[-–—~/]|\bto\b|\bor\b)[ $]*\d")

RATE_HINT = "Enter one hourly rate from $0 to $500"
TERMS_PATTERN = re.compile(r"c2c|corp[ -]?(?:to|2)[ -]?corp|w-?2\b|(?<=[ (/])1099\b")
NOT_HOURLY_PATTERN = re.compile(
    r"\d ?k\b|(?<![a-z])(?:yr|year|annu|lpa|pa\b|salary|month|mo\b|week|wk|day|daily)"
)
RATE_FILLER_PATTERN = re.compile(
    r"(?<![a-z])(?:usd|us|dollars|per|an|p/?hr?|hourly|hour|hrs?|h|on|all[ -]inc(?:lusive|l)?"
    r"|negotiable|neg|open|flexible|market|rate|doe|basis)(?![a-z])\.?|[$/()]"
)

EXPERIENCE_HINT = "Enter one number of years from 0 to 50"
EXPERIENCE_PATTERN = re.compile(
    rf"(?:(?P<years>{NUMBER}) ?\+? ?(?:(?:years?|yrs?|y)\.? ?\+?|$))?"
    r"(?:,? ?(?:and )?(?P<months>\d{1,3}) ?\+? ?(?:months?|mos?|m)\.?)?"
    r"(?: ?(?:of )?exp(?:erience)?)?"
)


def round_to_hundredths(number: Decimal) -> Decimal:
    return number.quantize(Decimal("0.01"), ROUND_HALF_UP)


def parse_number(text: str, hint: str) -> Decimal:
    """Read a number with a decimal point or comma. "1,234" and "1.234" are ambiguous."""
    if THOUSANDS_PATTERN.search(text):
        raise CellValueError("could be in thousands", hint)
    if not re.fullmatch(NUMBER, text):
        raise CellValueError("is not recognised", hint)
    return round_to_hundredths(Decimal(text.replace(",", ".")))


def parse_rate(text: str) -> Decimal | None:
    """Return the hourly amount, or None for a text such as "Negotiable"."""
    text = TERMS_PATTERN.sub(" ", fold_text(text))
    if NOT_HOURLY_PATTERN.search(text):
        raise CellValueError("is not hourly", RATE_HINT)
    if RANGE_PATTERN.search(text):
        raise CellValueError("is a range", RATE_HINT)
    amount = RATE_FILLER_PATTERN.sub(" ", text).lstrip().rstrip(" ,-")
    return None if is_placeholder(amount) else parse_number(amount, RATE_HINT)


def parse_rate_with_terms(text: str) -> dict[str, Any]:
    terms = {RATE_TERMS.parse_value(match) for match in TERMS_PATTERN.findall(fold_text(text))}
    if len(terms) > 1:
        raise CellValueError("has several terms", "Enter one rate, such as $65/hr C2C")
    return {"rate": parse_rate(text), "rateTerms": terms.pop() if terms else None}


def parse_experience(text: str) -> Decimal:
    text = fold_text(text)
    if text == "fresher":
        return Decimal(0)
    if RANGE_PATTERN.search(text):
        raise CellValueError("is a range", EXPERIENCE_HINT)
    match = EXPERIENCE_PATTERN.fullmatch(text)
    if not match or not (match["years"] or match["months"]):
        raise CellValueError("is not recognised", EXPERIENCE_HINT)
    years = parse_number(match["years"] or "0", EXPERIENCE_HINT)
    return round_to_hundredths(years + Decimal(match["months"] or 0) / 12)
