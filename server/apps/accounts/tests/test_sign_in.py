import secrets

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.logins import PASSWORD


@pytest.fixture
def post_login(anonymous_client, company):
    def post(**overrides):
        body = {"companyCode": company.code, "email": "maya@example.com", "password": PASSWORD}
        return anonymous_client.post("/auth/login", {**body, **overrides})

    return post


def test_company_code_ignores_case_and_surrounding_spaces(anonymous_client, company):
    response = anonymous_client.post("/auth/company-code", {"code": f" {company.code.lower()} "})

    assert response.json() == {"name": "Example Staffing"}


def test_unknown_company_code_is_not_found(anonymous_client):
    response = anonymous_client.post("/auth/company-code", {"code": "UNKNOWN1"})

    assert response.status_code == 404
    assert response.json() == {"code": "company_not_found", "detail": "Company code not recognised"}


def test_login_returns_an_access_token_for_the_user(user, post_login, anonymous_client):
    access_token = post_login().json()["accessToken"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["id"] == str(user.id)


def test_login_ignores_email_case_and_surrounding_spaces(user, post_login):
    assert post_login(email=" Maya@EXAMPLE.com ").status_code == 200


@pytest.mark.parametrize("domain", ["example.org", "notexample.com", "mail.example.com"])
def test_login_requires_a_whole_domain_match(post_login, domain):
    response = post_login(email=f"maya@{domain}")

    assert (response.status_code, response.json()["code"]) == (400, "email_domain_not_allowed")


def test_wrong_password_is_refused(user, post_login):
    response = post_login(password=secrets.token_urlsafe())

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(user, post_login):
    wrong_password_response = post_login(password=secrets.token_urlsafe())

    assert post_login(email="unknown@example.com").json() == wrong_password_response.json()


def test_user_cannot_sign_in_with_the_code_of_another_company(post_login):
    UserFactory(email="maya@example.com", password=PASSWORD)

    assert post_login().status_code == 401


def test_deactivated_user_cannot_sign_in(company, post_login):
    UserFactory(company=company, email="maya@example.com", password=PASSWORD, active=False)

    assert post_login().status_code == 401
