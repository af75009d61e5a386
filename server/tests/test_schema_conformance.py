"""Sends requests that Schemathesis generates from openapi.yaml, in each role.

SCHEMATHESIS_EXAMPLES=30 selects a longer run, which adds boundary values and invalid requests.
"""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler

from tests.clients import create_client
from tests.conformance_rows import (
    create_rows,
    create_users_by_role,
    substitute_row_ids,
    substitute_valid_text,
)

IS_LONG_RUN = "SCHEMATHESIS_EXAMPLES" in os.environ
CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
CONFIG = {
    "suppress-health-check": ["all"],
    "checks": {"enabled": False, **{name: {"enabled": True} for name in CHECK_NAMES}},
    "phases": {"examples": {"enabled": False}, "coverage": {"enabled": IS_LONG_RUN}},
    "generation": {
        "deterministic": True,
        "no-shrink": True,
        "max-examples": int(os.environ.get("SCHEMATHESIS_EXAMPLES", "3")),
        "mode": "all" if IS_LONG_RUN else "positive",
        "with-security-parameters": False,
    },
}

schema = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml", config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture
def application(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return WSGIHandler()


@pytest.fixture
def users_by_role(company):
    return create_users_by_role(company)


@pytest.fixture
def access_tokens(users_by_role):
    return [create_client(user).tokens["access_token"] for user in users_by_role.values()]


@pytest.fixture
def row_ids(application, users_by_role, request):
    return create_rows(users_by_role, includes_import="/imports" in request.node.name)


# The event stream has no end. apps/events tests it.
@schema.exclude(path="/events").parametrize()
def test_response_conforms_to_the_schema(case, application, access_tokens, row_ids):
    substitute_row_ids(case, row_ids)
    substitute_valid_text(case)

    for access_token in access_tokens:
        case.call_and_validate(app=application, headers={"Authorization": f"Bearer {access_token}"})
