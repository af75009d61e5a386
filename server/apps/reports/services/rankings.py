from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from apps.accounts.models import Role, User
from apps.companies.models import Company
from apps.companies.periods import Period, PeriodUnit
from apps.reports.counting import NO_ACTIVITY, count_activity_by_user
from apps.reports.date_ranges import list_periods_until


@dataclass
class RankingRow:
    user_id: UUID
    full_name: str
    role: str
    points: int
    submission_count: int
    interview_count: int
    placement_count: int
    rank: int = 1
    # The gap to the row above. None for rank 1.
    points_behind: int | None = None
    # Ranks gained since the previous period. None without activity in both periods.
    rank_change: int | None = None

    @property
    def has_activity(self) -> bool:
        return bool(self.submission_count or self.interview_count or self.placement_count)


class Rankings(NamedTuple):
    period: Period
    rows: list[RankingRow]


def get_sort_key(row: RankingRow) -> tuple[int, int, str, UUID]:
    return -row.points, -row.placement_count, row.full_name.casefold(), row.user_id


def rank_users(company: Company, period: Period, role: str | None = None) -> list[RankingRow]:
    """Rank every active non-admin, and anyone else with activity in `period`, within `role`."""
    counts_by_user_id = count_activity_by_user(period)
    users = User.objects.filter(role=role) if role else User.objects.all()
    rows = []
    for user in users.values_list("id", "full_name", "role", "active", named=True):
        counts = counts_by_user_id.get(user.id, NO_ACTIVITY)
        if counts != NO_ACTIVITY or (user.active and user.role != Role.ADMIN):
            points = counts.calculate_points(company.point_weights)
            rows.append(RankingRow(user.id, user.full_name, user.role, points, **vars(counts)))

    rows.sort(key=get_sort_key)
    for row_above, row in pairwise(rows):
        row.rank = row_above.rank + 1
        row.points_behind = row_above.points - row.points
    return rows


def get_user_row(rows: list[RankingRow], user: User) -> RankingRow:
    for row in rows:
        if row.user_id == user.id:
            return row
    # `user` was deactivated or made an admin after this request loaded them.
    return RankingRow(
        user.id, user.full_name, user.role, points=0, rank=len(rows) + 1, **vars(NO_ACTIVITY)
    )


def get_rankings(
    company: Company, unit: PeriodUnit, day: date | None = None, role: str | None = None
) -> Rankings:
    """Rank the period that contains `day` (default: today), and compare it with the one before."""
    previous_period, period = list_periods_until(company, unit, day, period_count=2)
    previous_ranks = {
        row.user_id: row.rank
        for row in rank_users(company, previous_period, role)
        if row.has_activity
    }
    rows = rank_users(company, period, role)
    for row in rows:
        if row.has_activity and row.user_id in previous_ranks:
            row.rank_change = previous_ranks[row.user_id] - row.rank
    return Rankings(period, rows)
