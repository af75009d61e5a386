from uuid import uuid4

import pytest

from apps.interviews.tests.factories import InterviewFactory
from apps.submissions.tests.factories import SubmissionFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import update_row


@pytest.mark.parametrize("status", ["available", "on_bench", "interviewing", "inactive"])
def test_new_submission_sets_the_candidate_to_submitted(
    candidate, post_submission, get_candidate_status, status
):
    update_row(candidate, status=status)

    post_submission()

    assert get_candidate_status() == "submitted"


def test_new_submission_keeps_a_placed_candidate_placed(
    candidate, post_submission, get_candidate_status
):
    update_row(candidate, status="placed")

    post_submission()

    assert get_candidate_status() == "placed"


def test_submission_logged_as_rejected_keeps_the_candidate_available(
    post_submission, get_candidate_status
):
    post_submission(status="rejected")

    assert get_candidate_status() == "available"


def test_link_keeps_the_updated_at_of_the_candidate(recruiter_client, candidate, post_submission):
    post_submission()

    row = recruiter_client.get(f"/candidates/{candidate.id}").json()
    assert row["updatedAt"] == "2026-03-01T12:00:00Z"


def test_replayed_create_links_no_status(candidate, post_submission, get_candidate_status):
    submission = post_submission(id=uuid4())
    update_row(candidate, status="on_bench", status_linked_at=None)

    post_submission(id=submission["id"])

    assert get_candidate_status() == "on_bench"


def test_edit_that_repeats_the_status_links_no_status(
    candidate, post_submission, patch_submission, get_candidate_status
):
    submission = post_submission()
    update_row(candidate, status="on_bench", status_linked_at=None)

    patch_submission(submission, rate=70, status="submitted")

    assert get_candidate_status() == "on_bench"


@pytest.mark.parametrize("closed_status", ["rejected", "withdrawn"])
@pytest.mark.parametrize("bench_status", ["available", "on_bench"])
def test_closing_the_last_open_submission_restores_the_bench_status(
    candidate, post_submission, patch_submission, get_candidate_status, bench_status, closed_status
):
    update_row(candidate, status=bench_status, bench_status=bench_status)

    patch_submission(post_submission(), status=closed_status)

    assert get_candidate_status() == bench_status


@pytest.mark.parametrize("open_status", ["submitted", "interview"])
def test_another_open_submission_keeps_the_candidate_submitted(
    post_submission, patch_submission, get_candidate_status, open_status
):
    post_submission(status=open_status)

    patch_submission(post_submission(), status="rejected")

    assert get_candidate_status() == "submitted"


def test_open_interview_takes_precedence_over_an_open_submission(
    recruiter, candidate, post_submission, patch_submission, get_candidate_status
):
    InterviewFactory(user=recruiter, candidate=candidate)
    post_submission()

    patch_submission(post_submission(), status="rejected")

    assert get_candidate_status() == "interviewing"


@pytest.mark.parametrize(
    ("end_date", "expected_status"),
    [(None, "placed"), ("2999-01-01", "placed"), ("2026-06-30", "available")],
)
def test_recalculation_counts_only_a_placement_that_has_not_ended(
    post_submission, patch_submission, get_candidate_status, end_date, expected_status
):
    post_submission(status="placed", startDate="2026-01-05", endDate=end_date)

    patch_submission(post_submission(), status="rejected")

    assert get_candidate_status() == expected_status


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-03-10T05:59Z", "placed"), ("2027-03-10T06:00Z", "available")],
)
def test_placement_ends_when_its_end_date_starts_in_company_time(
    recruiter, candidate, body, time_machine, now, expected_status
):
    time_machine.move_to(now)
    client = create_client(recruiter)
    dates = {"startDate": "2027-01-04", "endDate": "2027-03-10"}
    client.post("/submissions", {**body, **dates, "status": "placed"})

    client.post("/submissions", {**body, "status": "rejected"})

    assert client.get(f"/candidates/{candidate.id}").json()["status"] == expected_status


@pytest.mark.parametrize("status", ["inactive", "placed"])
def test_recalculation_keeps_a_status_that_a_user_set(
    recruiter_client, candidate, post_submission, patch_submission, get_candidate_status, status
):
    submission = post_submission()
    recruiter_client.patch(f"/candidates/{candidate.id}", {"status": status})

    patch_submission(submission, status="rejected")

    assert get_candidate_status() == status


def test_reopening_a_submission_sets_the_candidate_to_submitted(
    post_submission, patch_submission, get_candidate_status
):
    patch_submission(post_submission(status="rejected"), status="submitted")

    assert get_candidate_status() == "submitted"


def test_edit_older_than_the_status_link_keeps_the_status(recruiter, recruiter_client):
    submission = SubmissionFactory(
        user=recruiter,
        status="interview",
        updated_at="2026-03-01T12:00Z",
        status_linked_at="2026-03-01T14:00Z",
    )

    changes = {"status": "withdrawn", "rate": 70, "updatedAt": "2026-03-01T13:00Z"}
    row = recruiter_client.patch(f"/submissions/{submission.id}", changes).json()

    assert (row["status"], row["rate"]) == ("interview", 70)


def test_concurrent_rejections_restore_the_bench_status(
    recruiter, post_submission, get_candidate_status
):
    first_url, second_url = (f"/submissions/{post_submission()['id']}" for _ in range(2))
    first_client, second_client = create_client(recruiter), create_client(recruiter)

    run_concurrently(
        lambda: first_client.patch(first_url, {"status": "rejected"}),
        lambda: second_client.patch(second_url, {"status": "rejected"}),
    )

    assert get_candidate_status() == "available"
