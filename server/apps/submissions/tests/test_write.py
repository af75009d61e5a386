from uuid import uuid4

import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.requirements.tests.factories import RequirementFactory
from apps.submissions.tests.factories import SubmissionFactory
from tests.clients import create_client
from tests.rows import update_row


def test_created_submission_belongs_to_the_caller(recruiter, admin, recruiter_client, body):
    response = recruiter_client.post("/submissions", {**body, "userId": admin.id})

    assert (response.status_code, response.json()["userId"]) == (201, str(recruiter.id))


def test_replayed_create_stores_one_row(recruiter_client, body):
    body["id"] = uuid4()
    recruiter_client.post("/submissions", body)

    assert recruiter_client.post("/submissions", body).status_code == 200
    assert len(recruiter_client.get("/submissions").json()["results"]) == 1


def test_create_replays_after_the_candidate_is_deleted(recruiter_client, candidate, body):
    body["id"] = uuid4()
    recruiter_client.post("/submissions", body)
    update_row(candidate, deleted_at="2026-03-02T12:00Z")

    assert recruiter_client.post("/submissions", body).status_code == 200


def test_create_replays_after_the_candidate_is_reassigned(
    recruiter_client, tech_recruiter, candidate, body
):
    body["id"] = uuid4()
    recruiter_client.post("/submissions", body)
    update_row(candidate, owner=tech_recruiter)

    assert recruiter_client.post("/submissions", body).status_code == 200


def test_id_of_a_hidden_submission_is_a_conflict(tech_recruiter, post_submission):
    hidden_submission = SubmissionFactory(user=tech_recruiter)

    assert post_submission(id=hidden_submission.id)["code"] == "id_conflict"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("candidateId", "not a uuid"),
        ("vendorName", " "),
        ("client", "x" * 121),
        ("jobTitle", None),
        ("jobLocation", "Plano\x00"),
        ("rate", -1),
        ("rate", 500.01),
        ("status", "hired"),
        ("submittedAt", "0001-01-01T00:00Z"),
    ],
)
def test_invalid_value_is_reported_at_its_field(post_submission, field_name, value):
    error = post_submission(**{field_name: value})

    assert (error["code"], list(error["fields"])) == ("validation_error", [field_name])


@pytest.mark.parametrize(
    ("submitted_at", "expected_status"), [("2027-03-01T12:05Z", 201), ("2027-03-01T12:05:01Z", 400)]
)
def test_submitted_at_may_be_five_minutes_ahead(
    recruiter, body, time_machine, submitted_at, expected_status
):
    time_machine.move_to("2027-03-01T12:00Z", tick=False)

    response = create_client(recruiter).post("/submissions", {**body, "submittedAt": submitted_at})

    assert response.status_code == expected_status


def test_future_follow_up_is_clamped_to_server_time(recruiter, time_machine):
    time_machine.move_to("2027-03-01T12:00Z", tick=False)
    url = f"/submissions/{SubmissionFactory(user=recruiter).id}"

    response = create_client(recruiter).patch(url, {"followedUpAt": "2030-01-01T00:00Z"})

    assert response.json()["followedUpAt"] == "2027-03-01T12:00:00Z"


def test_candidate_of_a_colleague_cannot_be_submitted(tech_recruiter_client, body):
    assert tech_recruiter_client.post("/submissions", body).status_code == 404


def test_candidate_of_another_company_cannot_be_submitted(other_company_admin, body):
    assert create_client(other_company_admin).post("/submissions", body).status_code == 404


def test_hidden_requirement_cannot_be_linked(tech_recruiter, post_submission):
    requirement = RequirementFactory(created_by=tech_recruiter)

    assert post_submission(requirementId=requirement.id)["code"] == "not_found"


def test_edit_ignores_candidate_id(recruiter, candidate, post_submission, patch_submission):
    other_candidate = CandidateFactory(owner=recruiter)

    response = patch_submission(post_submission(), candidateId=other_candidate.id)

    assert response.json()["candidateId"] == str(candidate.id)


def test_older_edit_is_stale(post_submission, patch_submission):
    response = patch_submission(post_submission(), rate=70, updatedAt="2026-01-01T00:00Z")

    assert (response.status_code, response.json()["code"]) == (409, "stale_write")


def test_earlier_recruiter_can_close_their_submission_after_a_reassignment(
    candidate, tech_recruiter, post_submission, patch_submission
):
    submission = post_submission()
    update_row(candidate, owner=tech_recruiter)

    row = patch_submission(submission, status="rejected").json()

    assert (row["status"], row["candidateName"]) == ("rejected", "Arjun Rao")


def test_new_owner_cannot_edit_the_submission_of_the_earlier_recruiter(
    candidate, tech_recruiter, tech_recruiter_client, post_submission
):
    url = f"/submissions/{post_submission()['id']}"
    update_row(candidate, owner=tech_recruiter)

    assert tech_recruiter_client.patch(url, {"rate": 70}).status_code == 403


def test_hidden_submission_cannot_be_edited(tech_recruiter_client, post_submission):
    url = f"/submissions/{post_submission()['id']}"

    assert tech_recruiter_client.patch(url, {"rate": 70}).status_code == 404
