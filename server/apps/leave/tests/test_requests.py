from datetime import date
from uuid import uuid4

import pytest
from django.db import IntegrityError

from apps.companies.tests.factories import OfficeFactory
from apps.leave.tests.factories import HolidayFactory, LeaveRequestFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import update_row


def post_leave(client, start_date, end_date=None, **fields):
    body = {"type": "casual", "startDate": start_date, "endDate": end_date or start_date}
    return client.post("/leave", {**body, "reason": "Family visit", **fields})


def test_request_is_pending_on_the_given_dates(recruiter_client):
    leave = post_leave(recruiter_client, "2027-07-06", "2027-07-07").json()

    assert leave["status"] == "pending"
    assert (leave["startDate"], leave["endDate"]) == ("2027-07-06", "2027-07-07")


def test_request_ignores_status_and_user_id(recruiter, recruiter_client, admin):
    leave = post_leave(recruiter_client, "2027-07-06", status="approved", userId=admin.id).json()

    assert (leave["status"], leave["userId"]) == ("pending", str(recruiter.id))


@pytest.mark.parametrize(
    ("end_date", "fields", "expected_field"),
    [
        ("2027-03-02", {}, "endDate"),
        ("2028-03-03", {}, "endDate"),
        ("2027-03-04", {"halfDay": True}, "halfDay"),
        ("2027-03-03", {"reason": " "}, "reason"),
        ("2027-03-03", {"reason": "x" * 121}, "reason"),
    ],
)
def test_invalid_request_names_its_field(recruiter_client, end_date, fields, expected_field):
    response = post_leave(recruiter_client, "2027-03-03", end_date, **fields)

    assert list(response.json()["fields"]) == [expected_field]


def test_request_of_366_days_is_accepted(recruiter_client):
    assert post_leave(recruiter_client, "2027-03-03", "2028-03-02").status_code == 201


def test_overlap_on_the_last_date_is_refused(recruiter, recruiter_client):
    LeaveRequestFactory(user=recruiter, end_date=date(2027, 3, 5), status="approved")

    response = post_leave(recruiter_client, "2027-03-05", "2027-03-06")

    assert response.status_code == 409
    assert response.json() == {
        "code": "leave_overlap",
        "detail": "These dates overlap your approved leave on Mar 3 – Mar 5.",
    }


def test_adjacent_request_is_accepted(recruiter, recruiter_client):
    LeaveRequestFactory(user=recruiter, end_date=date(2027, 3, 5))

    assert post_leave(recruiter_client, "2027-03-06").status_code == 201


def test_two_half_days_on_one_date_overlap(recruiter, recruiter_client):
    LeaveRequestFactory(user=recruiter, half_day=True)

    assert post_leave(recruiter_client, "2027-03-03", halfDay=True).status_code == 409


def test_database_refuses_an_overlap(recruiter):
    LeaveRequestFactory(user=recruiter, end_date=date(2027, 3, 5))

    with pytest.raises(IntegrityError, match="leave_overlap"):
        LeaveRequestFactory(user=recruiter, start_date=date(2027, 3, 5))


def test_replay_is_not_an_overlap(recruiter_client):
    leave_id = uuid4()
    post_leave(recruiter_client, "2027-03-03", id=leave_id)

    assert post_leave(recruiter_client, "2027-03-03", id=leave_id).status_code == 200


def test_concurrent_requests_over_closed_ones_leave_one_to_approve(recruiter, admin_client):
    LeaveRequestFactory(user=recruiter, status="cancelled")
    LeaveRequestFactory(user=recruiter, status="rejected")
    first_client, second_client = create_client(recruiter), create_client(recruiter)

    responses = run_concurrently(
        lambda: post_leave(first_client, "2027-03-03"),
        lambda: post_leave(second_client, "2027-03-03"),
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert refused.json()["code"] == "leave_overlap"
    assert admin_client.post(f"/leave/{accepted.json()['id']}/approve").status_code == 200


def test_day_count_omits_weekends_and_holidays(recruiter, recruiter_client):
    update_row(recruiter, office=OfficeFactory(company=recruiter.company))
    HolidayFactory(office=recruiter.office, date=date(2027, 3, 8))

    assert post_leave(recruiter_client, "2027-03-05", "2027-03-09").json()["dayCount"] == 2


def test_summary_counts_approved_days_by_type(recruiter, recruiter_client):
    LeaveRequestFactory(user=recruiter, type="sick", half_day=True, status="approved")
    LeaveRequestFactory(user=recruiter, start_date=date(2027, 3, 4), status="approved")
    LeaveRequestFactory(user=recruiter, start_date=date(2027, 3, 5), status="pending")

    summary = recruiter_client.get("/leave/summary?year=2027").json()

    assert summary["dayCountsByType"] == {"casual": 1, "sick": 0.5, "earned": 0, "unpaid": 0}


def test_summary_splits_leave_at_the_end_of_the_year(recruiter, recruiter_client):
    dates = {"start_date": date(2027, 12, 30), "end_date": date(2028, 1, 5)}
    LeaveRequestFactory(user=recruiter, status="approved", **dates)

    assert recruiter_client.get("/leave/summary?year=2028").json()["dayCountsByType"]["casual"] == 3
