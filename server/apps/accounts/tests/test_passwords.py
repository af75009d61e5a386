from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from apps.accounts.services.passwords import change_password
from apps.accounts.tests.logins import (
    NEW_PASSWORD,
    PASSWORD,
    get_refusal,
    post_account_request,
    read_mailed_code,
)
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import update_row


@pytest.fixture
def reset_password(company, user):
    post_account_request("forgot-password", company)
    fields = {"resetCode": read_mailed_code("Reset code"), "password": NEW_PASSWORD}
    return partial(post_account_request, "reset-password", company, **fields)


def post_password_change(client, **overrides):
    body = {"currentPassword": PASSWORD, "password": NEW_PASSWORD, **overrides}
    return client.post("/me/password", body)


def list_login_statuses(company):
    return [
        post_account_request("login", company, password=password).status_code
        for password in (PASSWORD, NEW_PASSWORD)
    ]


def test_reset_replaces_the_password(company, reset_password):
    reset_password()

    assert list_login_statuses(company) == [401, 200]


def test_reset_ends_earlier_sessions(user, reset_password):
    client = create_client(user)

    reset_password()

    assert client.get("/me").status_code == 401


def test_reset_code_works_once(reset_password):
    reset_password()

    assert get_refusal(reset_password()) == (400, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 200), (30, 400)])
def test_reset_code_expires_after_thirty_minutes(
    reset_password, time_machine, age_minutes, expected_status
):
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert reset_password().status_code == expected_status


def test_email_change_revokes_the_code_that_went_to_the_earlier_email(
    admin_client, user, reset_password
):
    email = "maya.iyer@example.com"

    admin_client.patch(f"/admin/users/{user.id}", {"email": email})

    assert reset_password(email=email).status_code == 400


def test_invite_code_is_not_a_reset_code(company, post_invite):
    code = post_invite().json()["inviteCode"]

    response = post_account_request("reset-password", company, resetCode=code, password=PASSWORD)

    assert get_refusal(response) == (400, "invalid_code")


def test_reset_replaces_an_expired_invite(company, post_invite, time_machine):
    post_invite()
    time_machine.move_to(timezone.now() + timedelta(days=8))
    post_account_request("forgot-password", company)
    code = read_mailed_code("Reset code")

    response = post_account_request("reset-password", company, resetCode=code, password=PASSWORD)

    assert response.status_code == 200


def test_reset_request_for_an_unknown_email_succeeds_without_mail(company, mailoutbox):
    response = post_account_request("forgot-password", company)

    assert (response.status_code, mailoutbox) == (204, [])


def test_deactivated_user_gets_no_reset_mail(company, user, mailoutbox):
    update_row(user, active=False)

    response = post_account_request("forgot-password", company)

    assert (response.status_code, mailoutbox) == (204, [])


def test_change_replaces_the_password(company, user):
    post_password_change(create_client(user))

    assert list_login_statuses(company) == [401, 200]


def test_change_ends_only_the_other_sessions(user):
    client, other_client = create_client(user), create_client(user)

    post_password_change(client)

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_change_revokes_a_pending_reset_code(user, reset_password):
    post_password_change(create_client(user))

    assert get_refusal(reset_password()) == (400, "invalid_code")


def test_change_in_progress_does_not_overwrite_a_reset(user, reset_password, monkeypatch):
    def reset_then_change_password(*args, **kwargs):
        run_concurrently(reset_password)
        change_password(*args, **kwargs)

    monkeypatch.setattr("apps.accounts.views.passwords.change_password", reset_then_change_password)

    response = post_password_change(create_client(user), password=PASSWORD)

    assert response.status_code == 400


def test_change_requires_the_current_password(user):
    response = post_password_change(create_client(user), currentPassword=NEW_PASSWORD)

    assert get_refusal(response) == (400, "incorrect_password")


def test_change_refuses_a_weak_password(user):
    response = post_password_change(create_client(user), password="password123")

    assert list(response.json()["fields"]) == ["password"]
