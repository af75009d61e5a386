from rest_framework import serializers

from apps.accounts.models import Role
from apps.attendance.days import DayStatus
from apps.attendance.serializers.attendance import AttendanceTimesSerializer
from apps.attendance.serializers.fields import MonthField
from apps.core.fields import BoundedDateField
from apps.core.models import MAX_TEXT_LENGTH
from apps.core.serializers import ApiSerializer
from apps.leave.models import LeaveType


class DayLeaveSerializer(ApiSerializer):
    type = serializers.ChoiceField(LeaveType.choices)
    half_day = serializers.BooleanField()


class AttendanceDaySerializer(ApiSerializer):
    date = serializers.DateField()
    status = serializers.ChoiceField(DayStatus.choices)
    attendance = AttendanceTimesSerializer(allow_null=True)
    leave = DayLeaveSerializer(allow_null=True)
    holiday_name = serializers.CharField(allow_null=True)


class AttendanceTodaySerializer(ApiSerializer):
    day = AttendanceDaySerializer()
    due_at = serializers.DateTimeField(help_text="A later check-in is late.")
    ends_at = serializers.DateTimeField(help_text="The start of the next work day.")


class AttendanceTotalsSerializer(ApiSerializer):
    checked_in_count = serializers.IntegerField()
    on_time_count = serializers.IntegerField()
    late_count = serializers.IntegerField()
    incomplete_count = serializers.IntegerField()
    leave_day_count = serializers.FloatField()
    absent_day_count = serializers.FloatField()
    worked_minutes = serializers.IntegerField()


class TeamMemberSerializer(ApiSerializer):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    office_name = serializers.CharField(allow_null=True)


class AttendanceCalendarSerializer(ApiSerializer):
    user = TeamMemberSerializer()
    time_zone = serializers.CharField()
    current_date = serializers.DateField()
    days = AttendanceDaySerializer(many=True)
    totals = AttendanceTotalsSerializer()
    pending_correction_dates = serializers.ListField(child=serializers.DateField())


class TeamDayQuerySerializer(ApiSerializer):
    date = BoundedDateField(required=False, help_text="Default: each user's current work day.")


class TeamMemberDaySerializer(TeamMemberSerializer):
    day = AttendanceDaySerializer()


class TeamDaySerializer(ApiSerializer):
    members = TeamMemberDaySerializer(many=True)


class TeamMonthQuerySerializer(ApiSerializer):
    month = MonthField(required=False)
    search = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, default="")


class TeamMemberTotalsSerializer(TeamMemberSerializer):
    totals = AttendanceTotalsSerializer()
