from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.models import Session
from apps.accounts.serializers.passwords import (
    AcceptInviteSerializer,
    ChangePasswordSerializer,
    ResetPasswordSerializer,
)
from apps.accounts.serializers.sign_in import AccountSerializer, SessionSerializer
from apps.accounts.services.passwords import (
    accept_invite,
    change_password,
    request_password_reset,
    reset_password,
)
from apps.accounts.throttling import limit_failures, limit_mail_requests
from apps.accounts.views.sign_in import create_session_response
from apps.core.serializers import validate_input
from apps.core.views import PublicView


class AcceptInviteView(PublicView):
    @extend_schema(request=AcceptInviteSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(AcceptInviteSerializer, request.data)
        with limit_failures(request, "code", fields["company_code"], fields["email"]):
            user = accept_invite(**fields)
        return create_session_response(user)


class ForgotPasswordView(PublicView):
    @extend_schema(request=AccountSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a reset code. The response is the same whether or not the account exists."""
        fields = validate_input(AccountSerializer, request.data)
        limit_mail_requests(request, fields["email"])
        request_password_reset(**fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResetPasswordView(PublicView):
    @extend_schema(request=ResetPasswordSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(ResetPasswordSerializer, request.data)
        with limit_failures(request, "code", fields["company_code"], fields["email"]):
            user = reset_password(**fields)
        return create_session_response(user)


class ChangePasswordView(AuthenticatedView):
    @extend_schema(request=ChangePasswordSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Ends every session of the caller except the current one."""
        fields = validate_input(ChangePasswordSerializer, request.data)
        with limit_failures(request, "password", self.user.company.code, self.user.email):
            change_password(cast(Session, request.auth), **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)
