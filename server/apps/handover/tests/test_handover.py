from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import Role
from apps.accounts.tests.factories import UserFactory
from apps.candidates.tests.factories import CandidateFactory
from apps.interviews.tests.factories import InterviewFactory
from apps.requirements.tests.factories import RequirementAssignmentFactory, RequirementFactory
from tests.rows import list_rows, update_row


@pytest.fixture
def patch_user(admin_client):
    return lambda user, **changes: admin_client.patch(f"/admin/users/{user.id}", changes)


@pytest.fixture
def deactivate_recruiter(patch_user, recruiter, tech_recruiter):
    return lambda: patch_user(recruiter, active=False, successorId=tech_recruiter.id)


def reload_row(row):
    return list_rows(row.company, type(row).objects.filter(pk=row.pk))[0]


def list_assignee_ids(requirement):
    return list_rows(requirement.company, requirement.assignments.values_list("user_id", flat=True))


def test_open_work_counts_what_a_handover_moves(admin, admin_client, recruiter):
    InterviewFactory(user=recruiter)
    InterviewFactory(user=recruiter, outcome="cancelled")
    CandidateFactory(owner=recruiter, deleted_at=timezone.now())
    for status in ("open", "on_hold", "closed"):
        requirement = RequirementFactory(created_by=admin, status=status)
        RequirementAssignmentFactory(requirement=requirement, user=recruiter)

    response = admin_client.get(f"/admin/users/{recruiter.id}/open-work")

    assert response.json() == {"candidateCount": 2, "interviewCount": 1, "requirementCount": 2}


def test_successor_gets_the_candidates(recruiter, tech_recruiter, deactivate_recruiter):
    candidate = CandidateFactory(owner=recruiter)

    deactivate_recruiter()

    assert reload_row(candidate).owner_id == tech_recruiter.id


def test_successor_gets_upcoming_interviews(recruiter, tech_recruiter, deactivate_recruiter):
    interview = InterviewFactory(user=recruiter)

    deactivate_recruiter()

    assert reload_row(interview).user_id == tech_recruiter.id


def test_handover_does_not_advance_updated_at(recruiter, deactivate_recruiter):
    interview = InterviewFactory(user=recruiter)

    deactivate_recruiter()

    assert reload_row(interview).updated_at == interview.updated_at
    assert reload_row(interview.candidate).updated_at == interview.candidate.updated_at


def test_past_interview_stays_with_the_user(recruiter, deactivate_recruiter):
    interview = InterviewFactory(user=recruiter, starts_at=timezone.now() - timedelta(hours=2))

    deactivate_recruiter()

    assert reload_row(interview).user_id == recruiter.id


def test_successor_is_notified(recruiter, tech_recruiter_client, deactivate_recruiter):
    InterviewFactory(user=recruiter)

    deactivate_recruiter()

    notifications = tech_recruiter_client.get("/notifications").json()["results"]
    assert sorted(item["kind"] for item in notifications) == ["assignment", "interview"]


def test_successor_replaces_the_user_as_assignee(
    admin, recruiter, tech_recruiter, deactivate_recruiter
):
    requirement = RequirementFactory(created_by=admin)
    RequirementAssignmentFactory(requirement=requirement, user=recruiter)

    deactivate_recruiter()

    assert list_assignee_ids(requirement) == [tech_recruiter.id]


def test_successor_who_is_already_assigned_is_listed_once(
    admin, recruiter, tech_recruiter, deactivate_recruiter
):
    requirement = RequirementFactory(created_by=admin)
    for user in (recruiter, tech_recruiter):
        RequirementAssignmentFactory(requirement=requirement, user=user)

    deactivate_recruiter()

    assert list_assignee_ids(requirement) == [tech_recruiter.id]


def test_successor_is_assigned_to_requirements_that_the_user_created(
    recruiter, tech_recruiter, deactivate_recruiter
):
    requirement = RequirementFactory(created_by=recruiter)

    deactivate_recruiter()

    assert list_assignee_ids(requirement) == [tech_recruiter.id]


def test_support_work_moves_to_another_specialist(company, recruiter, support, patch_user):
    successor = UserFactory(company=company, role=Role.SUPPORT)
    interview = InterviewFactory(
        user=recruiter, support_user=support, candidate__support_user=support
    )

    patch_user(support, active=False, successorId=successor.id)

    assert reload_row(interview).support_user_id == successor.id
    assert reload_row(interview.candidate).support_user_id == successor.id


def test_null_successor_unassigns_support_work(recruiter, support, patch_user):
    interview = InterviewFactory(user=recruiter, support_user=support)

    patch_user(support, active=False, successorId=None)

    assert reload_row(interview).support_user_id is None


def test_omitted_successor_keeps_support_work(recruiter, support, patch_user):
    interview = InterviewFactory(user=recruiter, support_user=support)

    patch_user(support, active=False)

    assert reload_row(interview).support_user_id == support.id


def test_null_successor_keeps_recruiting_work(recruiter, patch_user):
    interview = InterviewFactory(user=recruiter)

    patch_user(recruiter, active=False, successorId=None)

    assert reload_row(interview).user_id == recruiter.id


def test_deactivation_without_a_successor_moves_nothing(recruiter, patch_user):
    candidate = CandidateFactory(owner=recruiter)

    response = patch_user(recruiter, active=False)

    assert (response.json()["active"], reload_row(candidate).owner_id) == (False, recruiter.id)


def test_work_of_a_deactivated_user_can_be_handed_over_later(recruiter, tech_recruiter, patch_user):
    candidate = CandidateFactory(owner=recruiter)
    update_row(recruiter, active=False)

    patch_user(recruiter, successorId=tech_recruiter.id)

    assert reload_row(candidate).owner_id == tech_recruiter.id


def test_change_between_recruiter_roles_moves_nothing(recruiter, tech_recruiter, patch_user):
    candidate = CandidateFactory(owner=recruiter)

    patch_user(recruiter, role="tech_recruiter", successorId=tech_recruiter.id)

    assert reload_row(candidate).owner_id == recruiter.id


def test_change_to_support_gives_candidates_to_the_successor(recruiter, tech_recruiter, patch_user):
    candidate = CandidateFactory(owner=recruiter)

    patch_user(recruiter, role="support", successorId=tech_recruiter.id)

    assert reload_row(candidate).owner_id == tech_recruiter.id


def test_change_to_support_without_a_successor_gives_candidates_to_the_admin(
    admin, recruiter, patch_user
):
    candidate = CandidateFactory(owner=recruiter)

    patch_user(recruiter, role="support")

    assert reload_row(candidate).owner_id == admin.id


def test_change_from_support_without_a_successor_clears_support_work(
    recruiter, support, patch_user
):
    interview = InterviewFactory(user=recruiter, support_user=support)

    patch_user(support, role="bench_sales")

    assert reload_row(interview).support_user_id is None


@pytest.mark.parametrize("successor_fields", [{"role": Role.SUPPORT}, {"active": False}])
def test_unsuitable_successor_leaves_the_user_active(
    company, recruiter, patch_user, successor_fields
):
    successor = UserFactory(company=company, **successor_fields)

    response = patch_user(recruiter, active=False, successorId=successor.id)

    assert (list(response.json()["fields"]), reload_row(recruiter).active) == (
        ["successorId"],
        True,
    )


def test_user_cannot_be_their_own_successor(recruiter, patch_user):
    assert patch_user(recruiter, active=False, successorId=recruiter.id).status_code == 400


def test_successor_of_another_company_is_not_found(recruiter, other_company_admin, patch_user):
    response = patch_user(recruiter, active=False, successorId=other_company_admin.id)

    assert response.status_code == 404
