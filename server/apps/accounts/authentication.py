from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import Session
from apps.accounts.sessions import decode_token, load_session


class SessionTokenAuthentication(JWTAuthentication):
    """Sets request.user, request.auth (the Session) and the company of the transaction."""

    def authenticate(self, request: Any) -> Any:
        scheme, _, encoded_token = request.headers.get("Authorization", "").partition(" ")
        if scheme != "Bearer":
            return None
        token = decode_token(AccessToken, encoded_token)
        session = load_session(token, Session.objects.select_related("user__company"))
        return session.user, session


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "apps.accounts.authentication.SessionTokenAuthentication"
