import pytest


def get_points(client, user):
    rows = client.get("/rankings?period=week").json()["rows"]
    return next(row["points"] for row in rows if row["userId"] == str(user.id))


def test_moved_interview_counts_once(recruiter, recruiter_client, url):
    recruiter_client.patch(url, {"startsAt": "2027-04-16T18:00Z"})

    assert get_points(recruiter_client, recruiter) == 3


@pytest.mark.parametrize("outcome", ["cancelled", "rescheduled"])
def test_interview_that_was_not_held_earns_no_points(recruiter, recruiter_client, url, outcome):
    recruiter_client.patch(url, {"outcome": outcome})

    assert get_points(recruiter_client, recruiter) == 0
