from typing import Any

from django.conf import settings
from rest_framework import serializers

from apps.accounts.models import User
from apps.accounts.serializers.users import CurrentUserSerializer
from apps.core.fields import VisibleRowField
from apps.core.serializers import ApiModelSerializer, ApiSerializer
from apps.notifications.models import MAX_PUSH_TOKEN_LENGTH, Feedback, Notification, PushPlatform


class NotificationSerializer(ApiModelSerializer[Notification]):
    company_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    notice_id = serializers.CharField(read_only=True)
    lock_screen_body = serializers.CharField(read_only=True)

    class Meta:
        model = Notification
        fields = [
            "id",
            "company_id",
            "user_id",
            "kind",
            "title",
            "body",
            "target_type",
            "target_id",
            "notice_id",
            "lock_screen_body",
            "read_at",
            "created_at",
        ]


class MarkReadSerializer(ApiSerializer):
    target_id = serializers.UUIDField(required=False)
    notice_id = serializers.CharField(
        source="notice_key", required=False, help_text="Of a reminder that the phone scheduled."
    )


def validate_recipient(user: User) -> None:
    if not user.active:
        raise serializers.ValidationError("Choose an active user.")


class FeedbackSerializer(ApiModelSerializer[Feedback]):
    id = serializers.UUIDField(required=False)
    company_id = serializers.UUIDField(read_only=True)
    from_id = serializers.UUIDField(source="sender_id", read_only=True)
    from_name = serializers.CharField(source="sender.full_name", read_only=True)
    to_id = VisibleRowField(User, source="recipient", validators=[validate_recipient])
    to_name = serializers.CharField(source="recipient.full_name", read_only=True)

    class Meta:
        model = Feedback
        fields = [
            "id",
            "company_id",
            "from_id",
            "from_name",
            "to_id",
            "to_name",
            "text",
            "target_type",
            "target_id",
            "target_label",
            "created_at",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs.get("target_type") is None) != (attrs.get("target_id") is None):
            raise serializers.ValidationError({"targetId": "Choose the record that this is about."})
        return attrs


class PushTokenSerializer(ApiSerializer):
    # APNs and FCM tokens are printable ASCII.
    token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)
    platform = serializers.ChoiceField(PushPlatform.choices)


class PushRegistrationSerializer(CurrentUserSerializer):
    is_relay_enabled = serializers.SerializerMethodField()

    class Meta(CurrentUserSerializer.Meta):
        fields = [*CurrentUserSerializer.Meta.fields, "is_relay_enabled"]

    def get_is_relay_enabled(self, user: User) -> bool:
        return bool(settings.PUSH_RELAY_URL)
