from django.utils import timezone

from apps.accounts.events import publish_user_change
from apps.accounts.models import User
from apps.accounts.workdays import Workday, find_workday
from apps.attendance.errors import AlreadyCheckedInError, NoOfficeError, NotCheckedInError
from apps.attendance.geofence import (
    Position,
    calculate_distance_m,
    validate_distance,
    validate_position,
)
from apps.attendance.models import Attendance
from apps.companies.models import Office
from apps.core.writes import save_changes
from apps.leave.reviews import lock_user_attendance


def require_office(user: User) -> Office:
    if user.office is None:
        raise NoOfficeError
    return user.office


def build_attendance(user: User, office: Office, workday: Workday) -> Attendance:
    """Return an unsaved row without its check-in."""
    return Attendance(
        company_id=user.company_id,
        user=user,
        office=office,
        time_zone=office.time_zone,
        work_date=workday.work_date,
        workday_ends_at=workday.ends_at,
    )


def record_check_in(user: User, position: Position) -> Attendance:
    office = require_office(user)
    lock_user_attendance(user)
    now = timezone.now()
    workday = find_workday(office, now)
    if user.attendance_rows.filter(work_date=workday.work_date).exists():
        raise AlreadyCheckedInError
    validate_position(position)
    validate_distance(office, position)

    row = build_attendance(user, office, workday)
    row.check_in_at = now
    row.check_in_lat, row.check_in_lng = position.lat, position.lng
    row.is_late = workday.is_late(now)
    row.save()
    publish_user_change(user, ["attendance"])
    return row


def record_check_out(user: User, position: Position) -> Attendance:
    office = require_office(user)
    lock_user_attendance(user)
    now = timezone.now()
    row = user.attendance_rows.filter(work_date=find_workday(office, now).work_date).first()
    if row is None:
        raise NotCheckedInError
    if row.check_out_at:
        raise NotCheckedInError("You've already checked out today")
    validate_position(position)

    distance_m = calculate_distance_m(office, position)
    changes = {
        "check_out_at": now,
        "check_out_lat": position.lat,
        "check_out_lng": position.lng,
        "check_out_distance_m": round(distance_m),
        "is_check_out_outside_radius": distance_m > office.radius_m,
    }
    save_changes(row, changes)
    publish_user_change(user, ["attendance"])
    return row
