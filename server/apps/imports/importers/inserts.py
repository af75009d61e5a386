import json
from typing import Any

from django.db import connection
from django.utils import timezone

from apps.accounts.models import User

INSERT_WITH_HISTORY_SQL = """
    WITH inserted AS (
        INSERT INTO {table} ({written_columns})
        SELECT {written_columns} FROM json_populate_recordset(NULL::{table}, %s) RETURNING *
    )
    INSERT INTO {history_table} (history_id, history_type, history_date, history_user_id, {columns})
    SELECT gen_random_uuid(), '+', %s, %s, {columns} FROM inserted
"""


def insert_with_history(model: Any, instances: list[Any], user: User) -> None:
    """Insert the unsaved `instances`, each with its first django-simple-history row.

    bulk_create_with_history compiles and quotes each value twice, which takes several times as long
    as the rest of an import. COPY is unavailable under row-level security.
    """
    quote_name = connection.ops.quote_name
    history_model = model.history.model
    fields = [field for field in model._meta.concrete_fields if not field.generated]
    statement = INSERT_WITH_HISTORY_SQL.format(
        table=quote_name(model._meta.db_table),
        history_table=quote_name(history_model._meta.db_table),
        written_columns=", ".join(quote_name(field.column) for field in fields),
        columns=", ".join(quote_name(field.column) for field in history_model.tracked_fields),
    )
    rows = [
        {field.column: getattr(instance, field.attname) for field in fields}
        for instance in instances
    ]
    with connection.cursor() as cursor:
        cursor.execute(statement, [json.dumps(rows, default=str), timezone.now(), user.id])
