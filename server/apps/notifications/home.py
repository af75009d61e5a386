from typing import Any

from rest_framework import serializers

from apps.accounts.models import User
from apps.core.serializers import ApiSerializer
from apps.notifications.models import Notification
from apps.notifications.serializers import NotificationSerializer

UNREAD_ROW_COUNT = 3
MAX_UNREAD_COUNT = 100


class NotificationsHomeSerializer(ApiSerializer):
    unread_notification_count = serializers.IntegerField(max_value=MAX_UNREAD_COUNT)
    unread_notifications = NotificationSerializer(many=True)


def get_notifications_home(user: User) -> dict[str, Any]:
    notifications = Notification.objects.filter_visible_rows(user).filter_unread()
    newest_notifications = notifications.order_by("-created_at", "-id")[:UNREAD_ROW_COUNT]
    return {
        "unread_notification_count": notifications[:MAX_UNREAD_COUNT].count(),
        "unread_notifications": list(newest_notifications),
    }
