from typing import Literal

from django.db import connection
from psycopg import sql

NameColumn = Literal["vendor_name", "client"]

# Steps through the index on (company, column) from each distinct value to the next. Under a
# row-level security policy, PostgreSQL uses no index for LIKE or for a function of the column.
MATCHING_NAMES_SQL = sql.SQL("""
    WITH RECURSIVE names (name) AS (
        SELECT min({column}) FROM submissions_submission
        UNION ALL
        SELECT (SELECT min({column}) FROM submissions_submission WHERE {column} > name)
        FROM names WHERE name IS NOT NULL
    )
    SELECT name FROM names WHERE strpos(upper(name), upper(%s)) > 0
""")


def list_matching_names(column: NameColumn, text: str) -> list[str]:
    """Return the company's distinct values of `column` that contain `text`, ignoring case."""
    statement = MATCHING_NAMES_SQL.format(column=sql.Identifier(column))
    with connection.cursor() as cursor:
        cursor.execute(statement.as_string(), [text])
        return [name for (name,) in cursor.fetchall()]
