from apps.interviews.tests.factories import InterviewFactory
from tests.rows import update_row


def list_start_times(client, field_name):
    return [row["startsAt"][5:13] for row in client.get("/home").json()[field_name]]


def test_home_has_the_next_five_open_interviews(recruiter, recruiter_client):
    for day in range(16, 23):
        outcome = "cancelled" if day == 17 else "scheduled"
        InterviewFactory(user=recruiter, starts_at=f"2027-04-{day}T15:00Z", outcome=outcome)

    start_times = list_start_times(recruiter_client, "upcomingInterviews")

    assert start_times == ["04-16T15", "04-18T15", "04-19T15", "04-20T15", "04-21T15"]


def test_home_has_the_interview_in_progress(recruiter, recruiter_client):
    InterviewFactory(user=recruiter, starts_at="2027-04-15T11:00Z", duration_minutes=60)
    InterviewFactory(user=recruiter, starts_at="2027-04-15T10:00Z", duration_minutes=180)

    assert list_start_times(recruiter_client, "currentInterviews") == ["04-15T10"]


def test_support_home_has_the_outcomes_to_record(support_client, interview):
    update_row(interview, starts_at="2027-04-14T18:00Z")

    assert list_start_times(support_client, "interviewsNeedingOutcome") == ["04-14T18"]
