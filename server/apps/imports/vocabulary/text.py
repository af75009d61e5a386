import re
import unicodedata
from collections.abc import Iterable, Mapping

from django.db.models import TextChoices

from apps.imports.errors import CellValueError, Choice

# A check mark counts as a word, so that it is not read as an empty cell.
WORD_PATTERN = re.compile(r"[^\W_]+|[✓✔✅☑]")
PLACEHOLDER_KEYS = {"", "na", "none", "nil", "null", "tbd", "tba", "unknown", "notapplicable"}


def clean_text(text: str) -> str:
    """Return `text` on one line, with composed accents."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def fold_text(text: str) -> str:
    """Return `text` without differences of case, character width and spacing."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def build_key(text: str) -> str:
    """Return only the letters and digits of `text`, so that "H-1B" equals "h1 b"."""
    return "".join(split_words(text))


def build_keys(spellings: str) -> list[str]:
    """Return the key of each of the comma-separated `spellings`."""
    return [build_key(spelling) for spelling in spellings.split(",") if spelling]


def is_placeholder(text: str) -> bool:
    return build_key(text) in PLACEHOLDER_KEYS


def build_choices(labels: Iterable[object]) -> list[Choice]:
    return [{"value": str(label), "label": str(label)} for label in labels]


class EnumVocabulary:
    """Reads an enum member from its value, its label, or one of its comma-separated spellings.

    The whole text must match, so that "GC EAD" is never read as GC.
    """

    def __init__(
        self,
        spellings: Mapping[TextChoices, str],
        ambiguous_spellings: Mapping[str, list[TextChoices]] | None = None,
    ) -> None:
        self.choices = build_choices(member.label for member in spellings)
        self.members_by_key = {
            key: [member]
            for member, texts in spellings.items()
            for key in build_keys(f"{member.value},{member.label},{texts}")
        }
        for texts, members in (ambiguous_spellings or {}).items():
            self.members_by_key.update(dict.fromkeys(build_keys(texts), members))

    def parse_value(self, text: str) -> str:
        members = self.members_by_key.get(build_key(text))
        if members is None:
            raise CellValueError("is not recognised", "Choose what it means")
        if len(members) > 1:
            labels = [str(member.label) for member in members]
            hint = f"Choose {', '.join(labels[:-1])} or {labels[-1]}"
            raise CellValueError("could be several", hint, build_choices(labels))
        return members[0].value
