import logging
from io import StringIO
from smtplib import SMTPDataError
from unittest.mock import Mock

import pytest
from celery.worker.consumer import Consumer
from django.db import connection

from apps.accounts.tasks import deliver_mail
from apps.core.log_formatter import RedactingFormatter

LATITUDE = 32.912345
MAIL_BODY = "Reset code: 7K2M9PQX"


@pytest.fixture
def log_output(monkeypatch):
    """The text that the configured console handler writes."""
    [handler] = [
        handler
        for handler in logging.getLogger().handlers
        if isinstance(handler.formatter, RedactingFormatter)
    ]
    monkeypatch.setattr(handler, "stream", StringIO())
    return handler.stream


@pytest.fixture
def constraint_violation_log(log_output, anonymous_client, monkeypatch):
    def insert_invalid_position(*args):
        with connection.cursor() as cursor:
            cursor.execute("CREATE TEMP TABLE positions (lat float CHECK (lat < 0))")
            cursor.execute("INSERT INTO positions VALUES (%s)", [LATITUDE])

    monkeypatch.setattr("apps.core.views.HealthView.get", insert_invalid_position)
    anonymous_client.raise_request_exception = False
    anonymous_client.get("/health")
    return log_output.getvalue()


@pytest.fixture
def unknown_task_log(log_output):
    message = Mock(body=MAIL_BODY, headers={"id": "1", "task": "old_task", "argsrepr": MAIL_BODY})
    Consumer.on_unknown_task(Mock(), None, message, KeyError("old_task"))
    return log_output.getvalue()


def test_database_error_is_logged_with_its_constraint_name(constraint_violation_log):
    assert "SQLSTATE 23514 positions positions_lat_check" in constraint_violation_log


def test_database_error_is_logged_without_the_failing_row(constraint_violation_log):
    assert str(LATITUDE) not in constraint_violation_log


def test_view_error_is_logged_without_its_message(log_output, recruiter_client, monkeypatch):
    refresh_token = recruiter_client.tokens["refresh_token"]
    # The ValueError of float() quotes its argument.
    monkeypatch.setattr("apps.accounts.views.sign_in.rotate_refresh_token", float)
    recruiter_client.raise_request_exception = False

    recruiter_client.post("/auth/refresh", {"refreshToken": refresh_token})

    assert "ValueError" in log_output.getvalue()
    assert refresh_token not in log_output.getvalue()


def test_failed_task_is_logged_without_its_arguments(log_output, monkeypatch):
    error = SMTPDataError(554, f"Rejected: {MAIL_BODY}")
    monkeypatch.setattr("apps.accounts.tasks.send_mail", Mock(side_effect=error))

    deliver_mail.apply(["maya@example.com", "Reset", MAIL_BODY], retries=6, throw=False)

    assert "SMTPDataError" in log_output.getvalue()
    assert MAIL_BODY not in log_output.getvalue()


def test_unknown_task_is_logged_with_its_name(unknown_task_log):
    assert "old_task" in unknown_task_log


def test_unknown_task_is_logged_without_its_arguments(unknown_task_log):
    assert MAIL_BODY not in unknown_task_log
