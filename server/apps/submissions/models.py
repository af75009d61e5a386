from typing import Self

from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.candidates.models import RATE_VALIDATORS, Candidate
from apps.core.models import MAX_TEXT_LENGTH, CompanyModel, SyncedModel


class SubmissionStatus(models.TextChoices):
    SUBMITTED = "submitted"
    REJECTED = "rejected"
    INTERVIEW = "interview"
    PLACED = "placed"
    WITHDRAWN = "withdrawn"


def build_visibility_condition(user: User) -> models.Q:
    """Select the rows of `user`, and the rows of colleagues on candidates that `user` may see."""
    if user.is_admin:
        return models.Q()
    return models.Q(user=user) | models.Q(candidate__in=Candidate.objects.filter_visible_rows(user))


class SubmissionQuerySet(models.QuerySet["Submission"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.filter(build_visibility_condition(user))


class Submission(SyncedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="submissions", db_index=False)
    candidate = models.ForeignKey(
        Candidate, models.PROTECT, related_name="submissions", db_index=False
    )
    vendor_name = models.CharField(max_length=MAX_TEXT_LENGTH)
    vendor_contact = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    client = models.CharField(max_length=MAX_TEXT_LENGTH)
    job_title = models.CharField(max_length=MAX_TEXT_LENGTH)
    job_location = models.CharField(max_length=MAX_TEXT_LENGTH)
    rate = models.DecimalField(
        max_digits=5, decimal_places=2, null=True, blank=True, validators=RATE_VALIDATORS
    )
    submitted_at = models.DateTimeField(default=timezone.now)
    status = models.CharField(
        max_length=20, choices=SubmissionStatus, default=SubmissionStatus.SUBMITTED
    )
    duplicate_of = models.ForeignKey(
        "self", models.SET_NULL, null=True, editable=False, related_name="duplicates"
    )
    followed_up_at = models.DateTimeField(null=True, blank=True)

    objects = SubmissionQuerySet.as_manager()

    class Meta(SyncedModel.Meta):
        indexes = [
            models.Index(
                name="submission_list", fields=["company", "submitted_at", "id"], include=["user"]
            ),
            models.Index(name="submission_user", fields=["company", "user", "submitted_at", "id"]),
            models.Index(
                name="submission_candidate", fields=["company", "candidate", "submitted_at", "id"]
            ),
        ]


class PlacementQuerySet(models.QuerySet["Placement"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.filter(build_visibility_condition(user))


class Placement(CompanyModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="placements")
    candidate = models.ForeignKey(Candidate, models.PROTECT, related_name="placements")
    submission = models.OneToOneField(Submission, models.CASCADE, related_name="placement")
    client = models.CharField(max_length=MAX_TEXT_LENGTH)
    start_date = models.DateField()
    end_date = models.DateField(null=True, blank=True)

    objects = PlacementQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [
            models.Index(
                name="placement_list", fields=["company", "created_at", "id"], include=["user"]
            )
        ]
