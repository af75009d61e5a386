from abc import ABC, abstractmethod
from collections.abc import Callable, Hashable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from types import SimpleNamespace
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from django.db.models import Model
from rest_framework.serializers import Serializer

from apps.accounts.models import User
from apps.companies.periods import get_company_date
from apps.imports.errors import Choice
from apps.imports.vocabulary.dates import parse_date
from apps.imports.vocabulary.text import build_keys

BATCH_SIZE = 1000

ItemT = TypeVar("ItemT")
# Validated values by model field name, as in a serializer's validated_data.
Record = dict[str, Any]


def split_into_batches(items: list[ItemT]) -> Iterator[list[ItemT]]:
    for start_index in range(0, len(items), BATCH_SIZE):
        yield items[start_index : start_index + BATCH_SIZE]


@dataclass(eq=False)
class ImportField:
    """A destination for a column. `name` is the API's name for it."""

    name: str
    label: str
    # Comma-separated headings, most specific first.
    spellings: str
    # Returns the API value of a cell, or a dict of several by API name. None keeps the text.
    parse: Callable[[str], Any] | None = None
    choices: Sequence[Choice] = ()
    is_required: bool = False
    # The value identifies a person, so one answer cannot fill the empty cells of several rows.
    is_identifier: bool = False
    is_date: bool = False
    is_multiline: bool = False

    @cached_property
    def heading_keys(self) -> list[str]:
        return build_keys(f"{self.spellings},{self.name}")


class Importer(ABC):
    """What one kind of import reads, how it finds duplicates, and how it saves and removes."""

    model: ClassVar[Any]
    serializer_class: ClassVar[type[Serializer]]
    # Undo spares a record when one of these has changed.
    digest_field_names: ClassVar[list[str]]
    # Rows of these models are created with a record, so they do not count as a use of it.
    dependent_models: ClassVar[list[type[Model]]] = []
    topics: ClassVar[list[str]]

    def __init__(self, user: User) -> None:
        self.user = user
        self.today = get_company_date(user.company)
        self.date_order: str | None = None
        self.serializer = self.serializer_class(context={"request": SimpleNamespace(user=user)})
        self.fields = self.build_fields()

    def parse_date(self, text: str) -> date:
        return parse_date(text, self.date_order)

    @abstractmethod
    def build_fields(self) -> list[ImportField]:
        """Return the fields. Where two give the same API value, the later one wins."""

    @abstractmethod
    def combine_cells(self, cells: dict[str, str]) -> None:
        """Replace, in place, the `cells` that only complete another field."""

    def validate_record(self, record: Record) -> Record:
        """Apply the rules that span fields. Raises ValidationError."""
        return self.serializer.validate(record)

    @abstractmethod
    def describe_record(self, record: Record) -> tuple[str, list[str]]:
        """Return the title and the details that the preview shows."""

    @abstractmethod
    def list_keys(self, record: Record) -> list[Hashable]:
        """Return the keys by which a later row is a duplicate of `record`."""

    def list_lookup_keys(self, record: Record) -> list[Hashable]:
        """Return the keys by which `record` is a duplicate of an earlier or stored one."""
        return self.list_keys(record)

    @abstractmethod
    def fetch_stored_records(self, records: list[Record]) -> Iterable[Any]:
        """Return, as input for list_keys, the visible records that `records` could duplicate."""

    @abstractmethod
    def create_records(self, records: list[Record]) -> Iterator[list[UUID]]:
        """Insert `records`, and yield the ids of each batch."""

    @abstractmethod
    def remove_records(self, record_ids: list[UUID]) -> None:
        """Remove the locked records of `record_ids`, which are unedited and unreferenced."""
