import asyncio
import threading
from contextlib import AsyncExitStack

import pytest
from django.db import connection

from apps.accounts.tests.factories import UserFactory
from apps.core.after_commit import publish_change
from apps.events.tests.streams import open_stream, run_in_thread
from apps.events.views import authenticate_stream
from tests.clients import create_client

pytestmark = pytest.mark.anyio

READY_EVENT = "event: ready\ndata: {}\n\n"
CANDIDATES_EVENT = 'event: change\ndata: {"topics": ["candidates"]}\n\n'


@pytest.fixture
def thirty_clients(company):
    return [create_client(user) for user in UserFactory.create_batch(30, company=company)]


async def test_change_reaches_a_stream_of_the_company(company, admin_client):
    async with open_stream(admin_client) as stream:
        await run_in_thread(lambda: publish_change(company.id, ["candidates"]))

        assert await stream.read_event() == CANDIDATES_EVENT


async def test_change_skips_other_companies(company, admin_client, other_company_admin):
    async with open_stream(admin_client) as stream:
        await run_in_thread(lambda: publish_change(other_company_admin.company_id, ["leave"]))
        await run_in_thread(lambda: publish_change(company.id, ["candidates"]))

        assert await stream.read_event() == CANDIDATES_EVENT


async def test_change_with_user_ids_skips_other_users(company, admin_client, recruiter):
    async with open_stream(admin_client) as stream:
        await run_in_thread(lambda: publish_change(company.id, ["leave"], [recruiter.id]))
        await run_in_thread(lambda: publish_change(company.id, ["candidates"]))

        assert await stream.read_event() == CANDIDATES_EVENT


async def test_logout_closes_the_stream(admin_client):
    body = {"refreshToken": admin_client.tokens["refresh_token"]}

    async with open_stream(admin_client) as stream:
        await run_in_thread(lambda: admin_client.post("/auth/logout", body))

        assert await stream.read_event() is None


async def test_sixth_stream_of_a_user_closes_the_oldest(admin_client):
    async with AsyncExitStack() as stack:
        streams = [await stack.enter_async_context(open_stream(admin_client)) for _ in range(6)]

        assert await streams[0].read_event() is None


async def test_stream_closes_before_ready_when_redis_is_unreachable(
    admin_client, settings, tmp_path
):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    async with open_stream(admin_client) as stream:
        assert stream.first_event is None


async def test_open_streams_share_one_thread(thirty_clients):
    initial_thread_count = threading.active_count()

    async with AsyncExitStack() as stack:
        for client in thirty_clients:
            await stack.enter_async_context(open_stream(client))

        assert threading.active_count() - initial_thread_count <= 3


async def test_streams_authenticate_concurrently(admin_client, monkeypatch):
    barrier = threading.Barrier(2, timeout=10)

    def authenticate_after_barrier(request):
        barrier.wait()
        return authenticate_stream(request)

    async def read_first_event():
        async with open_stream(admin_client) as stream:
            return stream.first_event

    monkeypatch.setattr("apps.events.views.authenticate_stream", authenticate_after_barrier)

    assert await asyncio.gather(read_first_event(), read_first_event()) == [READY_EVENT] * 2


async def test_open_stream_holds_no_database_connection(admin_client):
    def count_connections_in_use():
        statistics = connection.pool.get_stats()
        return statistics["pool_size"] - statistics["pool_available"]

    await run_in_thread(lambda: admin_client.get("/me"))
    initial_count = count_connections_in_use()

    async with open_stream(admin_client):
        assert count_connections_in_use() <= initial_count
