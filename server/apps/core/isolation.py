"""Company isolation through PostgreSQL row-level security."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.backends.base.base import NO_DB_ALIAS, BaseDatabaseWrapper
from django.db.backends.ddl_references import Statement, Table
from django.db.models import BaseConstraint

CREATE_POLICY_SQL = """
    ALTER TABLE %(table)s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
    CREATE POLICY %(name)s ON %(table)s
        USING (company_id = NULLIF(current_setting('app.company_id', true), '')::uuid)
"""
DROP_POLICY_SQL = """
    DROP POLICY %(name)s ON %(table)s;
    ALTER TABLE %(table)s DISABLE ROW LEVEL SECURITY, NO FORCE ROW LEVEL SECURITY
"""


class CompanyIsolationPolicy(BaseConstraint):
    """A row-level security policy, declared as a constraint so that makemigrations writes it."""

    def __eq__(self, other: object) -> bool:
        return isinstance(other, CompanyIsolationPolicy) and self.name == other.name

    def constraint_sql(self, model: Any, schema_editor: Any) -> Any:
        # A policy cannot be part of CREATE TABLE.
        schema_editor.deferred_sql.append(self.create_sql(model, schema_editor))

    def create_sql(self, model: Any, schema_editor: Any) -> Any:
        return self.build_statement(CREATE_POLICY_SQL, model, schema_editor)

    def remove_sql(self, model: Any, schema_editor: Any) -> Any:
        return self.build_statement(DROP_POLICY_SQL, model, schema_editor)

    def build_statement(self, template: str, model: Any, schema_editor: Any) -> Statement:
        quote_name = schema_editor.quote_name
        table = Table(model._meta.db_table, quote_name)
        return Statement(template, table=table, name=quote_name(self.name))

    def validate(self, *args: Any, **kwargs: Any) -> None:
        """Skip model validation: only PostgreSQL evaluates the policy."""


def assume_owner_role(connection: BaseDatabaseWrapper, **kwargs: Any) -> None:
    """Drop superuser privileges, because a superuser bypasses every policy."""
    if connection.alias != NO_DB_ALIAS:
        connection.connection.execute("SET ROLE pg_database_owner")


def set_current_company(company_id: UUID | str) -> None:
    """Limit the open transaction to the rows of `company_id`."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT set_config('app.company_id', %s, true)", [str(company_id)])


@contextmanager
def open_company_transaction(company_id: UUID | str) -> Iterator[None]:
    """Open a transaction for `company_id`, for code that runs outside a request."""
    with transaction.atomic():
        set_current_company(company_id)
        yield
