from uuid import uuid4

import pytest

from apps.notifications.models import Notification
from apps.requirements.tests.factories import RequirementAssignmentFactory, RequirementFactory
from tests.rows import list_rows, update_row

BODY = {
    "client": "Halden Bank",
    "jobTitle": "Java Lead",
    "jobLocation": "Charlotte, NC",
    "skills": ["Java", "AWS"],
}


@pytest.fixture
def url(admin, tech_recruiter):
    requirement = RequirementFactory(created_by=admin)
    RequirementAssignmentFactory(requirement=requirement, user=tech_recruiter)
    return f"/requirements/{requirement.id}"


def list_notified_user_ids(company):
    return list_rows(company, Notification.objects.values_list("user_id", flat=True))


def test_new_requirement_is_open(tech_recruiter_client):
    response = tech_recruiter_client.post("/requirements", BODY)

    assert (response.status_code, response.json()["status"]) == (201, "open")


def test_assignee_is_notified(company, admin_client, tech_recruiter):
    row = admin_client.post("/requirements", {**BODY, "assigneeIds": [tech_recruiter.id]}).json()

    [notification] = list_rows(company, tech_recruiter.notifications.all())
    assert notification.body == "Dana Whitfield assigned Java Lead at Halden Bank to you"
    assert (notification.target_type, str(notification.target_id)) == ("requirement", row["id"])


def test_self_assignment_notifies_nobody(company, tech_recruiter, tech_recruiter_client):
    tech_recruiter_client.post("/requirements", {**BODY, "assigneeIds": [tech_recruiter.id]})

    assert list_notified_user_ids(company) == []


def test_replayed_create_notifies_once(company, admin_client, tech_recruiter):
    body = {**BODY, "id": uuid4(), "assigneeIds": [tech_recruiter.id]}
    admin_client.post("/requirements", body)

    assert admin_client.post("/requirements", body).status_code == 200
    assert list_notified_user_ids(company) == [tech_recruiter.id]


def test_edit_notifies_only_added_assignees(company, admin_client, recruiter, tech_recruiter, url):
    admin_client.patch(url, {"assigneeIds": [tech_recruiter.id, recruiter.id]})

    assert list_notified_user_ids(company) == [recruiter.id]


def test_edit_without_assignee_ids_keeps_the_assignees(tech_recruiter, tech_recruiter_client, url):
    row = tech_recruiter_client.patch(url, {"status": "on_hold"}).json()

    assert (row["status"], row["assigneeIds"]) == ("on_hold", [str(tech_recruiter.id)])


def test_removed_assignee_loses_access(tech_recruiter_client, url):
    assert tech_recruiter_client.patch(url, {"assigneeIds": []}).status_code == 200
    assert tech_recruiter_client.get(url).status_code == 404


def test_deactivated_assignee_can_stay_assigned(admin_client, recruiter, tech_recruiter, url):
    update_row(tech_recruiter, active=False)

    response = admin_client.patch(url, {"assigneeIds": [tech_recruiter.id, recruiter.id]})

    assert response.status_code == 200


def test_unassigned_recruiter_cannot_edit(recruiter_client, url):
    assert recruiter_client.patch(url, {"status": "closed"}).status_code == 404


def test_support_specialist_cannot_be_assigned(admin_client, support):
    response = admin_client.post("/requirements", {**BODY, "assigneeIds": [support.id]})

    assert response.json()["fields"] == {"assigneeIds": ["Choose an active recruiter."]}


def test_user_of_another_company_cannot_be_assigned(admin_client, other_company_admin):
    response = admin_client.post("/requirements", {**BODY, "assigneeIds": [other_company_admin.id]})

    assert response.status_code == 404


def test_skills_that_differ_only_in_case_are_merged(admin_client):
    response = admin_client.post("/requirements", {**BODY, "skills": ["Java", " java ", "AWS"]})

    assert response.json()["skills"] == ["Java", "AWS"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("client", " "),
        ("jobTitle", "x" * 121),
        ("skills", []),
        ("skills", [f"Skill {index}" for index in range(16)]),
        ("rate", 500.01),
        ("status", "paused"),
        ("assigneeIds", ["not a uuid"]),
        ("assigneeIds", [f"{index:032}" for index in range(51)]),
    ],
)
def test_invalid_value_is_reported_at_its_field(admin_client, field_name, value):
    response = admin_client.post("/requirements", {**BODY, field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])
