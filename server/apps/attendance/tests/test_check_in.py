from datetime import time

import pytest
import time_machine

from apps.attendance.tests.requests import AT_OFFICE, post_check_in, post_check_out, send_get
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import update_row


def list_statuses(user, instant):
    rows = send_get(user, instant, "/attendance?month=2027-02").json()["results"]
    return [(row["workDate"], row["status"]) for row in rows]


def test_work_date_follows_office_time_across_utc_midnight(dallas_user):
    post_check_in(dallas_user, "2027-02-09T15:30Z")
    post_check_out(dallas_user, "2027-02-10T00:30Z")
    post_check_in(dallas_user, "2027-02-10T15:30Z")

    assert list_statuses(dallas_user, "2027-02-10T16:00Z") == [
        ("2027-02-10", "present"),
        ("2027-02-09", "present"),
    ]


def test_night_shift_is_one_row_on_its_start_date(night_shift_user):
    post_check_in(night_shift_user, "2027-02-09T13:30Z")
    post_check_out(night_shift_user, "2027-02-09T22:30Z")

    assert list_statuses(night_shift_user, "2027-02-11T00:00Z") == [("2027-02-09", "present")]


def test_night_shift_check_in_after_midnight_is_late_for_the_previous_date(night_shift_user):
    row = post_check_in(night_shift_user, "2027-02-09T19:00Z").json()

    assert (row["workDate"], row["status"]) == ("2027-02-09", "late")


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [
        ("2027-03-14T15:00:00Z", "present"),
        ("2027-03-14T15:00:01Z", "late"),
        ("2027-03-14T15:30:00Z", "late"),
        ("2027-11-07T16:00:00Z", "present"),
    ],
)
def test_late_threshold_follows_clock_changes(dallas_user, instant, expected_status):
    assert post_check_in(dallas_user, instant).json()["status"] == expected_status


@pytest.mark.parametrize(
    ("check_in_at", "check_out_at", "end_time", "expected_minutes"),
    [
        pytest.param("2027-03-14T01:00Z", "2027-03-14T09:00Z", time(5), 480, id="skipped hour"),
        pytest.param("2027-11-07T00:00Z", "2027-11-07T10:00Z", time(5), 600, id="repeated hour"),
        pytest.param("2027-11-07T00:00Z", "2027-11-07T07:30Z", time(1, 59), 450, id="repeated end"),
    ],
)
def test_night_shift_across_a_clock_change_counts_elapsed_time(
    dallas_user, check_in_at, check_out_at, end_time, expected_minutes
):
    update_row(dallas_user.office, late_threshold_time=time(19), workday_end_time=end_time)
    post_check_in(dallas_user, check_in_at)

    assert post_check_out(dallas_user, check_out_at).json()["workedMinutes"] == expected_minutes


def test_check_in_uses_server_time(dallas_user):
    response = post_check_in(dallas_user, "2027-02-09T17:00Z", checkInAt="2027-02-09T15:00Z")

    assert response.json()["checkInAt"] == "2027-02-09T17:00:00Z"


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [("2027-02-10T05:59:59Z", "present"), ("2027-02-10T06:00:00Z", "incomplete")],
)
def test_open_row_is_incomplete_after_the_last_minute(dallas_user, instant, expected_status):
    post_check_in(dallas_user, "2027-02-09T15:30Z")

    assert list_statuses(dallas_user, instant) == [("2027-02-09", expected_status)]


def test_incomplete_row_stays_late(dallas_user):
    post_check_in(dallas_user, "2027-02-09T17:00Z")

    [row] = send_get(dallas_user, "2027-02-10T14:00Z", "/attendance").json()["results"]

    assert (row["status"], row["isLate"]) == ("incomplete", True)


def test_next_morning_has_no_check_in_after_a_missed_check_out(dallas_user):
    post_check_in(dallas_user, "2027-02-09T15:30Z")

    day = send_get(dallas_user, "2027-02-10T14:00Z", "/attendance/today").json()["day"]

    assert (day["date"], day["attendance"]) == ("2027-02-10", None)


def test_check_in_after_check_out_is_refused(dallas_user):
    post_check_in(dallas_user)
    post_check_out(dallas_user)

    response = post_check_in(dallas_user, "2027-02-10T01:00Z")

    assert (response.status_code, response.json()["code"]) == (409, "already_checked_in")


@time_machine.travel("2027-02-09T15:30Z")
def test_concurrent_check_ins_store_one_open_row(dallas_user):
    first_client, second_client = create_client(dallas_user), create_client(dallas_user)

    responses = run_concurrently(
        lambda: first_client.post("/attendance/check-in", AT_OFFICE),
        lambda: second_client.post("/attendance/check-in", AT_OFFICE),
    )

    rows = first_client.get("/attendance").json()["results"]
    assert sorted(response.status_code for response in responses) == [201, 409]
    assert [row["checkOutAt"] for row in rows] == [None]


def test_check_in_without_an_office_is_refused(recruiter):
    assert post_check_in(recruiter).json()["code"] == "no_office"


def test_check_out_cannot_close_an_earlier_work_day(dallas_user):
    post_check_in(dallas_user, "2027-02-09T15:30Z")

    response = post_check_out(dallas_user, "2027-02-10T06:00Z")

    assert (response.status_code, response.json()["code"]) == (409, "not_checked_in")


def test_second_check_out_is_refused(dallas_user):
    post_check_in(dallas_user)
    post_check_out(dallas_user)

    assert post_check_out(dallas_user, "2027-02-10T01:00Z").status_code == 409
