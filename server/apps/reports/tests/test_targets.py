import pytest

from apps.accounts.tests.factories import UserFactory
from apps.companies.tests.factories import OfficeFactory
from apps.submissions.tests.factories import SubmissionFactory


def create_recruiter(company, **fields):
    defaults = {"weekly_submission_target": 10, "created_at": "2026-01-05T17:00Z"}
    return UserFactory(company=company, **defaults | fields)


def get_targets(client, **parameters):
    """Return the team's target to date, and for the whole period."""
    insights = client.get("/insights", parameters).json()
    return insights["targetToDate"], insights["periodTarget"]


def test_team_target_is_the_sum_for_active_recruiters(company, admin_client):
    create_recruiter(company)
    create_recruiter(company, role="tech_recruiter", weekly_submission_target=25)
    create_recruiter(company, active=False)
    create_recruiter(company, role="support")

    assert get_targets(admin_client) == (14, 35)


def test_month_target_counts_working_days(company, admin_client):
    create_recruiter(company)

    assert get_targets(admin_client, period="month") == (24, 46)


def test_target_follows_the_working_days_of_the_office(company, admin_client):
    create_recruiter(company, office=OfficeFactory(company=company, working_days=[2, 3, 4, 5, 6]))

    assert get_targets(admin_client) == (2, 10)


def test_target_starts_in_the_week_that_the_user_joined(company, admin_client):
    create_recruiter(company, created_at="2027-03-10T17:00Z")

    assert get_targets(admin_client, period="month") == (14, 36)


def test_invitee_has_no_target(company, admin_client):
    create_recruiter(company, invited_at="2027-03-01T17:00Z")

    assert get_targets(admin_client) == (0, 0)


def test_period_before_the_user_joined_has_no_target(company, admin_client):
    create_recruiter(company, created_at="2027-03-10T17:00Z")

    assert get_targets(admin_client, period="month", date="2027-02-01") == (0, 0)


@pytest.mark.parametrize(("period", "expected_target"), [("week", 2), ("month", 10)])
def test_trend_target_is_for_one_bucket(company, admin_client, period, expected_target):
    create_recruiter(company)

    insights = admin_client.get("/insights", {"period": period}).json()

    assert insights["trendTarget"] == expected_target


@pytest.mark.parametrize(
    ("submission_count", "expected_pace"),
    [(1, "behind"), (2, "on_pace"), (3, "on_pace"), (4, "on_target"), (5, "ahead")],
)
def test_pace_on_the_second_working_day(company, admin_client, submission_count, expected_pace):
    SubmissionFactory.create_batch(submission_count, user=create_recruiter(company))

    assert admin_client.get("/insights").json()["people"][0]["pace"] == expected_pace


def test_user_without_a_target_has_no_pace(company, admin_client):
    create_recruiter(company, weekly_submission_target=0)

    assert admin_client.get("/insights").json()["people"][0]["pace"] is None
