"""The records behind a score, annotated with the fields of ScoreRecordSerializer."""

from datetime import timedelta

from django.db.models import F, Q, QuerySet, Value

from apps.accounts.models import User
from apps.companies.periods import Period
from apps.reports.counting import INTERVIEWS, PLACEMENTS, SUBMISSIONS

BACKDATING_THRESHOLD = timedelta(hours=24)

ACTIVITIES_BY_KIND = {activity.kind: activity for activity in (SUBMISSIONS, INTERVIEWS, PLACEMENTS)}


def list_score_records(user: User, period: Period, kind: str) -> QuerySet:
    activity = ACTIVITIES_BY_KIND[kind]
    records = activity.filter_rows(period, user).annotate(
        counted_at=F(activity.time_field),
        candidate_name=F("candidate__full_name"),
        target_id=F("submission_id" if activity is PLACEMENTS else "id"),
    )
    if activity is not SUBMISSIONS:
        return records.annotate(is_backdated=Value(False), is_duplicate=Value(False))
    return records.annotate(
        is_backdated=Q(created_at__gt=F("submitted_at") + BACKDATING_THRESHOLD),
        is_duplicate=Q(duplicate_of__isnull=False),
    )
