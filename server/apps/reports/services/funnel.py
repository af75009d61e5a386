"""Follows the submissions of a period to the furthest stage that each has reached since."""

from operator import itemgetter
from typing import Any
from uuid import UUID

from django.db.models import Count, Q

from apps.accounts.models import User
from apps.companies.periods import Period
from apps.reports.counting import INTERVIEWS, SUBMISSIONS
from apps.submissions.models import SubmissionStatus

MAX_GROUP_COUNT = 20
GROUP_FIELDS = {"vendor": "vendor_name", "client": "client"}


def build_stage_counts(period: Period, user: User | None = None) -> dict[str, Count]:
    later_interviews = INTERVIEWS.rows.filter(starts_at__gte=period.starts_at)
    if user:
        # Avoids hashing the whole company's interviews for one person's submissions.
        later_interviews = later_interviews.filter(
            submission__in=SUBMISSIONS.filter_rows(period, user)
        )
    is_interviewed = Q(status__in=[SubmissionStatus.INTERVIEW, SubmissionStatus.PLACED]) | Q(
        id__in=later_interviews.values("submission_id")
    )
    return {
        "submitted_count": Count("*"),
        "interviewed_count": Count("id", filter=is_interviewed),
        "placed_count": Count("id", filter=Q(status=SubmissionStatus.PLACED)),
    }


def count_funnel(period: Period, user: User) -> dict[str, int]:
    return SUBMISSIONS.filter_rows(period, user).aggregate(**build_stage_counts(period, user))


def count_team_funnel(period: Period) -> tuple[dict[str, int], dict[UUID, int]]:
    """Return the company's funnel and, from the same scan, each user's submission count."""
    stage_counts = build_stage_counts(period)
    rows = list(SUBMISSIONS.filter_rows(period).values("user_id").annotate(**stage_counts))
    funnel = {stage: sum(row[stage] for row in rows) for stage in stage_counts}
    return funnel, {row["user_id"]: row["submitted_count"] for row in rows}


def count_funnel_by_group(period: Period, group: str) -> list[dict[str, Any]]:
    """Return the funnels of the vendors or clients with the most submissions, ignoring case."""
    field_name = GROUP_FIELDS[group]
    rows = SUBMISSIONS.filter_rows(period).values(field_name).annotate(**build_stage_counts(period))
    # Merging spellings here costs less than lower() on every submission. Capitals sort first, so
    # `name` is the capitalised spelling.
    groups_by_key: dict[str, dict[str, Any]] = {}
    for counts in sorted(rows, key=itemgetter(field_name)):
        name = counts.pop(field_name)
        totals = groups_by_key.setdefault(name.lower(), {"name": name})
        for stage, count in counts.items():
            totals[stage] = totals.get(stage, 0) + count
    keys = sorted(groups_by_key, key=lambda key: (-groups_by_key[key]["submitted_count"], key))
    return [groups_by_key[key] for key in keys[:MAX_GROUP_COUNT]]
