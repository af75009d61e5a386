from typing import Any

from rest_framework import serializers

from apps.accounts.models import Role, User
from apps.accounts.serializers.base import get_caller_role
from apps.accounts.validators import validate_support_user
from apps.core.fields import BoundedDateTimeField, VisibleRowField
from apps.core.serializers import ApiSerializer, SyncedModelSerializer
from apps.interviews.models import MAX_DURATION_MINUTES, MIN_DURATION_MINUTES, Interview
from apps.interviews.services.clashes import Availability
from apps.submissions.models import Submission


class InterviewSerializer(SyncedModelSerializer[Interview]):
    company_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True, help_text="The recruiter.")
    support_user_id = VisibleRowField(
        User,
        source="support_user",
        required=False,
        allow_null=True,
        validators=[validate_support_user],
    )
    # Not a VisibleRowField: create_interview also admits the recruiter before a reassignment.
    candidate_id = serializers.UUIDField(help_text="Ignored in an edit.")
    candidate_name = serializers.CharField(source="candidate.full_name", read_only=True)
    submission_id = VisibleRowField(
        Submission, source="submission", required=False, allow_null=True
    )

    class Meta:
        model = Interview
        fields = [
            "id",
            "company_id",
            "user_id",
            "support_user_id",
            "candidate_id",
            "candidate_name",
            "submission_id",
            "client",
            "vendor_name",
            "round",
            "starts_at",
            "time_zone",
            "duration_minutes",
            "mode",
            "meeting_url",
            "note",
            "outcome",
            "created_at",
            "updated_at",
            "write_id",
        ]

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        if self.partial:
            fields["candidateId"].read_only = True
        if self.partial and get_caller_role(self) == Role.SUPPORT:
            fields["supportUserId"].read_only = True
        return fields

    def validate_meeting_url(self, meeting_url: str) -> str:
        if not meeting_url:
            return meeting_url
        scheme, _, remainder = meeting_url.partition("://")
        if scheme.lower() != "https":
            raise serializers.ValidationError("Enter a link that starts with https://")
        # Android matches a scheme in lower case only.
        return f"https://{remainder}"

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        candidate_id = self.instance.candidate_id if self.instance else fields["candidate_id"]
        submission = fields.get("submission")
        if submission and submission.candidate_id != candidate_id:
            message = "Choose one of this candidate's submissions."
            raise serializers.ValidationError({"submissionId": message})
        return fields


class ClashQuerySerializer(ApiSerializer):
    id = serializers.UUIDField(required=False, help_text="The interview that is being edited.")
    candidate_id = serializers.UUIDField()
    support_user_id = VisibleRowField(
        User, source="support_user", required=False, validators=[validate_support_user]
    )
    starts_at = BoundedDateTimeField()
    duration_minutes = serializers.IntegerField(
        min_value=MIN_DURATION_MINUTES, max_value=MAX_DURATION_MINUTES
    )


class InterviewClashesSerializer(ApiSerializer):
    is_candidate_busy = serializers.BooleanField()
    candidate_interview = InterviewSerializer(
        allow_null=True, help_text="The first overlapping interview that the caller may see."
    )
    support_availability = serializers.ChoiceField(Availability.choices, allow_null=True)
