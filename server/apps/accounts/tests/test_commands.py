from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from apps.accounts.tests.logins import PASSWORD, post_account_request
from apps.companies.models import Company
from apps.companies.tests.factories import CompanyFactory

COMPANY_OPTIONS = {
    "name": "Alder Staffing",
    "code": "alder27",
    "domain": "Example.com",
    "time_zone": "America/Chicago",
    "admin_name": "Maya Iyer",
    "admin_email": "maya@example.com",
}


def get_last_output_word(command_name, **options):
    output = StringIO()
    call_command(command_name, stdout=output, **options)
    return output.getvalue().split()[-1]


def test_create_company_prints_the_invite_code_of_its_admin_last():
    code = get_last_output_word("create_company", **COMPANY_OPTIONS)

    company = Company.objects.get(code="ALDER27")
    response = post_account_request("accept-invite", company, inviteCode=code, password=PASSWORD)
    assert response.json()["user"]["role"] == "admin"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"code": "AB"}, "--code 'AB'"),
        ({"time_zone": "Central"}, "--time-zone 'Central'"),
        ({"admin_email": "maya@example.org"}, "--admin-email 'maya@example.org'"),
    ],
)
def test_create_company_names_the_invalid_option(overrides, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        call_command("create_company", **{**COMPANY_OPTIONS, **overrides})


def test_create_company_refuses_a_code_in_use():
    CompanyFactory(code="ALDER27")

    with pytest.raises(CommandError, match="Another company has this code"):
        call_command("create_company", **COMPANY_OPTIONS)


def test_create_reset_code_prints_a_usable_code(company, user):
    code = get_last_output_word("create_reset_code", company_code=company.code, email=user.email)

    response = post_account_request("reset-password", company, resetCode=code, password=PASSWORD)
    assert response.status_code == 200


def test_create_reset_code_names_an_unknown_email(company):
    with pytest.raises(CommandError, match="unknown@example"):
        call_command("create_reset_code", company_code=company.code, email="unknown@example.com")
