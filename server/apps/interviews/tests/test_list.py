import pytest

from apps.interviews.tests.factories import InterviewFactory
from tests.lists import count_queries


def create_interviews(user, *start_times, **fields):
    for start_time in start_times:
        InterviewFactory(user=user, starts_at=f"2027-{start_time}Z", **fields)


def list_start_times(client, query):
    return [row["startsAt"][5:16] for row in client.get(f"/interviews?{query}").json()["results"]]


def test_upcoming_lists_the_earliest_first(recruiter, recruiter_client):
    create_interviews(recruiter, "04-16T09:00", "04-15T11:59", "04-15T12:00")

    assert list_start_times(recruiter_client, "period=upcoming") == ["04-15T12:00", "04-16T09:00"]


def test_past_lists_the_latest_first(recruiter, recruiter_client):
    create_interviews(recruiter, "04-14T09:00", "04-15T11:59", "04-15T12:00")

    assert list_start_times(recruiter_client, "period=past") == ["04-15T11:59", "04-14T09:00"]


def test_needs_outcome_lists_open_interviews_that_have_ended(recruiter, recruiter_client):
    create_interviews(recruiter, "04-15T11:00", "04-15T11:01")
    create_interviews(recruiter, "04-14T09:00", outcome="cleared")

    assert list_start_times(recruiter_client, "needsOutcome=true") == ["04-15T11:00"]


def test_date_range_is_inclusive_in_company_time(recruiter, recruiter_client):
    create_interviews(recruiter, "04-16T04:59", "04-16T05:00", "04-17T04:59", "04-17T05:00")

    start_times = list_start_times(recruiter_client, "dateFrom=2027-04-16&dateTo=2027-04-16")

    assert start_times == ["04-17T04:59", "04-16T05:00"]


@pytest.mark.parametrize("user_name", ["recruiter", "support"])
def test_user_filter_matches_either_participant(
    request, user_name, admin_client, tech_recruiter, interview
):
    create_interviews(tech_recruiter, "04-16T09:00")
    user = request.getfixturevalue(user_name)

    assert list_start_times(admin_client, f"userId={user.id}") == ["04-15T18:00"]


def test_user_of_another_company_in_the_filter_is_not_found(admin_client, other_company_admin):
    assert admin_client.get(f"/interviews?userId={other_company_admin.id}").status_code == 404


def test_submission_filter_lists_its_interviews(recruiter, recruiter_client, submission, interview):
    create_interviews(
        recruiter, "04-16T09:00", candidate=submission.candidate, submission=submission
    )

    assert list_start_times(recruiter_client, f"submissionId={submission.id}") == ["04-16T09:00"]


def test_query_count_does_not_depend_on_the_row_count(recruiter, recruiter_client, interview):
    single_row_query_count = count_queries(recruiter_client, "/interviews")
    InterviewFactory.create_batch(3, user=recruiter, support_user=interview.support_user)

    assert count_queries(recruiter_client, "/interviews") == single_row_query_count
