"""Follows the submissions of a period to the furthest stage that each has reached since."""

from typing import Any

from django.db.models import Count, Min, Q
from django.db.models.functions import Collate, Lower

from apps.accounts.models import User
from apps.companies.periods import Period
from apps.reports.counting import INTERVIEWS, SUBMISSIONS
from apps.submissions.models import SubmissionStatus

MAX_GROUP_COUNT = 20
GROUP_FIELDS = {"vendor": "vendor_name", "client": "client"}


def build_stage_counts(period: Period) -> dict[str, Count]:
    later_interviews = INTERVIEWS.rows.filter(starts_at__gte=period.starts_at)
    is_interviewed = Q(status__in=[SubmissionStatus.INTERVIEW, SubmissionStatus.PLACED]) | Q(
        id__in=later_interviews.values("submission_id")
    )
    return {
        "submitted_count": Count("*"),
        "interviewed_count": Count("id", filter=is_interviewed),
        "placed_count": Count("id", filter=Q(status=SubmissionStatus.PLACED)),
    }


def count_funnel(period: Period, user: User | None = None) -> dict[str, int]:
    return SUBMISSIONS.filter_rows(period, user).aggregate(**build_stage_counts(period))


def count_funnel_by_group(period: Period, group: str) -> list[dict[str, Any]]:
    """Return the funnels of the vendors or clients with the most submissions, ignoring case."""
    field_name = GROUP_FIELDS[group]
    # The C collation sorts capitals first, so `name` is the capitalised spelling.
    groups = (
        SUBMISSIONS.filter_rows(period)
        .values(key=Lower(field_name))
        .annotate(name=Min(Collate(field_name, "C")), **build_stage_counts(period))
        .order_by("-submitted_count", "key")
    )
    return list(groups[:MAX_GROUP_COUNT])
