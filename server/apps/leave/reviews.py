"""The review workflow that leave requests and attendance corrections share."""

from dataclasses import dataclass

from apps.accounts.events import publish_user_change
from apps.accounts.models import Role, User
from apps.core.errors import ApiError
from apps.core.writes import save_changes
from apps.leave.dates import format_date_range
from apps.leave.models import RequestStatus, ReviewedRequest
from apps.notifications.models import NotificationKind
from apps.notifications.services import notify_users


def lock_user_attendance(user: User) -> None:
    """Serialize the leave and attendance writes of `user` until the transaction ends."""
    User.objects.select_for_update(no_key=True).values("id").get(pk=user.pk)


@dataclass(frozen=True)
class ReviewWorkflow:
    # Names the request in notifications, after the article "a".
    request_name: str
    notification_kind: NotificationKind
    target_type: str
    topics: list[str]
    not_pending_error: type[ApiError]
    can_admin_cancel_approved: bool

    def announce_request(self, row: ReviewedRequest) -> None:
        admins = User.objects.filter(role=Role.ADMIN, active=True).exclude(pk=row.user_id)
        title = f"{row.user.full_name} sent a {self.request_name}"
        # The reason can be medical, and a push can show on a lock screen.
        self.announce_change(row, list(admins), title, note="")

    def record_decision(
        self, actor: User, row: ReviewedRequest, status: RequestStatus, comment: str
    ) -> None:
        """Move the locked `row` to `status`, and notify its user unless they are `actor`."""
        is_approval_cancellation = (
            self.can_admin_cancel_approved
            and actor.is_admin
            and (row.status, status) == (RequestStatus.APPROVED, RequestStatus.CANCELLED)
        )
        if row.status != RequestStatus.PENDING and not is_approval_cancellation:
            raise self.not_pending_error(f"This request was already {row.status}.")

        review_fields = {"reviewer": actor, "reviewer_comment": comment} if actor.is_admin else {}
        save_changes(row, {"status": status, **review_fields})
        recipients = [] if actor == row.user else [row.user]
        title = f"{actor.full_name} {status} your {self.request_name}"
        self.announce_change(row, recipients, title, comment)

    def announce_change(
        self, row: ReviewedRequest, recipients: list[User], title: str, note: str
    ) -> None:
        dates_text = format_date_range(*row.get_date_range())
        notify_users(
            recipients,
            kind=self.notification_kind,
            title=title,
            body=f"{dates_text} · {note}" if note else dates_text,
            target_type=self.target_type,
            target_id=row.id,
        )
        publish_user_change(row.user, self.topics)
