from collections.abc import Iterable
from uuid import UUID

from apps.accounts.models import User
from apps.core.after_commit import publish_change
from apps.notifications.models import Notification, NotificationKind


def notify_users(
    recipients: Iterable[User],
    *,
    kind: NotificationKind,
    title: str,
    body: str,
    target_type: str,
    target_id: UUID,
) -> None:
    """Write one inbox item for each recipient, in the caller's transaction."""
    for recipient in recipients:
        Notification.objects.create(
            company_id=recipient.company_id,
            user=recipient,
            kind=kind,
            title=title,
            body=body,
            target_type=target_type,
            target_id=target_id,
        )
        publish_change(recipient.company_id, ["notifications"], [recipient.id])
