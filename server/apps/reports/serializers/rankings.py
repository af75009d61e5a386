from rest_framework import serializers

from apps.accounts.models import Role
from apps.core.serializers import ApiSerializer
from apps.reports.serializers.periods import (
    ActivityCountsSerializer,
    PeriodQuerySerializer,
    PeriodSerializer,
)
from apps.reports.services.score_records import ACTIVITIES_BY_KIND


class RankingsQuerySerializer(PeriodQuerySerializer):
    role = serializers.ChoiceField(Role.choices, required=False)


class RankingRowSerializer(ActivityCountsSerializer):
    rank = serializers.IntegerField()
    user_id = serializers.UUIDField()
    full_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    points = serializers.IntegerField()
    points_behind = serializers.IntegerField(allow_null=True, help_text="The gap to the row above.")
    rank_change = serializers.IntegerField(
        allow_null=True, help_text="Ranks gained since the previous period."
    )


class RankingsSerializer(PeriodSerializer):
    rows = RankingRowSerializer(many=True)


class ScoreRecordsQuerySerializer(PeriodQuerySerializer):
    kind = serializers.ChoiceField(list(ACTIVITIES_BY_KIND), default="submission")


class ScoreRecordSerializer(ApiSerializer):
    id = serializers.UUIDField()
    target_id = serializers.UUIDField(help_text="The submission or interview that it opens.")
    candidate_name = serializers.CharField()
    client = serializers.CharField()
    counted_at = serializers.DateTimeField()
    created_at = serializers.DateTimeField()
    is_backdated = serializers.BooleanField()
    is_duplicate = serializers.BooleanField()
