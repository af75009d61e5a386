import os
from time import perf_counter
from typing import Any

from django.core.asgi import get_asgi_application

from apps.core.body_limit import limit_body_size
from apps.core.request_time import request_received_at
from apps.core.response_headers import add_default_headers

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()


async def application(scope: dict[str, Any], receive: Any, send: Any) -> None:
    request_received_at.set(perf_counter())
    send = add_default_headers(send)
    receive = limit_body_size(scope, receive, send)
    # ASGIHandler.__call__ reserves one thread for the lifetime of a request. Event streams call
    # handle() directly, so that all of them share one thread.
    if scope["type"] == "http" and scope["path"] == "/events":
        await django_application.handle(scope, receive, send)
    else:
        await django_application(scope, receive, send)
