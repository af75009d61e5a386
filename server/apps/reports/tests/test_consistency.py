"""Home, Rankings and Insights must give the same counts for the same period."""

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.interviews.tests.factories import InterviewFactory
from apps.submissions.tests.factories import PlacementFactory, SubmissionFactory
from tests.lists import count_queries


def get_counts(figures):
    return [figures[name] for name in ("submissionCount", "interviewCount", "placementCount")]


@pytest.mark.parametrize(("week_starts_on", "expected_count"), [(0, 2), (1, 1)])
def test_reports_agree_on_the_week_of_a_clock_change(
    company, recruiter, recruiter_client, admin_client, week_starts_on, expected_count
):
    company.week_starts_on = week_starts_on
    company.save()
    SubmissionFactory(user=recruiter, submitted_at="2027-03-14T17:00Z")
    SubmissionFactory(user=recruiter, submitted_at="2027-03-15T05:30Z")

    counts = {
        recruiter_client.get("/home").json()["weeklySubmissionCount"],
        recruiter_client.get("/rankings").json()["rows"][0]["submissionCount"],
        recruiter_client.get(f"/insights/{recruiter.id}").json()["submissionCount"],
        admin_client.get("/insights").json()["submissionCount"],
    }

    assert counts == {expected_count}


def test_week_of_a_clock_change_ends_at_company_midnight(company, recruiter_client):
    company.week_starts_on = 0
    company.save()

    rankings = recruiter_client.get("/rankings").json()

    assert rankings["startsAt"] == "2027-03-14T06:00:00Z"
    assert rankings["endsAt"] == "2027-03-21T05:00:00Z"
    assert (rankings["startDate"], rankings["endDate"]) == ("2027-03-14", "2027-03-20")


def test_interview_total_matches_the_list_that_it_opens(recruiter, admin_client):
    for outcome in ["scheduled", "no_show", "cancelled", "rescheduled"]:
        InterviewFactory(user=recruiter, outcome=outcome)
    insights = admin_client.get("/insights").json()
    filters = {"dateFrom": insights["startDate"], "dateTo": insights["endDate"], "isCounted": True}

    rows = admin_client.get("/interviews", filters).json()["results"]

    assert len(rows) == insights["interviewCount"] == 2


@pytest.mark.parametrize(("group", "filter_name"), [("vendor", "vendorName"), ("client", "client")])
def test_breakdown_row_matches_the_list_that_it_opens(recruiter, admin_client, group, filter_name):
    for name in ["Apex", "APEX", "Apex Systems"]:
        SubmissionFactory(user=recruiter, vendor_name=name, client=name)
    top_group = admin_client.get("/insights/breakdown", {"group": group}).json()["groups"][0]

    rows = admin_client.get("/submissions", {filter_name: top_group["name"]}).json()["results"]

    assert len(rows) == top_group["submittedCount"] == 2


def test_reports_agree_on_every_kind_of_activity(
    recruiter, support, recruiter_client, admin_client
):
    SubmissionFactory.create_batch(2, user=recruiter)
    PlacementFactory(user=recruiter)
    InterviewFactory.create_batch(2, user=recruiter, support_user=support)
    InterviewFactory(user=recruiter, outcome="cancelled")
    InterviewFactory(user=recruiter, starts_at="2027-03-22T05:00Z")

    reports = [
        recruiter_client.get("/home").json()["weeklyRanking"],
        recruiter_client.get("/rankings").json()["rows"][0],
        recruiter_client.get(f"/insights/{recruiter.id}").json(),
        admin_client.get("/insights").json(),
    ]

    assert [get_counts(report) for report in reports] == [[3, 2, 1]] * 4


@pytest.mark.parametrize(
    "path", ["/home", "/rankings", "/rankings/{id}/records", "/insights", "/insights/{id}"]
)
def test_query_count_is_independent_of_row_count(recruiter, admin_client, path):
    path = path.format(id=recruiter.id)
    PlacementFactory(user=recruiter)
    InterviewFactory(user=recruiter)
    initial_query_count = count_queries(admin_client, path)

    for user in [recruiter, *UserFactory.create_batch(3, company=recruiter.company)]:
        PlacementFactory(user=user)
        InterviewFactory(user=user)

    assert count_queries(admin_client, path) == initial_query_count
