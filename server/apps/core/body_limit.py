"""Django buffers a whole ASGI request body before any of its own size checks run."""

import json
from typing import Any, NamedTuple


class BodyLimit(NamedTuple):
    size_bytes: int
    detail: str


DEFAULT_LIMIT = BodyLimit(256 * 1024, "A request can be up to 256 KB.")
# The extra megabyte leaves room for the multipart framing.
UPLOAD_LIMIT = BodyLimit(11 * 1024 * 1024, "A file can be up to 10 MB.")


async def send_refusal(send: Any, limit: BodyLimit) -> None:
    headers = [(b"content-type", b"application/json")]
    body = json.dumps({"code": "body_too_large", "detail": limit.detail}).encode()
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})


def limit_body_size(scope: dict[str, Any], receive: Any, send: Any) -> Any:
    """Wrap `receive`. Past the limit it responds 413 and reports a disconnect to Django."""
    content_type = dict(scope.get("headers", [])).get(b"content-type", b"")
    limit = UPLOAD_LIMIT if content_type.startswith(b"multipart/form-data") else DEFAULT_LIMIT
    received_byte_count = 0

    async def receive_within_limit() -> dict[str, Any]:
        nonlocal received_byte_count
        message = await receive()
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > limit.size_bytes:
            await send_refusal(send, limit)
            return {"type": "http.disconnect"}
        return message

    return receive_within_limit
