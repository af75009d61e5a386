from typing import Self
from uuid import uuid4

from django.db import models

from apps.accounts.models import Session, User
from apps.core.models import MAX_LONG_TEXT_LENGTH, CompanyModel

MAX_PUSH_TOKEN_LENGTH = 1024


class NotificationKind(models.TextChoices):
    FEEDBACK = "feedback"
    ASSIGNMENT = "assignment"
    INTERVIEW = "interview"
    LEAVE = "leave"
    ATTENDANCE = "attendance"


# The body of any other kind can quote feedback, a reason or a reviewer's comment.
KINDS_WITH_LOCK_SCREEN_BODY = (NotificationKind.ASSIGNMENT, NotificationKind.INTERVIEW)


class NotificationQuerySet(models.QuerySet["Notification"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.filter(user=user)

    def filter_unread(self) -> Self:
        return self.filter(read_at=None)


class Notification(CompanyModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=20, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    target_type = models.CharField(max_length=30)
    target_id = models.UUIDField()
    # Set when a phone may also schedule this notice itself. 64 bytes is APNs' collapse id limit.
    notice_key = models.CharField(max_length=64, blank=True, db_default="")
    read_at = models.DateTimeField(null=True)

    objects = NotificationQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [
            models.Index(name="notification_inbox", fields=["company", "user", "created_at", "id"]),
            models.Index(
                name="notification_unread",
                fields=["company", "user", "created_at", "id"],
                condition=models.Q(read_at=None),
            ),
        ]

    @property
    def notice_id(self) -> str:
        """A phone shows one notice for each id, whichever channel delivers it."""
        return self.notice_key or str(self.id)

    @property
    def lock_screen_body(self) -> str:
        if self.kind in KINDS_WITH_LOCK_SCREEN_BODY:
            return self.body
        return "Tap to read it in Benchline."


class FeedbackTargetType(models.TextChoices):
    CANDIDATE = "candidate"
    SUBMISSION = "submission"
    INTERVIEW = "interview"
    REQUIREMENT = "requirement"


class FeedbackQuerySet(models.QuerySet["Feedback"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.all() if user.is_admin else self.filter(recipient=user)


class Feedback(CompanyModel):
    sender = models.ForeignKey(User, models.PROTECT, related_name="sent_feedback", db_index=False)
    recipient = models.ForeignKey(
        User, models.PROTECT, related_name="received_feedback", db_index=False
    )
    text = models.TextField(max_length=MAX_LONG_TEXT_LENGTH)
    target_type = models.CharField(max_length=30, choices=FeedbackTargetType, null=True)
    target_id = models.UUIDField(null=True)
    # Copied at creation, so that it discloses no later change to a record that was reassigned.
    target_label = models.TextField(blank=True, editable=False)

    objects = FeedbackQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [
            models.Index(name="feedback_list", fields=["company", "created_at", "id"]),
            models.Index(name="feedback_sender", fields=["company", "sender", "created_at", "id"]),
            models.Index(
                name="feedback_recipient", fields=["company", "recipient", "created_at", "id"]
            ),
        ]
        constraints = [
            *CompanyModel.Meta.constraints,
            models.CheckConstraint(
                name="feedback_target_complete",
                condition=models.Q(target_type__isnull=True, target_id__isnull=True)
                | models.Q(target_type__isnull=False, target_id__isnull=False),
            ),
        ]


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class PushToken(models.Model):
    """The device token of one session, deleted with that session.

    The table has no isolation policy, because a token moves to whichever company's user
    registered it last. Reach a user's tokens through `session`, which has one.
    """

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    session = models.OneToOneField(Session, models.CASCADE, related_name="push_token")
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, unique=True)
    platform = models.CharField(max_length=10, choices=PushPlatform)
