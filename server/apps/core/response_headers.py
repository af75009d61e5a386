"""An ASGI wrapper, because each synchronous middleware costs a thread switch a request."""

from typing import Any

DEFAULT_HEADERS = {
    # Without it, iOS writes JSON responses to its unencrypted HTTP cache.
    b"cache-control": b"no-store",
    b"x-frame-options": b"DENY",
}


def add_default_headers(send: Any) -> Any:
    """Wrap `send` so that DEFAULT_HEADERS replace the response's headers of the same name."""

    async def send_with_headers(message: dict[str, Any]) -> None:
        if message["type"] == "http.response.start":
            headers = [
                (name, value)
                for name, value in message["headers"]
                if name.lower() not in DEFAULT_HEADERS
            ]
            message = {**message, "headers": [*headers, *DEFAULT_HEADERS.items()]}
        await send(message)

    return send_with_headers
