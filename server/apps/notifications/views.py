from typing import Any, cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView, VisibleRowsViewSet
from apps.accounts.models import Session
from apps.accounts.permissions import IsAdmin
from apps.core.serializers import validate_input
from apps.core.writes import IdempotentCreateMixin
from apps.notifications.feedback import send_feedback
from apps.notifications.filters import FeedbackFilterSet, NotificationFilterSet
from apps.notifications.home import NotificationsHomeSerializer, get_notifications_home
from apps.notifications.models import Feedback, Notification
from apps.notifications.serializers import (
    FeedbackSerializer,
    MarkReadSerializer,
    NotificationSerializer,
    PushRegistrationSerializer,
    PushTokenSerializer,
)
from apps.notifications.services import mark_notifications_read, register_push_token


class NotificationViewSet(ListModelMixin, VisibleRowsViewSet):
    queryset = Notification.objects.all()
    serializer_class = NotificationSerializer
    filterset_class = NotificationFilterSet

    @extend_schema(responses=NotificationsHomeSerializer)
    @action(detail=False, url_path="unread")
    def get_unread_summary(self, request: Request) -> Response:
        """The newest unread items, and the unread count up to 100."""
        return Response(NotificationsHomeSerializer(get_notifications_home(self.user)).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: UUID) -> Response:
        mark_notifications_read(self.user, id=pk)
        return Response(self.get_serializer(self.get_object()).data)

    @extend_schema(request=MarkReadSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def mark_all_read(self, request: Request) -> Response:
        """Marks every item read, or only those that match targetId or noticeId."""
        mark_notifications_read(self.user, **validate_input(MarkReadSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class FeedbackViewSet(
    IdempotentCreateMixin, ListModelMixin, RetrieveModelMixin, VisibleRowsViewSet
):
    queryset = Feedback.objects.select_related("sender", "recipient")
    serializer_class = FeedbackSerializer
    filterset_class = FeedbackFilterSet

    def get_permissions(self) -> Any:
        return [IsAdmin()] if self.action == "create" else super().get_permissions()

    def create_row(self, fields: dict[str, Any]) -> Feedback:
        return send_feedback(self.user, fields)


class PushTokenView(AuthenticatedView):
    @extend_schema(request=PushTokenSerializer, responses=PushRegistrationSerializer)
    def post(self, request: Request) -> Response:
        """Stores the device token of the caller's session."""
        fields = validate_input(PushTokenSerializer, request.data)
        register_push_token(cast(Session, request.auth), **fields)
        return Response(PushRegistrationSerializer(self.user).data)
