import pytest

from apps.attendance.tests.requests import post_check_in, post_check_out, send_get, send_post
from tests.rows import list_rows

LATER_INSTANT = "2027-03-20T18:00Z"
MISSED_CHECK_OUT = {"kind": "missed_check_out", "checkInTime": None}


def post_correction(user, instant=LATER_INSTANT, **fields):
    body = {
        "kind": "missed_check_in",
        "workDate": "2027-02-09",
        "checkInTime": "09:00",
        "checkOutTime": "18:00",
        "reason": "Phone battery was empty",
    }
    return send_post(user, instant, "/corrections", {**body, **fields}).json()


def post_decision(admin, correction, decision):
    return send_post(admin, LATER_INSTANT, f"/corrections/{correction['id']}/{decision}").json()


def list_attendance(user):
    return send_get(user, LATER_INSTANT, "/attendance").json()["results"]


def test_approved_check_out_completes_the_day(dallas_user, admin):
    post_check_in(dallas_user, "2027-02-09T15:30Z")

    post_decision(admin, post_correction(dallas_user, **MISSED_CHECK_OUT), "approve")

    [row] = list_attendance(dallas_user)
    assert (row["status"], row["workedMinutes"], row["isCorrected"]) == ("present", 510, True)


def test_approved_remote_day_creates_a_row_without_a_position(dallas_user, admin):
    post_decision(admin, post_correction(dallas_user, kind="remote_day"), "approve")

    [row] = list_attendance(dallas_user)
    assert (row["checkInAt"], row["isRemote"], row["checkInLat"]) == (
        "2027-02-09T15:00:00Z",
        True,
        None,
    )


def test_approved_check_in_recalculates_lateness(dallas_user, admin):
    post_check_in(dallas_user, "2027-02-09T18:00Z")

    post_decision(admin, post_correction(dallas_user), "approve")

    assert list_attendance(dallas_user)[0]["isLate"] is False


def test_approved_check_in_after_the_threshold_is_late(dallas_user, admin):
    post_decision(admin, post_correction(dallas_user, checkInTime="10:01"), "approve")

    assert list_attendance(dallas_user)[0]["isLate"] is True


def test_correction_keeps_the_time_that_it_replaced(dallas_user, admin):
    post_check_in(dallas_user, "2027-02-09T18:00Z")

    correction = post_decision(admin, post_correction(dallas_user), "approve")

    assert correction["recordedCheckInAt"] == "2027-02-09T18:00:00Z"


def test_rejected_correction_changes_no_attendance(dallas_user, admin):
    post_decision(admin, post_correction(dallas_user), "reject")

    assert list_attendance(dallas_user) == []


def test_decision_notifies_the_requester(dallas_user, admin):
    post_decision(admin, post_correction(dallas_user), "approve")

    notifications = dallas_user.notifications.values_list("kind", "target_type")
    assert list_rows(admin.company, notifications) == [("attendance", "correction")]


def test_approved_correction_cannot_be_cancelled(dallas_user, admin):
    correction = post_decision(admin, post_correction(dallas_user), "approve")

    assert post_decision(admin, correction, "cancel")["code"] == "correction_not_pending"


def test_night_shift_check_out_falls_on_the_next_date(night_shift_user):
    correction = post_correction(night_shift_user, checkInTime="19:00", checkOutTime="04:00")

    assert correction["checkOutAt"] == "2027-02-09T22:30:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        pytest.param({"workDate": "2027-03-21"}, "workDate", id="future date"),
        pytest.param({"workDate": "2027-03-20"}, "checkOutTime", id="future time"),
        pytest.param(
            {"workDate": "2027-03-14", "checkInTime": "02:30"}, "checkInTime", id="skipped time"
        ),
        pytest.param({"checkOutTime": "08:00"}, "checkOutTime", id="reversed times"),
        pytest.param({"checkInTime": None}, "checkInTime", id="missing time"),
        pytest.param(MISSED_CHECK_OUT, "kind", id="no check-in to close"),
    ],
)
def test_invalid_correction_names_its_field(dallas_user, fields, expected_field):
    assert list(post_correction(dallas_user, **fields)["fields"]) == [expected_field]


def test_second_pending_correction_for_a_date_is_refused(dallas_user):
    post_correction(dallas_user)

    assert post_correction(dallas_user)["code"] == "correction_pending"


def test_correction_stays_pending_when_a_later_check_out_precedes_it(dallas_user, admin):
    correction = post_correction(dallas_user, checkInTime="12:00", checkOutTime=None)
    post_check_in(dallas_user, "2027-02-09T15:00Z")
    post_check_out(dallas_user, "2027-02-09T16:00Z")

    assert post_decision(admin, correction, "approve")["code"] == "correction_outdated"
    assert send_get(admin, LATER_INSTANT, "/corrections/pending-count").json() == {"count": 1}


def test_colleague_sees_no_corrections(dallas_user, support_client):
    post_correction(dallas_user)

    assert support_client.get("/corrections").json()["results"] == []
