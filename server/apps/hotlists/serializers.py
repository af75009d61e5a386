from uuid import UUID

from rest_framework import serializers

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.candidates.serializers import CandidateSerializer
from apps.core.errors import RowNotFoundError
from apps.core.serializers import ApiSerializer, SyncedModelSerializer
from apps.hotlists.models import MAX_CANDIDATE_COUNT, Hotlist


def are_candidates_visible(user: User, candidate_ids: set[UUID]) -> bool:
    visible_candidates = Candidate.objects.filter_visible_rows(user)
    return visible_candidates.filter(id__in=candidate_ids).count() == len(candidate_ids)


class HotlistSerializer(SyncedModelSerializer[Hotlist]):
    company_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    candidate_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_CANDIDATE_COUNT,
        error_messages={"max_length": "A saved hotlist holds up to {max_length} consultants."},
    )

    class Meta:
        model = Hotlist
        fields = [
            "id",
            "company_id",
            "user_id",
            "name",
            "candidate_ids",
            "created_at",
            "updated_at",
            "write_id",
        ]

    def validate_candidate_ids(self, candidate_ids: list[UUID]) -> list[UUID]:
        """Require each added id to be visible. A stored id may remain after a reassignment."""
        stored_ids = self.instance.candidate_ids if self.instance else []
        added_ids = set(candidate_ids).difference(stored_ids)
        if not are_candidates_visible(self.context["request"].user, added_ids):
            raise RowNotFoundError("A candidate on this hotlist is no longer available to you.")
        if self.instance and not are_candidates_visible(self.instance.user, added_ids):
            message = f"Add only candidates who are assigned to {self.instance.user.full_name}."
            raise serializers.ValidationError(message)
        return list(dict.fromkeys(candidate_ids))


class HotlistCandidatesSerializer(ApiSerializer):
    results = CandidateSerializer(many=True)
    next = serializers.URLField(allow_null=True)
