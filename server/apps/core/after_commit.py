"""Side effects that run after the transaction commits. A Redis outage never fails the write."""

import json
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db import transaction

from apps.core.redis_client import build_redis_key, get_redis_client


def get_event_channel() -> str:
    return build_redis_key("events")


def publish_message(message: dict[str, Any]) -> None:
    payload = json.dumps(message, default=str)
    transaction.on_commit(
        lambda: get_redis_client().publish(get_event_channel(), payload), robust=True
    )


def publish_change(
    company_id: UUID, topics: list[str], user_ids: Iterable[UUID] | None = None
) -> None:
    """Tell the streams of `user_ids` (default: the whole company) that `topics` changed."""
    recipient_ids = None if user_ids is None else list(user_ids)
    publish_message({"company_id": company_id, "topics": topics, "user_ids": recipient_ids})


def publish_session_end(company_id: UUID, session_ids: list[UUID]) -> None:
    """Close the streams of `session_ids`."""
    publish_message({"company_id": company_id, "ended_session_ids": session_ids})


def enqueue_task(task: Any, *args: object) -> None:
    transaction.on_commit(lambda: task.delay(*args), robust=True)
