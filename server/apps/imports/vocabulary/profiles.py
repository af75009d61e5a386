"""Skills, relocation, availability and contact details, as bench sheets write them."""

import re
from datetime import date, timedelta
from typing import Any

from apps.imports.errors import CellValueError
from apps.imports.vocabulary.dates import parse_date
from apps.imports.vocabulary.text import (
    build_choices,
    build_key,
    build_keys,
    clean_text,
    fold_text,
    split_words,
)

# A slash does not separate (PL/SQL), nor does a separator inside quotes or parentheses.
SKILL_PATTERN = re.compile(r' ?"((?:[^"]|"")+)"(?=,|$)|((?:\([^()]*\)|[^,;|•\n])+)')
SKILL_SYNTAX_PATTERN = re.compile(r'[,;|•"]|\([^)]*$')

YES_KEYS = build_keys(
    "Yes, Y, True, 1, OK, Open, Any, Anywhere, Anywhere in US, Anywhere in USA, Nationwide, "
    "Flexible, Willing, Open to relocate, Open for relocation, Willing to relocate, "
    "No preference, No restriction, No restrictions, No constraints, No issues, ✓, ✔, ✅, ☑"
)
NO_KEYS = build_keys(
    "No, N, False, 0, Not open, Not willing, No relocation, Not open to relocate, "
    "Not open to relocation, Not open for relocation, Not willing to relocate"
)
RESTRICTION_WORDS = {"only", "remote", "local", "locals", "hybrid"}
WILLINGNESS_WORDS = {"open", "anywhere", "willing", "relocate", "onsite"}

IMMEDIATE_KEYS = build_keys(
    "Immediate, Immediately, Immediately available, Available immediately, Immediate joiner, "
    "Immed, ASAP, Now, Available, Available now, Today, Ready, Yes"
)
NOTICE_PATTERN = re.compile(
    r"(?:in |within |after )?(\d{1,3}|a|one|two|three|four)[ -]?(day|week|wk|month)s?"
    r"['’]?(?: notice)?\.?"
)
NUMBERS_BY_WORD = {"a": 1, "one": 1, "two": 2, "three": 3, "four": 4}
DAYS_BY_UNIT = {"day": 1, "week": 7, "wk": 7, "month": 30}

MIN_PHONE_DIGIT_COUNT = 7
NATIONAL_PHONE_DIGIT_COUNT = 10


def parse_skills(text: str) -> list[str]:
    skills = [quoted.replace('""', '"') or plain for quoted, plain in SKILL_PATTERN.findall(text)]
    return [clean_text(skill) for skill in skills if skill.strip()]


def format_skills(skills: list[str]) -> str:
    """Return the text that parse_skills reads as `skills`."""
    return ", ".join(
        '"{}"'.format(skill.replace('"', '""')) if SKILL_SYNTAX_PATTERN.search(skill) else skill
        for skill in skills
    )


def interpret_relocation_note(words: list[str]) -> bool | None:
    """Return None when `words` point both ways, as "Remote or relocate" does, or neither."""
    if words[0] in ("yes", "no"):
        return words[0] == "yes"
    is_restricted = not RESTRICTION_WORDS.isdisjoint(words)
    if is_restricted and WILLINGNESS_WORDS.isdisjoint(words):
        return False
    if not is_restricted and words[0] in ("open", "anywhere", "willing"):
        return True
    return None


def parse_relocation(text: str) -> dict[str, Any]:
    """Read yes or no. A text that says more is also kept as the relocation note."""
    key = build_key(text)
    if key in YES_KEYS or key in NO_KEYS:
        return {"relocate": key in YES_KEYS}
    relocate = interpret_relocation_note(split_words(text))
    if relocate is not None:
        return {"relocate": relocate, "relocationNote": clean_text(text)}
    choices = build_choices(f"{answer}, {clean_text(text)}" for answer in ("Yes", "No"))
    raise CellValueError("could be yes or no", "Choose whether they will relocate", choices)


def parse_availability(text: str, date_order: str | None, today: date) -> date | None:
    """Return the first available date, or None for a candidate who is available now."""
    if build_key(text) in IMMEDIATE_KEYS:
        return None
    if match := NOTICE_PATTERN.fullmatch(fold_text(text)):
        unit_count = NUMBERS_BY_WORD.get(match[1]) or int(match[1])
        return today + timedelta(days=unit_count * DAYS_BY_UNIT[match[2]])
    return parse_date(text, date_order)


def parse_email(text: str) -> str:
    """Return the address in "Name <address>" or "mailto:address"."""
    match = re.fullmatch(r"[^<>@]*<([^<>]+)>", text)
    return (match[1] if match else text).removeprefix("mailto:")


def parse_phone(text: str) -> str:
    # A spreadsheet saves a long number to CSV as, for example, 9.19877E+11.
    if re.fullmatch(r"\d[.,]\d+E\+\d+", text, re.IGNORECASE):
        raise CellValueError("has lost digits", "Enter the number, or import the XLSX file instead")
    # Some exports write ="2145550100" to keep the number text.
    return clean_text(re.sub(r'^="(.*)"$', r"\1", text))


def build_phone_key(phone: str) -> str:
    """Return the digits without a country code, or "" when `phone` has too few to identify."""
    digits = "".join(filter(str.isdigit, phone))
    if len(digits) < MIN_PHONE_DIGIT_COUNT:
        return ""
    return digits[-NATIONAL_PHONE_DIGIT_COUNT:]
