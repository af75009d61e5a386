from typing import Any

from django.db.models import Count, Q
from rest_framework.generics import get_object_or_404
from rest_framework.mixins import DestroyModelMixin, ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.permissions import IsAdmin
from apps.attendance.serializers.offices import AdminOfficeSerializer
from apps.attendance.services.offices import create_office, delete_office, update_office
from apps.companies.models import Office
from apps.core.writes import IdempotentCreateMixin, omit_write_metadata


class OfficeViewSet(
    IdempotentCreateMixin, ListModelMixin, RetrieveModelMixin, DestroyModelMixin, VisibleRowsViewSet
):
    queryset = Office.objects.prefetch_related("holidays").annotate(
        user_count=Count("users", filter=Q(users__active=True))
    )
    serializer_class = AdminOfficeSerializer
    permission_classes = [IsAdmin]
    ordering = ("name", "id")

    def lock_office(self) -> Office:
        offices = Office.objects.filter_visible_rows(self.user).select_for_update()
        return get_object_or_404(offices, pk=self.kwargs["pk"])

    def create_row(self, fields: dict[str, Any]) -> Office:
        return create_office(self.user, fields)

    def partial_update(self, request: Request, pk: str) -> Response:
        office = self.lock_office()
        serializer = self.get_serializer(office, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        update_office(office, omit_write_metadata(serializer.validated_data))
        return self.retrieve(request)

    def perform_destroy(self, instance: Any) -> None:
        delete_office(self.lock_office())
