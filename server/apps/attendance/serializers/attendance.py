from rest_framework import serializers

from apps.attendance.models import Attendance, AttendanceStatus
from apps.attendance.serializers.fields import CoordinateField, MonthField
from apps.core.serializers import ApiModelSerializer, ApiSerializer


class PositionSerializer(ApiSerializer):
    lat = CoordinateField(90)
    lng = CoordinateField(180)
    accuracy_m = serializers.FloatField(required=False, allow_null=True)
    mocked = serializers.BooleanField(required=False, allow_null=True)


class AttendanceQuerySerializer(ApiSerializer):
    month = MonthField(required=False)
    user_id = serializers.UUIDField(required=False, help_text="Admins only. Default: the caller.")


class AttendanceTimesSerializer(ApiModelSerializer[Attendance]):
    status = serializers.ChoiceField(AttendanceStatus.choices)
    worked_minutes = serializers.IntegerField(allow_null=True)

    class Meta:
        model = Attendance
        fields = [
            "time_zone",
            "check_in_at",
            "check_out_at",
            "check_out_distance_m",
            "is_check_out_outside_radius",
            "is_late",
            "is_corrected",
            "is_remote",
            "status",
            "worked_minutes",
        ]


class AttendanceSerializer(AttendanceTimesSerializer):
    company_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    office_id = serializers.UUIDField()

    class Meta(AttendanceTimesSerializer.Meta):
        fields = [
            "id",
            "company_id",
            "user_id",
            "office_id",
            "work_date",
            "workday_ends_at",
            "check_in_lat",
            "check_in_lng",
            "check_out_lat",
            "check_out_lng",
            *AttendanceTimesSerializer.Meta.fields,
        ]
