from uuid import uuid4

import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.interviews.tests.factories import InterviewFactory
from apps.notifications.tests.factories import FeedbackFactory
from apps.requirements.tests.factories import RequirementFactory
from apps.submissions.tests.factories import SubmissionFactory
from tests.clients import create_client
from tests.lists import list_results
from tests.rows import update_row


def post_feedback(client, recipient, **fields):
    return client.post("/feedback", {"toId": recipient.id, "text": "Great follow-up", **fields})


def test_feedback_adds_an_unread_inbox_item(admin_client, recruiter, recruiter_client):
    feedback = post_feedback(admin_client, recruiter).json()

    [notification] = list_results(recruiter_client, "/notifications?isUnread=true")
    assert notification["title"] == "Feedback from Dana Whitfield"
    assert notification["body"] == "Great follow-up"
    assert (notification["targetType"], notification["targetId"]) == ("feedback", feedback["id"])


def test_replay_notifies_once(admin_client, recruiter, recruiter_client):
    feedback_id = uuid4()
    post_feedback(admin_client, recruiter, id=feedback_id)

    response = post_feedback(admin_client, recruiter, id=feedback_id)

    assert response.status_code == 200
    assert len(list_results(recruiter_client, "/notifications")) == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"text": "  "}, "text"),
        ({"text": "x" * 4001}, "text"),
        ({"text": "null\x00byte"}, "text"),
        ({"toId": None}, "toId"),
        ({"targetType": "candidate"}, "targetId"),
        ({"targetId": uuid4()}, "targetId"),
        ({"targetType": "office", "targetId": uuid4()}, "targetType"),
    ],
)
def test_invalid_input_names_the_field(admin_client, recruiter, fields, expected_field):
    response = post_feedback(admin_client, recruiter, **fields)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [expected_field]


def test_deactivated_recipient_is_refused(admin_client, recruiter):
    update_row(recruiter, active=False)

    response = post_feedback(admin_client, recruiter)

    assert response.json()["fields"] == {"toId": ["Choose an active user."]}


def test_recipient_of_another_company_is_not_found(admin_client, other_company_admin):
    response = post_feedback(admin_client, other_company_admin)

    assert response.status_code == 404
    assert list_results(create_client(other_company_admin), "/notifications") == []


def test_candidate_target_is_labelled_with_the_name(admin_client, recruiter):
    candidate = CandidateFactory(owner=recruiter)

    response = post_feedback(admin_client, recruiter, targetType="candidate", targetId=candidate.id)

    assert response.json()["targetLabel"] == "Arjun Rao"


@pytest.mark.parametrize(
    ("target_type", "target_factory"),
    [("submission", SubmissionFactory), ("interview", InterviewFactory)],
)
def test_target_is_labelled_with_candidate_and_client(
    admin_client, recruiter, target_type, target_factory
):
    target = target_factory(user=recruiter)

    response = post_feedback(admin_client, recruiter, targetType=target_type, targetId=target.id)

    assert response.json()["targetLabel"] == "Arjun Rao · Halden Bank"


def test_requirement_target_is_labelled_with_job_and_client(admin_client, recruiter):
    target = RequirementFactory(created_by=recruiter, job_title="Java Lead", client="Averon Air")

    response = post_feedback(admin_client, recruiter, targetType="requirement", targetId=target.id)

    assert response.json()["targetLabel"] == "Java Lead · Averon Air"


def test_target_hidden_from_the_recipient_is_refused(admin_client, recruiter, tech_recruiter):
    candidate = CandidateFactory(owner=tech_recruiter)

    response = post_feedback(admin_client, recruiter, targetType="candidate", targetId=candidate.id)

    assert response.json()["fields"] == {
        "toId": ["Maya Iyer can't see this candidate. Choose someone else, or remove it."]
    }


def test_target_of_another_company_is_not_found(admin_client, recruiter, other_company_admin):
    candidate = CandidateFactory(owner=other_company_admin)

    response = post_feedback(admin_client, recruiter, targetType="candidate", targetId=candidate.id)

    assert response.status_code == 404


def test_recruiter_lists_only_received_feedback(admin, recruiter, support, recruiter_client):
    FeedbackFactory(sender=admin, recipient=recruiter)
    FeedbackFactory(sender=admin, recipient=support)

    assert [row["toName"] for row in list_results(recruiter_client, "/feedback")] == ["Maya Iyer"]


def test_feedback_for_a_colleague_is_not_found(admin, support, recruiter_client):
    feedback = FeedbackFactory(sender=admin, recipient=support)

    assert recruiter_client.get(f"/feedback/{feedback.id}").status_code == 404


def test_admin_filters_by_recipient(admin, recruiter, support, admin_client):
    FeedbackFactory(sender=admin, recipient=recruiter)
    FeedbackFactory(sender=admin, recipient=support)

    rows = list_results(admin_client, f"/feedback?toId={support.id}")

    assert [row["toName"] for row in rows] == ["Noor Ali"]


def test_list_query_count_is_constant(
    admin, recruiter, admin_client, django_assert_max_num_queries
):
    FeedbackFactory.create_batch(10, sender=admin, recipient=recruiter)

    with django_assert_max_num_queries(5):
        admin_client.get("/feedback")
