from datetime import datetime, timedelta
from typing import Any

from django.db import models

from apps.accounts.models import User
from apps.accounts.workdays import find_workday, get_schedule_office
from apps.interviews.errors import CandidateUnavailableError
from apps.interviews.models import Interview, InterviewQuerySet
from apps.interviews.services.access import has_own_records, is_candidate_visible


class Availability(models.TextChoices):
    FREE = "free"
    BUSY = "busy"
    AWAY = "away"


def is_on_leave(user: User, instant: datetime) -> bool:
    work_date = find_workday(get_schedule_office(user), instant).work_date
    return user.leave_requests.filter_approved().filter_overlapping(work_date, work_date).exists()


def get_support_availability(
    support_user: User, starts_at: datetime, overlapping_interviews: InterviewQuerySet
) -> Availability:
    if is_on_leave(support_user, starts_at):
        return Availability.AWAY
    if overlapping_interviews.filter(support_user=support_user).exists():
        return Availability.BUSY
    return Availability.FREE


def find_clashes(actor: User, draft: dict[str, Any]) -> dict[str, Any]:
    """Return who is unavailable for the `draft` interview, without rows hidden from `actor`."""
    candidate_id = draft["candidate_id"]
    if not (is_candidate_visible(actor, candidate_id) or has_own_records(actor, candidate_id)):
        raise CandidateUnavailableError
    starts_at = draft["starts_at"]
    ends_at = starts_at + timedelta(minutes=draft["duration_minutes"])
    interviews = Interview.objects.filter_overlapping(starts_at, ends_at)
    if "id" in draft:
        interviews = interviews.exclude(pk=draft["id"])
    candidate_interviews = interviews.filter(candidate_id=candidate_id).order_by("starts_at")
    support_user = draft.get("support_user")
    return {
        "is_candidate_busy": candidate_interviews.exists(),
        "candidate_interview": candidate_interviews.filter_visible_rows(actor).first(),
        "support_availability": (
            get_support_availability(support_user, starts_at, interviews) if support_user else None
        ),
    }
