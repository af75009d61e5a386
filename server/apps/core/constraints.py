from typing import Any

from django.db.backends.ddl_references import Statement, Table
from django.db.models import BaseConstraint


class SqlConstraint(BaseConstraint):
    """A database object of one table, declared as a constraint so that makemigrations writes it."""

    # Both take %(table)s and %(name)s.
    create_template: str
    drop_template: str

    def __eq__(self, other: object) -> bool:
        return isinstance(other, type(self)) and self.name == other.name

    def constraint_sql(self, model: Any, schema_editor: Any) -> Any:
        # The object cannot be part of CREATE TABLE.
        schema_editor.deferred_sql.append(self.create_sql(model, schema_editor))

    def create_sql(self, model: Any, schema_editor: Any) -> Any:
        return self.build_statement(self.create_template, model, schema_editor)

    def remove_sql(self, model: Any, schema_editor: Any) -> Any:
        return self.build_statement(self.drop_template, model, schema_editor)

    def build_statement(self, template: str, model: Any, schema_editor: Any) -> Statement:
        quote_name = schema_editor.quote_name
        table = Table(model._meta.db_table, quote_name)
        return Statement(template, table=table, name=quote_name(self.name))

    def validate(self, *args: Any, **kwargs: Any) -> None:
        """Skip model validation: only PostgreSQL evaluates the object."""
