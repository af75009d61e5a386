from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.errors import SignUpUnavailableError
from apps.accounts.serializers.sign_in import SessionSerializer
from apps.accounts.serializers.sign_up import (
    SignUpAvailabilitySerializer,
    SignUpConfirmationSerializer,
    SignUpSerializer,
    SignUpTokenSerializer,
)
from apps.accounts.services.sign_up import confirm_sign_up, start_sign_up
from apps.accounts.throttling import limit_failures, limit_mail_requests
from apps.accounts.views.sign_in import create_session_response
from apps.core.serializers import validate_input
from apps.core.views import PublicView


def validate_sign_up_availability() -> None:
    if not settings.ALLOW_COMPANY_SIGNUP:
        raise SignUpUnavailableError


class SignUpView(PublicView):
    @extend_schema(responses=SignUpAvailabilitySerializer)
    def get(self, request: Request) -> Response:
        availability = {"is_available": settings.ALLOW_COMPANY_SIGNUP}
        return Response(SignUpAvailabilitySerializer(availability).data)

    @extend_schema(request=SignUpSerializer, responses=SignUpTokenSerializer)
    def post(self, request: Request) -> Response:
        """Validates the details and mails a confirmation code."""
        validate_sign_up_availability()
        fields = validate_input(SignUpSerializer, request.data)
        sign_up_token = start_sign_up(fields)
        # A refused password uses up no request. A refusal here discards the enqueued mail.
        limit_mail_requests(request, fields["email"])
        return Response(SignUpTokenSerializer({"sign_up_token": sign_up_token}).data)


class SignUpConfirmationView(PublicView):
    @extend_schema(request=SignUpConfirmationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Creates the company and signs its admin in."""
        validate_sign_up_availability()
        fields = validate_input(SignUpConfirmationSerializer, request.data)
        with limit_failures(request, "code", fields["email"]):
            admin = confirm_sign_up(fields)
        return create_session_response(admin)
