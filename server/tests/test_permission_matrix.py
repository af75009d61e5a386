import re
from importlib import import_module
from uuid import uuid4

import pytest
from django.conf import settings
from django.urls import get_resolver

from apps.accounts.tests.factories import UserFactory
from tests.clients import create_client
from tests.roles import ALL_ROLES

PERMISSIONS = {}
for module_path in sorted(settings.BASE_DIR.glob("apps/*/tests/permissions.py")):
    app_name = module_path.parts[-3]
    PERMISSIONS.update(import_module(f"apps.{app_name}.tests.permissions").PERMISSIONS)


def list_methods(view):
    handler_names = getattr(view, "actions", None) or dir(view.view_class)
    return [name for name in ("get", "post", "put", "patch", "delete") if name in handler_names]


def list_routes():
    return {
        f"{method.upper()} /{re.sub('<[^>]+>', '{id}', str(url.pattern))}"
        for app_urls in get_resolver().url_patterns
        for url in app_urls.url_patterns
        for method in list_methods(url.callback)
    }


def test_every_route_has_a_permission_row():
    assert list_routes() == set(PERMISSIONS)


@pytest.mark.parametrize("route", PERMISSIONS)
def test_route_admits_exactly_its_roles(route, company):
    method, path = route.replace("{id}", str(uuid4())).split()
    clients = {role: create_client(UserFactory(company=company, role=role)) for role in ALL_ROLES}
    clients["anonymous"] = create_client()

    admitted_roles = {
        role
        for role, client in clients.items()
        if client.generic(method, path).status_code not in (401, 403)
    }

    assert admitted_roles == PERMISSIONS[route]
