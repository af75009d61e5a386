"""Keeps record data out of logs. An exception message can quote a row, a mail or a token."""

import logging
import traceback
from copy import copy
from typing import Any

import psycopg
import redis


class LoggableError(Exception):
    """An exception whose message contains no user data, and is therefore logged."""


def describe_exception(error: BaseException) -> str:
    class_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error) and error.sqlstate:
        identifiers = (error.diag.table_name, error.diag.column_name, error.diag.constraint_name)
        return " ".join([f"{class_name}: SQLSTATE {error.sqlstate}", *filter(None, identifiers)])
    # Without a SQLSTATE, an OperationalError describes the connection and not a statement.
    if isinstance(
        error, LoggableError | psycopg.OperationalError | redis.ConnectionError | ImportError
    ):
        return f"{class_name}: {error}"
    return class_name


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error` and its causes, the earliest first."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ or error.__context__
    return chain


def redact_arguments(arguments: Any) -> Any:
    if isinstance(arguments, tuple):
        return tuple(
            describe_exception(value) if isinstance(value, BaseException) else value
            for value in arguments
        )
    # Celery passes the repr() of a task's exception as "exc".
    if isinstance(arguments, dict) and "exc" in arguments:
        return {**arguments, "exc": "exception"}
    return arguments


class RedactingFormatter(logging.Formatter):
    """Formats each exception with describe_exception instead of its message."""

    def format(self, record: logging.LogRecord) -> str:
        record = copy(record)
        if record.funcName == "on_unknown_task":
            # Celery names the task in the first line, and dumps its arguments in the others.
            record.msg, record.args = record.getMessage().splitlines()[0], None
        record.args = redact_arguments(record.args)
        # Another handler may have cached its own rendering of the exception.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return "\n".join(
            "".join([*traceback.format_tb(error.__traceback__), describe_exception(error)])
            for error in list_exception_chain(exc_info[1])
        )
