import pytest

from apps.accounts.tests.factories import UserFactory
from apps.interviews.tests.inbox import list_notifications, list_titles


def test_scheduling_notifies_the_other_participant(recruiter, recruiter_client, support, body):
    recruiter_client.post("/interviews", {**body, "supportUserId": support.id})

    assert (list_titles(recruiter), list_titles(support)) == ([], ["Interview scheduled"])


@pytest.mark.parametrize(
    ("time_zone", "expected_time"),
    [
        ("America/New_York", "Apr 15, 2:00 PM ET"),
        ("America/Phoenix", "Apr 15, 11:00 AM AZ"),
        ("Asia/Kolkata", "Apr 15, 11:30 PM IST"),
        ("Asia/Manila", "Apr 16, 2:00 AM PHT"),
    ],
)
def test_body_has_the_time_in_the_zone_of_the_interview(
    admin_client, recruiter, body, time_zone, expected_time
):
    admin_client.post("/interviews", {**body, "timeZone": time_zone})

    [notification] = list_notifications(recruiter)
    assert notification.body == f"Arjun Rao · Halden Bank · {expected_time}"


@pytest.mark.parametrize(
    ("changes", "expected_titles"),
    [
        ({"startsAt": "2027-04-16T18:00Z"}, ["Interview moved"]),
        ({"outcome": "cancelled"}, ["Interview cancelled"]),
        ({"meetingUrl": "https://meet.example/room"}, ["Meeting details changed"]),
        ({"note": "Panel of three"}, []),
    ],
)
def test_change_notifies_the_other_participant(
    support_client, recruiter, url, changes, expected_titles
):
    support_client.patch(url, changes)

    assert list_titles(recruiter) == expected_titles


def test_replacing_the_support_person_notifies_both(recruiter_client, support, url):
    new_support_user = UserFactory(company=support.company, role="support")

    recruiter_client.patch(url, {"supportUserId": new_support_user.id})

    assert list_titles(new_support_user) == ["Interview to support"]
    assert list_titles(support) == ["You no longer support this interview"]
