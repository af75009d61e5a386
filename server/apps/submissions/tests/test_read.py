from datetime import timedelta

import pytest
from django.utils import timezone

from apps.requirements.tests.factories import RequirementFactory
from apps.submissions.tests.factories import PlacementFactory, SubmissionFactory
from tests.lists import count_queries
from tests.rows import update_row


def list_clients(api_client, **params):
    return [row["client"] for row in api_client.get("/submissions", params).json()["results"]]


def subtract_days(day_count):
    return None if day_count is None else timezone.now() - timedelta(days=day_count)


def test_recruiter_lists_own_rows_and_rows_on_own_candidates(
    recruiter, tech_recruiter, recruiter_client, candidate
):
    hidden_submission = SubmissionFactory(user=tech_recruiter, client="Hidden")
    SubmissionFactory(user=recruiter, candidate=hidden_submission.candidate, client="Own row")
    SubmissionFactory(user=tech_recruiter, candidate=candidate, client="Own candidate")
    SubmissionFactory(user=recruiter, candidate=candidate, client="Both")

    assert list_clients(recruiter_client) == ["Both", "Own candidate", "Own row"]


def test_pages_list_each_row_once_newest_first(recruiter, admin, recruiter_client, candidate):
    for index in range(60):
        user = admin if index % 7 == 0 else recruiter
        SubmissionFactory(
            user=user, candidate=candidate, client=str(index), submitted_at=subtract_days(index)
        )

    first_page = recruiter_client.get("/submissions").json()
    second_page = recruiter_client.get(first_page["next"]).json()

    rows = first_page["results"] + second_page["results"]
    assert [int(row["client"]) for row in rows] == list(range(60))


def test_admin_lists_only_their_company(recruiter, admin_client, other_company_admin):
    SubmissionFactory(user=recruiter, client="Same company")
    SubmissionFactory(user=other_company_admin, client="Other company")

    assert list_clients(admin_client) == ["Same company"]


def test_deleted_candidate_keeps_their_submissions(recruiter_client, candidate, post_submission):
    post_submission()

    recruiter_client.delete(f"/candidates/{candidate.id}")

    assert list_clients(recruiter_client) == ["Halden Bank"]


@pytest.mark.parametrize("path", ["/submissions", "/placements"])
def test_support_reads_only_client_vendor_and_job_title(
    support, support_client, candidate, post_submission, path
):
    update_row(candidate, support_user=support)
    post_submission(rate=70, status="placed", startDate="2027-04-05")

    [row] = support_client.get(path).json()["results"]

    field_names = row.keys() - {"id", "companyId", "candidateId", "submissionId"}
    assert field_names == {"candidateName", "client", "vendorName", "jobTitle"}


def test_support_lists_no_row_of_an_unsupported_candidate(support_client, post_submission):
    post_submission()

    assert list_clients(support_client) == []


def test_support_cannot_filter_by_a_hidden_field(
    support, support_client, candidate, post_submission
):
    update_row(candidate, support_user=support)
    post_submission()

    assert list_clients(support_client, status="rejected") == ["Halden Bank"]


def test_date_filters_are_inclusive_in_company_time(recruiter, recruiter_client):
    for submitted_at in ["03-14T05:59Z", "03-14T06:00Z", "03-15T04:59Z", "03-15T05:00Z"]:
        SubmissionFactory(user=recruiter, client=submitted_at, submitted_at=f"2027-{submitted_at}")

    clients = list_clients(recruiter_client, dateFrom="2027-03-14", dateTo="2027-03-14")

    assert clients == ["03-15T04:59Z", "03-14T06:00Z"]


@pytest.mark.parametrize("client_name", ["recruiter_client", "admin_client"])
@pytest.mark.parametrize(
    "params",
    [{"vendor": "kestrel"}, {"vendor": "%"}, {"client": "corvia HEALTH"}, {"status": "rejected"}],
)
def test_filter_selects_the_matching_submission(request, recruiter, client_name, params):
    SubmissionFactory(user=recruiter)
    SubmissionFactory(
        user=recruiter, vendor_name="100% Kestrel IT", client="Corvia Health", status="rejected"
    )

    assert list_clients(request.getfixturevalue(client_name), **params) == ["Corvia Health"]


@pytest.mark.parametrize("filter_name", ["userId", "candidateId", "requirementId"])
def test_related_id_filter_selects_its_rows(
    recruiter, tech_recruiter, admin_client, post_submission, filter_name
):
    SubmissionFactory(user=tech_recruiter, client="Other")
    row = post_submission(requirementId=RequirementFactory(created_by=recruiter).id)

    assert list_clients(admin_client, **{filter_name: row[filter_name]}) == ["Halden Bank"]


def test_client_filter_ignores_a_part_of_a_name(recruiter, recruiter_client):
    SubmissionFactory(user=recruiter, client="Corvia Health")

    assert list_clients(recruiter_client, client="Corvia") == []


def test_filter_by_a_hidden_candidate_is_not_found(tech_recruiter_client, candidate):
    response = tech_recruiter_client.get("/submissions", {"candidateId": candidate.id})

    assert response.status_code == 404


@pytest.mark.parametrize("params", [{"dateTo": "9999-12-31"}, {"status": "x"}, {"vendor": "\x00"}])
def test_invalid_filter_is_refused(recruiter_client, params):
    assert recruiter_client.get("/submissions", params).status_code == 400


@pytest.mark.parametrize(
    ("status", "age_days", "follow_up_age_days", "is_quiet"),
    [
        ("submitted", 4.99, None, False),
        ("submitted", 5, None, True),
        ("submitted", 20, 4.99, False),
        ("submitted", 20, 5, True),
        ("submitted", 60, None, True),
        ("submitted", 60, 5, True),
        ("interview", 6, None, False),
        ("rejected", 6, None, False),
    ],
)
def test_quiet_means_five_days_without_an_answer_or_follow_up(
    recruiter, recruiter_client, status, age_days, follow_up_age_days, is_quiet
):
    SubmissionFactory(
        user=recruiter,
        status=status,
        submitted_at=subtract_days(age_days),
        created_at=subtract_days(age_days),
        followed_up_at=subtract_days(follow_up_age_days),
    )

    assert bool(list_clients(recruiter_client, isQuiet=True)) is is_quiet


@pytest.mark.parametrize(("age_days", "is_quiet"), [(29, True), (31, False)])
def test_submission_stored_over_30_days_late_is_not_quiet(
    recruiter, recruiter_client, age_days, is_quiet
):
    SubmissionFactory(user=recruiter, submitted_at=subtract_days(age_days))

    assert bool(list_clients(recruiter_client, isQuiet=True)) is is_quiet


def test_recent_jobs_are_distinct_and_newest_first(recruiter, tech_recruiter, recruiter_client):
    for client in ["halden bank", "Corvia Health", "Halden Bank"]:
        SubmissionFactory(user=recruiter, client=client)
    SubmissionFactory(user=tech_recruiter, client="Hidden")

    jobs = recruiter_client.get("/submissions/recent-jobs").json()["jobs"]

    assert [job["client"] for job in jobs] == ["Halden Bank", "Corvia Health"]


@pytest.mark.parametrize("path", ["/submissions", "/placements"])
def test_query_count_is_independent_of_row_count(recruiter, recruiter_client, path):
    PlacementFactory(user=recruiter)
    single_row_query_count = count_queries(recruiter_client, path)
    PlacementFactory.create_batch(3, user=recruiter)
    SubmissionFactory.create_batch(3, user=recruiter)

    assert count_queries(recruiter_client, path) == single_row_query_count
