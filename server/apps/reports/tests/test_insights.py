from datetime import date

import pytest

from apps.attendance.tests.factories import AttendanceFactory
from apps.companies.tests.factories import OfficeFactory
from apps.interviews.tests.factories import InterviewFactory
from apps.submissions.tests.factories import PlacementFactory, SubmissionFactory
from tests.rows import update_row


def list_buckets(client, path="/insights", **parameters):
    buckets = client.get(path, parameters).json()["trend"]["buckets"]
    return [(bucket["startDate"], bucket["count"]) for bucket in buckets]


def list_groups(client, group):
    groups = client.get("/insights/breakdown", {"group": group}).json()["groups"]
    return [(row["name"], row["submittedCount"], row["placedCount"]) for row in groups]


def test_week_trend_counts_by_company_day(recruiter, admin_client):
    for instant in ["2027-03-16T04:59Z", "2027-03-16T05:00Z", "2027-03-16T16:00Z"]:
        SubmissionFactory(user=recruiter, submitted_at=instant)

    assert [count for _, count in list_buckets(admin_client)] == [1, 2, 0, 0, 0, 0, 0]


def test_month_trend_has_six_weeks_up_to_the_current_one(recruiter, admin_client):
    SubmissionFactory(user=recruiter, submitted_at="2027-03-03T17:00Z")

    assert list_buckets(admin_client, period="month") == [
        ("2027-02-08", 0),
        ("2027-02-15", 0),
        ("2027-02-22", 0),
        ("2027-03-01", 1),
        ("2027-03-08", 0),
        ("2027-03-15", 0),
    ]


def test_trend_of_an_earlier_quarter_covers_all_its_days(admin_client):
    buckets = list_buckets(admin_client, period="quarter", date="2026-11-15")

    assert (buckets[0], buckets[-1]) == (("2026-09-28", 0), ("2026-12-28", 0))


def test_support_specialists_trend_counts_interviews(recruiter, support, support_client):
    InterviewFactory(user=recruiter, support_user=support, starts_at="2027-03-15T17:00Z")

    assert list_buckets(support_client, f"/insights/{support.id}")[0] == ("2027-03-15", 1)


def test_funnel_counts_a_placed_submission_at_every_stage(recruiter, admin_client):
    SubmissionFactory(user=recruiter)
    PlacementFactory(user=recruiter)

    funnel = admin_client.get("/insights").json()["funnel"]

    assert funnel == {"submittedCount": 2, "interviewedCount": 1, "placedCount": 1}


@pytest.mark.parametrize(
    ("outcomes", "expected_count"), [(["cleared", "rejected"], 1), (["cancelled"], 0), ([], 0)]
)
def test_rejected_submission_is_interviewed_once_if_any_interview_took_place(
    recruiter, admin_client, outcomes, expected_count
):
    submission = SubmissionFactory(user=recruiter, status="rejected")
    for outcome in outcomes:
        InterviewFactory(user=recruiter, submission=submission, outcome=outcome)

    assert admin_client.get("/insights").json()["funnel"]["interviewedCount"] == expected_count


def test_people_are_recruiters_by_submission_count(
    recruiter, tech_recruiter, support, admin_client
):
    SubmissionFactory(user=tech_recruiter)

    people = admin_client.get("/insights").json()["people"]

    assert [person["fullName"] for person in people] == ["Tom Becker", "Maya Iyer"]


def test_vendor_breakdown_ignores_case(recruiter, admin_client):
    for vendor_name in ["Brightpath", "Kestrel IT", "kestrel it"]:
        SubmissionFactory(user=recruiter, vendor_name=vendor_name)

    assert list_groups(admin_client, "vendor") == [("Kestrel IT", 2, 0), ("Brightpath", 1, 0)]


def test_client_breakdown_counts_placed_submissions(recruiter, admin_client):
    SubmissionFactory(user=recruiter)
    PlacementFactory(user=recruiter)

    assert list_groups(admin_client, "client") == [("Halden Bank", 2, 1)]


def test_person_insights_omit_a_colleagues_activity(recruiter, tech_recruiter, recruiter_client):
    PlacementFactory(user=tech_recruiter)

    insights = recruiter_client.get(f"/insights/{recruiter.id}").json()

    assert (insights["placementCount"], insights["funnel"]["submittedCount"]) == (0, 0)


def test_person_insights_total_the_attendance_of_the_period(company, recruiter, admin_client):
    update_row(recruiter, office=OfficeFactory(company=company))
    AttendanceFactory(user=recruiter, work_date=date(2027, 3, 12))
    AttendanceFactory(user=recruiter, work_date=date(2027, 3, 15), is_late=True)

    attendance = admin_client.get(f"/insights/{recruiter.id}").json()["attendance"]

    assert (attendance["onTimeCount"], attendance["lateCount"]) == (0, 1)


def test_recruiter_cannot_read_a_colleagues_insights(recruiter_client, tech_recruiter):
    assert recruiter_client.get(f"/insights/{tech_recruiter.id}").status_code == 404
