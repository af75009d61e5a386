import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.interviews.tests.factories import InterviewFactory


def list_field(client, field_name, **parameters):
    return [row[field_name] for row in client.get("/candidates", parameters).json()["results"]]


@pytest.mark.parametrize("skill", ["C++", "C#", ".NET"])
def test_search_treats_punctuation_as_text(recruiter, recruiter_client, skill):
    for tag in ["C", "C++", "C#", ".NET"]:
        CandidateFactory(owner=recruiter, skills=[tag])

    assert list_field(recruiter_client, "skills", search=skill.lower()) == [[skill]]


def test_search_treats_sql_wildcards_as_text(recruiter, recruiter_client):
    CandidateFactory(owner=recruiter)

    assert list_field(recruiter_client, "id", search="%") == []


def test_search_requires_every_term(recruiter, recruiter_client):
    CandidateFactory(owner=recruiter, skills=["Java"], location="Plano, TX")
    CandidateFactory(owner=recruiter, skills=["Java"], location="Reno, NV")

    assert list_field(recruiter_client, "location", search="java reno") == ["Reno, NV"]


def test_skill_filter_matches_a_whole_tag_ignoring_case(recruiter, recruiter_client):
    CandidateFactory(owner=recruiter, skills=["Java"])
    CandidateFactory(owner=recruiter, skills=["JavaScript"])

    assert list_field(recruiter_client, "skills", skill="java") == [["Java"]]


def test_visa_filter_selects_one_visa(recruiter, recruiter_client):
    CandidateFactory(owner=recruiter, visa="GC")
    CandidateFactory(owner=recruiter, visa="GC_EAD")

    assert list_field(recruiter_client, "visa", visa="GC") == ["GC"]


def test_blank_filters_are_ignored(recruiter, recruiter_client):
    CandidateFactory(owner=recruiter, visa="GC")

    assert list_field(recruiter_client, "visa", search="", status="", visa="", skill="") == ["GC"]


def test_status_filter_accepts_several_statuses(recruiter, recruiter_client):
    for status in ["available", "on_bench", "placed"]:
        CandidateFactory(owner=recruiter, status=status)

    statuses = list_field(recruiter_client, "status", status=["available", "on_bench"])

    assert statuses == ["on_bench", "available"]


def test_recruiter_cannot_find_a_colleagues_candidate(recruiter_client, tech_recruiter):
    candidate = CandidateFactory(owner=tech_recruiter)

    assert list_field(recruiter_client, "id", search=candidate.full_name) == []
    assert recruiter_client.get(f"/candidates/{candidate.id}").status_code == 404


def test_admin_cannot_read_another_companys_candidate(admin_client, other_company_admin):
    candidate = CandidateFactory(owner=other_company_admin)

    assert admin_client.get(f"/candidates/{candidate.id}").status_code == 404


def test_support_sees_only_supported_candidates(recruiter, support, support_client):
    CandidateFactory(owner=recruiter, full_name="Unrelated")
    CandidateFactory(owner=recruiter, full_name="Assigned", support_user=support)
    InterviewFactory(user=recruiter, support_user=support, candidate__full_name="Interviewed")

    assert list_field(support_client, "fullName") == ["Interviewed", "Assigned"]


def test_support_receives_no_rate_or_notes(recruiter, support, support_client):
    candidate = CandidateFactory(owner=recruiter, support_user=support, rate=70, notes="Private")

    row = support_client.get(f"/candidates/{candidate.id}").json()

    assert row["id"] == str(candidate.id)
    assert {"rate", "rateTerms", "notes"}.isdisjoint(row)


def test_skill_suggestions_omit_a_colleagues_tags(recruiter, recruiter_client, tech_recruiter):
    CandidateFactory(owner=recruiter, skills=["Java"])
    CandidateFactory(owner=tech_recruiter, skills=["Go"])

    assert recruiter_client.get("/candidates/skills").json() == {"skills": ["Java"]}
