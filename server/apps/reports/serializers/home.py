from rest_framework import serializers

from apps.core.serializers import ApiSerializer
from apps.reports.serializers.insights import TrendSerializer
from apps.reports.serializers.periods import ActivityCountsSerializer
from apps.reports.serializers.rankings import RankingRowSerializer


class HomeSerializer(ApiSerializer):
    company_date = serializers.DateField(help_text="Today, in company time.")
    team_today = ActivityCountsSerializer(required=False, help_text="For admins.")
    weekly_submission_count = serializers.IntegerField(required=False)
    weekly_submission_target = serializers.IntegerField(required=False)
    weekly_ranking = RankingRowSerializer(required=False)
    weekly_trend = TrendSerializer(required=False)
