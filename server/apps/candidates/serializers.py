from rest_framework import serializers

from apps.accounts.models import Role, User
from apps.accounts.serializers.base import get_caller_role
from apps.accounts.validators import validate_record_owner, validate_support_user
from apps.candidates.fields import SkillListField
from apps.candidates.models import Candidate
from apps.candidates.services.resumes import get_resume_format, validate_resume
from apps.core.fields import UploadField, VisibleRowField
from apps.core.serializers import ApiSerializer, SyncedModelSerializer

FIELDS_HIDDEN_FROM_SUPPORT = ("rate", "rateTerms", "notes", "resume")


class ResumeSerializer(ApiSerializer):
    name = serializers.CharField(source="resume_name")
    size_bytes = serializers.IntegerField(source="resume_size_bytes")
    mime_type = serializers.SerializerMethodField()

    def get_attribute(self, instance: Candidate) -> Candidate | None:
        return instance if instance.resume_name else None

    def get_mime_type(self, candidate: Candidate) -> str:
        return get_resume_format(candidate.resume_name).mime_type


class ResumeUploadSerializer(ApiSerializer):
    file = UploadField(validators=[validate_resume])


class FieldChangeSerializer(ApiSerializer):
    field = serializers.CharField()
    old_value = serializers.JSONField(allow_null=True)
    new_value = serializers.JSONField(allow_null=True)


class TimelineEntrySerializer(ApiSerializer):
    id = serializers.UUIDField()
    changed_at = serializers.DateTimeField()
    user_name = serializers.CharField(allow_null=True)
    is_creation = serializers.BooleanField()
    changes = FieldChangeSerializer(many=True)


class CandidateSerializer(SyncedModelSerializer[Candidate]):
    company_id = serializers.UUIDField(read_only=True)
    owner_id = VisibleRowField(
        User, source="owner", required=False, validators=[validate_record_owner]
    )
    support_user_id = VisibleRowField(
        User,
        source="support_user",
        required=False,
        allow_null=True,
        validators=[validate_support_user],
    )
    skills = SkillListField()
    resume = ResumeSerializer(read_only=True, allow_null=True)

    role_dependent_fields = FIELDS_HIDDEN_FROM_SUPPORT

    class Meta:
        model = Candidate
        fields = [
            "id",
            "company_id",
            "owner_id",
            "support_user_id",
            "full_name",
            "job_title",
            "email",
            "phone",
            "skills",
            "experience_years",
            "visa",
            "visa_expires_on",
            "location",
            "relocate",
            "relocation_note",
            "rate",
            "rate_terms",
            "available_from",
            "bench_since",
            "status",
            "notes",
            "resume",
            "created_at",
            "updated_at",
            "write_id",
        ]

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        role = get_caller_role(self)
        if role not in (None, Role.ADMIN):
            fields["ownerId"].read_only = True
        if role == Role.SUPPORT:
            for name in FIELDS_HIDDEN_FROM_SUPPORT:
                del fields[name]
        return fields


class SkillListSerializer(ApiSerializer):
    skills = serializers.ListField(child=serializers.CharField())
