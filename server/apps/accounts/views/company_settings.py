from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.permissions import IsAdmin
from apps.accounts.services.company_settings import update_company
from apps.companies.serializers import CompanySerializer


class CompanySettingsView(AuthenticatedView):
    serializer_class = CompanySerializer
    permission_classes = [IsAdmin]

    def get(self, request: Request) -> Response:
        return Response(CompanySerializer(self.user.company).data)

    def patch(self, request: Request) -> Response:
        serializer = CompanySerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        company = update_company(self.user.company_id, serializer.validated_data)
        return Response(CompanySerializer(company).data)
