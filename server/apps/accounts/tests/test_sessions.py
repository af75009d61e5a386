from datetime import timedelta

import pytest
from django.utils import timezone

from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import update_row


@pytest.fixture
def refresh_token(recruiter_client):
    return recruiter_client.tokens["refresh_token"]


def post_refresh(token):
    return create_client().post("/auth/refresh", {"refreshToken": token})


def test_rotated_token_is_honoured_after_a_lost_response(refresh_token, time_machine):
    post_refresh(refresh_token)
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert post_refresh(refresh_token).status_code == 200


def test_rotated_token_is_refused_once_its_successor_is_used(refresh_token):
    successor = post_refresh(refresh_token).json()["refreshToken"]
    post_refresh(successor)

    assert post_refresh(refresh_token).status_code == 401


def test_concurrent_refreshes_both_return_a_usable_token(refresh_token):
    responses = run_concurrently(*[lambda: post_refresh(refresh_token)] * 2)

    successors = [response.json()["refreshToken"] for response in responses]
    assert [post_refresh(token).status_code for token in successors] == [200, 200]


def test_logout_revokes_every_token_of_the_session(recruiter_client, refresh_token):
    successor = post_refresh(refresh_token).json()["refreshToken"]

    recruiter_client.post("/auth/logout", {"refreshToken": successor})

    assert recruiter_client.get("/me").status_code == 401
    assert post_refresh(refresh_token).status_code == 401
    assert post_refresh(successor).status_code == 401


def test_logout_keeps_the_other_sessions_of_the_user(recruiter, recruiter_client, refresh_token):
    second_client = create_client(recruiter)

    recruiter_client.post("/auth/logout", {"refreshToken": refresh_token})

    assert second_client.get("/me").status_code == 200


def test_access_token_expires_after_fifteen_minutes(recruiter_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    assert recruiter_client.get("/me").json()["code"] == "invalid_token"


def test_access_token_is_not_a_refresh_token(recruiter_client):
    assert post_refresh(recruiter_client.tokens["access_token"]).status_code == 401


def test_deactivated_user_is_refused_on_the_next_request(recruiter, recruiter_client):
    update_row(recruiter, active=False)

    response = recruiter_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "user_deactivated")


def test_deactivated_user_cannot_refresh(recruiter, refresh_token):
    update_row(recruiter, active=False)

    assert post_refresh(refresh_token).json()["code"] == "user_deactivated"
