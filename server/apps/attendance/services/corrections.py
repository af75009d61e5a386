from datetime import date, datetime, time
from typing import Any

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from apps.accounts.models import User
from apps.accounts.workdays import find_workday, get_workday, resolve_wall_time
from apps.attendance.errors import (
    CorrectionNotPendingError,
    CorrectionOutdatedError,
    CorrectionPendingError,
    NoOfficeError,
)
from apps.attendance.models import Attendance, Correction, CorrectionKind
from apps.attendance.services.check_in import build_attendance, require_office
from apps.companies.models import Office
from apps.leave.models import RequestStatus
from apps.leave.reviews import ReviewWorkflow, lock_user_attendance
from apps.notifications.models import NotificationKind

CORRECTION_WORKFLOW = ReviewWorkflow(
    request_name="correction request",
    notification_kind=NotificationKind.ATTENDANCE,
    target_type="correction",
    topics=["attendance"],
    not_pending_error=CorrectionNotPendingError,
    can_admin_cancel_approved=False,
)


def resolve_past_time(
    office: Office, work_date: date, wall_time: time | None, field_name: str
) -> datetime | None:
    """Return the instant of `wall_time` in the work day. Errors are reported on `field_name`."""
    if wall_time is None:
        return None
    instant = resolve_wall_time(office, work_date, wall_time)
    if instant is None:
        raise ValidationError({field_name: "The clocks skipped that time on this day."})
    if instant > timezone.now():
        raise ValidationError({field_name: "That time is still in the future."})
    return instant


def copy_recorded_times(correction: Correction) -> Attendance | None:
    """Copy the times of the work date's row to `correction`, and return that row."""
    row = correction.user.attendance_rows.filter(work_date=correction.work_date).first()
    if row:
        correction.recorded_check_in_at = row.check_in_at
        correction.recorded_check_out_at = row.check_out_at
    return row


def has_ordered_times(correction: Correction) -> bool:
    check_in_at = correction.check_in_at or correction.recorded_check_in_at
    check_out_at = correction.check_out_at or correction.recorded_check_out_at
    return check_in_at is None or check_out_at is None or check_in_at < check_out_at


def request_correction(user: User, fields: dict[str, Any]) -> Correction:
    office = require_office(user)
    work_date = fields["work_date"]
    if work_date > find_workday(office, timezone.now()).work_date:
        raise ValidationError({"workDate": "Choose today or an earlier day."})
    lock_user_attendance(user)
    if user.corrections.filter(work_date=work_date, status=RequestStatus.PENDING).exists():
        raise CorrectionPendingError

    correction = Correction(
        id=fields["id"],
        company_id=user.company_id,
        user=user,
        kind=fields["kind"],
        reason=fields["reason"],
        work_date=work_date,
        time_zone=office.time_zone,
        check_in_at=resolve_past_time(office, work_date, fields["check_in_time"], "checkInTime"),
        check_out_at=resolve_past_time(office, work_date, fields["check_out_time"], "checkOutTime"),
    )
    row = copy_recorded_times(correction)
    if row is None and correction.check_in_at is None:
        raise ValidationError({"kind": "You have no check-in that day. Choose Missed check-in."})
    if not has_ordered_times(correction):
        field_name = "checkOutTime" if correction.check_out_at else "checkInTime"
        raise ValidationError({field_name: "The check-out must come after the check-in."})
    correction.save(force_insert=True)
    CORRECTION_WORKFLOW.announce_request(correction)
    return correction


def apply_correction(correction: Correction) -> None:
    """Write the approved times to the attendance row. The caller holds the user's lock."""
    user = correction.user
    if user.office is None:
        raise NoOfficeError(f"Give {user.full_name} an office before you approve this.")
    workday = get_workday(user.office, correction.work_date)
    row = copy_recorded_times(correction) or build_attendance(user, user.office, workday)
    if not has_ordered_times(correction):
        raise CorrectionOutdatedError

    if correction.check_in_at:
        row.check_in_at = correction.check_in_at
        row.check_in_lat = row.check_in_lng = None
        row.is_late = workday.is_late(correction.check_in_at)
    if correction.check_out_at:
        row.check_out_at = correction.check_out_at
        row.check_out_lat = row.check_out_lng = row.check_out_distance_m = None
        row.is_check_out_outside_radius = False
    if correction.kind == CorrectionKind.REMOTE_DAY:
        row.is_remote = True
    row.is_corrected = True
    row.save()
    correction.save(update_fields=["recorded_check_in_at", "recorded_check_out_at"])
