import pytest

from apps.accounts.tests.factories import UserFactory
from apps.candidates.tests.factories import CandidateFactory
from tests.clients import create_client
from tests.rows import update_row


@pytest.fixture
def reassignment(candidate, tech_recruiter):
    update_row(candidate, owner=tech_recruiter)


@pytest.mark.parametrize("client_name", ["recruiter_client", "support_client", "admin_client"])
def test_participant_or_admin_can_edit(request, client_name, url):
    response = request.getfixturevalue(client_name).patch(url, {"note": "Panel of three"})

    assert response.json()["note"] == "Panel of three"


def test_interview_of_a_colleague_is_not_found(tech_recruiter_client, url):
    assert tech_recruiter_client.get(url).status_code == 404


def test_interview_of_another_company_is_not_found(other_company_admin, url):
    assert create_client(other_company_admin).get(url).status_code == 404


def test_interview_of_another_support_person_is_not_found(company, candidate, url):
    candidate_support_user = UserFactory(company=company, role="support")
    update_row(candidate, support_user=candidate_support_user)

    assert create_client(candidate_support_user).get(url).status_code == 404


def test_support_cannot_change_the_support_person(support, support_client, url):
    row = support_client.patch(url, {"supportUserId": None}).json()

    assert row["supportUserId"] == str(support.id)


def test_edit_cannot_change_the_candidate(recruiter_client, tech_recruiter, candidate, url):
    other_candidate = CandidateFactory(owner=tech_recruiter)

    row = recruiter_client.patch(url, {"candidateId": other_candidate.id}).json()

    assert row["candidateId"] == str(candidate.id)


def test_new_owner_reads_the_earlier_interview(tech_recruiter_client, url, reassignment):
    assert tech_recruiter_client.get(url).status_code == 200


def test_new_owner_cannot_edit_the_earlier_interview(tech_recruiter_client, url, reassignment):
    assert tech_recruiter_client.patch(url, {"outcome": "cancelled"}).status_code == 403


def test_earlier_recruiter_records_the_outcome(recruiter_client, url, reassignment):
    row = recruiter_client.patch(url, {"outcome": "cleared"}).json()

    assert (row["outcome"], row["candidateName"]) == ("cleared", "Arjun Rao")


def test_earlier_recruiter_schedules_on_their_submission(
    recruiter_client, submission, body, reassignment
):
    body["submissionId"] = submission.id

    assert recruiter_client.post("/interviews", body).status_code == 201


def test_earlier_recruiter_schedules_the_next_round(
    recruiter_client, interview, body, reassignment
):
    assert recruiter_client.post("/interviews", {**body, "round": "r2"}).status_code == 201


def test_earlier_recruiter_cannot_schedule_with_a_new_client(
    recruiter_client, interview, body, reassignment
):
    body["client"] = "Corvia Health"

    assert recruiter_client.post("/interviews", body).status_code == 404


def test_interview_of_a_deleted_candidate_cannot_be_reopened(recruiter_client, candidate, url):
    recruiter_client.patch(url, {"outcome": "cancelled"})
    recruiter_client.delete(f"/candidates/{candidate.id}")

    response = recruiter_client.patch(url, {"outcome": "scheduled"})

    assert (response.status_code, response.json()["code"]) == (409, "candidate_deleted")
    assert recruiter_client.get(url).json()["outcome"] == "cancelled"
