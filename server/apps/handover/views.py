from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.serializers.admin_users import AdminUserSerializer
from apps.accounts.views.admin_users import BaseAdminUserViewSet
from apps.handover.open_work import count_open_work
from apps.handover.serializers import OpenWorkSerializer, UserUpdateSerializer
from apps.handover.services import update_user_with_handover


class AdminUserViewSet(BaseAdminUserViewSet):
    @extend_schema(request=UserUpdateSerializer, responses=AdminUserSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        user = self.get_object()
        serializer = UserUpdateSerializer(
            data=request.data, partial=True, context=self.get_serializer_context()
        )
        serializer.is_valid(raise_exception=True)
        update_user_with_handover(self.user, user, serializer.validated_data)
        return Response(AdminUserSerializer(user).data)

    @extend_schema(responses=OpenWorkSerializer)
    @action(detail=True, url_path="open-work")
    def get_open_work(self, request: Request, pk: str) -> Response:
        """Counts the rows that a handover from this user would move."""
        return Response(OpenWorkSerializer(count_open_work(self.get_object())).data)
