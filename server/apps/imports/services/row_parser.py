"""Turns the cells of a row into a validated record, or into the reasons for refusing it."""

import re
from dataclasses import dataclass
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db.models import Model
from rest_framework.exceptions import ValidationError
from rest_framework.serializers import as_serializer_error

from apps.core.error_responses import flatten_messages
from apps.core.errors import ApiError
from apps.core.models import MAX_LONG_TEXT_LENGTH
from apps.imports.errors import CellValueError, Choice
from apps.imports.importers.base import Importer, ImportField, Record
from apps.imports.vocabulary.dates import AmbiguousDateError
from apps.imports.vocabulary.text import clean_text, fold_text, is_placeholder

FORMULA_ERROR_PATTERN = re.compile(r"#(REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|N/A|##+)")
MAX_QUOTED_LENGTH = 40
VALIDATION_ERRORS = (ValidationError, DjangoValidationError, ApiError)


@dataclass(slots=True)
class RowError:
    """`field` is None for an error of the whole row."""

    field: ImportField | None
    value: str
    cause: str
    hint: str
    choices: list[Choice] | None = None
    needs_date_order: bool = False

    def format_message(self) -> str:
        subject = self.field.label if self.field else "This row"
        value = clean_text(self.value)
        if len(value) > MAX_QUOTED_LENGTH:
            value = f"{value[:MAX_QUOTED_LENGTH]}…"
        return f"{subject} “{value}” {self.cause}" if value else f"{subject} {self.cause}"


SURPLUS_CELLS_ERROR = RowError(
    None, "", "has more cells than headings", "Put quotes around values that contain the separator"
)


def get_first_message(error: Exception) -> str:
    detail = error.detail if isinstance(error, ApiError) else as_serializer_error(error)
    return flatten_messages(detail)[0].removesuffix(".")


class RowParser:
    def __init__(
        self, importer: Importer, mapping: list[str | None], answers: list[dict[str, str]]
    ) -> None:
        self.importer = importer
        self.column_count = len(mapping)
        self.indexes_by_name = {name: index for index, name in enumerate(mapping) if name}
        self.fields = [
            field
            for field in importer.fields
            if field.is_required or field.name in self.indexes_by_name
        ]
        self.replacements = {
            (answer["field"], fold_text(answer["value"])): answer["replacement"]
            for answer in answers
        }
        # Columns repeat their values, so each distinct text is parsed and validated once.
        self.results_by_cell: dict[tuple[str, str], Record | RowError] = {}

    def is_empty_row(self, cells: list[str]) -> bool:
        """Return True when only unmapped columns, such as a serial number, are filled."""
        indexes = self.indexes_by_name.values()
        has_required_columns = all(field.name in self.indexes_by_name for field in self.fields)
        return not any(cells[index] for index in indexes) and (
            has_required_columns or sum(map(bool, cells)) <= 1
        )

    def parse_row(self, cells: list[str]) -> tuple[Record, list[RowError]]:
        if any(cells[self.column_count :]):
            return {}, [SURPLUS_CELLS_ERROR]
        texts = {name: cells[index] for name, index in self.indexes_by_name.items()}
        self.importer.combine_cells(texts)

        record: Record = {}
        errors = []
        for field in self.fields:
            cell = (field.name, texts.get(field.name, ""))
            result = self.results_by_cell.get(cell)
            if result is None:
                result = self.results_by_cell[cell] = self.read_cell(field, cell[1])
            if isinstance(result, RowError):
                errors.append(result)
            else:
                record.update(result)
        if errors:
            return {}, errors
        try:
            return self.importer.validate_record(record), []
        except VALIDATION_ERRORS as error:
            return {}, [RowError(None, "", "can't be saved", get_first_message(error))]

    def read_cell(self, field: ImportField, text: str) -> Record | RowError:
        answered_text = self.replacements.get((field.name, fold_text(text)), text)
        try:
            return self.validate_values(parse_cell(field, answered_text))
        except CellValueError as error:
            needs_date_order = isinstance(error, AmbiguousDateError)
            return RowError(field, text, error.cause, error.hint, error.choices, needs_date_order)
        except VALIDATION_ERRORS as error:
            return RowError(field, text, "can't be saved", get_first_message(error))

    def validate_values(self, values: dict[str, Any]) -> Record:
        """Apply the API serializer's validation to `values`, which are keyed by API name."""
        serializer = self.importer.serializer
        record = {}
        for name, value in values.items():
            api_field = serializer.fields[name]
            if isinstance(value, Model):
                # The importer has found the row among the visible ones, without a query.
                api_field.run_validators(value)
            else:
                value = api_field.run_validation(value)
            if validate_field := getattr(serializer, f"validate_{name}", None):
                value = validate_field(value)
            record[str(api_field.source).removesuffix("_id")] = value
        return record


def parse_cell(field: ImportField, text: str) -> dict[str, Any]:
    """Return the API values that `text` gives, by API name."""
    if len(text) > MAX_LONG_TEXT_LENGTH:
        raise CellValueError("is too long", "Shorten it in the file")
    if FORMULA_ERROR_PATTERN.fullmatch(text) and not field.is_multiline:
        raise CellValueError("is a spreadsheet error", "Enter the value that it should have")
    if not text or (field.parse and not field.is_identifier and is_placeholder(text)):
        if not field.is_required:
            return {}
        hint = "Add it in the file" if field.is_identifier else "Give one value for these rows"
        raise CellValueError("is missing", hint)
    if field.parse is None:
        return {field.name: text if field.is_multiline else clean_text(text)}
    value = field.parse(text)
    return value if isinstance(value, dict) else {field.name: value}
