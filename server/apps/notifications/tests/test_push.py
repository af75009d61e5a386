import json
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError
from redis import ConnectionError as RedisConnectionError
from redis import Redis

from apps.notifications.tasks import deliver_push
from config import celery_app
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import list_rows, update_row


def register_token(client, token="device-token", platform="ios"):
    return client.post("/me/push-token", {"token": token, "platform": platform})


def post_feedback(client, recipient):
    return client.post("/feedback", {"toId": recipient.id, "text": "Hold firm at $68/hr"})


@pytest.fixture
def eager_retries():
    """With task_eager_propagates, Celery raises Retry instead of running the task again."""
    celery_app.conf.update(task_eager_propagates=False)


@pytest.fixture
def queued_task_arguments(monkeypatch, relay, admin_client, recruiter, recruiter_client):
    """The arguments of a deliver_push task for `recruiter` that has not run yet."""
    delay = Mock()
    monkeypatch.setattr(deliver_push, "delay", delay)
    register_token(recruiter_client)
    post_feedback(admin_client, recruiter)
    return delay.call_args.args


class TestRegistration:
    def test_reports_a_configured_relay(self, relay, recruiter_client):
        assert register_token(recruiter_client).json()["isRelayEnabled"] is True

    def test_reports_a_missing_relay(self, settings, recruiter_client):
        settings.PUSH_RELAY_URL = ""

        assert register_token(recruiter_client).json()["isRelayEnabled"] is False

    @pytest.mark.parametrize("token", ["", "x" * 1025, "tökén", None])
    def test_malformed_token_is_refused(self, recruiter_client, token):
        assert list(register_token(recruiter_client, token).json()["fields"]) == ["token"]

    def test_new_token_replaces_the_sessions_token(
        self, relay, admin_client, recruiter, recruiter_client
    ):
        register_token(recruiter_client, "old-token")
        register_token(recruiter_client, "new-token")

        post_feedback(admin_client, recruiter)

        assert relay.list_tokens() == ["new-token"]

    def test_only_the_second_user_of_a_token_gets_pushes(
        self, relay, admin_client, recruiter, recruiter_client, other_company_admin
    ):
        other_company_client = create_client(other_company_admin)
        register_token(recruiter_client)
        register_token(other_company_client)

        post_feedback(admin_client, recruiter)
        post_feedback(other_company_client, other_company_admin)

        recipient_ids = [message["data"]["body"]["userId"] for message in relay.messages]
        assert recipient_ids == [str(other_company_admin.id)]

    def test_concurrent_registrations_of_a_token_succeed(self, recruiter_client, admin_client):
        responses = run_concurrently(
            lambda: register_token(recruiter_client), lambda: register_token(admin_client)
        )

        assert [response.status_code for response in responses] == [200, 200]


class TestMessage:
    def test_ios_message_has_the_relay_format(
        self, relay, admin_client, recruiter, recruiter_client
    ):
        register_token(recruiter_client)

        feedback = post_feedback(admin_client, recruiter).json()

        [notification] = list_rows(recruiter.company, recruiter.notifications.all())
        assert relay.messages == [
            {
                "tokens": ["device-token"],
                "platform": 1,
                "topic": "app.benchline",
                "push_type": "alert",
                "collapse_id": str(notification.id),
                "expiration": int(notification.created_at.timestamp()) + 86400,
                "title": "Feedback from Dana Whitfield",
                "message": "Tap to read it in Benchline.",
                "priority": "high",
                "sound": "default",
                "data": {
                    "body": {
                        "noticeId": str(notification.id),
                        "notificationId": str(notification.id),
                        "userId": str(recruiter.id),
                        "targetType": "feedback",
                        "targetId": feedback["id"],
                    }
                },
            }
        ]

    def test_android_message_names_the_channel(
        self, relay, admin_client, recruiter, recruiter_client
    ):
        register_token(recruiter_client, platform="android")

        post_feedback(admin_client, recruiter)

        [message] = relay.messages
        assert message["platform"] == 2
        assert message["android"]["notification"]["channel_id"] == "default"

    def test_message_omits_the_feedback_text(
        self, relay, admin_client, recruiter, recruiter_client
    ):
        register_token(recruiter_client)

        post_feedback(admin_client, recruiter)

        [message] = relay.messages
        assert "$68" not in json.dumps(message)


class TestDelivery:
    def test_each_device_of_the_recipient_gets_one_push(self, relay, admin_client, recruiter):
        register_token(create_client(recruiter), "phone-token")
        register_token(create_client(recruiter), "tablet-token")
        register_token(admin_client, "sender-token")

        post_feedback(admin_client, recruiter)

        assert sorted(relay.list_tokens()) == ["phone-token", "tablet-token"]

    def test_sign_out_ends_pushes(self, relay, admin_client, recruiter, recruiter_client):
        register_token(recruiter_client)
        refresh_token = recruiter_client.tokens["refresh_token"]
        recruiter_client.post("/auth/logout", {"refreshToken": refresh_token})

        post_feedback(admin_client, recruiter)

        assert relay.messages == []

    def test_queued_push_is_delivered(self, relay, queued_task_arguments):
        deliver_push(*queued_task_arguments)

        assert relay.list_tokens() == ["device-token"]

    def test_queued_push_skips_a_token_that_moved(
        self, relay, queued_task_arguments, support_client
    ):
        register_token(support_client)

        deliver_push(*queued_task_arguments)

        assert relay.messages == []

    def test_queued_push_skips_a_deactivated_user(self, relay, queued_task_arguments, recruiter):
        update_row(recruiter, active=False)

        deliver_push(*queued_task_arguments)

        assert relay.messages == []

    def test_queued_push_skips_an_expired_session(self, relay, queued_task_arguments, time_machine):
        time_machine.move_to(timezone.now() + timedelta(days=31))

        deliver_push(*queued_task_arguments)

        assert relay.messages == []

    def test_queued_push_skips_a_read_item(self, relay, queued_task_arguments, recruiter_client):
        recruiter_client.post("/notifications/read-all")

        deliver_push(*queued_task_arguments)

        assert relay.messages == []


@pytest.mark.usefixtures("eager_retries")
class TestFailure:
    @pytest.mark.parametrize("failure", [{"status": 503}, {"error": "ServiceUnavailable"}])
    def test_failed_push_is_retried(
        self, relay, admin_client, recruiter, recruiter_client, failure
    ):
        register_token(recruiter_client)
        relay.queue_failure(**failure)

        post_feedback(admin_client, recruiter)

        assert relay.list_tokens() == ["device-token", "device-token"]

    @pytest.mark.parametrize("error", ["Unregistered", "Requested entity was not found."])
    def test_dead_token_gets_no_further_push(
        self, relay, admin_client, recruiter, recruiter_client, error
    ):
        register_token(recruiter_client)
        relay.queue_failure(error=error)
        post_feedback(admin_client, recruiter)

        post_feedback(admin_client, recruiter)

        assert len(relay.messages) == 1

    def test_exhausted_retries_keep_the_inbox_item(
        self, relay, admin_client, recruiter, recruiter_client
    ):
        register_token(recruiter_client)
        for _ in range(10):
            relay.queue_failure(status=503)

        post_feedback(admin_client, recruiter)

        assert len(relay.messages) == 6
        assert len(recruiter_client.get("/notifications").json()["results"]) == 1

    def test_redis_outage_keeps_the_write(
        self, monkeypatch, relay, admin_client, recruiter, recruiter_client
    ):
        register_token(recruiter_client)
        monkeypatch.setattr(Redis, "publish", Mock(side_effect=RedisConnectionError))
        monkeypatch.setattr(deliver_push, "delay", Mock(side_effect=OperationalError))

        response = post_feedback(admin_client, recruiter)

        assert response.status_code == 201
        assert len(recruiter_client.get("/notifications").json()["results"]) == 1
