from datetime import UTC, datetime

from apps.core.isolation import open_company_transaction
from apps.notifications.models import Notification
from apps.notifications.tests.factories import NotificationFactory

READ_AT = datetime(2027, 1, 4, 15, tzinfo=UTC)


def list_titles(client, query=""):
    return [row["title"] for row in client.get(f"/notifications{query}").json()["results"]]


def get_unread_count(client):
    return client.get("/notifications/unread").json()["unreadNotificationCount"]


def test_inbox_lists_newest_first(recruiter, recruiter_client):
    NotificationFactory(user=recruiter, title="First")
    NotificationFactory(user=recruiter, title="Second")

    assert list_titles(recruiter_client) == ["Second", "First"]


def test_admin_inbox_omits_items_of_other_users(recruiter, admin_client):
    NotificationFactory(user=recruiter)

    assert list_titles(admin_client) == []


def test_is_unread_filter_omits_read_items(recruiter, recruiter_client):
    NotificationFactory(user=recruiter, title="Read", read_at=READ_AT)
    NotificationFactory(user=recruiter, title="Unread")

    assert list_titles(recruiter_client, "?isUnread=true") == ["Unread"]


def test_kind_filter_omits_other_kinds(recruiter, recruiter_client):
    NotificationFactory(user=recruiter, title="Leave approved", kind="leave")
    NotificationFactory(user=recruiter, title="New assignment", kind="assignment")

    assert list_titles(recruiter_client, "?kind=leave") == ["Leave approved"]


def test_inbox_query_count_is_constant(recruiter, recruiter_client, django_assert_max_num_queries):
    NotificationFactory.create_batch(10, user=recruiter)

    with django_assert_max_num_queries(5):
        recruiter_client.get("/notifications")


def test_mark_read_changes_only_that_item(recruiter, recruiter_client):
    notification = NotificationFactory(user=recruiter, title="Opened")
    NotificationFactory(user=recruiter, title="Unopened")

    recruiter_client.post(f"/notifications/{notification.id}/read")

    assert list_titles(recruiter_client, "?isUnread=true") == ["Unopened"]


def test_mark_read_replay_keeps_read_at(recruiter, recruiter_client):
    notification = NotificationFactory(user=recruiter, read_at=READ_AT)

    response = recruiter_client.post(f"/notifications/{notification.id}/read")

    assert response.json()["readAt"] == "2027-01-04T15:00:00Z"


def test_mark_read_of_another_user_is_not_found(recruiter, recruiter_client, admin_client):
    notification = NotificationFactory(user=recruiter)

    response = admin_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404
    assert get_unread_count(recruiter_client) == 1


def test_mark_all_read_changes_only_the_callers_items(
    recruiter, recruiter_client, admin, admin_client
):
    NotificationFactory.create_batch(2, user=admin)
    NotificationFactory(user=recruiter)

    admin_client.post("/notifications/read-all")

    assert get_unread_count(admin_client) == 0
    assert get_unread_count(recruiter_client) == 1


def test_mark_all_read_with_target_id_keeps_other_items_unread(recruiter, recruiter_client):
    notification = NotificationFactory(user=recruiter, title="Same target")
    NotificationFactory(user=recruiter, title="Other target")

    recruiter_client.post("/notifications/read-all", {"targetId": notification.target_id})

    assert list_titles(recruiter_client, "?isUnread=true") == ["Other target"]


def test_reading_a_reminder_keeps_the_cancellation_unread(recruiter, recruiter_client):
    reminder = NotificationFactory(user=recruiter, notice_key="reminder:1")
    NotificationFactory(user=recruiter, title="Interview cancelled", target_id=reminder.target_id)

    recruiter_client.post("/notifications/read-all", {"noticeId": "reminder:1"})

    assert list_titles(recruiter_client, "?isUnread=true") == ["Interview cancelled"]


def test_unread_summary_holds_the_three_newest_items(recruiter, recruiter_client):
    for title in ["A", "B", "C", "D"]:
        NotificationFactory(user=recruiter, title=title)

    summary = recruiter_client.get("/notifications/unread").json()

    assert [row["title"] for row in summary["unreadNotifications"]] == ["D", "C", "B"]


def test_unread_count_stops_at_100(recruiter, recruiter_client):
    with open_company_transaction(recruiter.company_id):
        Notification.objects.bulk_create(NotificationFactory.build_batch(101, user=recruiter))

    assert get_unread_count(recruiter_client) == 100
