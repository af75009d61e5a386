"""Issues, rotates and revokes the tokens of a session."""

from typing import Any, TypedDict
from uuid import UUID, uuid4

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from apps.accounts.errors import InvalidTokenError, UserDeactivatedError
from apps.accounts.models import Session, User
from apps.core.after_commit import publish_session_end
from apps.core.isolation import set_current_company


class TokenPair(TypedDict):
    access_token: str
    refresh_token: str


def decode_token(token_class: type[Token], encoded_token: Any) -> Token:
    try:
        return token_class(encoded_token)
    except TokenError as error:
        raise InvalidTokenError from error


def load_session(token: Token, sessions: QuerySet[Session]) -> Session:
    """Set the company of the verified `token` for this transaction, and return its session."""
    set_current_company(token["company_id"])
    try:
        session = sessions.get(pk=token["session_id"])
    except Session.DoesNotExist:
        is_deactivated = User.objects.filter(pk=token["user_id"], active=False).exists()
        raise (UserDeactivatedError if is_deactivated else InvalidTokenError) from None
    if not session.user.active:
        raise UserDeactivatedError
    return session


def issue_tokens(session: Session) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token["jti"] = session.current_token_id.hex
    refresh_token["company_id"] = str(session.company_id)
    refresh_token["user_id"] = str(session.user_id)
    refresh_token["session_id"] = str(session.id)
    return {"access_token": str(refresh_token.access_token), "refresh_token": str(refresh_token)}


def start_session(user: User) -> TokenPair:
    session = Session.objects.create(
        company_id=user.company_id, user=user, expires_at=timezone.now() + RefreshToken.lifetime
    )
    return issue_tokens(session)


def rotate_refresh_token(encoded_token: str) -> TokenPair:
    """Exchange a refresh token for its successor.

    A rotated token yields the same successor until that successor is used, so a lost response
    or two concurrent refreshes leave the session intact.
    """
    token = decode_token(RefreshToken, encoded_token)
    session = load_session(token, Session.objects.select_for_update())
    token_id = UUID(token["jti"])
    if token_id == session.current_token_id:
        session.previous_token_id = token_id
        session.current_token_id = uuid4()
    elif token_id != session.previous_token_id:
        raise InvalidTokenError
    session.expires_at = timezone.now() + RefreshToken.lifetime
    session.save()
    return issue_tokens(session)


def end_sessions(company_id: UUID, sessions: QuerySet[Session]) -> None:
    """Revoke every token of `sessions` and close their event streams."""
    publish_session_end(company_id, list(sessions.values_list("id", flat=True)))
    sessions.delete()


def revoke_refresh_token(encoded_token: str) -> None:
    token = decode_token(RefreshToken, encoded_token)
    set_current_company(token["company_id"])
    end_sessions(UUID(token["company_id"]), Session.objects.filter(pk=token["session_id"]))
