from uuid import uuid4

import pytest
from django.utils import timezone

from apps.candidates.tests.factories import CandidateFactory
from tests.concurrency import run_concurrently
from tests.lists import list_results
from tests.rows import list_rows, update_row


def post_assignment(client, candidates, owner):
    candidate_ids = [candidate.id for candidate in candidates]
    return client.post("/admin/assignments", {"candidateIds": candidate_ids, "userId": owner.id})


def test_assignment_moves_access_to_the_new_owner(
    admin_client, recruiter, recruiter_client, tech_recruiter, tech_recruiter_client
):
    candidate = CandidateFactory(owner=recruiter)

    post_assignment(admin_client, [candidate], tech_recruiter)

    assert tech_recruiter_client.get(f"/candidates/{candidate.id}").status_code == 200
    assert recruiter_client.get(f"/candidates/{candidate.id}").status_code == 404


def test_single_assignment_notification_targets_the_candidate(
    admin, admin_client, recruiter, recruiter_client
):
    candidate = CandidateFactory(owner=admin)

    post_assignment(admin_client, [candidate], recruiter)

    [notification] = list_results(recruiter_client, "/notifications")
    assert notification["body"] == "Dana Whitfield assigned Arjun Rao to you"
    assert notification["targetId"] == str(candidate.id)


def test_batch_sends_one_notification(admin, admin_client, recruiter, recruiter_client):
    post_assignment(admin_client, CandidateFactory.create_batch(3, owner=admin), recruiter)

    [notification] = list_results(recruiter_client, "/notifications")
    assert notification["body"] == "Dana Whitfield assigned 3 candidates to you"
    assert notification["targetType"] == "assignment"


def test_replay_changes_nothing(admin, admin_client, recruiter, recruiter_client):
    candidates = CandidateFactory.create_batch(2, owner=admin)
    post_assignment(admin_client, candidates, recruiter)

    response = post_assignment(admin_client, candidates, recruiter)

    assert response.json() == {"assignedCount": 0}
    assert len(list_results(recruiter_client, "/notifications")) == 1


def test_concurrent_batches_notify_once(admin, admin_client, recruiter, recruiter_client):
    candidates = CandidateFactory.create_batch(4, owner=admin)

    run_concurrently(
        lambda: post_assignment(admin_client, candidates, recruiter),
        lambda: post_assignment(admin_client, candidates[::-1], recruiter),
    )

    assert len(list_results(recruiter_client, "/notifications")) == 1


def test_assignment_keeps_updated_at(admin, admin_client, recruiter):
    candidate = CandidateFactory(owner=admin, updated_at="2027-01-04T15:00:00Z")

    post_assignment(admin_client, [candidate], recruiter)

    [row] = list_results(admin_client, "/candidates")
    assert row["updatedAt"] == "2027-01-04T15:00:00Z"


def test_assignment_is_recorded_in_history(admin, admin_client, recruiter):
    candidate = CandidateFactory(owner=admin)

    post_assignment(admin_client, [candidate], recruiter)

    latest_version = list_rows(admin.company, candidate.history.all())[0]
    assert (latest_version.owner_id, latest_version.history_user_id) == (recruiter.id, admin.id)


def test_batch_with_a_deleted_candidate_assigns_none(admin, admin_client, recruiter):
    candidate = CandidateFactory(owner=admin)
    deleted_candidate = CandidateFactory(owner=admin, deleted_at=timezone.now())

    response = post_assignment(admin_client, [candidate, deleted_candidate], recruiter)

    assert response.json()["context"] == {"missingIds": [str(deleted_candidate.id)]}
    assert list_results(admin_client, "/assignments") == []


def test_candidate_of_another_company_is_not_found(admin_client, recruiter, other_company_admin):
    candidate = CandidateFactory(owner=other_company_admin)

    assert post_assignment(admin_client, [candidate], recruiter).status_code == 404


def test_user_of_another_company_is_not_found(admin, admin_client, other_company_admin):
    candidate = CandidateFactory(owner=admin)

    assert post_assignment(admin_client, [candidate], other_company_admin).status_code == 404


def test_support_specialist_is_refused_as_owner(admin, admin_client, support):
    response = post_assignment(admin_client, [CandidateFactory(owner=admin)], support)

    assert response.json()["fields"] == {"userId": ["Choose an active recruiter."]}


def test_deactivated_recruiter_is_refused_as_owner(admin, admin_client, recruiter):
    update_row(recruiter, active=False)

    response = post_assignment(admin_client, [CandidateFactory(owner=admin)], recruiter)

    assert response.json()["fields"] == {"userId": ["Choose an active recruiter."]}


@pytest.mark.parametrize("candidate_count", [0, 501])
def test_batch_size_outside_the_limits_is_refused(admin_client, recruiter, candidate_count):
    body = {"candidateIds": [uuid4() for _ in range(candidate_count)], "userId": recruiter.id}

    response = admin_client.post("/admin/assignments", body)

    assert list(response.json()["fields"]) == ["candidateIds"]


def test_batch_query_count_is_constant(
    admin, admin_client, recruiter, django_assert_max_num_queries
):
    candidates = CandidateFactory.create_batch(20, owner=admin)

    with django_assert_max_num_queries(10):
        post_assignment(admin_client, candidates, recruiter)


def test_recruiter_lists_only_candidates_assigned_to_them(
    admin, admin_client, recruiter, recruiter_client, tech_recruiter
):
    CandidateFactory(owner=recruiter, full_name="Nadia Saleh")
    post_assignment(admin_client, [CandidateFactory(owner=admin)], tech_recruiter)
    post_assignment(admin_client, [CandidateFactory(owner=admin, full_name="Wei Chen")], recruiter)

    rows = list_results(recruiter_client, "/assignments")

    assert [row["fullName"] for row in rows] == ["Wei Chen"]


def test_admin_lists_every_assignment_latest_first(admin, admin_client, recruiter, tech_recruiter):
    older_candidate, newer_candidate = CandidateFactory.create_batch(2, owner=admin)
    post_assignment(admin_client, [newer_candidate], recruiter)
    post_assignment(admin_client, [older_candidate], tech_recruiter)

    rows = list_results(admin_client, "/assignments")

    assert [row["ownerName"] for row in rows] == ["Tom Becker", "Maya Iyer"]


def test_list_query_count_is_constant(
    admin, admin_client, recruiter, django_assert_max_num_queries
):
    post_assignment(admin_client, CandidateFactory.create_batch(10, owner=admin), recruiter)

    with django_assert_max_num_queries(5):
        admin_client.get("/assignments")
