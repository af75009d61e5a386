"""Text search in rows that have `skills`.

Under a row-level security policy PostgreSQL uses no trigram index, so a search scans rows. A stored
lower-case column keeps the cost of each row to one comparison.
"""

from django.db.models import F, GeneratedField, TextField, Value
from django.db.models.functions import Concat, Lower, StrIndex
from django.db.models.lookups import GreaterThan

# A skill never contains it.
SKILL_DELIMITER = "\n"


def create_search_text_field(text_field_names: list[str], max_skill_count: int) -> GeneratedField:
    """Return a column of the text fields, followed by each skill between two delimiters."""
    parts: list[F | Value] = []
    for field_name in text_field_names:
        parts += [F(field_name), Value(" ")]
    # array_to_string is not immutable, so a generated column cannot call it.
    for index in range(max_skill_count):
        parts += [Value(SKILL_DELIMITER), F(f"skills__{index}")]
    text = Concat(*parts, Value(SKILL_DELIMITER), output_field=TextField())
    return GeneratedField(expression=Lower(text), output_field=TextField(), db_persist=True)


def build_text_condition(text: str) -> GreaterThan:
    # With LIKE the planner expects few matches and sorts the table. With strpos it reads the list
    # index in order and stops at a full page.
    return GreaterThan(StrIndex("search_text", Lower(Value(text))), 0)


def build_skill_condition(skill: str) -> GreaterThan:
    return build_text_condition(f"{SKILL_DELIMITER}{skill}{SKILL_DELIMITER}")
