"""A cache in process memory whose keys include the company's data version."""

from collections.abc import Callable
from hashlib import sha256
from threading import Lock
from typing import TypeVar, cast
from uuid import UUID

from django.core.cache import cache

from apps.core.models import DataVersion

ValueT = TypeVar("ValueT")

locks_by_company_id: dict[UUID, Lock] = {}


def get_or_calculate(company_id: UUID, key: tuple, calculate: Callable[[], ValueT]) -> ValueT:
    """Return calculate(), reusing an earlier result until the company's data version changes.

    `calculate` may query only tables that have a DataVersionTrigger. The repr of `key` must cover
    every other input, including rows that were loaded before this call.
    """
    version = list(DataVersion.objects.order_by("id").values_list("id", flat=True))
    cache_key = sha256(repr((company_id, version, key)).encode()).hexdigest()
    # One event makes every client refetch. The lock lets the first request calculate for all.
    with locks_by_company_id.setdefault(company_id, Lock()):
        return cast(ValueT, cache.get_or_set(cache_key, calculate))
