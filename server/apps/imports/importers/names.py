"""Names of people and offices in cells."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import Any

from apps.accounts.models import User
from apps.imports.errors import CellValueError, Choice
from apps.imports.importers.base import ImportField
from apps.imports.vocabulary.text import fold_text

MAX_NAMESAKE_COUNT = 20

NAME_PART_FIELDS = [
    ImportField("firstName", "First name", "First name, Given name, First"),
    ImportField("lastName", "Last name", "Last name, Surname, Family name, Last"),
]


def pop_name_parts(cells: dict[str, str]) -> tuple[str, str]:
    return cells.pop("firstName", ""), cells.pop("lastName", "")


def combine_name_cells(cells: dict[str, str]) -> None:
    first_name, last_name = pop_name_parts(cells)
    name = cells.get("fullName") or first_name
    has_last_name = f" {fold_text(last_name)} " in f"{fold_text(name)} "
    cells["fullName"] = name if has_last_name else f"{name} {last_name}".strip()


class NameIndex:
    """Finds the one row that a cell names, without a query. An answer names a row by its id."""

    def __init__(
        self,
        rows: Iterable[Any],
        list_names: Callable[[Any], list[str]],
        format_label: Callable[[Any], str],
        not_found_hint: str,
    ) -> None:
        self.format_label = format_label
        self.not_found_hint = not_found_hint
        self.rows = list(rows)
        self.rows_by_name: dict[str, list[Any]] = defaultdict(list)
        for row in self.rows:
            for name in {str(row.id), *map(fold_text, list_names(row))} - {""}:
                self.rows_by_name[name].append(row)

    def build_choices(self, rows: list[Any] | None = None) -> list[Choice]:
        return [
            {"value": str(row.id), "label": self.format_label(row)} for row in rows or self.rows
        ]

    def list_matches(self, text: str) -> list[Any]:
        return self.rows_by_name.get(fold_text(text), [])

    def find_row(self, text: str) -> Any:
        return self.select_row(self.list_matches(text))

    def select_row(self, rows: list[Any]) -> Any:
        """Return the only one of `rows`, or raise CellValueError."""
        if not rows:
            raise CellValueError("was not found", self.not_found_hint)
        if len(rows) > 1:
            choices = self.build_choices(rows[:MAX_NAMESAKE_COUNT])
            raise CellValueError("could be several", "Choose which one is meant", choices)
        return rows[0]


def build_user_field(
    name: str, label: str, spellings: str, users: Iterable[User], importing_user: User
) -> ImportField:
    """Return a field whose cells name one of `users`. Only an admin may see their emails."""
    can_see_emails = importing_user.is_admin
    index = NameIndex(
        sorted(users, key=lambda user: user.full_name.casefold()),
        lambda user: [user.full_name, user.email] if can_see_emails else [user.full_name],
        lambda user: f"{user.full_name} ({user.email})" if can_see_emails else user.full_name,
        not_found_hint="Choose who is meant",
    )
    return ImportField(name, label, spellings, index.find_row, index.build_choices())
