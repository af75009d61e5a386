from rest_framework import serializers

from apps.accounts.models import User
from apps.accounts.serializers.admin_users import AdminUserSerializer
from apps.core.fields import VisibleRowField
from apps.core.serializers import ApiSerializer


class UserUpdateSerializer(AdminUserSerializer):
    successor_id = VisibleRowField(
        User,
        source="successor",
        required=False,
        allow_null=True,
        write_only=True,
        help_text="Takes over work that the user can no longer hold. Null unassigns support work.",
    )

    class Meta(AdminUserSerializer.Meta):
        fields = [*AdminUserSerializer.Meta.fields, "successor_id"]


class OpenWorkSerializer(ApiSerializer):
    candidate_count = serializers.IntegerField()
    interview_count = serializers.IntegerField()
    requirement_count = serializers.IntegerField()
