from typing import Any

from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.filters import UserFilterSet
from apps.accounts.models import User
from apps.accounts.permissions import IsAdmin
from apps.accounts.serializers.admin_users import AdminUserSerializer, InvitedUserSerializer
from apps.accounts.services.invites import invite_user, resend_invite
from apps.accounts.throttling import MAX_MAILS_PER_RECIPIENT, limit_requests
from apps.core.writes import IdempotentCreateMixin


class BaseAdminUserViewSet(
    IdempotentCreateMixin, ListModelMixin, RetrieveModelMixin, VisibleRowsViewSet
):
    # apps.handover routes this view and adds PATCH, which changes the rows of later apps.

    queryset = User.objects.annotate(sort_name=Lower("full_name")).select_related("office")
    filterset_class = UserFilterSet
    permission_classes = [IsAdmin]
    ordering = ("sort_name", "id")

    def get_serializer_class(self) -> type[BaseSerializer]:
        return InvitedUserSerializer if self.action == "create" else AdminUserSerializer

    def create_row(self, fields: dict[str, Any]) -> User:
        return invite_user(self.user.company, fields, self.user)

    @extend_schema(request=None, responses=InvitedUserSerializer)
    @action(detail=True, methods=["post"], url_path="resend-invite")
    def resend_invite(self, request: Request, pk: str) -> Response:
        """Issues a new invite code, which replaces the earlier one."""
        user = self.get_object()
        limit_requests(f"invite:{user.id}", MAX_MAILS_PER_RECIPIENT)
        resend_invite(user, self.user)
        return Response(InvitedUserSerializer(user).data)
