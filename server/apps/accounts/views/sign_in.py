from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.models import User
from apps.accounts.serializers.sign_in import (
    CompanyCodeSerializer,
    LoginSerializer,
    RefreshTokenSerializer,
    SessionSerializer,
    TokenPairSerializer,
)
from apps.accounts.services.sign_in import authenticate_user, get_company_by_code
from apps.accounts.sessions import revoke_refresh_token, rotate_refresh_token, start_session
from apps.accounts.throttling import limit_failures
from apps.core.serializers import validate_input
from apps.core.views import PublicView


def create_session_response(user: User) -> Response:
    return Response(SessionSerializer({**start_session(user), "user": user}).data)


class CompanyCodeView(PublicView):
    @extend_schema(request=CompanyCodeSerializer, responses=CompanyCodeSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(CompanyCodeSerializer, request.data)
        with limit_failures(request, "company-code"):
            company = get_company_by_code(**fields)
        return Response(CompanyCodeSerializer(company).data)


class LoginView(PublicView):
    @extend_schema(request=LoginSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(LoginSerializer, request.data)
        with limit_failures(request, "password", fields["company_code"], fields["email"]):
            user = authenticate_user(**fields)
        return create_session_response(user)


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(RefreshTokenSerializer, request.data)
        return Response(TokenPairSerializer(rotate_refresh_token(fields["refresh_token"])).data)


class LogoutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        fields = validate_input(RefreshTokenSerializer, request.data)
        revoke_refresh_token(fields["refresh_token"])
        return Response(status=status.HTTP_204_NO_CONTENT)
