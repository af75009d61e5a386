from datetime import date, timedelta

from apps.accounts.models import Role, User
from apps.accounts.workdays import find_workday, get_workday
from apps.attendance.days import DayStatus, list_attendance_days
from apps.attendance.models import Attendance, Correction, CorrectionKind
from apps.attendance.services.check_in import build_attendance
from apps.attendance.services.corrections import apply_correction, copy_recorded_times
from apps.leave.models import RequestStatus
from demo.teams import HISTORY_DAY_COUNT, DemoCompany

DUE_STATUSES = (DayStatus.ABSENT, DayStatus.NOT_CHECKED_IN, DayStatus.NOT_DUE)
STATUS_WEIGHTS = {"present": 88, "late": 9, "incomplete": 2, "absent": 1}
# Keyed by user name and the number of that user's working days before the current one.
FIXED_STATUSES = {
    ("Maya Iyer", 0): "absent",
    ("Maya Iyer", 1): "incomplete",
    ("Maya Iyer", 2): "late",
    ("Maya Iyer", 8): "absent",
    ("Tom Becker", 0): "present",
    ("Tom Becker", 2): "incomplete",
    ("Noor Ali", 0): "late",
    ("Dana Whitfield", 0): "present",
    ("Priya Nair", 1): "absent",
    ("Sam Okafor", 0): "absent",
    ("Grace Liu", 0): "absent",
}
# Each is (user name, working days before the current one, kind, status, reason).
CORRECTIONS = [
    ("Tom Becker", 2, "missed_check_out", "pending", "Left straight from a client call."),
    ("Priya Nair", 1, "remote_day", "pending", "Worked from home while my car was repaired."),
    ("Maya Iyer", 8, "missed_check_in", "approved", "I left my phone at home."),
]


def list_due_dates(demo: DemoCompany) -> dict[tuple[User, int], date]:
    """Return the dates on which each user was due, by working days before the current one."""
    users = [user for user in demo.users if user.office]
    start_date = demo.today - timedelta(days=HISTORY_DAY_COUNT)
    days_by_user_id = list_attendance_days(users, start_date, demo.today)
    due_dates = {}
    for user in users:
        dates = [day.date for day in days_by_user_id[user.id] if day.status in DUE_STATUSES]
        first_index = 0 if find_workday(user.office, demo.now).work_date in dates else 1
        for index, work_date in enumerate(reversed(dates), first_index):
            due_dates[user, index] = work_date
    return due_dates


def build_row(demo: DemoCompany, user: User, work_date: date, status: str) -> Attendance:
    office = user.office
    workday = get_workday(office, work_date)
    row = build_attendance(user, office, workday)
    row.is_late = status == "late"
    offset_minutes = demo.random.randint(3, 40) if row.is_late else -demo.random.randint(5, 80)
    row.check_in_at = workday.due_at + timedelta(minutes=offset_minutes)
    row.check_in_lat, row.check_in_lng = office.lat, office.lng

    check_out_at = row.check_in_at + timedelta(minutes=demo.random.randint(490, 560))
    if status != "incomplete" and check_out_at < demo.now:
        row.check_out_at = check_out_at
        row.is_check_out_outside_radius = demo.random.random() < 0.03
        row.check_out_distance_m = 1112 if row.is_check_out_outside_radius else 0
        row.check_out_lat = office.lat + (0.01 if row.is_check_out_outside_radius else 0)
        row.check_out_lng = office.lng
    return row


def create_corrections(demo: DemoCompany, due_dates: dict[tuple[User, int], date]) -> None:
    users_by_name = {user.full_name: user for user in demo.users}
    for user_name, index, kind, status, reason in CORRECTIONS:
        user = users_by_name.get(user_name)
        if user is None:
            continue
        workday = get_workday(user.office, due_dates[user, index])
        correction = Correction(
            company=demo.company,
            user=user,
            kind=kind,
            status=status,
            reason=reason,
            work_date=workday.work_date,
            time_zone=user.office.time_zone,
            check_out_at=workday.due_at + timedelta(hours=8),
            created_at=workday.due_at + timedelta(hours=10),
        )
        if kind != CorrectionKind.MISSED_CHECK_OUT:
            correction.check_in_at = workday.due_at - timedelta(minutes=45)
        if status == RequestStatus.APPROVED:
            correction.reviewer = demo.list_users(Role.ADMIN)[0]
        copy_recorded_times(correction)
        correction.save()
        if status == RequestStatus.APPROVED:
            apply_correction(correction)


def load_rows(demo: DemoCompany) -> None:
    due_dates = list_due_dates(demo)
    rows = []
    for (user, index), work_date in due_dates.items():
        [random_status] = demo.random.choices(list(STATUS_WEIGHTS), STATUS_WEIGHTS.values())
        status = FIXED_STATUSES.get((user.full_name, index), random_status)
        if status != "absent":
            rows.append(build_row(demo, user, work_date, status))
    Attendance.objects.bulk_create(row for row in rows if row.check_in_at < demo.now)
    create_corrections(demo, due_dates)
