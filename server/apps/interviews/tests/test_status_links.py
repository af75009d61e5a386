from uuid import uuid4

import pytest

from apps.interviews.tests.factories import InterviewFactory
from tests.rows import update_row


@pytest.fixture
def linked_body(body, submission):
    return {**body, "id": uuid4(), "submissionId": submission.id}


@pytest.fixture
def linked_url(recruiter_client, linked_body):
    return f"/interviews/{recruiter_client.post('/interviews', linked_body).json()['id']}"


@pytest.fixture
def get_statuses(recruiter_client, submission, candidate):
    urls = [f"/submissions/{submission.id}", f"/candidates/{candidate.id}"]
    return lambda: [recruiter_client.get(url).json()["status"] for url in urls]


def test_scheduling_links_the_submission_and_candidate(recruiter_client, linked_body, get_statuses):
    recruiter_client.post("/interviews", linked_body)

    assert get_statuses() == ["interview", "interviewing"]


def test_interview_on_a_placed_submission_changes_no_status(
    recruiter_client, submission, candidate, linked_body, get_statuses
):
    update_row(submission, status="placed")
    update_row(candidate, status="placed")

    response = recruiter_client.post("/interviews", linked_body)

    assert (response.status_code, get_statuses()) == (201, ["placed", "placed"])


def test_logging_a_finished_interview_links_only_the_submission(
    recruiter_client, linked_body, get_statuses
):
    recruiter_client.post("/interviews", {**linked_body, "outcome": "cleared"})

    assert get_statuses() == ["interview", "submitted"]


def test_closing_the_last_interview_recalculates_the_candidate(
    recruiter_client, linked_url, get_statuses
):
    recruiter_client.patch(linked_url, {"outcome": "rejected"})

    assert get_statuses() == ["interview", "submitted"]


def test_another_open_interview_keeps_the_candidate_interviewing(
    recruiter, recruiter_client, candidate, linked_url, get_statuses
):
    InterviewFactory(user=recruiter, candidate=candidate)

    recruiter_client.patch(linked_url, {"outcome": "cancelled"})

    assert get_statuses() == ["interview", "interviewing"]


def test_reopening_links_the_candidate_again(recruiter_client, linked_url, get_statuses):
    recruiter_client.patch(linked_url, {"outcome": "cancelled"})

    recruiter_client.patch(linked_url, {"outcome": "scheduled"})

    assert get_statuses() == ["interview", "interviewing"]


def test_replay_links_no_status(
    recruiter_client, submission, linked_body, linked_url, get_statuses
):
    update_row(submission, status="rejected")

    recruiter_client.post("/interviews", linked_body)

    assert get_statuses() == ["rejected", "interviewing"]


def test_edit_without_an_outcome_change_links_no_status(
    recruiter_client, candidate, linked_url, get_statuses
):
    update_row(candidate, status="inactive")

    recruiter_client.patch(linked_url, {"note": "Panel of three", "outcome": "scheduled"})

    assert get_statuses() == ["interview", "inactive"]
