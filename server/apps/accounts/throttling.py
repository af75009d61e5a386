"""Rate limits of the public routes. Redis holds the counts: a refusal rolls the database back."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from ipaddress import IPv6Address, IPv6Network

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.accounts.errors import (
    CompanyNotFoundError,
    IncorrectPasswordError,
    InvalidCodeError,
    InvalidCredentialsError,
    TooManyAttemptsError,
)
from apps.core.redis_client import build_redis_key, get_redis_client
from apps.core.throttling import increment_counter

WINDOW_SECONDS = 15 * 60
MAX_FAILURES_PER_ADDRESS = 100
MAX_FAILURES_PER_ACCOUNT = 50
MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS = 10
MAX_MAILS_PER_ADDRESS = 50
MAX_MAILS_PER_RECIPIENT = 5

COUNTED_ERRORS = (
    CompanyNotFoundError,
    IncorrectPasswordError,
    InvalidCodeError,
    InvalidCredentialsError,
)


def get_client_address(request: Request) -> str:
    """Return the address that NUM_PROXIES selects. One IPv6 client controls a whole /64."""
    address = BaseThrottle().get_ident(request)
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))


def hash_identifiers(*identifiers: str) -> str:
    return hashlib.sha256("\n".join(identifiers).upper().casefold().encode()).hexdigest()


def read_counters(names: list[str]) -> list[int]:
    """Return the counts of increment_counter, or zeros when Redis is unreachable."""
    pipeline = get_redis_client().pipeline()
    for name in names:
        pipeline.get(build_redis_key("counter", name))
    try:
        return [int(count or 0) for count in pipeline.execute()]
    except RedisError:
        return [0] * len(names)


@contextmanager
def limit_failures(request: Request, scope: str, *account_identifiers: str) -> Iterator[None]:
    """Count each of COUNTED_ERRORS that the block raises, and refuse to run it past a limit.

    `account_identifiers` are counted as submitted, whether or not the account exists.
    """
    address = get_client_address(request)
    limits = {f"{scope}:{address}": MAX_FAILURES_PER_ADDRESS}
    if account_identifiers:
        account_hash = hash_identifiers(*account_identifiers)
        limits[f"{scope}:{account_hash}"] = MAX_FAILURES_PER_ACCOUNT
        limits[f"{scope}:{account_hash}:{address}"] = MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS

    counts = read_counters(list(limits))
    if any(count >= limit for count, limit in zip(counts, limits.values(), strict=True)):
        raise TooManyAttemptsError(WINDOW_SECONDS)
    try:
        yield
    except COUNTED_ERRORS:
        for name in limits:
            increment_counter(name, WINDOW_SECONDS)
        raise


def limit_requests(counter_name: str, max_request_count: int) -> None:
    if increment_counter(counter_name, WINDOW_SECONDS) > max_request_count:
        raise TooManyAttemptsError(WINDOW_SECONDS)


def limit_mail_requests(request: Request, recipient: str) -> None:
    limit_requests(f"mail:{get_client_address(request)}", MAX_MAILS_PER_ADDRESS)
    limit_requests(f"mail:{hash_identifiers(recipient)}", MAX_MAILS_PER_RECIPIENT)
