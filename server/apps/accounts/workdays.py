"""Work days in office time. A work day can cross midnight."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from apps.accounts.models import User
from apps.companies.models import Office

ONE_DAY = timedelta(days=1)


class Workday(NamedTuple):
    work_date: date
    due_at: datetime
    # Exclusive. The next work day starts here.
    ends_at: datetime

    def is_late(self, instant: datetime) -> bool:
        return instant.replace(microsecond=0) > self.due_at


def get_schedule_office(user: User) -> Office:
    """Return the office of `user`, or an unsaved one with the default hours in company time."""
    return user.office or Office(time_zone=user.company.time_zone)


def create_instant(office: Office, day: date, wall_time: time) -> datetime:
    return datetime.combine(day, wall_time, ZoneInfo(office.time_zone)).astimezone(UTC)


def get_workday(office: Office, work_date: date) -> Workday:
    last_minute = office.workday_end_time.replace(second=0, microsecond=0)
    crosses_midnight = office.workday_end_time < office.late_threshold_time
    end_date = work_date + ONE_DAY if crosses_midnight else work_date
    # When a clock change repeats the last minute, the work day includes its second occurrence.
    last_minute_at = max(
        create_instant(office, end_date, last_minute.replace(fold=fold)) for fold in (0, 1)
    )
    return Workday(
        work_date,
        due_at=create_instant(office, work_date, office.late_threshold_time),
        ends_at=last_minute_at + timedelta(minutes=1),
    )


def find_workday(office: Office, instant: datetime) -> Workday:
    """Return the work day that contains `instant`."""
    workday = get_workday(office, instant.astimezone(ZoneInfo(office.time_zone)).date() - ONE_DAY)
    while workday.ends_at <= instant:
        workday = get_workday(office, workday.work_date + ONE_DAY)
    return workday


def resolve_wall_time(office: Office, work_date: date, wall_time: time) -> datetime | None:
    """Return the instant of `wall_time` in the work day, or None when a clock change skips it."""
    for day in (work_date - ONE_DAY, work_date, work_date + ONE_DAY):
        instant = create_instant(office, day, wall_time)
        exists = instant.astimezone(ZoneInfo(office.time_zone)).time() == wall_time
        if exists and find_workday(office, instant).work_date == work_date:
            return instant
    return None
