from rest_framework import serializers

from apps.accounts.models import User
from apps.accounts.validators import validate_record_owner
from apps.candidates.models import Candidate
from apps.core.fields import VisibleRowField
from apps.core.serializers import ApiModelSerializer, ApiSerializer

MAX_BATCH_SIZE = 500


class AssignmentSerializer(ApiModelSerializer[Candidate]):
    """A candidate with their current assignment. `id` is the candidate's."""

    owner_id = serializers.UUIDField(read_only=True)
    owner_name = serializers.CharField(read_only=True)
    assigned_by_name = serializers.CharField(read_only=True)

    class Meta:
        model = Candidate
        fields = [
            "id",
            "full_name",
            "skills",
            "experience_years",
            "visa",
            "status",
            "owner_id",
            "owner_name",
            "assigned_by_name",
            "assigned_at",
        ]
        read_only_fields = fields


class AssignmentBatchSerializer(ApiSerializer):
    candidate_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_BATCH_SIZE,
        error_messages={
            "min_length": "Choose at least one candidate.",
            "max_length": "Assign up to {max_length} candidates at a time.",
        },
    )
    user_id = VisibleRowField(User, source="owner", validators=[validate_record_owner])


class AssignmentResultSerializer(ApiSerializer):
    assigned_count = serializers.IntegerField(help_text="The candidates whose owner changed.")
