import pytest

from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.logins import PASSWORD


@pytest.fixture
def user(company):
    return UserFactory(company=company, email="maya@example.com", password=PASSWORD)


@pytest.fixture
def post_invite(admin_client):
    def post(**overrides):
        body = {"email": "maya@example.com", "fullName": "Maya Iyer", "role": "bench_sales"}
        return admin_client.post("/admin/users", {**body, **overrides})

    return post
