"""The addresses here are only request metadata of Django's test client."""

import pytest
from redis import Redis

from apps.accounts import throttling
from apps.accounts.tests.logins import NEW_PASSWORD, PASSWORD, WRONG_CODE, post_account_request
from tests.clients import create_client
from tests.concurrency import run_concurrently


@pytest.fixture
def post_login(company):
    return lambda **options: post_account_request(
        "login", company, **{"password": PASSWORD, **options}
    )


@pytest.fixture
def fail_logins(post_login):
    def post(failure_count, **options):
        for _ in range(failure_count):
            post_login(password=NEW_PASSWORD, **options)

    return post


@pytest.fixture
def address_limit_of_three(monkeypatch):
    monkeypatch.setattr(throttling, "MAX_FAILURES_PER_ADDRESS", 3)


@pytest.fixture
def unreachable_redis(monkeypatch, tmp_path):
    client = Redis.from_url(f"unix://{tmp_path}/missing.sock")
    monkeypatch.setattr("apps.core.throttling.get_redis_client", lambda: client)


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_ten_failures_block_sign_in(user, post_login, fail_logins, failure_count, expected_status):
    fail_logins(failure_count)

    assert post_login().status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_limit_holds_while_redis_is_unreachable(
    user, post_login, fail_logins, unreachable_redis, failure_count, expected_status
):
    fail_logins(failure_count)

    assert post_login().status_code == expected_status


def test_concurrent_guesses_do_not_exceed_the_limit(user, post_login, fail_logins):
    fail_logins(9)

    responses = run_concurrently(*[lambda: post_login(password=NEW_PASSWORD)] * 4)

    assert sorted(response.status_code for response in responses) == [401, 429, 429, 429]


def test_blocked_attempts_are_not_counted(user, post_login, fail_logins):
    fail_logins(50, address="192.0.2.1")

    assert post_login().status_code == 200


def test_unknown_account_is_blocked_like_a_known_one(post_login, fail_logins):
    fail_logins(10)

    response = post_login()

    assert (response.status_code, response["Retry-After"]) == (429, "900")


def test_email_case_does_not_reset_the_count(user, post_login, fail_logins):
    fail_logins(10, email="MAYA@example.com")

    assert post_login().status_code == 429


def test_successful_sign_ins_are_not_counted(user, post_login, address_limit_of_three):
    assert {post_login().status_code for _ in range(12)} == {200}


def test_blocked_account_does_not_block_colleagues_at_its_address(user, post_login, fail_logins):
    fail_logins(10, email="tom@example.com")

    assert post_login().status_code == 200


def test_failures_at_one_address_do_not_block_the_user_at_another(user, post_login, fail_logins):
    fail_logins(10, address="192.0.2.1")

    assert post_login().status_code == 200


def test_fifty_failures_from_many_addresses_block_the_account(user, post_login, fail_logins):
    for index in range(5):
        fail_logins(10, address=f"192.0.2.{index}")

    assert post_login().status_code == 429


def test_failures_across_accounts_block_the_address(
    user, post_login, fail_logins, address_limit_of_three
):
    for index in range(3):
        fail_logins(1, email=f"guess{index}@example.com")

    assert post_login().status_code == 429


def test_ipv6_addresses_of_one_network_share_a_count(user, post_login, fail_logins):
    fail_logins(10, address="2001:db8::1")

    assert post_login(address="2001:db8::2").status_code == 429


def test_forwarded_header_is_ignored_without_a_proxy(user, post_login, fail_logins):
    fail_logins(10)

    assert post_login(headers={"X-Forwarded-For": "192.0.2.1"}).status_code == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 200), ("192.0.2.2, 192.0.2.1", 429)]
)
def test_address_behind_a_proxy_is_the_one_that_it_appended(
    user, post_login, fail_logins, settings, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    fail_logins(10, headers={"X-Forwarded-For": "192.0.2.1"})

    assert post_login(headers={"X-Forwarded-For": forwarded_for}).status_code == expected_status


def test_unknown_company_codes_block_the_address(anonymous_client, address_limit_of_three):
    statuses = [
        anonymous_client.post("/auth/company-code", {"code": f"GUESS{index}"}).status_code
        for index in range(4)
    ]

    assert statuses == [404, 404, 404, 429]


@pytest.mark.parametrize(
    ("route", "code_field"), [("accept-invite", "inviteCode"), ("reset-password", "resetCode")]
)
def test_eleventh_wrong_code_is_throttled(company, route, code_field):
    fields = {code_field: WRONG_CODE, "password": PASSWORD}

    statuses = [post_account_request(route, company, **fields).status_code for _ in range(11)]

    assert statuses[-2:] == [400, 429]


def test_sixth_reset_request_sends_no_mail(company, user, mailoutbox):
    statuses = [post_account_request("forgot-password", company).status_code for _ in range(6)]

    assert (statuses[-1], len(mailoutbox)) == (429, 5)


def test_eleventh_wrong_current_password_is_throttled(user):
    client = create_client(user)
    body = {"currentPassword": NEW_PASSWORD, "password": NEW_PASSWORD}

    statuses = [client.post("/me/password", body).status_code for _ in range(11)]

    assert statuses[-2:] == [400, 429]
