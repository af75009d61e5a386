import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.interviews.tests.factories import InterviewFactory
from apps.requirements.tests.factories import RequirementFactory
from apps.submissions.tests.factories import PlacementFactory, SubmissionFactory
from tests.rows import update_row

LAST_WEEK = "2027-03-10T17:00Z"

# The Home field, the list that it opens, and a function that creates one such record for a user.
OUTCOME_CASE = (
    "missingOutcomeCount",
    "/interviews?needsOutcome=true&period=past",
    lambda user: InterviewFactory(user=user, starts_at=LAST_WEEK),
)
QUIET_CASE = (
    "quietSubmissionCount",
    "/submissions?isQuiet=true",
    lambda user: SubmissionFactory(user=user, submitted_at=LAST_WEEK),
)
ATTENTION_CASES = [
    OUTCOME_CASE,
    QUIET_CASE,
    (
        "unsubmittedRequirementCount",
        "/requirements?hasNoSubmissions=true",
        lambda user: RequirementFactory(created_by=user),
    ),
    ("idleCandidateCount", "/candidates?isIdle=true", lambda user: CandidateFactory(owner=user)),
    (
        "expiringVisaCount",
        "/candidates?visaExpiresSoon=true",
        lambda user: CandidateFactory(owner=user, visa_expires_on="2027-04-30"),
    ),
    (
        "endingPlacementCount",
        "/placements?endsSoon=true",
        lambda user: PlacementFactory(user=user, start_date="2026-10-01", end_date="2027-03-31"),
    ),
]


def test_recruiter_sees_their_weekly_count_and_target(recruiter, tech_recruiter, recruiter_client):
    update_row(recruiter, weekly_submission_target=25)
    SubmissionFactory(user=recruiter)
    SubmissionFactory(user=recruiter, submitted_at=LAST_WEEK)
    SubmissionFactory(user=tech_recruiter)

    home = recruiter_client.get("/home").json()

    assert (home["weeklySubmissionCount"], home["weeklySubmissionTarget"]) == (1, 25)


def test_recruiter_sees_their_rank_among_all_roles(recruiter, tech_recruiter, recruiter_client):
    SubmissionFactory(user=recruiter)
    InterviewFactory(user=tech_recruiter)

    ranking = recruiter_client.get("/home").json()["weeklyRanking"]

    assert (ranking["rank"], ranking["pointsBehind"]) == (2, 2)


def test_admin_sees_the_totals_of_the_company_day(recruiter, support, admin_client):
    SubmissionFactory(user=recruiter, submitted_at="2027-03-16T04:59Z")
    SubmissionFactory(user=recruiter, submitted_at="2027-03-16T05:00Z")
    InterviewFactory(user=recruiter, support_user=support, starts_at="2027-03-17T04:59Z")
    InterviewFactory(user=recruiter, starts_at="2027-03-17T05:00Z")

    totals = admin_client.get("/home").json()["teamToday"]

    assert totals == {"submissionCount": 1, "interviewCount": 1, "placementCount": 0}


def test_recruiter_receives_no_team_fields(recruiter_client):
    home = recruiter_client.get("/home").json()

    assert "weeklyRanking" in home
    assert {"teamToday", "notCheckedIn", "pendingLeaveCount"}.isdisjoint(home)


@pytest.mark.parametrize(("field_name", "list_path", "create_record"), ATTENTION_CASES)
def test_attention_count_matches_the_users_list(
    recruiter, tech_recruiter, recruiter_client, field_name, list_path, create_record
):
    create_record(recruiter)
    create_record(tech_recruiter)

    count = recruiter_client.get("/home").json()[field_name]

    assert count == len(recruiter_client.get(list_path).json()["results"]) == 1


@pytest.mark.parametrize(("field_name", "list_path", "create_record"), ATTENTION_CASES)
def test_attention_count_of_an_admin_matches_the_company_list(
    recruiter, tech_recruiter, admin_client, field_name, list_path, create_record
):
    create_record(recruiter)
    create_record(tech_recruiter)

    count = admin_client.get("/home").json()[field_name]

    assert count == len(admin_client.get(list_path).json()["results"]) == 2


@pytest.mark.parametrize(("field_name", "list_path", "create_record"), [OUTCOME_CASE, QUIET_CASE])
def test_attention_omits_a_colleagues_record_that_the_user_cannot_change(
    recruiter, tech_recruiter, recruiter_client, field_name, list_path, create_record
):
    update_row(create_record(tech_recruiter).candidate, owner=recruiter)

    count = recruiter_client.get("/home").json()[field_name]

    assert count == len(recruiter_client.get(list_path).json()["results"]) == 0


def test_attention_count_stops_at_100(recruiter, recruiter_client):
    CandidateFactory.create_batch(101, owner=recruiter)

    assert recruiter_client.get("/home").json()["idleCandidateCount"] == 100
