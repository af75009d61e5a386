from rest_framework import serializers

from apps.accounts.models import User
from apps.companies.serializers import CompanySerializer, OfficeSerializer
from apps.core.serializers import ApiModelSerializer


class ColleagueSerializer(ApiModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "full_name", "role", "active"]
        read_only_fields = fields


class CurrentUserSerializer(ApiModelSerializer[User]):
    company_id = serializers.UUIDField(read_only=True)
    company = CompanySerializer(read_only=True)
    office_id = serializers.UUIDField(read_only=True, allow_null=True)
    office = OfficeSerializer(read_only=True, allow_null=True)

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "full_name",
            "role",
            "weekly_submission_target",
            "active",
            "company_id",
            "company",
            "office_id",
            "office",
            "created_at",
        ]
        read_only_fields = fields
