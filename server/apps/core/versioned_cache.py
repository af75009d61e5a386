"""A cache in process memory whose entries record the company's data version."""

from collections.abc import Callable
from hashlib import sha256
from threading import Lock
from time import perf_counter
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from django.core.cache.backends.locmem import LocMemCache

from apps.core.models import DataVersion
from apps.core.request_time import request_received_at

ValueT = TypeVar("ValueT")

# Not Django's default cache, which may be shared: started_at is comparable only in one process.
cache = LocMemCache("versioned", {"TIMEOUT": 300, "OPTIONS": {"MAX_ENTRIES": 300}})
locks_by_company_id: dict[UUID, Lock] = {}


class CacheEntry(NamedTuple):
    version: list[UUID]
    started_at: float
    value: Any

    def is_current(self, version: list[UUID]) -> bool:
        # A calculation that started after the request arrived includes every earlier write.
        # Without this, writes that outpace the calculation make each queued request repeat it.
        return self.version == version or self.started_at > request_received_at.get(perf_counter())


def get_or_calculate(company_id: UUID, key: tuple, calculate: Callable[[], ValueT]) -> ValueT:
    """Return calculate(), reusing an earlier result until the company's data version changes.

    `calculate` may query only tables that have a DataVersionTrigger. The repr of `key` must cover
    every other input, including rows that were loaded before this call.
    """
    version = list(DataVersion.objects.order_by("id").values_list("id", flat=True))
    cache_key = sha256(repr((company_id, key)).encode()).hexdigest()
    # One event makes every client refetch. The lock lets the first request calculate for all.
    with locks_by_company_id.setdefault(company_id, Lock()):
        entry = cache.get(cache_key)
        if entry is None or not entry.is_current(version):
            started_at = perf_counter()
            entry = CacheEntry(version, started_at, calculate())
            cache.set(cache_key, entry)
        return entry.value
