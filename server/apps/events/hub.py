"""Distributes the messages of one Redis subscription to this process's open streams."""

import asyncio
import json
import logging
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from apps.core.after_commit import get_event_channel

MAX_STREAMS_PER_USER = 5

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Stream:
    company_id: str
    user_id: str
    session_id: str
    # A set, so that the backlog of a slow client is bounded by the number of topics.
    pending_topics: set[str] = field(default_factory=set)
    has_update: asyncio.Event = field(default_factory=asyncio.Event)
    is_closed: bool = False

    def close(self) -> None:
        self.is_closed = True
        self.has_update.set()

    def handle_message(self, message: dict[str, Any]) -> None:
        if "ended_session_ids" in message:
            if self.session_id in message["ended_session_ids"]:
                self.close()
        elif message["user_ids"] is None or self.user_id in message["user_ids"]:
            self.pending_topics.update(message["topics"])
            self.has_update.set()


class StreamHub:
    def __init__(self) -> None:
        self.streams_by_company: defaultdict[str, list[Stream]] = defaultdict(list)
        self.subscription_task: asyncio.Task[None] | None = None
        self.is_subscribed = False

    def add_stream(self, stream: Stream) -> None:
        """Register `stream`. Its has_update is first set once Redis confirms the subscription."""
        company_streams = self.streams_by_company[stream.company_id]
        company_streams.append(stream)
        user_streams = [item for item in company_streams if item.user_id == stream.user_id]
        for surplus_stream in user_streams[:-MAX_STREAMS_PER_USER]:
            surplus_stream.close()

        if self.is_subscribed:
            stream.has_update.set()
        elif self.subscription_task is None:
            self.subscription_task = asyncio.create_task(self.run_subscription())

    def remove_stream(self, stream: Stream) -> None:
        self.streams_by_company[stream.company_id].remove(stream)

    def list_streams(self) -> list[Stream]:
        return [stream for streams in self.streams_by_company.values() for stream in streams]

    async def run_subscription(self) -> None:
        # A silent reconnect would skip messages. Streams close instead, and each app refetches.
        client = Redis.from_url(
            settings.REDIS_URL, socket_timeout=None, retry=Retry(NoBackoff(), retries=0)
        )
        try:
            async with client, client.pubsub() as subscription:
                await subscription.subscribe(get_event_channel())
                async for item in subscription.listen():
                    self.handle_subscription_item(item)
        except RedisError as error:
            logger.warning("REDIS_URL is unreachable; closing event streams: %s", error)
        finally:
            self.is_subscribed = False
            self.subscription_task = None
            for stream in self.list_streams():
                stream.close()

    def handle_subscription_item(self, item: dict[str, Any]) -> None:
        if item["type"] == "subscribe":
            self.is_subscribed = True
            for stream in self.list_streams():
                stream.has_update.set()
        elif item["type"] == "message":
            message = json.loads(item["data"])
            for stream in self.streams_by_company.get(message["company_id"], []):
                stream.handle_message(message)


stream_hub = StreamHub()
