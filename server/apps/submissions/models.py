from datetime import date, timedelta
from typing import Self

from django.contrib.postgres.expressions import ArraySubquery
from django.db import models
from django.db.models.lookups import LessThanOrEqual
from django.utils import timezone

from apps.accounts.models import RECRUITER_ROLES, User
from apps.candidates.models import RATE_VALIDATORS, Candidate
from apps.core.lookups import EqualsAny
from apps.core.models import MAX_TEXT_LENGTH, CompanyModel, SyncedModel
from apps.core.triggers import DataVersionTrigger
from apps.requirements.models import Requirement

QUIET_THRESHOLD = timedelta(days=5)
# A submission that is older than this when it is stored, as in an import, needs no follow-up.
MAX_TRACKED_ENTRY_DELAY = timedelta(days=30)
ENDING_SOON_THRESHOLD = timedelta(days=30)


class SubmissionStatus(models.TextChoices):
    SUBMITTED = "submitted"
    REJECTED = "rejected"
    INTERVIEW = "interview"
    PLACED = "placed"
    WITHDRAWN = "withdrawn"


OPEN_SUBMISSION_STATUSES = (SubmissionStatus.SUBMITTED, SubmissionStatus.INTERVIEW)
AWAITING_ANSWER_CONDITION = models.Q(
    LessThanOrEqual(models.F("created_at") - models.F("submitted_at"), MAX_TRACKED_ENTRY_DELAY),
    status=SubmissionStatus.SUBMITTED,
)


def build_visible_candidate_condition(user: User) -> models.Q:
    candidate_ids = ArraySubquery(Candidate.objects.filter_visible_rows(user).values("id"))
    return models.Q(EqualsAny(models.F("candidate_id"), candidate_ids))


def build_visibility_condition(user: User) -> models.Q:
    """Select the rows of `user`, and the rows of colleagues on candidates that `user` may see."""
    if user.is_admin:
        return models.Q()
    if user.is_support:
        return build_visible_candidate_condition(user)
    return models.Q(user=user) | build_visible_candidate_condition(user)


class SubmissionQuerySet(models.QuerySet["Submission"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.filter(build_visibility_condition(user))

    def select_first_visible_rows(self, user: User, row_count: int) -> Self:
        """Return filter_visible_rows(user)[:row_count] of this newest-first queryset.

        For an OR with a LIMIT, PostgreSQL reads the whole company's rows in order until enough
        match. Selecting each side of the OR separately uses one index for each.
        """
        if user.role not in RECRUITER_ROLES:
            return self.filter_visible_rows(user)[:row_count]
        own_times_by_id = dict(self.filter(user=user).values_list("id", "submitted_at")[:row_count])
        rows_on_own_candidates = self.model.objects.filter(build_visible_candidate_condition(user))
        colleague_rows = rows_on_own_candidates.exclude(user=user)
        if len(own_times_by_id) == row_count:
            colleague_rows = colleague_rows.filter(submitted_at__gte=min(own_times_by_id.values()))
        row_ids = [*own_times_by_id, *colleague_rows.values_list("id", flat=True)]
        return self.filter(EqualsAny(models.F("id"), models.Value(row_ids)))[:row_count]

    def load_details(self) -> Self:
        """Load the candidate's name and the placement of each row."""
        field_names = [field.name for field in self.model._meta.fields]
        rows = self.select_related("candidate", "placement")
        return rows.only(*field_names, "candidate__full_name", "placement")

    def filter_editable_rows(self, user: User) -> Self:
        return self.all() if user.is_admin else self.filter(user=user)

    def filter_quiet(self) -> Self:
        """Select the unanswered submissions that were not sent or followed up recently."""
        cutoff = timezone.now() - QUIET_THRESHOLD
        unanswered_rows = self.filter(AWAITING_ANSWER_CONDITION, submitted_at__lte=cutoff)
        return unanswered_rows.exclude(followed_up_at__gt=cutoff)


class Submission(SyncedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="submissions", db_index=False)
    candidate = models.ForeignKey(
        Candidate, models.PROTECT, related_name="submissions", db_index=False
    )
    requirement = models.ForeignKey(
        Requirement,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="submissions",
        db_index=False,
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
    # The updated_at of the write that linked the status, or null when a user set the status.
    status_linked_at = models.DateTimeField(null=True, editable=False)
    duplicate_of = models.ForeignKey(
        "self", models.SET_NULL, null=True, editable=False, related_name="duplicates"
    )
    followed_up_at = models.DateTimeField(null=True, blank=True)

    objects = SubmissionQuerySet.as_manager()

    class Meta(SyncedModel.Meta):
        indexes = [
            models.Index(
                name="submission_list",
                fields=["company", "submitted_at", "id"],
                include=["user", "status"],
            ),
            models.Index(
                name="submission_user", fields=["company", "user", "submitted_at", "id", "status"]
            ),
            models.Index(
                name="submission_candidate",
                fields=["company", "candidate", "submitted_at", "id"],
                include=["user"],
            ),
            models.Index(name="submission_vendor", fields=["company", "vendor_name"]),
            models.Index(name="submission_client", fields=["company", "client"]),
            models.Index(
                name="submission_status", fields=["company", "status", "submitted_at", "id"]
            ),
            models.Index(
                name="submission_awaiting_answer",
                fields=["company", "submitted_at", "id"],
                include=["user", "followed_up_at"],
                condition=AWAITING_ANSWER_CONDITION,
            ),
            models.Index(
                name="submission_requirement",
                fields=["company", "requirement", "submitted_at", "id"],
                condition=models.Q(requirement__isnull=False),
            ),
        ]
        constraints = [
            *SyncedModel.Meta.constraints,
            DataVersionTrigger(name="submission_data_version"),
            models.CheckConstraint(
                name="submission_rate_range", condition=models.Q(rate__range=(0, 500))
            ),
        ]


class PlacementQuerySet(models.QuerySet["Placement"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.filter(build_visibility_condition(user))

    def filter_ending_soon(self, today: date) -> Self:
        return self.filter(end_date__range=(today, today + ENDING_SOON_THRESHOLD))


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
            ),
            models.Index(name="placement_end_date", fields=["company", "end_date"]),
        ]
        constraints = [
            *CompanyModel.Meta.constraints,
            DataVersionTrigger(name="placement_data_version"),
            models.CheckConstraint(
                name="placement_date_order",
                condition=models.Q(end_date__gte=models.F("start_date")),
            ),
        ]
