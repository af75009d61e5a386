from uuid import uuid4

import pytest

from apps.candidates.tests.factories import CandidateFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently

VALID_BODY = {
    "fullName": "Wei Chen",
    "skills": ["Python", "Spark"],
    "experienceYears": 6,
    "visa": "H1B",
    "location": "Edison, NJ",
}


def post_candidate(client, **overrides):
    return client.post("/candidates", {**VALID_BODY, **overrides})


def test_creator_owns_the_candidate(recruiter, recruiter_client):
    response = post_candidate(recruiter_client)

    assert (response.status_code, response.json()["ownerId"]) == (201, str(recruiter.id))


def test_recruiter_cannot_choose_the_owner(recruiter, recruiter_client, tech_recruiter):
    response = post_candidate(recruiter_client, ownerId=tech_recruiter.id)

    assert response.json()["ownerId"] == str(recruiter.id)


def test_admin_chooses_the_owner(admin_client, recruiter):
    assert post_candidate(admin_client, ownerId=recruiter.id).json()["ownerId"] == str(recruiter.id)


def test_owner_from_another_company_is_not_found(admin_client, other_company_admin):
    assert post_candidate(admin_client, ownerId=other_company_admin.id).status_code == 404


def test_replay_returns_the_stored_row(recruiter_client):
    candidate_id = uuid4()
    post_candidate(recruiter_client, id=candidate_id)

    response = post_candidate(recruiter_client, id=candidate_id, fullName="Changed Name")

    assert (response.status_code, response.json()["fullName"]) == (200, "Wei Chen")


def test_concurrent_creates_with_one_id_insert_one_row(recruiter):
    candidate_id = uuid4()

    responses = run_concurrently(
        *[lambda: post_candidate(create_client(recruiter), id=candidate_id)] * 2
    )

    assert sorted(response.status_code for response in responses) == [200, 201]


def test_id_of_an_invisible_row_is_a_conflict(recruiter_client, other_company_admin):
    foreign_candidate = CandidateFactory(owner=other_company_admin)

    response = post_candidate(recruiter_client, id=foreign_candidate.id)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_replay_after_a_deletion_is_a_conflict(recruiter_client):
    candidate_id = post_candidate(recruiter_client).json()["id"]
    recruiter_client.delete(f"/candidates/{candidate_id}")

    response = post_candidate(recruiter_client, id=candidate_id)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_replay_after_a_reassignment_is_a_conflict(recruiter_client, admin_client, tech_recruiter):
    candidate_id = post_candidate(recruiter_client).json()["id"]
    admin_client.patch(f"/candidates/{candidate_id}", {"ownerId": tech_recruiter.id})

    response = post_candidate(recruiter_client, id=candidate_id)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_skills_that_differ_in_case_are_stored_once(recruiter_client):
    response = post_candidate(recruiter_client, skills=["Spring  Boot", "spring boot", "C#"])

    assert response.json()["skills"] == ["Spring Boot", "C#"]


def test_null_optional_text_is_stored_as_empty(recruiter_client):
    assert post_candidate(recruiter_client, email=None).json()["email"] == ""


def test_on_bench_status_defaults_bench_since_to_the_company_date(recruiter, time_machine):
    time_machine.move_to("2027-03-11T03:00Z")

    response = post_candidate(create_client(recruiter), status="on_bench")

    assert response.json()["benchSince"] == "2027-03-10"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("fullName", " "),
        ("fullName", "x" * 121),
        ("fullName", "null\x00byte"),
        ("skills", []),
        ("skills", [f"Skill {index}" for index in range(16)]),
        ("skills", [""]),
        ("experienceYears", 50.5),
        ("rate", -1),
        ("rate", 500.01),
        ("visa", "EAD"),
        ("availableFrom", "2027-02-29"),
        ("id", "malformed"),
    ],
)
def test_invalid_value_is_reported_at_its_field(recruiter_client, field_name, value):
    response = post_candidate(recruiter_client, **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])
