import asyncio
import json
from collections.abc import AsyncIterator

from asgiref.sync import ThreadSensitiveContext, sync_to_async
from django.db import connection, transaction
from django.http import HttpRequest, HttpResponseBase, JsonResponse, StreamingHttpResponse
from django.views import View
from rest_framework.exceptions import APIException, NotAuthenticated
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.authentication import SessionTokenAuthentication
from apps.core.error_responses import build_error_body
from apps.events.hub import Stream, stream_hub

HEARTBEAT_INTERVAL_SECONDS = 20


def authenticate_stream(request: HttpRequest) -> Stream:
    try:
        with transaction.atomic():
            credentials = SessionTokenAuthentication().authenticate(request)
    finally:
        # Return the connection to the pool now: the response stays open for minutes.
        connection.close()
    if credentials is None:
        raise NotAuthenticated
    user, session = credentials
    return Stream(str(user.company_id), str(user.id), str(session.id))


def format_event(name: str, data: dict[str, list[str]]) -> str:
    return f"event: {name}\ndata: {json.dumps(data)}\n\n"


async def generate_events(stream: Stream) -> AsyncIterator[str]:
    stream_hub.add_stream(stream)
    # The app reconnects with a current token, so a stream is authenticated again at this interval.
    lifetime_seconds = AccessToken.lifetime.total_seconds()
    expiry_timer = asyncio.get_running_loop().call_later(lifetime_seconds, stream.close)
    try:
        await stream.has_update.wait()
        if not stream.is_closed:
            yield format_event("ready", {})
        while not stream.is_closed:
            try:
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await stream.has_update.wait()
            except TimeoutError:
                yield format_event("heartbeat", {})
                continue
            stream.has_update.clear()
            topics, stream.pending_topics = stream.pending_topics, set()
            if topics and not stream.is_closed:
                yield format_event("change", {"topics": sorted(topics)})
    finally:
        expiry_timer.cancel()
        stream_hub.remove_stream(stream)


class EventStreamView(View):
    async def get(self, request: HttpRequest) -> HttpResponseBase:
        try:
            # A temporary thread: a wait for the pool must not block the thread that streams share.
            async with ThreadSensitiveContext():
                stream = await sync_to_async(authenticate_stream)(request)
        except APIException as error:
            return JsonResponse(build_error_body(error), status=error.status_code)
        return StreamingHttpResponse(
            generate_events(stream),
            content_type="text/event-stream",
            headers={"X-Accel-Buffering": "no"},
        )
