"""The inbox items about an interview. Titles contain no names."""

import re
from collections.abc import Iterable
from zoneinfo import ZoneInfo

from apps.accounts.models import User
from apps.interviews.models import Interview, InterviewOutcome
from apps.notifications.models import NotificationKind
from apps.notifications.services import notify_users

TITLE_BY_OUTCOME: dict[str, str] = {
    InterviewOutcome.SCHEDULED: "Interview reopened",
    InterviewOutcome.CLEARED: "Interview cleared",
    InterviewOutcome.REJECTED: "Interview not cleared",
    InterviewOutcome.NO_SHOW: "No-show at interview",
    InterviewOutcome.RESCHEDULED: "Interview postponed",
    InterviewOutcome.CANCELLED: "Interview cancelled",
}
# The IANA abbreviations of these zones are those of US zones with another UTC offset.
ZONE_ABBREVIATION_OVERRIDES = {
    "America/Mexico_City": "CDMX",
    "America/Phoenix": "AZ",
    "Asia/Manila": "PHT",
}


def format_start_time(interview: Interview) -> str:
    """Return "Apr 15, 2:00 PM ET". US abbreviations are the same all year."""
    start_time = interview.starts_at.astimezone(ZoneInfo(interview.time_zone))
    abbreviation = re.sub(r"^(E|C|M|P|AK|H)[SD]T$", r"\1T", f"{start_time:%Z}")
    abbreviation = ZONE_ABBREVIATION_OVERRIDES.get(interview.time_zone, abbreviation)
    return f"{start_time:%b %-d, %-I:%M %p} {abbreviation}"


def notify_about_interview(
    recipients: Iterable[User], interview: Interview, title: str, notice_key: str = ""
) -> None:
    notify_users(
        recipients,
        kind=NotificationKind.INTERVIEW,
        title=title,
        body=" · ".join(
            [interview.candidate.full_name, interview.client, format_start_time(interview)]
        ),
        target_type="interview",
        target_id=interview.id,
        notice_key=notice_key,
    )


def notify_about_creation(actor: User, interview: Interview) -> None:
    title = "Interview scheduled" if interview.is_open else "Interview logged"
    notify_about_interview(interview.participants - {actor}, interview, title)


def get_change_title(previous: Interview, interview: Interview) -> str | None:
    if interview.outcome != previous.outcome:
        return TITLE_BY_OUTCOME[interview.outcome]
    if not interview.is_open:
        return None
    if interview.starts_at != previous.starts_at:
        return "Interview moved"
    if (interview.mode, interview.meeting_url) != (previous.mode, previous.meeting_url):
        return "Meeting details changed"
    return None


def notify_about_change(actor: User, previous: Interview, interview: Interview) -> None:
    """Notify everyone but `actor` of how `interview` differs from its `previous` state."""
    previous_users = previous.participants - {actor}
    current_users = interview.participants - {actor}
    if title := get_change_title(previous, interview):
        notify_about_interview(current_users & previous_users, interview, title)
    if interview.is_open:
        notify_about_interview(current_users - previous_users, interview, "Interview to support")
        # A removed user has lost access to the row, so the body has only its previous values.
        notify_about_interview(
            previous_users - current_users, previous, "You no longer support this interview"
        )
