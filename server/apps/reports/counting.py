"""Decides which records count in a period. Home, Rankings and Insights all count through here."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, F, Func, IntegerField, Q, QuerySet, Value

from apps.accounts.models import User
from apps.companies.periods import Period
from apps.interviews.models import Interview
from apps.submissions.models import Placement, Submission


@dataclass(frozen=True)
class Activity:
    """A kind of record that counts at `time_field`, once for each user in `user_fields`."""

    kind: str
    rows: QuerySet
    time_field: str
    user_fields: tuple[str, ...] = ("user_id",)

    def filter_rows(self, period: Period, user: User | None = None) -> QuerySet:
        """Select the rows that count in `period`, for `user` or else the whole company."""
        rows = self.rows.filter(
            **{
                f"{self.time_field}__gte": period.starts_at,
                f"{self.time_field}__lt": period.ends_at,
            }
        )
        if user is None:
            return rows
        return rows.filter(Q(*((name, user.id) for name in self.user_fields), _connector=Q.OR))

    def count_by_user(self, period: Period) -> dict[UUID, int]:
        groups = self.filter_rows(period).values_list(*self.user_fields).annotate(total=Count("*"))
        counts: dict[UUID, int] = defaultdict(int)
        for *user_ids, row_count in groups:
            for user_id in set(user_ids) - {None}:
                counts[user_id] += row_count
        return counts

    def count_by_period(self, periods: list[Period], user: User | None = None) -> list[int]:
        """Return one count for each of `periods`, which must be consecutive."""
        period_number = Func(
            F(self.time_field),
            Value([period.starts_at for period in periods]),
            function="width_bucket",
            output_field=IntegerField(),
        )
        rows = self.filter_rows(Period(periods[0].starts_at, periods[-1].ends_at), user)
        counts = dict(rows.values_list(period_number).annotate(total=Count("*")))
        return [counts.get(number, 0) for number in range(1, len(periods) + 1)]


SUBMISSIONS = Activity("submission", Submission.objects.all(), "submitted_at")
INTERVIEWS = Activity(
    "interview",
    Interview.objects.filter_counted(),
    "starts_at",
    user_fields=("user_id", "support_user_id"),
)
PLACEMENTS = Activity("placement", Placement.objects.all(), "created_at")


@dataclass(frozen=True)
class ActivityCounts:
    submission_count: int = 0
    interview_count: int = 0
    placement_count: int = 0

    def calculate_points(self, weights: dict[str, int]) -> int:
        return (
            self.submission_count * weights["submission"]
            + self.interview_count * weights["interview"]
            + self.placement_count * weights["placement"]
        )


NO_ACTIVITY = ActivityCounts()


def count_activity(period: Period, user: User | None = None) -> ActivityCounts:
    """Count for `user`, or else for the company, where a supported interview counts once."""
    return ActivityCounts(
        SUBMISSIONS.filter_rows(period, user).count(),
        INTERVIEWS.filter_rows(period, user).count(),
        PLACEMENTS.filter_rows(period, user).count(),
    )


def count_activity_by_user(period: Period) -> dict[UUID, ActivityCounts]:
    """Return the counts of each user who has activity in `period`."""
    submission_counts = SUBMISSIONS.count_by_user(period)
    interview_counts = INTERVIEWS.count_by_user(period)
    placement_counts = PLACEMENTS.count_by_user(period)
    return {
        user_id: ActivityCounts(
            submission_counts.get(user_id, 0),
            interview_counts.get(user_id, 0),
            placement_counts.get(user_id, 0),
        )
        for user_id in {*submission_counts, *interview_counts, *placement_counts}
    }
