from datetime import UTC, date, datetime

import pytest

from apps.attendance.tests.factories import AttendanceFactory
from apps.attendance.tests.requests import send_get
from apps.leave.tests.factories import HolidayFactory, LeaveRequestFactory
from tests.rows import update_row

TUESDAY_MORNING = "2027-02-09T15:00Z"


def get_calendar(user, query=""):
    return send_get(user, TUESDAY_MORNING, f"/attendance/calendar?{query}").json()


def list_statuses(calendar, day_count):
    return [day["status"] for day in calendar["days"][:day_count]]


def create_first_week(user):
    AttendanceFactory(user=user, work_date=date(2027, 2, 1))
    AttendanceFactory(user=user, work_date=date(2027, 2, 2), is_late=True, check_out_at=None)
    HolidayFactory(office=user.office, date=date(2027, 2, 4))
    dates = {"start_date": date(2027, 2, 4), "end_date": date(2027, 2, 8)}
    LeaveRequestFactory(user=user, status="approved", **dates)


def test_calendar_gives_each_date_its_status(dallas_user):
    create_first_week(dallas_user)

    assert list_statuses(get_calendar(dallas_user), 10) == [
        *("present", "incomplete", "absent", "holiday", "leave", "day_off", "day_off"),
        *("leave", "not_due", "untracked"),
    ]


def test_totals_sum_the_month(dallas_user):
    create_first_week(dallas_user)

    assert get_calendar(dallas_user)["totals"] == {
        "checkedInCount": 2,
        "onTimeCount": 1,
        "lateCount": 1,
        "incompleteCount": 1,
        "leaveDayCount": 2,
        "absentDayCount": 1,
        "workedMinutes": 480,
    }


def test_half_day_without_check_in_is_half_absent(dallas_user):
    LeaveRequestFactory(
        user=dallas_user, start_date=date(2027, 2, 1), half_day=True, status="approved"
    )

    totals = get_calendar(dallas_user)["totals"]

    assert (totals["leaveDayCount"], totals["absentDayCount"]) == (0.5, 5.5)


def test_pending_leave_does_not_cover_a_date(dallas_user):
    LeaveRequestFactory(user=dallas_user, start_date=date(2027, 2, 1))

    assert list_statuses(get_calendar(dallas_user), 1) == ["absent"]


def test_absence_starts_the_day_after_a_user_is_added(dallas_user):
    update_row(dallas_user, created_at=datetime(2027, 2, 2, 20, tzinfo=UTC))

    assert list_statuses(get_calendar(dallas_user), 3) == ["untracked", "untracked", "absent"]


def test_user_without_an_office_is_never_absent(dallas_user):
    update_row(dallas_user, office=None)

    assert get_calendar(dallas_user)["totals"]["absentDayCount"] == 0


def test_list_selects_one_month_of_one_user(dallas_user, admin_client):
    AttendanceFactory(user=dallas_user, work_date=date(2027, 2, 28))
    AttendanceFactory(user=dallas_user, work_date=date(2027, 3, 1))

    page = admin_client.get(f"/attendance?month=2027-02&userId={dallas_user.id}").json()

    assert [row["workDate"] for row in page["results"]] == ["2027-02-28"]


@pytest.mark.parametrize("path", ["/attendance", "/attendance/calendar"])
def test_colleague_is_not_found(path, dallas_user, support_client):
    assert support_client.get(path, {"userId": dallas_user.id}).status_code == 404


def test_user_of_another_company_is_not_found(admin_client, other_company_admin):
    response = admin_client.get("/attendance/calendar", {"userId": other_company_admin.id})

    assert response.status_code == 404


@pytest.mark.parametrize("month", ["2027-13", "9999-12", "February"])
def test_invalid_month_is_refused(recruiter, month):
    assert list(get_calendar(recruiter, f"month={month}")["fields"]) == ["month"]
