"""Checks PostgreSQL and Redis, and creates the database. --recreate drops it first."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from redis import Redis, RedisError


def create_database(database_url: str, should_recreate: bool) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(database_name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if should_recreate:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(identifier))


try:
    create_database(os.environ["DATABASE_URL"], should_recreate="--recreate" in sys.argv)
    Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5).ping()
except psycopg.OperationalError as error:
    sys.exit(f"DATABASE_URL is unreachable: {str(error).splitlines()[0]}")
except psycopg.errors.InsufficientPrivilege:
    sys.exit("The role in DATABASE_URL needs the CREATEDB privilege")
except RedisError as error:
    sys.exit(f"REDIS_URL is unreachable: {error}")
