from typing import Literal

from django.utils import timezone
from rest_framework import serializers

from apps.accounts.codes import INVITE_LIFETIME
from apps.accounts.models import User
from apps.accounts.serializers.fields import AccountEmailField
from apps.companies.models import MAX_WEEKLY_TARGET, Office
from apps.core.fields import VisibleRowField
from apps.core.serializers import ApiModelSerializer


class AdminUserSerializer(ApiModelSerializer[User]):
    company_id = serializers.UUIDField(read_only=True)
    email = AccountEmailField()
    office_id = VisibleRowField(Office, source="office", required=False, allow_null=True)
    office_name = serializers.CharField(source="office.name", read_only=True, allow_null=True)
    weekly_submission_target = serializers.IntegerField(
        min_value=0,
        max_value=MAX_WEEKLY_TARGET,
        required=False,
        allow_null=True,
        help_text="Send null to follow the company's target for the role.",
    )
    invite_status = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "company_id",
            "email",
            "full_name",
            "role",
            "office_id",
            "office_name",
            "weekly_submission_target",
            "has_custom_target",
            "active",
            "invite_status",
            "created_at",
        ]
        read_only_fields = ["has_custom_target"]

    def get_invite_status(self, user: User) -> Literal["accepted", "pending", "expired"]:
        if user.invited_at is None:
            return "accepted"
        return "pending" if timezone.now() < user.invited_at + INVITE_LIFETIME else "expired"


class InvitedUserSerializer(AdminUserSerializer):
    id = serializers.UUIDField(required=False)
    invite_code = serializers.CharField(
        read_only=True, allow_null=True, help_text="Returned once: null on a replay."
    )

    class Meta(AdminUserSerializer.Meta):
        fields = [*AdminUserSerializer.Meta.fields, "invite_code"]
