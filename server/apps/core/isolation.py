"""Company isolation through PostgreSQL row-level security."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.backends.base.base import NO_DB_ALIAS, BaseDatabaseWrapper

from apps.core.constraints import SqlConstraint

CREATE_POLICY_SQL = """
    ALTER TABLE %(table)s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
    CREATE POLICY %(name)s ON %(table)s
        USING (company_id = NULLIF(current_setting('app.company_id', true), '')::uuid)
"""
DROP_POLICY_SQL = """
    DROP POLICY %(name)s ON %(table)s;
    ALTER TABLE %(table)s DISABLE ROW LEVEL SECURITY, NO FORCE ROW LEVEL SECURITY
"""


class CompanyIsolationPolicy(SqlConstraint):
    create_template = CREATE_POLICY_SQL
    drop_template = DROP_POLICY_SQL


def configure_connection(connection: BaseDatabaseWrapper, **kwargs: Any) -> None:
    """Drop superuser privileges, because a superuser bypasses every policy."""
    if connection.alias != NO_DB_ALIAS:
        # JIT compilation takes longer than any query of this API.
        connection.connection.execute("SET ROLE pg_database_owner; SET jit = off")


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
