import json
import logging

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.errors import ReportTooLargeError
from apps.accounts.serializers.diagnostics import DiagnosticReportSerializer
from apps.accounts.throttling import get_client_address, limit_requests
from apps.core.serializers import validate_input

MAX_REPORT_BYTES = 8 * 1024
MAX_REPORTS_PER_SENDER = 20

logger = logging.getLogger("benchline.diagnostics")


class DiagnosticsView(APIView):
    # The token is optional, because the app can also crash before sign-in.
    permission_classes = [AllowAny]

    @extend_schema(request=DiagnosticReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Writes a crash report to the server's log."""
        user_id = request.user.pk
        sender = user_id or get_client_address(request)
        limit_requests(f"diagnostics:{sender}", MAX_REPORTS_PER_SENDER)
        if len(request.body) > MAX_REPORT_BYTES:
            raise ReportTooLargeError
        report = validate_input(DiagnosticReportSerializer, request.data)
        logger.error("App error: %s", json.dumps({**report, "user_id": user_id}, default=str))
        return Response(status=status.HTTP_204_NO_CONTENT)
