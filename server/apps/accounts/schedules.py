"""Each user's schedule on each date, so that a later change does not rewrite attendance."""

from collections.abc import Iterable
from datetime import date
from typing import NamedTuple

from django.utils import timezone

from apps.accounts.models import PastSchedule, User
from apps.accounts.workdays import find_workday, get_schedule_office
from apps.companies.models import Office, get_default_working_days


class Schedule(NamedTuple):
    office: Office | None
    # 0 is Sunday.
    working_days: list[int]
    can_sign_in: bool

    @property
    def can_check_in(self) -> bool:
        return self.can_sign_in and self.office is not None


def get_current_schedule(user: User) -> Schedule:
    working_days = user.office.working_days if user.office else get_default_working_days()
    return Schedule(user.office, working_days, user.can_sign_in)


def find_schedule(user: User, past_schedules: Iterable[PastSchedule], work_date: date) -> Schedule:
    """Return the schedule on `work_date`. `past_schedules` are those of `user`, oldest first."""
    for row in past_schedules:
        if work_date < row.replaced_on:
            return Schedule(row.office, row.working_days, row.can_sign_in)
    return get_current_schedule(user)


def archive_schedules(users: Iterable[User]) -> None:
    """Store the current schedule of each of `users`. Call it before changing a Schedule field."""
    now = timezone.now()
    rows = [
        PastSchedule(
            company_id=user.company_id,
            user=user,
            replaced_on=find_workday(get_schedule_office(user), now).work_date,
            **get_current_schedule(user)._asdict(),
        )
        for user in users
    ]
    # After several changes on one date, the first row describes the earlier dates.
    PastSchedule.objects.bulk_create(rows, ignore_conflicts=True)
