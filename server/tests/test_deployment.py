import os
import secrets
import subprocess
import sys
from unittest.mock import Mock

import pytest
from django.conf import settings
from psycopg_pool import ConnectionPool, PoolTimeout

from config import celery_app
from tests.clients import send_asgi_request

UVICORN_LOGGING_SCRIPT = """
import logging, uvicorn
uvicorn.Config("config.asgi:application").load()
logging.getLogger("uvicorn.error").error("Exception", exc_info=ValueError("Priya"))
logging.getLogger("uvicorn.access").info("%s %s %s %s %d", "", "GET", "/?search=Priya", "1.1", 200)
"""


def run_with_production_settings(*arguments, **overrides):
    """Run Python with only the required settings. An override of None removes a setting."""
    variables = {
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "api.example.com",
        "DATABASE_URL": os.environ["DATABASE_URL"],
        "REDIS_URL": os.environ["REDIS_URL"],
        **overrides,
    }
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in variables.items() if value is not None},
        capture_output=True,
        text=True,
    )


@pytest.fixture
def database_outage(monkeypatch):
    monkeypatch.setattr(ConnectionPool, "getconn", Mock(side_effect=PoolTimeout))


def test_default_settings_pass_the_deployment_checks():
    result = run_with_production_settings("manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("secret_key", [None, "", "changeme"])
def test_server_does_not_start_without_a_strong_secret_key(secret_key):
    result = run_with_production_settings("-c", "import config.asgi", SECRET_KEY=secret_key)

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr.splitlines()[-1]


def test_uvicorn_logs_no_exception_message_or_query_string():
    result = run_with_production_settings("-c", UVICORN_LOGGING_SCRIPT)

    assert "ValueError" in result.stderr
    assert "Priya" not in result.stdout + result.stderr


def test_every_scheduled_task_is_registered():
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)


def test_plain_http_is_redirected(anonymous_client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert anonymous_client.get("/me").headers["Location"] == "https://testserver/me"


def test_health_accepts_plain_http_and_any_host(anonymous_client, settings):
    settings.SECURE_SSL_REDIRECT = True
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert anonymous_client.get("/health").status_code == 200


@pytest.mark.anyio
@pytest.mark.parametrize("path", ["/health", "/me", "/events", "/missing"])
async def test_response_forbids_caching(path):
    response = await send_asgi_request("GET", path)

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.anyio
@pytest.mark.parametrize("path", ["/health", "/me", "/events"])
async def test_database_outage_responds_503(path, recruiter_client, database_outage):
    headers = {"Authorization": f"Bearer {recruiter_client.tokens['access_token']}"}

    response = await send_asgi_request("GET", path, headers=headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
