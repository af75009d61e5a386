from typing import Any

DESCRIPTION = (
    "Server-sent events: `ready` once, then `change` with `{topics}`, and `heartbeat` while idle. "
    "A topic names a kind of record that changed. Events carry no record data."
)


def add_events_operation(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Document GET /events, which drf-spectacular skips because it is not a DRF view."""
    result["paths"]["/events"] = {
        "get": {
            "operationId": "events_retrieve",
            "description": DESCRIPTION,
            "tags": ["events"],
            "security": [{"jwtAuth": []}],
            "responses": {
                "200": {
                    "description": "The stream.",
                    "content": {"text/event-stream": {"schema": {"type": "string"}}},
                }
            },
        }
    }
    return result
