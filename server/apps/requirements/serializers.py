from typing import Any
from uuid import UUID

from rest_framework import serializers

from apps.accounts.models import User
from apps.accounts.validators import validate_record_owner
from apps.candidates.fields import SkillListField
from apps.candidates.serializers import CandidateSerializer
from apps.core.errors import RowNotFoundError
from apps.core.serializers import ApiModelSerializer, ApiSerializer
from apps.requirements.models import Requirement

MAX_ASSIGNEE_COUNT = 50


class AssigneeListField(serializers.ListField):
    """Renders the ids of a requirement's assignees, and resolves input ids to users."""

    child = serializers.UUIDField()

    def get_attribute(self, requirement: Requirement) -> list[UUID]:
        return requirement.assignee_ids

    def to_internal_value(self, data: Any) -> list[User]:
        user_ids = set(super().to_internal_value(data))
        if len(user_ids) > MAX_ASSIGNEE_COUNT:
            self.fail("max_length", max_length=MAX_ASSIGNEE_COUNT)
        visible_users = User.objects.filter_visible_rows(self.context["request"].user)
        users = list(visible_users.filter(id__in=user_ids))
        if len(users) < len(user_ids):
            message = "One of these people is no longer available."
            raise RowNotFoundError(message, fields={str(self.field_name): [message]})
        return users


class RequirementSerializer(ApiModelSerializer[Requirement]):
    id = serializers.UUIDField(required=False)
    company_id = serializers.UUIDField(read_only=True)
    created_by_id = serializers.UUIDField(read_only=True)
    assignee_ids = AssigneeListField(source="assignees", required=False)
    skills = SkillListField()
    submission_count = serializers.IntegerField(
        read_only=True, help_text="Includes the submissions of colleagues."
    )

    class Meta:
        model = Requirement
        fields = [
            "id",
            "company_id",
            "created_by_id",
            "assignee_ids",
            "client",
            "vendor_name",
            "vendor_contact",
            "job_title",
            "job_location",
            "skills",
            "rate",
            "rate_terms",
            "status",
            "notes",
            "submission_count",
            "created_at",
        ]

    def validate_assignee_ids(self, assignees: list[User]) -> list[User]:
        current_ids = self.instance.assignee_ids if self.instance else []
        for user in assignees:
            if user.id not in current_ids:
                validate_record_owner(user)
        return assignees


class CandidateMatchSerializer(ApiSerializer):
    candidate = CandidateSerializer()
    shared_skills = serializers.ListField(child=serializers.CharField())
    is_submitted = serializers.BooleanField()


class CandidateMatchListSerializer(ApiSerializer):
    matches = CandidateMatchSerializer(many=True)
