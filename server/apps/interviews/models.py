from typing import Self

from django.db import models

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.core.fields import validate_time_zone
from apps.core.models import MAX_LONG_TEXT_LENGTH, MAX_TEXT_LENGTH, SyncedModel
from apps.submissions.models import Submission, build_visibility_condition


class InterviewRound(models.TextChoices):
    SCREENING = "screening"
    R1 = "r1", "Round 1"
    R2 = "r2", "Round 2"
    R3 = "r3", "Round 3"
    FINAL = "final"
    CLIENT = "client"


class InterviewMode(models.TextChoices):
    PHONE = "phone"
    VIDEO = "video"
    ONSITE = "onsite", "On site"


class InterviewOutcome(models.TextChoices):
    SCHEDULED = "scheduled"
    CLEARED = "cleared"
    REJECTED = "rejected"
    NO_SHOW = "no_show", "No show"
    RESCHEDULED = "rescheduled"
    CANCELLED = "cancelled"


class InterviewQuerySet(models.QuerySet["Interview"]):
    def filter_visible_rows(self, user: User) -> Self:
        if user.is_support:
            return self.filter(support_user=user)
        return self.filter(build_visibility_condition(user))


class Interview(SyncedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="interviews")
    support_user = models.ForeignKey(
        User, models.PROTECT, null=True, blank=True, related_name="supported_interviews"
    )
    candidate = models.ForeignKey(Candidate, models.PROTECT, related_name="interviews")
    submission = models.ForeignKey(
        Submission, models.PROTECT, null=True, blank=True, related_name="interviews"
    )
    client = models.CharField(max_length=MAX_TEXT_LENGTH)
    vendor_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    round = models.CharField(max_length=20, choices=InterviewRound)
    starts_at = models.DateTimeField()
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    duration_minutes = models.PositiveSmallIntegerField(default=60)
    mode = models.CharField(max_length=10, choices=InterviewMode)
    meeting_url = models.URLField(max_length=2000, blank=True)
    note = models.TextField(max_length=MAX_LONG_TEXT_LENGTH, blank=True)
    outcome = models.CharField(
        max_length=20, choices=InterviewOutcome, default=InterviewOutcome.SCHEDULED
    )

    objects = InterviewQuerySet.as_manager()

    class Meta(SyncedModel.Meta):
        indexes = [
            models.Index(
                name="interview_list",
                fields=["company", "starts_at", "id"],
                include=["user", "support_user", "outcome"],
            )
        ]
