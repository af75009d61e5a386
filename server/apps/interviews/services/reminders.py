from datetime import timedelta
from math import ceil

from django.db.models import F
from django.utils import timezone

from apps.core.writes import save_changes
from apps.interviews.models import InterviewQuerySet
from apps.interviews.services.notifications import notify_about_interview

REMINDER_LEAD_TIME = timedelta(minutes=30)


def send_reminders(interviews: InterviewQuerySet) -> int:
    """Send the reminders that are due among `interviews`, and return the interview count."""
    now = timezone.now()
    due_interviews = (
        interviews.filter_open()
        .filter(starts_at__gt=now, starts_at__lte=now + REMINDER_LEAD_TIME)
        .exclude(reminded_starts_at=F("starts_at"))
        .select_related("candidate", "user", "support_user")
        # A locked row belongs to a concurrent sweep or edit, which sends the reminder itself.
        .select_for_update(of=["self"], no_key=True, skip_locked=True)
    )
    for interview in due_interviews:
        minute_count = ceil((interview.starts_at - now) / timedelta(minutes=1))
        unit = "minute" if minute_count == 1 else "minutes"
        title = f"Interview in {minute_count} {unit}"
        # The phone schedules its own reminder under the same key, and shows only one of them.
        notice_key = f"reminder:{interview.id}:{int(interview.starts_at.timestamp())}"
        notify_about_interview(interview.participants, interview, title, notice_key)
        save_changes(interview, {"reminded_starts_at": interview.starts_at})
    return len(due_interviews)
