"""Feedback, assignments and inboxes. The items refer to rows of every other demo module."""

from datetime import datetime, timedelta
from typing import Any

from django.db.models import F

from apps.accounts.models import Role, User
from apps.attendance.models import Correction
from apps.attendance.services.corrections import CORRECTION_WORKFLOW
from apps.candidates.services.assignments import notify_new_owner
from apps.interviews.services.notifications import notify_about_interview
from apps.leave.models import LeaveRequest, RequestStatus
from apps.leave.services import LEAVE_WORKFLOW
from apps.notifications.feedback import send_feedback
from apps.notifications.models import Notification
from demo.teams import DemoCompany

MAX_UNREAD_AGE = timedelta(hours=12)
RECRUITER_FEEDBACK = [
    "Great follow-up with {client}. Calling the vendor the same afternoon is what got {name} "
    "in front of the manager.",
    "Good call to confirm the rate before sending {name} to {client}. Keep doing that.",
    "{client} usually answers within two days. Please chase the vendor about {name} today.",
]
SUPPORT_FEEDBACK = [
    "Your prep notes for {name} were spot on. {client} asked almost the same questions.",
    "Thanks for testing the meeting link with {name} before the {client} call.",
]
GENERAL_FEEDBACK = [
    "Strong week. Your pipeline is the most up to date on the team.",
    "Please log your work as it happens, so that Monday's review has the full picture.",
    "Thanks for helping the new joiners settle in. It has been noticed.",
]


def backdate_new_notifications(demo: DemoCompany, created_at: datetime) -> None:
    """Give the items that a service has just written the time of their cause."""
    Notification.objects.filter(created_at__gt=demo.now).update(created_at=created_at)


def add_feedback(demo: DemoCompany, age: timedelta, **fields: Any) -> None:
    created_at = demo.now - age
    send_feedback(demo.list_users(Role.ADMIN)[0], {**fields, "created_at": created_at})
    backdate_new_notifications(demo, created_at)


def add_record_feedback(demo: DemoCompany, user: User, age: timedelta) -> None:
    if user.is_support:
        past_interviews = user.supported_interviews.filter(starts_at__lt=demo.now - age)
        target = past_interviews.order_by("starts_at").last()
    else:
        past_submissions = user.submissions.filter(submitted_at__lt=demo.now - age)
        target = past_submissions.order_by("submitted_at").last()
    if target is None:
        return
    template = demo.random.choice(SUPPORT_FEEDBACK if user.is_support else RECRUITER_FEEDBACK)
    add_feedback(
        demo,
        age,
        recipient=user,
        text=template.format(client=target.client, name=target.candidate.full_name.split()[0]),
        target_type="interview" if user.is_support else "submission",
        target_id=target.id,
    )


def add_assignment(demo: DemoCompany, owner: User, candidate_count: int, age: timedelta) -> None:
    admin = demo.random.choice(demo.list_users(Role.ADMIN))
    assigned_at = demo.now - age
    candidates = list(owner.candidates.filter(assigned_at=None)[:candidate_count])
    owner.candidates.filter(id__in=[candidate.id for candidate in candidates]).update(
        assigned_by=admin, assigned_at=assigned_at
    )
    notify_new_owner(admin, candidates, owner)
    backdate_new_notifications(demo, assigned_at)


def add_reminder(demo: DemoCompany, user: User) -> None:
    interviews = user.supported_interviews if user.is_support else user.interviews
    if interview := interviews.filter(starts_at__lt=demo.now).order_by("starts_at").last():
        notify_about_interview([user], interview, "Interview in 30 minutes")
        backdate_new_notifications(demo, interview.starts_at - timedelta(minutes=30))


def announce_pending_requests(demo: DemoCompany) -> None:
    for model, workflow in ((LeaveRequest, LEAVE_WORKFLOW), (Correction, CORRECTION_WORKFLOW)):
        for request in model.objects.filter(status=RequestStatus.PENDING):
            workflow.announce_request(request)
            backdate_new_notifications(demo, min(request.created_at, demo.now))


def load_rows(demo: DemoCompany) -> None:
    announce_pending_requests(demo)
    for role in (Role.BENCH_SALES, Role.TECH_RECRUITER, Role.SUPPORT):
        for index, user in enumerate(demo.list_users(role)[:3]):
            age = timedelta(days=index, minutes=demo.random.randint(10, 55))
            add_record_feedback(demo, user, age)
            text = demo.random.choice(GENERAL_FEEDBACK)
            add_feedback(demo, age + timedelta(days=6), recipient=user, text=text)
            add_reminder(demo, user)
            if not user.is_support:
                add_assignment(demo, user, 1, age + timedelta(hours=2))
                add_assignment(demo, user, 3, age + timedelta(days=9))
    # An admin's items are about pending requests, so they stay unread.
    old_notifications = Notification.objects.filter(created_at__lt=demo.now - MAX_UNREAD_AGE)
    old_notifications.exclude(user__role=Role.ADMIN).update(
        read_at=F("created_at") + timedelta(minutes=20)
    )
