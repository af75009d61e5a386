from uuid import uuid4

import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.interviews.tests.inbox import list_titles
from apps.submissions.tests.factories import SubmissionFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import update_row


def test_start_time_is_stored_in_utc_with_its_zone(recruiter_client, body):
    body.update(startsAt="2027-11-08T10:00-08:00", timeZone="America/Los_Angeles")

    row = recruiter_client.post("/interviews", body).json()

    assert (row["startsAt"], row["timeZone"]) == ("2027-11-08T18:00:00Z", "America/Los_Angeles")


def test_new_interview_is_scheduled_for_an_hour(recruiter_client, body):
    row = recruiter_client.post("/interviews", body).json()

    assert (row["outcome"], row["durationMinutes"]) == ("scheduled", 60)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("client", " "),
        ("client", "x" * 121),
        ("round", "r9"),
        ("startsAt", "9999-12-31T23:59Z"),
        ("timeZone", "Pacific Time"),
        ("durationMinutes", 0),
        ("durationMinutes", 481),
        ("meetingUrl", "http://meet.example/room"),
        ("meetingUrl", "javascript:alert(1)"),
    ],
)
def test_invalid_field_is_refused(recruiter_client, body, field_name, value):
    response = recruiter_client.post("/interviews", {**body, field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_meeting_url_scheme_is_stored_in_lower_case(recruiter_client, body):
    body["meetingUrl"] = "Https://meet.example/Room"

    row = recruiter_client.post("/interviews", body).json()

    assert row["meetingUrl"] == "https://meet.example/Room"


def test_submission_of_another_candidate_is_refused(recruiter, recruiter_client, body):
    body["submissionId"] = SubmissionFactory(user=recruiter).id

    response = recruiter_client.post("/interviews", body)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["submissionId"])


def test_recruiter_as_support_person_is_refused(recruiter_client, tech_recruiter, body):
    response = recruiter_client.post("/interviews", {**body, "supportUserId": tech_recruiter.id})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["supportUserId"])


def test_support_person_of_another_company_is_refused(recruiter_client, other_company_admin, body):
    update_row(other_company_admin, role="support")
    body["supportUserId"] = other_company_admin.id

    response = recruiter_client.post("/interviews", body)

    assert response.status_code == 404
    assert list_titles(other_company_admin) == []


def test_candidate_of_another_company_is_not_found(admin_client, other_company_admin, body):
    body["candidateId"] = CandidateFactory(owner=other_company_admin).id

    assert admin_client.post("/interviews", body).status_code == 404


def test_candidate_of_a_colleague_is_not_found(tech_recruiter_client, body):
    assert tech_recruiter_client.post("/interviews", body).status_code == 404


def test_unsupported_candidate_is_not_found_for_support(support_client, body):
    assert support_client.post("/interviews", body).status_code == 404


def test_support_logs_as_support_person_for_the_owner(
    support, support_client, recruiter, candidate, body
):
    update_row(candidate, support_user=support)

    row = support_client.post("/interviews", body).json()

    assert (row["userId"], row["supportUserId"]) == (str(recruiter.id), str(support.id))


def test_admin_logs_for_the_user_of_the_submission(
    admin_client, recruiter, tech_recruiter, candidate, submission, body
):
    update_row(candidate, owner=tech_recruiter)

    row = admin_client.post("/interviews", {**body, "submissionId": submission.id}).json()

    assert row["userId"] == str(recruiter.id)


def test_admin_logs_for_the_owner_when_the_submission_user_is_deactivated(
    admin_client, recruiter, tech_recruiter, candidate, submission, body
):
    update_row(candidate, owner=tech_recruiter)
    update_row(recruiter, active=False)

    row = admin_client.post("/interviews", {**body, "submissionId": submission.id}).json()

    assert row["userId"] == str(tech_recruiter.id)


def test_replay_notifies_once(recruiter_client, support, body):
    body.update(id=uuid4(), supportUserId=support.id)
    recruiter_client.post("/interviews", body)

    response = recruiter_client.post("/interviews", body)

    assert (response.status_code, list_titles(support)) == (200, ["Interview scheduled"])


def test_concurrent_deletion_and_scheduling_admit_only_one(recruiter, admin, candidate, body):
    scheduling_client, deleting_client = create_client(recruiter), create_client(admin)

    responses = run_concurrently(
        lambda: scheduling_client.post("/interviews", body),
        lambda: deleting_client.delete(f"/candidates/{candidate.id}"),
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])
