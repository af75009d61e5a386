from datetime import date

import time_machine

from apps.attendance.tests.requests import send_get, send_patch, send_post
from apps.companies.tests.factories import OfficeFactory
from apps.leave.tests.factories import HolidayFactory, LeaveRequestFactory
from tests.rows import update_row

TUESDAY = "2027-02-02T20:00Z"
WEDNESDAY = "2027-02-03T20:00Z"
THURSDAY = "2027-02-04T20:00Z"
SUNDAY = "2027-02-07T20:00Z"
SIX_DAY_WEEK = {"workingDays": [1, 2, 3, 4, 5, 6]}


def list_absent_weekdays(admin, user):
    """Return the absences from Monday, February 1 to Saturday, February 6."""
    days = send_get(admin, SUNDAY, f"/attendance/calendar?userId={user.id}").json()["days"]
    return [f"{date.fromisoformat(day['date']):%a}" for day in days if day["status"] == "absent"]


def patch_user(admin, instant, user, **changes):
    assert send_patch(admin, instant, f"/admin/users/{user.id}", changes).status_code == 200


def test_invitee_is_never_absent(admin, dallas_user):
    update_row(dallas_user, invited_at=dallas_user.created_at)

    assert list_absent_weekdays(admin, dallas_user) == []


def test_absence_starts_the_day_after_an_invite_is_accepted(admin, dallas_user, anonymous_client):
    update_row(dallas_user, invited_at=dallas_user.created_at)
    invite = send_post(admin, TUESDAY, f"/admin/users/{dallas_user.id}/resend-invite").json()
    body = {**invite, "companyCode": admin.company.code, "password": "correct horse battery"}

    with time_machine.travel(WEDNESDAY):
        anonymous_client.post("/auth/accept-invite", body)

    assert list_absent_weekdays(admin, dallas_user) == ["Thu", "Fri"]


def test_absence_starts_the_day_after_an_office_is_assigned(admin, dallas_user, dallas_office):
    update_row(dallas_user, office=None)

    patch_user(admin, WEDNESDAY, dallas_user, officeId=dallas_office.id)

    assert list_absent_weekdays(admin, dallas_user) == ["Thu", "Fri"]


def test_second_change_on_one_date_keeps_the_earlier_dates(admin, dallas_user, dallas_office):
    patch_user(admin, WEDNESDAY, dallas_user, officeId=None)
    patch_user(admin, WEDNESDAY, dallas_user, officeId=dallas_office.id)

    assert list_absent_weekdays(admin, dallas_user) == ["Mon", "Tue", "Wed", "Thu", "Fri"]


def test_absence_ends_with_deactivation(admin, dallas_user):
    patch_user(admin, WEDNESDAY, dallas_user, active=False)

    assert list_absent_weekdays(admin, dallas_user) == ["Mon", "Tue"]


def test_reactivated_user_was_not_absent_while_deactivated(admin, dallas_user):
    patch_user(admin, TUESDAY, dallas_user, active=False)
    patch_user(admin, THURSDAY, dallas_user, active=True)

    assert list_absent_weekdays(admin, dallas_user) == ["Mon", "Fri"]


def test_dates_before_a_move_keep_the_holidays_of_a_deleted_office(
    admin, admin_client, dallas_user, dallas_office
):
    HolidayFactory(office=dallas_office, date=date(2027, 2, 1))
    patch_user(admin, WEDNESDAY, dallas_user, officeId=OfficeFactory(company=admin.company).id)

    assert admin_client.delete(f"/admin/offices/{dallas_office.id}").status_code == 204
    assert list_absent_weekdays(admin, dallas_user) == ["Tue", "Wed", "Thu", "Fri"]


def test_new_working_day_adds_no_past_absence(admin, dallas_user):
    send_patch(admin, SUNDAY, f"/admin/offices/{dallas_user.office_id}", SIX_DAY_WEEK)

    assert list_absent_weekdays(admin, dallas_user) == ["Mon", "Tue", "Wed", "Thu", "Fri"]


def test_new_working_day_counts_only_in_later_leave(admin, dallas_user):
    LeaveRequestFactory(user=dallas_user, start_date=date(2027, 2, 5), end_date=date(2027, 2, 6))
    LeaveRequestFactory(user=dallas_user, start_date=date(2027, 2, 12), end_date=date(2027, 2, 13))

    send_patch(admin, SUNDAY, f"/admin/offices/{dallas_user.office_id}", SIX_DAY_WEEK)

    rows = send_get(admin, SUNDAY, "/leave").json()["results"]
    assert {row["startDate"]: row["dayCount"] for row in rows} == {"2027-02-05": 1, "2027-02-12": 2}
