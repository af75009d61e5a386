from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.core.fields import validate_time_zone
from apps.core.models import MAX_LONG_TEXT_LENGTH, MAX_TEXT_LENGTH, SyncedModel
from apps.core.triggers import DataVersionTrigger
from apps.submissions.models import Submission, build_visibility_condition

MIN_DURATION_MINUTES = 5
MAX_DURATION_MINUTES = 480
END_TIME = models.ExpressionWrapper(
    models.F("starts_at") + models.F("duration_minutes") * timedelta(minutes=1),
    output_field=models.DateTimeField(),
)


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


UNCOUNTED_OUTCOMES = (InterviewOutcome.CANCELLED, InterviewOutcome.RESCHEDULED)


class InterviewQuerySet(models.QuerySet["Interview"]):
    def filter_visible_rows(self, user: User) -> Self:
        if user.is_support:
            return self.filter(support_user=user)
        return self.filter(build_visibility_condition(user))

    def select_candidate_name(self) -> Self:
        """Join the candidate's name without loading their other columns."""
        field_names = [field.name for field in self.model._meta.concrete_fields]
        return self.select_related("candidate").only(*field_names, "candidate__full_name")

    def filter_by_participant(self, user_id: UUID) -> Self:
        return self.filter(models.Q(user_id=user_id) | models.Q(support_user_id=user_id))

    def filter_editable_rows(self, user: User) -> Self:
        return self.all() if user.is_admin else self.filter_by_participant(user.id)

    def filter_open(self) -> Self:
        return self.filter(outcome=InterviewOutcome.SCHEDULED)

    def filter_counted(self) -> Self:
        """Select the interviews that count in totals and earn points."""
        return self.exclude(outcome__in=UNCOUNTED_OUTCOMES)

    def filter_needing_outcome(self) -> Self:
        """Select the open interviews that have ended."""
        now = timezone.now()
        interviews = self.filter_open().alias(ends_at=END_TIME)
        return interviews.filter(starts_at__lt=now, ends_at__lte=now)

    def filter_overlapping(self, starts_at: datetime, ends_at: datetime) -> Self:
        """Select the open interviews that start before `ends_at` and end after `starts_at`."""
        # The lower bound of the start time keeps the index scan short.
        earliest_start = starts_at - timedelta(minutes=MAX_DURATION_MINUTES)
        interviews = self.filter_open().alias(ends_at=END_TIME)
        return interviews.filter(
            starts_at__gt=earliest_start, starts_at__lt=ends_at, ends_at__gt=starts_at
        )


class Interview(SyncedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="interviews", db_index=False)
    support_user = models.ForeignKey(
        User,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="supported_interviews",
        db_index=False,
    )
    candidate = models.ForeignKey(
        Candidate, models.PROTECT, related_name="interviews", db_index=False
    )
    submission = models.ForeignKey(
        Submission, models.PROTECT, null=True, blank=True, related_name="interviews"
    )
    client = models.CharField(max_length=MAX_TEXT_LENGTH)
    vendor_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    round = models.CharField(max_length=20, choices=InterviewRound)
    starts_at = models.DateTimeField()
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    duration_minutes = models.PositiveSmallIntegerField(
        default=60,
        validators=[
            MinValueValidator(MIN_DURATION_MINUTES),
            MaxValueValidator(MAX_DURATION_MINUTES),
        ],
    )
    mode = models.CharField(max_length=10, choices=InterviewMode)
    meeting_url = models.URLField(max_length=2000, blank=True)
    note = models.TextField(max_length=MAX_LONG_TEXT_LENGTH, blank=True)
    outcome = models.CharField(
        max_length=20, choices=InterviewOutcome, default=InterviewOutcome.SCHEDULED
    )
    # The value of starts_at for which the reminder was sent.
    reminded_starts_at = models.DateTimeField(null=True, editable=False)

    objects = InterviewQuerySet.as_manager()

    class Meta(SyncedModel.Meta):
        indexes = [
            models.Index(
                name="interview_list",
                fields=["company", "starts_at", "id"],
                include=["user", "support_user", "outcome", "submission"],
            ),
            models.Index(name="interview_user", fields=["company", "user", "starts_at", "id"]),
            models.Index(
                name="interview_support",
                fields=["company", "support_user", "starts_at", "id"],
                include=["candidate"],
            ),
            models.Index(
                name="interview_candidate", fields=["company", "candidate", "starts_at", "id"]
            ),
            models.Index(
                name="interview_open",
                fields=["company", "starts_at", "id"],
                condition=models.Q(outcome="scheduled"),
            ),
        ]
        constraints = [
            *SyncedModel.Meta.constraints,
            DataVersionTrigger(name="interview_data_version"),
            models.CheckConstraint(
                name="interview_duration_range",
                condition=models.Q(
                    duration_minutes__range=(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES)
                ),
            ),
        ]

    @property
    def is_open(self) -> bool:
        return self.outcome == InterviewOutcome.SCHEDULED

    @property
    def participants(self) -> set[User]:
        """The recruiter and, where there is one, the support person."""
        return {user for user in (self.user, self.support_user) if user}
