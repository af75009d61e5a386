from typing import Any

from rest_framework import serializers

from apps.attendance.serializers.fields import CoordinateField
from apps.companies.models import Office
from apps.companies.serializers import OfficeSerializer
from apps.core.serializers import ApiModelSerializer
from apps.leave.models import Holiday

MAX_HOLIDAY_COUNT = 500


class HolidaySerializer(ApiModelSerializer[Holiday]):
    class Meta:
        model = Holiday
        fields = ["date", "name"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # In a PATCH, DRF treats the fields of nested serializers as optional too.
        if set(attrs) != {"date", "name"}:
            raise serializers.ValidationError("Give each holiday a date and a name.")
        return attrs


class AdminOfficeSerializer(OfficeSerializer):
    id = serializers.UUIDField(required=False)
    lat = CoordinateField(90)
    lng = CoordinateField(180)
    working_days = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6),
        min_length=1,
        max_length=7,
        required=False,
    )
    holidays: serializers.Field = serializers.ListSerializer(
        child=HolidaySerializer(), max_length=MAX_HOLIDAY_COUNT, required=False
    )
    user_count = serializers.IntegerField(read_only=True, default=0, help_text="Active users.")

    class Meta(OfficeSerializer.Meta):
        fields = [*OfficeSerializer.Meta.fields, "holidays", "user_count"]

    def validate_working_days(self, working_days: list[int]) -> list[int]:
        return sorted(set(working_days))

    def validate_holidays(self, holidays: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({holiday["date"] for holiday in holidays}) < len(holidays):
            raise serializers.ValidationError("Two holidays have the same date.")
        return holidays

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        office = self.instance if isinstance(self.instance, Office) else Office()
        late_threshold_time = attrs.get("late_threshold_time", office.late_threshold_time)
        if late_threshold_time == attrs.get("workday_end_time", office.workday_end_time):
            message = "The day can't end at the time that people are due."
            raise serializers.ValidationError({"workdayEndTime": message})
        return attrs
