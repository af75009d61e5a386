import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.requirements.tests.factories import RequirementAssignmentFactory, RequirementFactory
from apps.submissions.tests.factories import SubmissionFactory
from tests.lists import count_queries


def list_titles(client, **params):
    return [row["jobTitle"] for row in client.get("/requirements", params).json()["results"]]


def list_matches(client, requirement):
    return client.get(f"/requirements/{requirement.id}/matches").json()["matches"]


def test_recruiter_lists_created_and_assigned_requirements(admin, recruiter, recruiter_client):
    RequirementFactory(created_by=admin, job_title="Unrelated")
    RequirementFactory(created_by=recruiter, job_title="Created")
    assigned_requirement = RequirementFactory(created_by=admin, job_title="Assigned")
    RequirementAssignmentFactory(requirement=assigned_requirement, user=recruiter)

    assert list_titles(recruiter_client) == ["Assigned", "Created"]


def test_admin_lists_only_their_company(recruiter, admin_client, other_company_admin):
    RequirementFactory(created_by=recruiter, job_title="Same company")
    RequirementFactory(created_by=other_company_admin, job_title="Other company")

    assert list_titles(admin_client) == ["Same company"]


@pytest.mark.parametrize("params", [{"search": "spark corvia"}, {"status": "on_hold"}])
def test_filter_selects_the_matching_requirement(admin, admin_client, params):
    RequirementFactory(created_by=admin)
    RequirementFactory(
        created_by=admin, job_title="Match", client="Corvia", skills=["Spark"], status="on_hold"
    )

    assert list_titles(admin_client, **params) == ["Match"]


def test_assignee_filter_selects_their_requirements(admin, admin_client, recruiter):
    RequirementFactory(created_by=admin)
    assigned_requirement = RequirementFactory(created_by=admin, job_title="Assigned")
    RequirementAssignmentFactory(requirement=assigned_requirement, user=recruiter)

    assert list_titles(admin_client, assigneeId=recruiter.id) == ["Assigned"]


def test_has_no_submissions_selects_only_open_requirements(recruiter, recruiter_client):
    RequirementFactory(created_by=recruiter, job_title="Open")
    RequirementFactory(created_by=recruiter, status="closed")
    SubmissionFactory(user=recruiter, requirement=RequirementFactory(created_by=recruiter))

    assert list_titles(recruiter_client, hasNoSubmissions=True) == ["Open"]


def test_submission_count_includes_colleagues(recruiter, tech_recruiter, recruiter_client):
    requirement = RequirementFactory(created_by=recruiter)
    SubmissionFactory(user=recruiter, requirement=requirement)
    SubmissionFactory(user=tech_recruiter, requirement=requirement)

    assert recruiter_client.get(f"/requirements/{requirement.id}").json()["submissionCount"] == 2


def test_query_count_is_independent_of_row_count(recruiter, recruiter_client):
    RequirementFactory(created_by=recruiter)
    single_row_query_count = count_queries(recruiter_client, "/requirements")
    RequirementFactory.create_batch(5, created_by=recruiter)

    assert count_queries(recruiter_client, "/requirements") == single_row_query_count


def test_matches_are_ranked_by_shared_skills(recruiter, recruiter_client):
    requirement = RequirementFactory(created_by=recruiter, skills=["Java", "AWS", "Kafka"])
    CandidateFactory(owner=recruiter, full_name="Arjun Rao", skills=["Java", "React"])
    CandidateFactory(owner=recruiter, full_name="Wei Chen", skills=["kafka", "JAVA"])

    matches = list_matches(recruiter_client, requirement)

    assert [(match["candidate"]["fullName"], match["sharedSkills"]) for match in matches] == [
        ("Wei Chen", ["kafka", "JAVA"]),
        ("Arjun Rao", ["Java"]),
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"skills": ["JavaScript", "C++"]},
        {"status": "placed"},
        {"status": "inactive"},
        {"deleted_at": "2026-03-01T12:00Z"},
    ],
)
def test_unsuitable_candidate_is_not_a_match(recruiter, recruiter_client, fields):
    requirement = RequirementFactory(created_by=recruiter, skills=["Java", "C"])
    CandidateFactory(owner=recruiter, **fields)

    assert list_matches(recruiter_client, requirement) == []


@pytest.mark.parametrize("skill", ["C#", "Spring Boot", "NULL", 'A"{B},\\'])
def test_skill_with_array_syntax_matches_as_text(recruiter, recruiter_client, skill):
    requirement = RequirementFactory(created_by=recruiter, skills=[skill])
    CandidateFactory(owner=recruiter, skills=[skill])

    assert list_matches(recruiter_client, requirement)[0]["sharedSkills"] == [skill]


def test_candidate_of_a_colleague_is_not_a_match(recruiter, tech_recruiter, recruiter_client):
    CandidateFactory(owner=tech_recruiter)

    assert list_matches(recruiter_client, RequirementFactory(created_by=recruiter)) == []


@pytest.mark.parametrize(("status", "expected"), [("submitted", True), ("withdrawn", False)])
def test_match_reports_an_earlier_submission(recruiter, recruiter_client, status, expected):
    requirement = RequirementFactory(created_by=recruiter)
    SubmissionFactory(user=recruiter, requirement=requirement, status=status)

    assert list_matches(recruiter_client, requirement)[0]["isSubmitted"] is expected
