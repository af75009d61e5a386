from rest_framework import serializers

from apps.core.fields import BoundedDateField
from apps.core.serializers import ApiSerializer


class PeriodQuerySerializer(ApiSerializer):
    period = serializers.ChoiceField(["week", "month"], default="week", source="unit")
    date = BoundedDateField(default=None, source="day", help_text="Any day in the period.")


class PeriodSerializer(ApiSerializer):
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField(help_text="Exclusive.")
    start_date = serializers.DateField(help_text="The first day, in company time.")
    end_date = serializers.DateField(help_text="The last day, in company time.")


class ActivityCountsSerializer(ApiSerializer):
    submission_count = serializers.IntegerField()
    interview_count = serializers.IntegerField()
    placement_count = serializers.IntegerField()
