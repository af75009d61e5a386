from rest_framework import serializers

from apps.accounts.serializers.users import ColleagueSerializer
from apps.attendance.serializers.days import AttendanceTotalsSerializer
from apps.core.serializers import ApiSerializer
from apps.reports.serializers.periods import (
    ActivityCountsSerializer,
    PeriodQuerySerializer,
    PeriodSerializer,
)
from apps.reports.services.funnel import GROUP_FIELDS
from apps.reports.services.targets import Pace


class InsightsQuerySerializer(PeriodQuerySerializer):
    period = serializers.ChoiceField(["week", "month", "quarter"], default="week", source="unit")


class BreakdownQuerySerializer(InsightsQuerySerializer):
    group = serializers.ChoiceField(list(GROUP_FIELDS), default="vendor")


class TrendBucketSerializer(ApiSerializer):
    start_date = serializers.DateField()
    count = serializers.IntegerField()


class TrendSerializer(ApiSerializer):
    kind = serializers.ChoiceField(["submission", "interview"])
    interval = serializers.ChoiceField(["day", "week"])
    buckets = TrendBucketSerializer(many=True)


class FunnelSerializer(ApiSerializer):
    submitted_count = serializers.IntegerField()
    interviewed_count = serializers.IntegerField()
    placed_count = serializers.IntegerField()


class PaceSerializer(ApiSerializer):
    submission_count = serializers.IntegerField()
    target_to_date = serializers.IntegerField(help_text="The target through the end of today.")
    pace = serializers.ChoiceField(Pace.choices, allow_null=True)


class PeriodSummarySerializer(PeriodSerializer, ActivityCountsSerializer, PaceSerializer):
    period_target = serializers.IntegerField()
    trend = TrendSerializer()
    trend_target = serializers.FloatField(help_text="The target for one bucket of the trend.")
    funnel = FunnelSerializer()


class PersonPaceSerializer(PaceSerializer):
    user_id = serializers.UUIDField()
    full_name = serializers.CharField()


class TeamInsightsSerializer(PeriodSummarySerializer):
    people = PersonPaceSerializer(many=True)


class PersonInsightsSerializer(PeriodSummarySerializer):
    user = ColleagueSerializer()
    attendance = AttendanceTotalsSerializer()


class GroupFunnelSerializer(FunnelSerializer):
    name = serializers.CharField()


class BreakdownSerializer(ApiSerializer):
    groups = GroupFunnelSerializer(many=True)
