from collections.abc import Sequence
from datetime import date
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.workdays import find_workday, get_schedule_office, get_workday
from apps.attendance.days import (
    calculate_totals,
    get_current_days,
    get_month_dates,
    list_attendance_days,
)
from apps.attendance.models import Attendance, Correction
from apps.leave.models import RequestStatus


def build_team_member(user: User) -> dict[str, Any]:
    return {
        "id": user.id,
        "full_name": user.full_name,
        "role": user.role,
        "office_name": user.office and user.office.name,
    }


def filter_team_members(start_date: date, end_date: date) -> QuerySet[User]:
    """Return the users who can sign in, and deactivated ones who checked in during the range."""
    rows = Attendance.objects.filter(work_date__range=(start_date, end_date), user__active=False)
    return User.objects.filter_can_sign_in() | User.objects.filter(id__in=rows.values("user_id"))


def get_attendance_today(user: User) -> dict[str, Any]:
    day = get_current_days([user])[user.id]
    workday = get_workday(get_schedule_office(user), day.date)
    return {"day": day, "due_at": workday.due_at, "ends_at": workday.ends_at}


def get_calendar(user: User, month: date | None) -> dict[str, Any]:
    """Return the days of `user` in `month` (default: the month of their current work day)."""
    office = get_schedule_office(user)
    current_date = find_workday(office, timezone.now()).work_date
    month_dates = get_month_dates(month or current_date)
    days = list_attendance_days([user], *month_dates)[user.id]
    pending_corrections = Correction.objects.filter(
        user=user, status=RequestStatus.PENDING, work_date__range=month_dates
    )
    return {
        "user": build_team_member(user),
        "time_zone": office.time_zone,
        "current_date": current_date,
        "days": days,
        "totals": calculate_totals(days),
        "pending_correction_dates": list(pending_corrections.values_list("work_date", flat=True)),
    }


def list_team_days(work_date: date | None) -> list[dict[str, Any]]:
    """Return every member with their day on `work_date` (default: their current work day)."""
    if work_date:
        users = list(filter_team_members(work_date, work_date).order_by("full_name", "id"))
        day_lists = list_attendance_days(users, work_date, work_date)
        days = {user_id: day_list[0] for user_id, day_list in day_lists.items()}
    else:
        users = list(User.objects.filter_can_sign_in().order_by("full_name", "id"))
        days = get_current_days(users)
    return [{**build_team_member(user), "day": days[user.id]} for user in users]


def list_team_totals(users: Sequence[User], month: date) -> list[dict[str, Any]]:
    days = list_attendance_days(users, *get_month_dates(month))
    return [
        {**build_team_member(user), "totals": calculate_totals(days[user.id])} for user in users
    ]
