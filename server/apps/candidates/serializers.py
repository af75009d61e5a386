from rest_framework import serializers

from apps.accounts.models import Role, User
from apps.accounts.serializers.base import get_caller_role
from apps.accounts.validators import validate_record_owner, validate_support_user
from apps.candidates.models import MAX_SKILL_COUNT, Candidate
from apps.core.fields import VisibleRowField
from apps.core.models import MAX_TEXT_LENGTH
from apps.core.serializers import ApiSerializer, SyncedModelSerializer

FIELDS_HIDDEN_FROM_SUPPORT = ("rate", "rateTerms", "notes")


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
    skills = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TEXT_LENGTH),
        min_length=1,
        max_length=MAX_SKILL_COUNT,
    )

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

    def validate_skills(self, skills: list[str]) -> list[str]:
        """Collapse whitespace, and keep the first of tags that differ only in case."""
        skills_by_key: dict[str, str] = {}
        for skill in skills:
            tag = " ".join(skill.split())
            skills_by_key.setdefault(tag.casefold(), tag)
        return list(skills_by_key.values())


class CandidateCountSerializer(ApiSerializer):
    count = serializers.IntegerField()


class SkillListSerializer(ApiSerializer):
    skills = serializers.ListField(child=serializers.CharField())
