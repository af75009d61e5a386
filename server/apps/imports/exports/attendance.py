from typing import Any
from zoneinfo import ZoneInfo

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.models import User
from apps.accounts.permissions import IsAdmin
from apps.attendance.days import (
    AttendanceDay,
    DayStatus,
    calculate_totals,
    get_month_dates,
    list_attendance_days,
)
from apps.attendance.serializers.days import TeamMonthQuerySerializer
from apps.attendance.services.summaries import filter_team_members
from apps.companies.periods import get_company_date
from apps.core.fields import VisibleRowField
from apps.core.serializers import validate_input
from apps.imports.exports.workbook import XLSX_RESPONSES, Worksheet, build_workbook_response

SUMMARY_HEADINGS = [
    *("Name", "Email", "Office", "Days checked in", "Late days"),
    *("Incomplete days", "Leave days", "Absent days", "Hours"),
]
DAY_HEADINGS = [
    *("Name", "Email", "Date", "Status", "Leave"),
    *("Check-in (office time)", "Check-out (office time)", "Hours", "Late", "Corrected", "Remote"),
]


class AttendanceExportQuerySerializer(TeamMonthQuerySerializer):
    user_id = VisibleRowField(User, source="user", required=False)


def convert_to_hours(minutes: int | None) -> float | None:
    return None if minutes is None else round(minutes / 60, 2)


def build_summary_row(user: User, days: list[AttendanceDay]) -> list[Any]:
    totals = calculate_totals(days)
    return [
        user.full_name,
        user.email,
        user.office and user.office.name,
        totals.checked_in_count,
        totals.late_count,
        totals.incomplete_count,
        totals.leave_day_count,
        totals.absent_day_count,
        convert_to_hours(totals.worked_minutes),
    ]


def build_day_row(user: User, day: AttendanceDay) -> list[Any]:
    leave_text = ""
    if day.leave:
        leave_text = day.leave.get_type_display() + (", half day" if day.leave.half_day else "")
    cells: list[Any] = [user.full_name, user.email, day.date, day.status.label, leave_text]
    if attendance := day.attendance:
        zone_info = ZoneInfo(attendance.time_zone)
        cells += [
            attendance.check_in_at.astimezone(zone_info),
            attendance.check_out_at and attendance.check_out_at.astimezone(zone_info),
            convert_to_hours(attendance.worked_minutes),
            attendance.is_late,
            attendance.is_corrected,
            attendance.is_remote,
        ]
    return cells


class AttendanceExportView(AuthenticatedView):
    permission_classes = [IsAdmin]

    @extend_schema(parameters=[AttendanceExportQuerySerializer], responses=XLSX_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        """One month (default: the current one) as an XLSX file: totals a person, and each day."""
        query = validate_input(AttendanceExportQuerySerializer, request.query_params, request)
        month_dates = get_month_dates(query.get("month") or get_company_date(self.user.company))
        members = filter_team_members(*month_dates).filter(full_name__icontains=query["search"])
        users = [query["user"]] if "user" in query else list(members.order_by("full_name", "id"))
        days_by_user_id = list_attendance_days(users, *month_dates)
        summary_rows = [build_summary_row(user, days_by_user_id[user.id]) for user in users]
        day_rows = (
            build_day_row(user, day)
            for user in users
            for day in days_by_user_id[user.id]
            if day.status != DayStatus.UNTRACKED
        )
        worksheets = [
            Worksheet("Summary", SUMMARY_HEADINGS, summary_rows),
            Worksheet("Days", DAY_HEADINGS, day_rows),
        ]
        return build_workbook_response("attendance", worksheets)
