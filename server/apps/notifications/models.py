from typing import Self

from django.db import models

from apps.accounts.models import User
from apps.core.models import CompanyModel


class NotificationKind(models.TextChoices):
    FEEDBACK = "feedback"
    ASSIGNMENT = "assignment"
    INTERVIEW = "interview"
    LEAVE = "leave"
    ATTENDANCE = "attendance"


class NotificationQuerySet(models.QuerySet["Notification"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.filter(user=user)


class Notification(CompanyModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=20, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    target_type = models.CharField(max_length=30)
    target_id = models.UUIDField()
    read_at = models.DateTimeField(null=True)

    objects = NotificationQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [
            models.Index(name="notification_inbox", fields=["company", "user", "created_at", "id"])
        ]
