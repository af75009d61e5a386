from datetime import date

import pytest

from apps.attendance.tests.factories import AttendanceFactory
from apps.attendance.tests.requests import post_check_in, send_get, send_patch
from apps.leave.tests.factories import HolidayFactory
from tests.clients import create_client
from tests.rows import update_row

OFFICE = {
    "name": "Edison",
    "lat": 40.52,
    "lng": -74.41,
    "radiusM": 150,
    "timeZone": "America/New_York",
}
HOLIDAY = {"date": "2027-07-05", "name": "Independence Day"}


def test_new_office_has_the_default_hours(admin_client):
    office = admin_client.post("/admin/offices", OFFICE).json()

    assert (office["lateThresholdTime"], office["workdayEndTime"]) == ("10:00:00", "23:59:00")
    assert office["workingDays"] == [1, 2, 3, 4, 5]


def test_new_office_stores_its_holidays(admin_client):
    admin_client.post("/admin/offices", {**OFFICE, "holidays": [HOLIDAY]})

    assert admin_client.get("/admin/offices").json()["results"][0]["holidays"] == [HOLIDAY]


@pytest.mark.parametrize(
    "changes",
    [
        {"name": ""},
        {"lat": 91},
        {"lng": "NaN"},
        {"radiusM": 49},
        {"radiusM": 1001},
        {"timeZone": "Central"},
        {"workingDays": []},
        {"workingDays": [7]},
        {"workdayEndTime": "10:00"},
        {"holidays": [HOLIDAY, HOLIDAY]},
        {"holidays": [{"name": "No date"}]},
    ],
)
def test_invalid_change_names_its_field(admin_client, dallas_office, changes):
    response = admin_client.patch(f"/admin/offices/{dallas_office.id}", changes)

    assert list(response.json()["fields"]) == list(changes)


def test_update_replaces_the_holidays(admin_client, dallas_office):
    HolidayFactory(office=dallas_office, date=date(2027, 1, 1))

    response = admin_client.patch(f"/admin/offices/{dallas_office.id}", {"holidays": [HOLIDAY]})

    assert response.json()["holidays"] == [HOLIDAY]


def test_update_of_another_field_keeps_the_holidays(admin_client, dallas_office):
    HolidayFactory(office=dallas_office, **HOLIDAY)

    office = admin_client.patch(f"/admin/offices/{dallas_office.id}", {"radiusM": 200}).json()

    assert (office["radiusM"], office["holidays"]) == (200, [HOLIDAY])


def test_new_end_time_extends_a_work_day_in_progress(admin, dallas_user):
    post_check_in(dallas_user, "2027-02-09T15:30Z")

    path = f"/admin/offices/{dallas_user.office_id}"
    send_patch(admin, "2027-02-09T20:00Z", path, {"workdayEndTime": "03:00"})

    [row] = send_get(dallas_user, "2027-02-10T08:00Z", "/attendance").json()["results"]
    assert row["status"] == "present"


def test_office_with_an_active_user_cannot_be_deleted(admin_client, dallas_user):
    response = admin_client.delete(f"/admin/offices/{dallas_user.office_id}")

    assert (response.status_code, response.json()["code"]) == (409, "office_in_use")


def test_deleting_an_office_keeps_its_attendance(admin_client, dallas_user):
    AttendanceFactory(user=dallas_user, work_date=date(2027, 2, 9))
    update_row(dallas_user, active=False)

    admin_client.delete(f"/admin/offices/{dallas_user.office_id}")

    [row] = admin_client.get("/attendance", {"userId": dallas_user.id}).json()["results"]
    assert row["officeId"] == str(dallas_user.office_id)


def test_deleted_office_is_not_listed(admin_client, dallas_office):
    admin_client.delete(f"/admin/offices/{dallas_office.id}")

    assert admin_client.get("/admin/offices").json()["results"] == []


def test_deleted_office_cannot_be_assigned(admin_client, recruiter, dallas_office):
    admin_client.delete(f"/admin/offices/{dallas_office.id}")

    response = admin_client.patch(f"/admin/users/{recruiter.id}", {"officeId": dallas_office.id})

    assert response.status_code == 404


def test_office_of_another_company_is_not_found(dallas_office, other_company_admin):
    client = create_client(other_company_admin)

    assert client.patch(f"/admin/offices/{dallas_office.id}", {"name": "A"}).status_code == 404
