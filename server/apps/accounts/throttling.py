"""Rate limits of the public routes. Redis holds the counts: a refusal rolls the database back."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from ipaddress import IPv6Address, IPv6Network

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.accounts.errors import (
    CompanyNotFoundError,
    IncorrectPasswordError,
    InvalidCodeError,
    InvalidCredentialsError,
    TooManyAttemptsError,
)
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


def limit_requests(counter_name: str, max_request_count: int) -> None:
    if increment_counter(counter_name, WINDOW_SECONDS) > max_request_count:
        raise TooManyAttemptsError(WINDOW_SECONDS)


def build_failure_limits(scope: str, address: str, *account_identifiers: str) -> dict[str, int]:
    """Return the limit of each counter, the narrowest first."""
    limits = {}
    if account_identifiers:
        account_hash = hash_identifiers(*account_identifiers)
        limits[f"{scope}:{account_hash}:{address}"] = MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS
        limits[f"{scope}:{account_hash}"] = MAX_FAILURES_PER_ACCOUNT
    limits[f"{scope}:{address}"] = MAX_FAILURES_PER_ADDRESS
    return limits


@contextmanager
def limit_failures(request: Request, scope: str, *account_identifiers: str) -> Iterator[None]:
    """Count each of COUNTED_ERRORS that the block raises, and refuse to run it past a limit.

    `account_identifiers` are counted as submitted, whether or not the account exists. An attempt
    is counted first and refunded unless it fails, so concurrent guesses cannot exceed a limit.
    """
    limits = build_failure_limits(scope, get_client_address(request), *account_identifiers)
    counters_to_refund = []
    try:
        for counter_name, limit in limits.items():
            counters_to_refund.append(counter_name)
            limit_requests(counter_name, limit)
        yield
    except COUNTED_ERRORS:
        counters_to_refund.clear()
        raise
    finally:
        for counter_name in counters_to_refund:
            increment_counter(counter_name, WINDOW_SECONDS, amount=-1)


def limit_mail_requests(request: Request, recipient: str) -> None:
    limit_requests(f"mail:{get_client_address(request)}", MAX_MAILS_PER_ADDRESS)
    limit_requests(f"mail:{hash_identifiers(recipient)}", MAX_MAILS_PER_RECIPIENT)
