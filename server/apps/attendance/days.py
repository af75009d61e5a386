"""The status of each user on each date. Calendars, team views, reports and exports all use it."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db import models
from django.db.models import prefetch_related_objects
from django.utils import timezone

from apps.accounts.models import PastSchedule, User
from apps.accounts.schedules import find_schedule
from apps.accounts.workdays import ONE_DAY, Workday, find_workday, get_schedule_office
from apps.attendance.models import Attendance
from apps.companies.periods import add_months
from apps.core.lookups import EqualsAny
from apps.leave.dates import is_working_weekday, list_dates
from apps.leave.models import Holiday, LeaveRequest

POSITION_FIELD_NAMES = ("check_in_lat", "check_in_lng", "check_out_lat", "check_out_lng")


class DayStatus(models.TextChoices):
    PRESENT = "present", "On time"
    LATE = "late", "Late"
    INCOMPLETE = "incomplete", "Incomplete"
    LEAVE = "leave", "Leave"
    HOLIDAY = "holiday", "Holiday"
    DAY_OFF = "day_off", "Day off"
    ABSENT = "absent", "Absent"
    # The current work day, after and before the late threshold.
    NOT_CHECKED_IN = "not_checked_in", "Not checked in"
    NOT_DUE = "not_due", "Not due yet"
    # A future date, or one on which the user could not check in.
    UNTRACKED = "untracked", "No record"


@dataclass(slots=True)
class AttendanceDay:
    date: date
    attendance: Attendance | None
    # The approved leave that covers the date. None on a holiday or a non-working weekday.
    leave: LeaveRequest | None
    holiday_name: str | None
    status: DayStatus = DayStatus.UNTRACKED


@dataclass
class AttendanceTotals:
    checked_in_count: int = 0
    on_time_count: int = 0
    # Includes the late days that became incomplete.
    late_count: int = 0
    incomplete_count: int = 0
    leave_day_count: float = 0
    absent_day_count: float = 0
    worked_minutes: int = 0


def get_month_dates(day: date) -> tuple[date, date]:
    """Return the first and last date of the month of `day`."""
    first_date = day.replace(day=1)
    return first_date, add_months(first_date, 1) - timedelta(days=1)


def find_current_workdays(users: Sequence[User], now: datetime) -> dict[UUID | None, Workday]:
    """Return the work day that contains `now`, by the office id of each of `users`."""
    prefetch_related_objects(users, "office")
    users_by_office_id = {user.office_id: user for user in users}
    return {
        office_id: find_workday(get_schedule_office(user), now)
        for office_id, user in users_by_office_id.items()
    }


class DayResolver:
    """Loads the rows of `users` in an inclusive date range, with a constant number of queries."""

    def __init__(self, users: Sequence[User], start_date: date, end_date: date) -> None:
        date_range = (start_date, end_date)
        # One array parameter compiles much faster than an IN list of 500.
        is_of_users = EqualsAny(models.F("user_id"), models.Value([user.id for user in users]))
        self.now = timezone.now()
        self.current_workdays = find_current_workdays(users, self.now)

        rows = Attendance.objects.filter(is_of_users, work_date__range=date_range)
        rows = rows.defer("company", "office", "created_at", *POSITION_FIELD_NAMES)
        self.rows = {(row.user_id, row.work_date): row for row in rows}

        leave_requests = LeaveRequest.objects.filter_approved().filter(is_of_users)
        self.leave_requests = {
            (leave.user_id, day): leave
            for leave in leave_requests.filter_overlapping(start_date, end_date)
            for day in list_dates(leave.start_date, leave.end_date)
        }
        self.holiday_names = {
            (holiday.office_id, holiday.date): holiday.name
            for holiday in Holiday.objects.filter(date__range=date_range)
        }
        self.past_schedules: dict[UUID, list[PastSchedule]] = defaultdict(list)
        schedules = PastSchedule.objects.filter(is_of_users, replaced_on__gte=start_date)
        for schedule in schedules.select_related("office"):
            self.past_schedules[schedule.user_id].append(schedule)

    def resolve_day(self, user: User, work_date: date) -> AttendanceDay:
        office, working_days, _ = find_schedule(user, self.past_schedules[user.id], work_date)
        holiday_name = self.holiday_names.get((office.id, work_date)) if office else None
        is_working_day = not holiday_name and is_working_weekday(working_days, work_date)
        leave = self.leave_requests.get((user.id, work_date)) if is_working_day else None
        day = AttendanceDay(work_date, self.rows.get((user.id, work_date)), leave, holiday_name)
        if day.attendance:
            day.status = DayStatus(day.attendance.status)
        elif not is_working_day:
            day.status = DayStatus.HOLIDAY if holiday_name else DayStatus.DAY_OFF
        elif leave and not leave.half_day:
            day.status = DayStatus.LEAVE
        else:
            day.status = self.get_status_without_check_in(user, work_date)
        return day

    def get_status_without_check_in(self, user: User, work_date: date) -> DayStatus:
        workday = self.current_workdays[user.office_id]
        if work_date < workday.work_date and self.was_check_in_required(user, work_date):
            return DayStatus.ABSENT
        if work_date == workday.work_date and user.can_sign_in:
            return DayStatus.NOT_CHECKED_IN if workday.is_late(self.now) else DayStatus.NOT_DUE
        return DayStatus.UNTRACKED

    def was_check_in_required(self, user: User, work_date: date) -> bool:
        """Return whether `user` could check in from the start of `work_date` to its end."""
        past_schedules = self.past_schedules[user.id]
        return (
            find_schedule(user, past_schedules, work_date - ONE_DAY).can_check_in
            and find_schedule(user, past_schedules, work_date).can_check_in
            and work_date > find_workday(get_schedule_office(user), user.created_at).work_date
        )


def list_attendance_days(
    users: Sequence[User], start_date: date, end_date: date
) -> dict[UUID, list[AttendanceDay]]:
    """Return every day of the inclusive range, by user id."""
    resolver = DayResolver(users, start_date, end_date)
    dates = list_dates(start_date, end_date)
    return {user.id: [resolver.resolve_day(user, day) for day in dates] for user in users}


def get_current_days(users: Sequence[User]) -> dict[UUID, AttendanceDay]:
    """Return each user's own current work day, by user id."""
    if not users:
        return {}
    workdays = find_current_workdays(users, timezone.now())
    dates = [workday.work_date for workday in workdays.values()]
    resolver = DayResolver(users, min(dates), max(dates))
    return {
        user.id: resolver.resolve_day(user, workdays[user.office_id].work_date) for user in users
    }


def calculate_totals(days: Iterable[AttendanceDay]) -> AttendanceTotals:
    totals = AttendanceTotals()
    for day in days:
        leave_fraction = 0.5 if day.leave and day.leave.half_day else 0
        totals.leave_day_count += 1 if day.status == DayStatus.LEAVE else leave_fraction
        if day.status == DayStatus.ABSENT:
            totals.absent_day_count += 1 - leave_fraction
        if day.attendance:
            totals.checked_in_count += 1
            totals.on_time_count += day.status == DayStatus.PRESENT
            totals.late_count += day.attendance.is_late
            totals.incomplete_count += day.status == DayStatus.INCOMPLETE
            totals.worked_minutes += day.attendance.worked_minutes or 0
    return totals
