from apps.interviews.tests.factories import InterviewFactory
from apps.submissions.tests.factories import PlacementFactory, SubmissionFactory


def list_field(client, user, field_name, **parameters):
    records = client.get(f"/rankings/{user.id}/records", parameters).json()["results"]
    return [record[field_name] for record in records]


def test_records_are_the_users_submissions_in_the_period(recruiter, tech_recruiter, admin_client):
    SubmissionFactory(user=recruiter, client="Counted")
    SubmissionFactory(user=recruiter, client="Previous week", submitted_at="2027-03-10T17:00Z")
    SubmissionFactory(user=tech_recruiter, client="Colleague")

    assert list_field(admin_client, recruiter, "client") == ["Counted"]


def test_submission_logged_over_24_hours_late_is_backdated(recruiter, recruiter_client):
    for submitted_at in ["2027-03-15T17:00Z", "2027-03-15T16:59Z"]:
        SubmissionFactory(user=recruiter, submitted_at=submitted_at, created_at="2027-03-16T17:00Z")

    assert list_field(recruiter_client, recruiter, "isBackdated") == [False, True]


def test_duplicate_submission_is_marked(recruiter, recruiter_client):
    SubmissionFactory(user=recruiter, duplicate_of=SubmissionFactory(user=recruiter))

    assert list_field(recruiter_client, recruiter, "isDuplicate") == [True, False]


def test_interview_records_omit_a_cancelled_interview(recruiter, support, support_client):
    interview = InterviewFactory(user=recruiter, support_user=support)
    InterviewFactory(user=recruiter, support_user=support, outcome="cancelled")

    assert list_field(support_client, support, "targetId", kind="interview") == [str(interview.id)]


def test_placement_record_targets_its_submission(recruiter, recruiter_client):
    placement = PlacementFactory(user=recruiter)

    target_ids = list_field(recruiter_client, recruiter, "targetId", kind="placement")

    assert target_ids == [str(placement.submission_id)]


def test_second_page_continues_the_records(recruiter, recruiter_client):
    oldest = SubmissionFactory(user=recruiter)
    SubmissionFactory.create_batch(50, user=recruiter, candidate=oldest.candidate)

    first_page = recruiter_client.get(f"/rankings/{recruiter.id}/records").json()
    second_page = recruiter_client.get(first_page["next"]).json()

    assert [record["id"] for record in second_page["results"]] == [str(oldest.id)]


def test_recruiter_cannot_read_a_colleagues_records(recruiter_client, tech_recruiter):
    assert recruiter_client.get(f"/rankings/{tech_recruiter.id}/records").status_code == 404


def test_admin_cannot_read_another_companys_records(admin_client, other_company_admin):
    assert admin_client.get(f"/rankings/{other_company_admin.id}/records").status_code == 404
