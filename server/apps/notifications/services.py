from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from apps.accounts.errors import InvalidTokenError
from apps.accounts.models import Session, User
from apps.core.after_commit import publish_change
from apps.notifications.models import Notification, NotificationKind, PushToken
from apps.notifications.tasks import enqueue_pushes


def notify_users(
    recipients: Iterable[User],
    *,
    kind: NotificationKind,
    title: str,
    body: str,
    target_type: str,
    target_id: UUID,
    notice_key: str = "",
) -> None:
    """Write one inbox item for each active recipient, in the caller's transaction.

    `title` appears on lock screens, and so does `body` for KINDS_WITH_LOCK_SCREEN_BODY.
    """
    active_recipients = {recipient for recipient in recipients if recipient.active}
    notifications = Notification.objects.bulk_create(
        Notification(
            company_id=recipient.company_id,
            user=recipient,
            kind=kind,
            title=title,
            body=body,
            target_type=target_type,
            target_id=target_id,
            notice_key=notice_key,
        )
        for recipient in active_recipients
    )
    if notifications:
        recipient_ids = [recipient.id for recipient in active_recipients]
        publish_change(notifications[0].company_id, ["notifications"], recipient_ids)
        enqueue_pushes(notifications)


def mark_notifications_read(user: User, **lookups: UUID | str) -> None:
    """Set read_at on the unread items of `user` that match `lookups`."""
    notifications = Notification.objects.filter_visible_rows(user).filter_unread()
    if notifications.filter(**lookups).update(read_at=timezone.now()):
        publish_change(user.company_id, ["notifications"], [user.id])


def register_push_token(session: Session, token: str, platform: str) -> None:
    """Make `token` the only token of `session`, and take it from any other session."""
    # The lock orders this against a sign-out and another registration of the same session.
    if not Session.objects.select_for_update().filter(pk=session.pk).exists():
        raise InvalidTokenError
    PushToken.objects.filter(session=session).exclude(token=token).delete()
    PushToken.objects.update_or_create(
        token=token, defaults={"session": session, "platform": platform}
    )
