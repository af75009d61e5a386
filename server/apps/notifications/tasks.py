from celery import shared_task
from django.conf import settings
from django.utils import timezone

from apps.core.after_commit import enqueue_task
from apps.core.isolation import open_company_transaction
from apps.notifications.models import Notification, PushToken
from apps.notifications.relay import DeadTokenError, PushDeliveryError, send_push


def enqueue_pushes(notifications: list[Notification]) -> None:
    """Queue one task for each device, so that a retry repeats no other device's push."""
    if not settings.PUSH_RELAY_URL:
        return
    notifications_by_user_id = {item.user_id: item for item in notifications}
    push_tokens = PushToken.objects.filter(session__user_id__in=notifications_by_user_id)
    for push_token_id, user_id in push_tokens.values_list("id", "session__user_id"):
        notification = notifications_by_user_id[user_id]
        enqueue_task(
            deliver_push, str(notification.company_id), str(notification.id), str(push_token_id)
        )


@shared_task(autoretry_for=(PushDeliveryError,), max_retries=5, retry_backoff=10)
def deliver_push(company_id: str, notification_id: str, push_token_id: str) -> None:
    # Each attempt reads both rows again: the item may be read, or the token another user's.
    with open_company_transaction(company_id):
        notification = Notification.objects.filter_unread().filter(pk=notification_id).first()
        if notification is None:
            return
        push_token = PushToken.objects.filter(
            pk=push_token_id,
            session__user_id=notification.user_id,
            session__user__active=True,
            session__expires_at__gt=timezone.now(),
        ).first()
    if push_token is None:
        return
    try:
        send_push(notification, push_token)
    except DeadTokenError:
        push_token.delete()
