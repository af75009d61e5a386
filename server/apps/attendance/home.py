from typing import Any

from django.db.models import Count, Min, Q
from django.utils import timezone
from rest_framework import serializers

from apps.accounts.models import User
from apps.attendance.days import DayStatus, find_current_workdays, get_current_days
from apps.attendance.models import Attendance, Correction
from apps.attendance.serializers.days import AttendanceTodaySerializer, TeamMemberSerializer
from apps.attendance.services.summaries import build_team_member, get_attendance_today
from apps.core.serializers import ApiSerializer
from apps.leave.models import LeaveRequest, RequestStatus


class NotCheckedInUserSerializer(TeamMemberSerializer):
    is_due = serializers.BooleanField()
    due_at = serializers.DateTimeField()


class AttendanceHomeSerializer(ApiSerializer):
    attendance_today = AttendanceTodaySerializer()
    checked_in_count = serializers.IntegerField(required=False)
    late_count = serializers.IntegerField(required=False)
    on_leave_count = serializers.IntegerField(required=False)
    not_checked_in = NotCheckedInUserSerializer(many=True, required=False)
    pending_leave_count = serializers.IntegerField(required=False)
    oldest_pending_leave_at = serializers.DateTimeField(required=False, allow_null=True)
    pending_correction_count = serializers.IntegerField(required=False)


def get_team_fields() -> dict[str, Any]:
    active_users = User.objects.filter_can_sign_in()
    workdays = find_current_workdays(list(active_users.distinct("office_id")), timezone.now())
    is_current_row = Q()
    for office_id, workday in workdays.items():
        is_current_row |= Q(user__office_id=office_id, work_date=workday.work_date)
    current_rows = Attendance.objects.filter(is_current_row, user__active=True)

    # Checked-in users are only counted, so their rows are not loaded.
    other_users = active_users.exclude(id__in=current_rows.values("user_id")).order_by("full_name")
    days = get_current_days(list(other_users))
    not_checked_in = [
        {
            **build_team_member(user),
            "is_due": status == DayStatus.NOT_CHECKED_IN,
            "due_at": workdays[user.office_id].due_at,
        }
        for status in (DayStatus.NOT_CHECKED_IN, DayStatus.NOT_DUE)
        for user in other_users
        if days[user.id].status == status
    ]
    return {
        **current_rows.aggregate(
            checked_in_count=Count("id"), late_count=Count("id", filter=Q(is_late=True))
        ),
        "on_leave_count": sum(day.status == DayStatus.LEAVE for day in days.values()),
        "not_checked_in": not_checked_in,
    }


def get_approval_fields() -> dict[str, Any]:
    return {
        **LeaveRequest.objects.filter(status=RequestStatus.PENDING).aggregate(
            pending_leave_count=Count("id"), oldest_pending_leave_at=Min("created_at")
        ),
        "pending_correction_count": Correction.objects.filter(status=RequestStatus.PENDING).count(),
    }


def get_attendance_home(user: User) -> dict[str, Any]:
    home = {"attendance_today": get_attendance_today(user)}
    return {**home, **get_team_fields(), **get_approval_fields()} if user.is_admin else home
