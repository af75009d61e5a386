from datetime import date
from typing import Any

from apps.accounts.models import User
from apps.accounts.schedules import find_schedule
from apps.leave.dates import format_date_range, is_working_weekday, list_dates
from apps.leave.errors import LeaveNotPendingError, LeaveOverlapError
from apps.leave.models import ACTIVE_STATUSES, LeaveRequest, LeaveType
from apps.leave.reviews import ReviewWorkflow, lock_user_attendance
from apps.notifications.models import NotificationKind

LEAVE_WORKFLOW = ReviewWorkflow(
    request_name="leave request",
    notification_kind=NotificationKind.LEAVE,
    target_type="leave",
    topics=["leave", "attendance"],
    not_pending_error=LeaveNotPendingError,
    can_admin_cancel_approved=True,
)


def request_leave(user: User, fields: dict[str, Any]) -> LeaveRequest:
    # Without the lock, concurrent inserts can deadlock on the exclusion constraint.
    lock_user_attendance(user)
    active_requests = LeaveRequest.objects.filter(user=user, status__in=ACTIVE_STATUSES)
    overlaps = active_requests.filter_overlapping(fields["start_date"], fields["end_date"])
    if overlap := overlaps.order_by("start_date").first():
        dates_text = format_date_range(overlap.start_date, overlap.end_date)
        raise LeaveOverlapError(f"These dates overlap your {overlap.status} leave on {dates_text}.")

    leave = LeaveRequest.objects.create(company_id=user.company_id, user=user, **fields)
    LEAVE_WORKFLOW.announce_request(leave)
    return leave


def is_working_day(user: User, day: date) -> bool:
    office, working_days, _ = find_schedule(user, user.past_schedules.all(), day)
    is_holiday = office and any(holiday.date == day for holiday in office.holidays.all())
    return not is_holiday and is_working_weekday(working_days, day)


def count_leave_days(leave: LeaveRequest, year: int | None = None) -> float:
    """Return the working days of `leave`, within `year` when it is given."""
    day_count = sum(
        is_working_day(leave.user, day)
        for day in list_dates(leave.start_date, leave.end_date)
        if year in (None, day.year)
    )
    return day_count / 2 if leave.half_day else day_count


def count_days_by_type(user: User, year: int) -> dict[str, float]:
    """Return the approved leave days of `user` in `year`, for every leave type."""
    day_counts = dict.fromkeys(LeaveType.values, 0.0)
    approved_requests = user.leave_requests.filter_approved().prefetch_schedules()
    for leave in approved_requests.filter_overlapping(date(year, 1, 1), date(year, 12, 31)):
        day_counts[leave.type] += count_leave_days(leave, year)
    return day_counts
