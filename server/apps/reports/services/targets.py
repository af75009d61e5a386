"""Spreads each weekly submission target evenly over the working days of the user's office."""

from dataclasses import dataclass
from datetime import date
from functools import cache
from uuid import UUID

from django.db.models import TextChoices
from django.utils import timezone

from apps.accounts.models import RECRUITER_ROLES, UserQuerySet
from apps.companies.models import Company, get_default_working_days
from apps.companies.periods import Period, get_company_date, get_period_bounds
from apps.leave.dates import is_working_weekday, list_dates
from apps.reports.date_ranges import get_end_date, get_start_date

ON_PACE_RATIO = 0.9


class Pace(TextChoices):
    AHEAD = "ahead"
    ON_TARGET = "on_target"
    ON_PACE = "on_pace"
    BEHIND = "behind"


@dataclass(frozen=True)
class Target:
    per_day: float = 0
    per_week: float = 0
    whole_period: float = 0
    through_today: float = 0
    through_yesterday: float = 0

    def __add__(self, other: "Target") -> "Target":
        return Target(**{name: value + getattr(other, name) for name, value in vars(self).items()})

    def get_pace(self, submission_count: int) -> Pace | None:
        due_count = round(self.through_today)
        if due_count == 0:
            return None
        if submission_count > due_count:
            return Pace.AHEAD
        if submission_count == due_count:
            return Pace.ON_TARGET
        # Today is still in progress, so only completed days can put a user behind.
        if submission_count >= ON_PACE_RATIO * self.through_yesterday:
            return Pace.ON_PACE
        return Pace.BEHIND


NO_TARGET = Target()


def calculate_targets(company: Company, period: Period, users: UserQuerySet) -> dict[UUID, Target]:
    """Return the target of each active recruiter in `users`, counted from the week they joined."""
    today = get_company_date(company)
    period_dates = list_dates(get_start_date(period), get_end_date(period))

    # Most users share these arguments.
    @cache
    def calculate_target(per_week: int, working_days: frozenset[int], first_date: date) -> Target:
        per_day = per_week / len(working_days)
        work_dates = [
            day
            for day in period_dates
            if day >= first_date and is_working_weekday(working_days, day)
        ]
        return Target(
            per_day=per_day,
            per_week=per_week,
            whole_period=per_day * len(work_dates),
            through_today=per_day * sum(day <= today for day in work_dates),
            through_yesterday=per_day * sum(day < today for day in work_dates),
        )

    rows = (
        users.filter_can_sign_in()
        .filter(
            role__in=RECRUITER_ROLES,
            weekly_submission_target__gt=0,
            created_at__lt=period.ends_at,
        )
        .values_list("id", "weekly_submission_target", "office__working_days", "created_at")
    )
    targets = {}
    for user_id, per_week, working_days, created_at in rows:
        first_date = period_dates[0]
        if created_at > period.starts_at:
            join_date = timezone.localdate(created_at, company.zone_info)
            first_date = get_start_date(get_period_bounds(company, "week", join_date))
        targets[user_id] = calculate_target(
            per_week, frozenset(working_days or get_default_working_days()), first_date
        )
    return targets
