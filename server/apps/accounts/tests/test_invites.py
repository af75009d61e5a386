from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.accounts.models import OneTimeCode
from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.logins import (
    PASSWORD,
    WRONG_CODE,
    get_refusal,
    post_account_request,
    read_mailed_code,
)
from apps.companies.tests.factories import OfficeFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import list_rows


@pytest.fixture
def invite(post_invite):
    return post_invite().json()


@pytest.fixture
def accept_invite(company, invite):
    def post(**overrides):
        fields = {"inviteCode": invite["inviteCode"], "password": PASSWORD, **overrides}
        return post_account_request("accept-invite", company, **fields)

    return post


def test_invite_mail_has_the_company_code_and_the_invite_code(company, invite, mailoutbox):
    assert mailoutbox[0].to == ["maya@example.com"]
    assert read_mailed_code("Company code") == company.code
    assert read_mailed_code("Invite code") == invite["inviteCode"]


def test_line_break_in_the_company_name_adds_no_mail_header(admin_client, post_invite, mailoutbox):
    admin_client.patch("/admin/company", {"name": "Alder\r\nBcc: x@example.org"})

    post_invite()

    assert mailoutbox[0].subject == "Join Alder Bcc: x@example.org on Benchline"


def test_invite_code_is_not_stored(company, invite):
    assert invite["inviteCode"] not in str(list_rows(company, OneTimeCode.objects.values()))


def test_replayed_invite_returns_no_code_and_sends_no_mail(post_invite, mailoutbox):
    user_id = uuid4()
    post_invite(id=user_id)

    response = post_invite(id=user_id)

    assert (response.status_code, response.json()["inviteCode"], len(mailoutbox)) == (200, None, 1)


def test_invite_outside_the_allowed_domains_is_refused(post_invite):
    assert get_refusal(post_invite(email="maya@example.org")) == (400, "email_domain_not_allowed")


def test_email_that_is_invalid_in_lower_case_is_refused(post_invite):
    assert list(post_invite(email="İpek@example.com").json()["fields"]) == ["email"]


def test_duplicate_email_is_refused_ignoring_case(user, post_invite):
    assert get_refusal(post_invite(email=" MAYA@example.com ")) == (409, "email_taken")


def test_concurrent_invites_of_one_email_create_one_user(post_invite):
    responses = run_concurrently(post_invite, post_invite)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_office_of_another_company_is_not_found(post_invite, other_company_admin):
    office = OfficeFactory(company=other_company_admin.company)

    assert post_invite(officeId=office.id).status_code == 404


def test_invited_user_cannot_sign_in_before_accepting(company, invite):
    response = post_account_request("login", company, password=invite["inviteCode"])

    assert get_refusal(response) == (401, "invalid_credentials")


def test_accepting_starts_a_session(invite, accept_invite):
    assert accept_invite().json()["user"]["id"] == invite["id"]


def test_accepting_sets_the_password(company, accept_invite):
    accept_invite()

    assert post_account_request("login", company, password=PASSWORD).status_code == 200


def test_invite_code_ignores_case_spaces_and_hyphens(invite, accept_invite):
    code = invite["inviteCode"].lower()

    assert accept_invite(inviteCode=f" {code[:4]} - {code[4:]} ").status_code == 200


def test_invite_code_works_once(accept_invite):
    accept_invite()

    assert get_refusal(accept_invite()) == (400, "invalid_code")


def test_one_of_two_concurrent_acceptances_succeeds(accept_invite):
    responses = run_concurrently(accept_invite, accept_invite)

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(("age_hours", "expected_status"), [(167, 200), (168, 400)])
def test_invite_expires_after_seven_days(accept_invite, time_machine, age_hours, expected_status):
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    assert accept_invite().status_code == expected_status


def test_admin_sees_that_an_invite_has_expired(admin, invite, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7))

    response = create_client(admin).get(f"/admin/users/{invite['id']}")

    assert response.json()["inviteStatus"] == "expired"


def test_invite_code_of_another_user_is_refused(post_invite, accept_invite):
    post_invite(email="tom@example.com")

    assert get_refusal(accept_invite(email="tom@example.com")) == (400, "invalid_code")


def test_unknown_email_gets_the_same_response_as_a_wrong_code(accept_invite):
    wrong_code_response = accept_invite(inviteCode=WRONG_CODE)

    assert accept_invite(email="unknown@example.com").json() == wrong_code_response.json()


@pytest.mark.parametrize("password", ["x7#kq", "password123", "839201758493", "maya@example.com"])
def test_weak_password_is_refused(accept_invite, password):
    assert list(accept_invite(password=password).json()["fields"]) == ["password"]


def test_weak_password_leaves_the_code_usable(accept_invite):
    accept_invite(password="short")

    assert accept_invite().status_code == 200


def test_resend_replaces_the_code(admin_client, invite, accept_invite):
    new_code = admin_client.post(f"/admin/users/{invite['id']}/resend-invite").json()["inviteCode"]

    assert accept_invite().status_code == 400
    assert accept_invite(inviteCode=new_code).status_code == 200


def test_resend_is_refused_once_the_user_has_joined(admin_client, recruiter):
    response = admin_client.post(f"/admin/users/{recruiter.id}/resend-invite")

    assert get_refusal(response) == (409, "invite_not_pending")


def test_corrected_email_gets_a_new_code(admin_client, invite, accept_invite):
    email = "maya.iyer@example.com"

    admin_client.patch(f"/admin/users/{invite['id']}", {"email": email})

    assert accept_invite(email=email).status_code == 400
    assert accept_invite(email=email, inviteCode=read_mailed_code("Invite code")).status_code == 200


def test_reactivation_does_not_restore_the_earlier_code(admin_client, invite, accept_invite):
    admin_client.patch(f"/admin/users/{invite['id']}", {"active": False})
    admin_client.patch(f"/admin/users/{invite['id']}", {"active": True})

    assert get_refusal(accept_invite()) == (400, "invalid_code")


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "bench_sales"}])
def test_code_that_a_former_admin_saw_is_replaced(company, admin, accept_invite, changes):
    second_admin = UserFactory(company=company, role="admin")

    create_client(second_admin).patch(f"/admin/users/{admin.id}", changes)

    assert accept_invite().status_code == 400
    assert accept_invite(inviteCode=read_mailed_code("Invite code")).status_code == 200
