"""Single-use codes. Only their keyed hashes are stored."""

import re
import secrets
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import salted_hmac

from apps.accounts.models import CodePurpose, OneTimeCode, User

# Omits the characters that are confused when read aloud or retyped: 0, 1, I, L and O.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)
CONFIRMATION_LIFETIME = timedelta(minutes=30)


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def hash_code(code: str) -> str:
    """Hash `code` with SECRET_KEY, ignoring case, spaces and hyphens."""
    normalized_code = re.sub(r"[\s-]", "", code).upper()
    return salted_hmac("one-time-code", normalized_code, algorithm="sha256").hexdigest()


def issue_code(user: User, purpose: CodePurpose) -> str:
    """Return a new code, which replaces the user's earlier code for `purpose`."""
    code = generate_code()
    lifetime = INVITE_LIFETIME if purpose == CodePurpose.INVITE else CONFIRMATION_LIFETIME
    OneTimeCode.objects.update_or_create(
        company_id=user.company_id,
        user=user,
        purpose=purpose,
        defaults={"code_hash": hash_code(code), "expires_at": timezone.now() + lifetime},
    )
    return code


def consume_code(user: User, purpose: CodePurpose, code: str) -> bool:
    """Delete `code` and return True if it was valid. Only one of concurrent calls succeeds."""
    # Every writer locks the user before their codes, so that none can deadlock.
    user.lock_and_reload()
    deleted_count, _ = user.one_time_codes.filter(
        purpose=purpose, code_hash=hash_code(code), expires_at__gt=timezone.now()
    ).delete()
    return deleted_count > 0
