import logging
from typing import Any

from django.conf import settings
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.core.redis_client import build_redis_key, get_redis_client

logger = logging.getLogger(__name__)


def increment_counter(name: str, window_seconds: int) -> int:
    """Return the new count in the current window, or 0 when Redis is unreachable."""
    key = build_redis_key("counter", name)
    try:
        pipeline = get_redis_client().pipeline()
        pipeline.set(key, 0, ex=window_seconds, nx=True)
        pipeline.incr(key)
        return pipeline.execute()[1]
    except RedisError as error:
        logger.warning("REDIS_URL is unreachable; the request is not throttled: %s", error)
        return 0


class UserRequestThrottle(BaseThrottle):
    window_seconds = 60

    def allow_request(self, request: Request, view: Any) -> bool:
        if not request.user.is_authenticated:
            return True
        request_count = increment_counter(f"requests:{request.user.pk}", self.window_seconds)
        return request_count <= settings.USER_REQUESTS_PER_MINUTE

    def wait(self) -> float:
        return self.window_seconds
