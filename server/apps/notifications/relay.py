"""The client of the operator's push relay, in the request format of appleboy/gorush."""

from datetime import timedelta
from typing import Any

import httpx
from django.conf import settings

from apps.core.log_formatter import LoggableError
from apps.notifications.models import Notification, NotificationKind, PushPlatform, PushToken

TIMEOUT_SECONDS = 10
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2
# src/device/pushGateway.js creates this channel.
ANDROID_CHANNEL_ID = "default"
DEFAULT_TTL = timedelta(days=1)
# A reminder that reaches a phone after the interview has started is wrong.
INTERVIEW_TTL = timedelta(minutes=30)
# The relay passes on the reason of APNs, or the error message of FCM.
DEAD_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


class PushDeliveryError(LoggableError):
    """The push failed, and a later attempt may succeed."""


class DeadTokenError(Exception):
    """The platform will never accept the token again."""


def build_platform_fields(notification: Notification, platform: str) -> dict[str, Any]:
    ttl = INTERVIEW_TTL if notification.kind == NotificationKind.INTERVIEW else DEFAULT_TTL
    if platform == PushPlatform.IOS:
        return {
            "platform": IOS_PLATFORM_CODE,
            "topic": settings.PUSH_IOS_BUNDLE_ID,
            "push_type": "alert",
            "collapse_id": notification.notice_id,
            "expiration": int((notification.created_at + ttl).timestamp()),
        }
    return {
        "platform": ANDROID_PLATFORM_CODE,
        "android": {
            "ttl": f"{ttl.total_seconds():.0f}s",
            "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": notification.notice_id},
        },
    }


def build_relay_message(notification: Notification, push_token: PushToken) -> dict[str, Any]:
    return {
        "tokens": [push_token.token],
        "title": notification.title,
        "message": notification.lock_screen_body,
        "priority": "high",
        "sound": "default",
        # expo-notifications reads a push's data from the key "body" on both platforms.
        "data": {
            "body": {
                "noticeId": notification.notice_id,
                "notificationId": str(notification.id),
                "userId": str(notification.user_id),
                "targetType": notification.target_type,
                "targetId": str(notification.target_id),
            }
        },
        **build_platform_fields(notification, push_token.platform),
    }


def send_push(notification: Notification, push_token: PushToken) -> None:
    # One token a request: the relay masks tokens in the failures that it reports.
    body = {"notifications": [build_relay_message(notification, push_token)]}
    try:
        response = httpx.post(settings.PUSH_RELAY_URL, json=body, timeout=TIMEOUT_SECONDS)
    except httpx.TransportError as error:
        raise PushDeliveryError(f"PUSH_RELAY_URL is unreachable: {error}") from error
    if not response.is_success:
        raise PushDeliveryError(f"PUSH_RELAY_URL responded with status {response.status_code}")

    if failures := response.json().get("logs"):
        reason = failures[-1]["error"]
        if any(text.lower() in reason.lower() for text in DEAD_TOKEN_ERRORS):
            raise DeadTokenError(reason)
        raise PushDeliveryError(f"The relay reported a failed push: {reason}")
