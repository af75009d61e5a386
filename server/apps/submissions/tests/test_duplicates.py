import pytest

from apps.submissions.tests.factories import SubmissionFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently


def check_duplicate(api_client, candidate, **params):
    params = {"candidateId": candidate.id, "client": "halden bank inc", **params}
    return api_client.get("/submissions/duplicate-check", params)


@pytest.mark.parametrize(
    "client",
    [
        "HALDEN BANK",
        "Halden Bank, Inc.",
        "Halden-Bank L.L.C.",
        "Halden Bank Corp",
        "HaldenBank Ltd",
    ],
)
def test_spelling_variant_of_the_client_is_a_duplicate(post_submission, client):
    original = post_submission(client="Halden Bank")

    assert post_submission(client=client)["duplicateOfId"] == original["id"]


@pytest.mark.parametrize("client", ["Halden", "Halden Bank Trust", "Halden Bancorp"])
def test_different_client_is_not_a_duplicate(post_submission, client):
    post_submission(client="Halden Bank")

    assert post_submission(client=client)["duplicateOfId"] is None


def test_different_candidate_is_not_a_duplicate(recruiter, post_submission):
    SubmissionFactory(user=recruiter)

    assert post_submission()["duplicateOfId"] is None


@pytest.mark.parametrize("client", ["Client not disclosed", "Confidential", "N/A", "-"])
def test_undisclosed_client_never_matches(post_submission, client):
    post_submission(client=client)

    assert post_submission(client=client)["duplicateOfId"] is None


def test_withdrawn_submission_never_matches(post_submission):
    post_submission(status="withdrawn")

    assert post_submission()["duplicateOfId"] is None


def test_submission_of_an_earlier_recruiter_matches(candidate, tech_recruiter, post_submission):
    original = SubmissionFactory(user=tech_recruiter, candidate=candidate)

    assert post_submission()["duplicateOfId"] == str(original.id)


@pytest.mark.parametrize(
    ("submitted_at", "is_duplicate"),
    [
        ("2026-06-30T12:00Z", True),
        ("2026-06-30T12:01Z", False),
        ("2026-01-01T12:00Z", True),
        ("2026-01-01T11:59Z", False),
    ],
)
def test_window_is_90_days_in_both_directions(post_submission, submitted_at, is_duplicate):
    post_submission(submittedAt="2026-04-01T12:00Z")

    assert bool(post_submission(submittedAt=submitted_at)["duplicateOfId"]) is is_duplicate


def test_one_of_two_concurrent_submissions_is_a_duplicate(recruiter, body):
    first_client, second_client = create_client(recruiter), create_client(recruiter)

    responses = run_concurrently(
        lambda: first_client.post("/submissions", body),
        lambda: second_client.post("/submissions", body),
    )

    assert {bool(response.json()["duplicateOfId"]) for response in responses} == {False, True}


def test_correcting_the_client_clears_the_mark(post_submission, patch_submission):
    post_submission()

    response = patch_submission(post_submission(), client="Corvia Health")

    assert response.json()["duplicateOfId"] is None


def test_disclosing_the_client_sets_the_mark(post_submission, patch_submission):
    original = post_submission(client="Halden Bank")

    response = patch_submission(post_submission(client="Confidential"), client="Halden Bank")

    assert response.json()["duplicateOfId"] == original["id"]


def test_withdrawing_the_original_clears_the_mark(
    recruiter_client, post_submission, patch_submission
):
    original, duplicate = post_submission(), post_submission()

    patch_submission(original, status="withdrawn")

    assert recruiter_client.get(f"/submissions/{duplicate['id']}").json()["duplicateOfId"] is None


def test_check_returns_the_original(recruiter_client, candidate, post_submission):
    original = post_submission()

    assert check_duplicate(recruiter_client, candidate).json() == {"duplicateOf": original}


def test_check_excludes_the_edited_submission(recruiter_client, candidate, post_submission):
    response = check_duplicate(recruiter_client, candidate, id=post_submission()["id"])

    assert response.json() == {"duplicateOf": None}


def test_check_of_a_hidden_candidate_is_not_found(tech_recruiter_client, candidate):
    assert check_duplicate(tech_recruiter_client, candidate).status_code == 404
