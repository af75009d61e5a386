import asyncio
from contextlib import asynccontextmanager

from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from tests.concurrency import run_concurrently

TIMEOUT_SECONDS = 20


class StreamConnection(ApplicationCommunicator):
    async def read_event(self):
        """Return the text of the next event, or None when the server has closed the stream."""
        message = await self.receive_output(TIMEOUT_SECONDS)
        return message["body"].decode() if message.get("more_body") else None


@asynccontextmanager
async def open_stream(client):
    """Connect to /events through the ASGI application and consume the ready event."""
    authorization = f"Bearer {client.tokens['access_token']}".encode()
    headers = [(b"host", b"testserver"), (b"authorization", authorization)]
    scope = {"type": "http", "method": "GET", "path": "/events", "headers": headers}
    stream = StreamConnection(application, scope)
    await stream.send_input({"type": "http.request"})
    await stream.receive_output(TIMEOUT_SECONDS)
    stream.first_event = await stream.read_event()
    try:
        yield stream
    finally:
        await stream.input_queue.put({"type": "http.disconnect"})
        await stream.wait(TIMEOUT_SECONDS)


async def run_in_thread(function):
    [result] = await asyncio.to_thread(run_concurrently, function)
    return result
