from uuid import uuid4

import pytest

from apps.submissions.tests.factories import PlacementFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently

PLACED = {"status": "placed", "startDate": "2027-04-05"}


def list_placements(client, **params):
    return client.get("/placements", params).json()["results"]


def test_placing_creates_a_placement(recruiter_client, post_submission, patch_submission):
    submission = post_submission()

    patch_submission(submission, **PLACED, endDate="2027-10-05")

    [placement] = list_placements(recruiter_client)
    assert (placement["submissionId"], placement["client"]) == (submission["id"], "Halden Bank")
    assert (placement["startDate"], placement["endDate"]) == ("2027-04-05", "2027-10-05")


def test_placing_sets_the_candidate_to_placed(
    post_submission, patch_submission, get_candidate_status
):
    patch_submission(post_submission(), **PLACED)

    assert get_candidate_status() == "placed"


def test_placement_by_an_admin_belongs_to_the_recruiter(recruiter, admin_client, post_submission):
    admin_client.patch(f"/submissions/{post_submission()['id']}", PLACED)

    assert list_placements(admin_client)[0]["userId"] == str(recruiter.id)


def test_placing_without_a_start_date_changes_nothing(
    recruiter_client, post_submission, patch_submission
):
    submission = post_submission()

    response = patch_submission(submission, status="placed")

    assert response.json()["fields"] == {"startDate": ["Choose the start date."]}
    assert recruiter_client.get(f"/submissions/{submission['id']}").json() == submission


def test_end_date_before_the_stored_start_date_is_refused(post_submission, patch_submission):
    response = patch_submission(post_submission(**PLACED), endDate="2027-04-04")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["endDate"])


@pytest.mark.parametrize("metadata", [{}, {"writeId": uuid4()}])
def test_replayed_request_keeps_the_one_placement(
    recruiter_client, post_submission, patch_submission, metadata
):
    submission = post_submission()
    patch_submission(submission, **PLACED, **metadata)
    [placement] = list_placements(recruiter_client)

    assert patch_submission(submission, **PLACED, **metadata).status_code == 200
    assert list_placements(recruiter_client) == [placement]


def test_concurrent_requests_create_one_placement(recruiter, post_submission):
    url = f"/submissions/{post_submission()['id']}"
    first_client, second_client = create_client(recruiter), create_client(recruiter)

    responses = run_concurrently(
        lambda: first_client.patch(url, PLACED), lambda: second_client.patch(url, PLACED)
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_placements(first_client)) == 1


def test_editing_the_end_date_keeps_the_start_date(post_submission, patch_submission):
    row = patch_submission(post_submission(**PLACED), endDate="2027-12-31").json()

    assert (row["startDate"], row["endDate"]) == ("2027-04-05", "2027-12-31")


def test_editing_the_client_updates_the_placement(
    recruiter_client, post_submission, patch_submission
):
    patch_submission(post_submission(**PLACED), client="Corvia Health")

    assert list_placements(recruiter_client)[0]["client"] == "Corvia Health"


def test_leaving_placed_removes_the_placement(recruiter_client, post_submission, patch_submission):
    row = patch_submission(post_submission(**PLACED), status="withdrawn").json()

    assert (row["startDate"], list_placements(recruiter_client)) == (None, [])


@pytest.mark.parametrize(
    ("status", "expected_status"), [("interview", "submitted"), ("withdrawn", "available")]
)
def test_leaving_placed_recalculates_the_candidate(
    post_submission, patch_submission, get_candidate_status, status, expected_status
):
    patch_submission(post_submission(**PLACED), status=status)

    assert get_candidate_status() == expected_status


def test_ends_soon_selects_end_dates_within_30_days(recruiter, time_machine):
    time_machine.move_to("2027-06-02T03:00Z")  # June 1 in company time
    for end_date in [None, "2027-05-31", "2027-06-01", "2027-07-01", "2027-07-02"]:
        PlacementFactory(user=recruiter, end_date=end_date)

    placements = list_placements(create_client(recruiter), endsSoon=True)

    assert {row["endDate"] for row in placements} == {"2027-06-01", "2027-07-01"}


def test_placement_of_a_colleague_is_not_found(tech_recruiter, recruiter_client):
    placement = PlacementFactory(user=tech_recruiter)

    assert recruiter_client.get(f"/placements/{placement.id}").status_code == 404
