from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework import serializers

from apps.accounts.models import Role
from apps.accounts.serializers.base import get_caller_role
from apps.candidates.models import Candidate
from apps.core.fields import BoundedDateField, BoundedDateTimeField, VisibleRowField
from apps.core.models import MAX_TEXT_LENGTH
from apps.core.serializers import ApiModelSerializer, ApiSerializer, SyncedModelSerializer
from apps.requirements.models import Requirement
from apps.submissions.models import Placement, Submission

CLOCK_TOLERANCE = timedelta(minutes=5)
FIELDS_VISIBLE_TO_SUPPORT = {
    "id",
    "companyId",
    "candidateId",
    "candidateName",
    "submissionId",
    "client",
    "vendorName",
    "jobTitle",
}


class SupportRestrictedSerializer(serializers.Serializer):
    # Limits a Support Specialist to FIELDS_VISIBLE_TO_SUPPORT.

    @property
    def role_dependent_fields(self) -> set[str]:
        return set(self.fields) - FIELDS_VISIBLE_TO_SUPPORT

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        if get_caller_role(self) != Role.SUPPORT:
            return fields
        return {name: field for name, field in fields.items() if name in FIELDS_VISIBLE_TO_SUPPORT}


class SubmissionSerializer(SupportRestrictedSerializer, SyncedModelSerializer[Submission]):
    """A Support Specialist gets only the candidate, client, vendorName and jobTitle."""

    company_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    candidate_id = VisibleRowField(Candidate, source="candidate")
    candidate_name = serializers.CharField(source="candidate.full_name", read_only=True)
    requirement_id = VisibleRowField(
        Requirement, source="requirement", required=False, allow_null=True
    )
    duplicate_of_id = serializers.UUIDField(read_only=True, allow_null=True)
    start_date = BoundedDateField(
        source="placement.start_date",
        required=False,
        allow_null=True,
        help_text="Required when the status becomes placed.",
    )
    end_date = BoundedDateField(source="placement.end_date", required=False, allow_null=True)

    class Meta:
        model = Submission
        fields = [
            "id",
            "company_id",
            "user_id",
            "candidate_id",
            "candidate_name",
            "requirement_id",
            "vendor_name",
            "vendor_contact",
            "client",
            "job_title",
            "job_location",
            "rate",
            "submitted_at",
            "status",
            "start_date",
            "end_date",
            "duplicate_of_id",
            "followed_up_at",
            "created_at",
            "updated_at",
            "write_id",
        ]

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        if self.partial:
            fields["candidateId"].read_only = True
        return fields

    def validate_submitted_at(self, submitted_at: datetime) -> datetime:
        if submitted_at > timezone.now() + CLOCK_TOLERANCE:
            raise serializers.ValidationError("The date can't be in the future.")
        return submitted_at

    def validate_followed_up_at(self, followed_up_at: datetime | None) -> datetime | None:
        return None if followed_up_at is None else min(followed_up_at, timezone.now())


class PlacementSerializer(SupportRestrictedSerializer, ApiModelSerializer[Placement]):
    """A Support Specialist gets only the candidate, client, vendorName and jobTitle."""

    company_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    candidate_id = serializers.UUIDField()
    candidate_name = serializers.CharField(source="candidate.full_name")
    submission_id = serializers.UUIDField()
    vendor_name = serializers.CharField(source="submission.vendor_name")
    job_title = serializers.CharField(source="submission.job_title")

    class Meta:
        model = Placement
        fields = [
            "id",
            "company_id",
            "user_id",
            "candidate_id",
            "candidate_name",
            "submission_id",
            "client",
            "vendor_name",
            "job_title",
            "start_date",
            "end_date",
            "created_at",
        ]


class RecentJobSerializer(ApiSerializer):
    vendor_name = serializers.CharField()
    vendor_contact = serializers.CharField(allow_blank=True)
    client = serializers.CharField()
    job_title = serializers.CharField()
    job_location = serializers.CharField()
    submitted_at = serializers.DateTimeField()


class RecentJobListSerializer(ApiSerializer):
    jobs = RecentJobSerializer(many=True)


class DuplicateQuerySerializer(ApiSerializer):
    id = serializers.UUIDField(required=False, help_text="The submission that is being edited.")
    candidate_id = VisibleRowField(Candidate, source="candidate")
    client = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    submitted_at = BoundedDateTimeField(required=False)


class DuplicateCheckSerializer(ApiSerializer):
    duplicate_of = SubmissionSerializer(allow_null=True)
