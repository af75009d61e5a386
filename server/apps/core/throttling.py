import logging
from typing import Any

from django.conf import settings
from django.core.cache.backends.locmem import LocMemCache
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.core.redis_client import build_redis_key, get_redis_client

logger = logging.getLogger(__name__)

# While Redis is unreachable each process counts alone, so that an outage lifts no limit.
local_counters = LocMemCache("counters", {"OPTIONS": {"MAX_ENTRIES": 100_000}})


def increment_counter(name: str, window_seconds: int, amount: int = 1) -> int:
    """Add `amount`, which may be negative, and return the count in the current window."""
    key = build_redis_key("counter", name)
    try:
        pipeline = get_redis_client().pipeline()
        pipeline.set(key, 0, ex=window_seconds, nx=True)
        pipeline.incr(key, amount)
        return pipeline.execute()[1]
    except RedisError as error:
        logger.warning("REDIS_URL is unreachable; counting in this process: %s", error)
        local_counters.add(key, 0, window_seconds)
        return local_counters.incr(key, amount)


class UserRequestThrottle(BaseThrottle):
    window_seconds = 60

    def allow_request(self, request: Request, view: Any) -> bool:
        if not request.user.is_authenticated:
            return True
        request_count = increment_counter(f"requests:{request.user.pk}", self.window_seconds)
        return request_count <= settings.USER_REQUESTS_PER_MINUTE

    def wait(self) -> float:
        return self.window_seconds
