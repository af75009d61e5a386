from rest_framework import serializers

from apps.accounts.home import AccountsHomeSerializer
from apps.attendance.home import AttendanceHomeSerializer
from apps.core.serializers import ApiSerializer
from apps.interviews.home import InterviewsHomeSerializer
from apps.notifications.home import NotificationsHomeSerializer
from apps.reports.serializers.insights import TrendSerializer
from apps.reports.serializers.periods import ActivityCountsSerializer
from apps.reports.serializers.rankings import RankingRowSerializer
from apps.reports.services.attention import MAX_ATTENTION_COUNT
from apps.requirements.home import RequirementsHomeSerializer


class ActivityHomeSerializer(ApiSerializer):
    company_date = serializers.DateField(help_text="Today, in company time.")
    team_today = ActivityCountsSerializer(required=False, help_text="For admins.")
    weekly_submission_count = serializers.IntegerField(required=False)
    weekly_submission_target = serializers.IntegerField(required=False)
    weekly_ranking = RankingRowSerializer(required=False)
    weekly_trend = TrendSerializer(required=False)


def create_attention_field() -> serializers.IntegerField:
    return serializers.IntegerField(required=False, max_value=MAX_ATTENTION_COUNT)


class AttentionHomeSerializer(ApiSerializer):
    missing_outcome_count = create_attention_field()
    quiet_submission_count = create_attention_field()
    unsubmitted_requirement_count = create_attention_field()
    idle_candidate_count = create_attention_field()
    expiring_visa_count = create_attention_field()
    ending_placement_count = create_attention_field()


class HomeSerializer(
    AccountsHomeSerializer,
    NotificationsHomeSerializer,
    RequirementsHomeSerializer,
    InterviewsHomeSerializer,
    AttendanceHomeSerializer,
    ActivityHomeSerializer,
    AttentionHomeSerializer,
):
    pass
