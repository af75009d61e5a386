import pytest

from apps.accounts.tests.factories import UserFactory
from apps.interviews.tests.factories import InterviewFactory
from apps.submissions.tests.factories import PlacementFactory, SubmissionFactory

PREVIOUS_WEEK = "2027-03-10T17:00Z"


def list_field(client, field_name, **parameters):
    """Return (full name, value of `field_name`) for each row, in rank order."""
    rows = client.get("/rankings", parameters).json()["rows"]
    return [(row["fullName"], row[field_name]) for row in rows]


def test_points_use_the_default_weights(recruiter, recruiter_client):
    InterviewFactory(user=recruiter)
    PlacementFactory(user=recruiter)

    assert recruiter_client.get("/rankings").json()["rows"] == [
        {
            "rank": 1,
            "userId": str(recruiter.id),
            "fullName": "Maya Iyer",
            "role": "bench_sales",
            "points": 14,
            "submissionCount": 1,
            "interviewCount": 1,
            "placementCount": 1,
            "pointsBehind": None,
            "rankChange": None,
        }
    ]


def test_points_use_the_company_weights(company, recruiter, recruiter_client):
    company.point_weights = {"submission": 2, "interview": 5, "placement": 20}
    company.save()
    InterviewFactory(user=recruiter)
    PlacementFactory(user=recruiter)

    assert list_field(recruiter_client, "points") == [("Maya Iyer", 27)]


def test_interview_counts_for_its_recruiter_and_support_person(recruiter, support, admin_client):
    InterviewFactory(user=recruiter, support_user=support)

    assert list_field(admin_client, "points") == [("Maya Iyer", 3), ("Noor Ali", 3)]


def test_interview_counts_once_for_a_user_in_both_positions(support, admin_client):
    InterviewFactory(user=support, support_user=support)

    assert list_field(admin_client, "interviewCount") == [("Noor Ali", 1)]


@pytest.mark.parametrize(
    ("outcome", "expected_points"),
    [("cancelled", 0), ("rescheduled", 0), ("no_show", 3), ("rejected", 3), ("cleared", 3)],
)
def test_interview_points_depend_on_the_outcome(recruiter, admin_client, outcome, expected_points):
    InterviewFactory(user=recruiter, outcome=outcome)

    assert list_field(admin_client, "points") == [("Maya Iyer", expected_points)]


def test_tie_is_ranked_by_placements(recruiter, tech_recruiter, admin_client):
    SubmissionFactory.create_batch(11, user=recruiter)
    PlacementFactory(user=tech_recruiter)

    assert list_field(admin_client, "points") == [("Tom Becker", 11), ("Maya Iyer", 11)]


def test_remaining_tie_is_ranked_by_name_ignoring_case(company, admin_client):
    for full_name in ["Zoe Park", "de Souza", "Amy Ford"]:
        UserFactory(company=company, full_name=full_name)

    assert list_field(admin_client, "rank") == [("Amy Ford", 1), ("de Souza", 2), ("Zoe Park", 3)]


def test_ranks_restart_within_the_role_filter(recruiter, tech_recruiter, admin_client):
    SubmissionFactory(user=recruiter)

    assert list_field(admin_client, "rank", role="tech_recruiter") == [("Tom Becker", 1)]


@pytest.mark.parametrize("fields", [{"role": "admin"}, {"active": False}])
def test_admin_or_deactivated_user_is_listed_only_with_activity(company, admin_client, fields):
    UserFactory(company=company, full_name="Amy Ford", **fields)
    SubmissionFactory(user=UserFactory(company=company, full_name="Zoe Park", **fields))

    assert list_field(admin_client, "points") == [("Zoe Park", 1)]


def test_another_companys_activity_is_not_listed(recruiter_client, other_company_admin):
    SubmissionFactory(user=other_company_admin)

    assert list_field(recruiter_client, "points") == [("Maya Iyer", 0)]


def test_points_behind_is_the_gap_to_the_row_above(recruiter, tech_recruiter, support_client):
    SubmissionFactory.create_batch(3, user=recruiter)
    SubmissionFactory(user=tech_recruiter)

    assert list_field(support_client, "pointsBehind") == [
        ("Maya Iyer", None),
        ("Tom Becker", 2),
        ("Noor Ali", 1),
    ]


def test_rank_change_compares_with_the_previous_period(recruiter, tech_recruiter, admin_client):
    SubmissionFactory.create_batch(2, user=recruiter, submitted_at=PREVIOUS_WEEK)
    SubmissionFactory(user=tech_recruiter, submitted_at=PREVIOUS_WEEK)
    SubmissionFactory(user=recruiter)
    SubmissionFactory.create_batch(2, user=tech_recruiter)

    assert list_field(admin_client, "rankChange") == [("Tom Becker", 1), ("Maya Iyer", -1)]


def test_rank_change_needs_activity_in_both_periods(recruiter, tech_recruiter, admin_client):
    SubmissionFactory(user=recruiter, submitted_at=PREVIOUS_WEEK)
    SubmissionFactory(user=tech_recruiter)

    assert list_field(admin_client, "rankChange") == [("Tom Becker", None), ("Maya Iyer", None)]


def test_month_is_half_open_in_company_time(recruiter, admin_client):
    for instant in ["02-01T05:59Z", "02-01T06:00Z", "03-01T05:59Z", "03-01T06:00Z"]:
        SubmissionFactory(user=recruiter, submitted_at=f"2027-{instant}")

    counts = list_field(admin_client, "submissionCount", period="month", date="2027-02-14")

    assert counts == [("Maya Iyer", 2)]


@pytest.mark.parametrize(
    ("name", "value"),
    [("period", "year"), ("role", "owner"), ("date", "2027-02-30"), ("date", "9999-12-31")],
)
def test_invalid_parameter_is_refused(admin_client, name, value):
    response = admin_client.get("/rankings", {name: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [name]
