from datetime import date, timedelta
from decimal import Decimal
from typing import Self
from uuid import uuid4

from django.apps import apps
from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.candidates.search import create_search_text_field
from apps.core.history import IsolatedHistoricalRecords
from apps.core.lookups import EqualsAny
from apps.core.models import MAX_LONG_TEXT_LENGTH, MAX_TEXT_LENGTH, SyncedModel

MAX_SKILL_COUNT = 15
IDLE_PERIOD = timedelta(days=7)
VISA_EXPIRY_NOTICE_PERIOD = timedelta(days=90)
RATE_VALIDATORS = [MinValueValidator(Decimal(0)), MaxValueValidator(Decimal(500))]
IS_NOT_DELETED = models.Q(deleted_at=None)


class Visa(models.TextChoices):
    H1B = "H1B", "H1B"
    GC = "GC", "GC"
    USC = "USC", "USC"
    OPT = "OPT", "OPT"
    STEM_OPT = "STEM_OPT", "STEM OPT"
    CPT = "CPT", "CPT"
    H4_EAD = "H4_EAD", "H4 EAD"
    GC_EAD = "GC_EAD", "GC EAD"
    TN = "TN", "TN"
    L1 = "L1", "L1"
    L2_EAD = "L2_EAD", "L2 EAD"
    E3 = "E3", "E3"
    OTHER = "other", "Other"


class CandidateStatus(models.TextChoices):
    AVAILABLE = "available"
    ON_BENCH = "on_bench", "On bench"
    SUBMITTED = "submitted"
    INTERVIEWING = "interviewing"
    PLACED = "placed"
    INACTIVE = "inactive"


BENCH_STATUSES = (CandidateStatus.AVAILABLE, CandidateStatus.ON_BENCH)


class RateTerms(models.TextChoices):
    C2C = "c2c", "C2C"
    W2 = "w2", "W2"
    FORM_1099 = "1099", "1099"


class CandidateQuerySet(models.QuerySet["Candidate"]):
    def filter_visible_rows(self, user: User) -> Self:
        candidates = self.filter(IS_NOT_DELETED)
        if user.is_admin:
            return candidates
        if user.is_support:
            interviewed_ids = user.supported_interviews.values("candidate_id")
            is_interviewed = EqualsAny(models.F("id"), ArraySubquery(interviewed_ids))
            return candidates.filter(models.Q(support_user=user) | models.Q(is_interviewed))
        return candidates.filter(owner=user)

    def filter_idle(self) -> Self:
        recent_submissions = apps.get_model("submissions.Submission").objects.filter(
            candidate=models.OuterRef("pk"), submitted_at__gte=timezone.now() - IDLE_PERIOD
        )
        return self.filter(~models.Exists(recent_submissions), status__in=BENCH_STATUSES)

    def filter_visa_expiring(self, today: date) -> Self:
        """Select active candidates whose visa has expired or expires within the notice period."""
        expiring = self.filter(visa_expires_on__lte=today + VISA_EXPIRY_NOTICE_PERIOD)
        return expiring.exclude(status=CandidateStatus.INACTIVE)


def build_resume_path(candidate: "Candidate", uploaded_name: str) -> str:
    return f"resumes/{candidate.company_id}/{uuid4()}"


class Candidate(SyncedModel):
    owner = models.ForeignKey(User, models.PROTECT, related_name="candidates", db_index=False)
    support_user = models.ForeignKey(
        User, models.PROTECT, null=True, blank=True, related_name="supported_candidates"
    )
    assigned_by = models.ForeignKey(
        User, models.PROTECT, null=True, editable=False, related_name="+", db_index=False
    )
    assigned_at = models.DateTimeField(null=True, editable=False)
    full_name = models.CharField(max_length=MAX_TEXT_LENGTH)
    job_title = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=40, blank=True)
    skills = ArrayField(models.CharField(max_length=MAX_TEXT_LENGTH))
    experience_years = models.DecimalField(
        max_digits=4,
        decimal_places=2,
        validators=[MinValueValidator(Decimal(0)), MaxValueValidator(Decimal(50))],
    )
    visa = models.CharField(max_length=10, choices=Visa)
    visa_expires_on = models.DateField(null=True, blank=True)
    location = models.CharField(max_length=MAX_TEXT_LENGTH)
    relocate = models.BooleanField(default=False)
    relocation_note = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    rate = models.DecimalField(
        max_digits=5, decimal_places=2, null=True, blank=True, validators=RATE_VALIDATORS
    )
    rate_terms = models.CharField(max_length=4, choices=RateTerms, null=True, blank=True)
    available_from = models.DateField(null=True, blank=True)
    bench_since = models.DateField(null=True, blank=True)
    status = models.CharField(
        max_length=20, choices=CandidateStatus, default=CandidateStatus.AVAILABLE
    )
    # The status that recalculation falls back to: the last one of available or on_bench.
    bench_status = models.CharField(
        max_length=20, choices=CandidateStatus, default=CandidateStatus.AVAILABLE, editable=False
    )
    # The updated_at of the write that linked the status, or null when a user set the status.
    status_linked_at = models.DateTimeField(null=True, editable=False)
    notes = models.TextField(max_length=MAX_LONG_TEXT_LENGTH, blank=True)
    resume_file = models.FileField(upload_to=build_resume_path, blank=True, editable=False)
    resume_name = models.CharField(max_length=255, blank=True)
    resume_size_bytes = models.PositiveIntegerField(null=True, editable=False)
    deleted_at = models.DateTimeField(null=True, editable=False)
    search_text = create_search_text_field(["full_name", "job_title", "location"], MAX_SKILL_COUNT)

    objects = CandidateQuerySet.as_manager()
    history = IsolatedHistoricalRecords(
        excluded_fields=[
            "assigned_by",
            "assigned_at",
            "bench_status",
            "status_linked_at",
            "resume_size_bytes",
            "search_text",
            "created_at",
            "updated_at",
        ],
        no_db_index=["owner", "support_user"],
    )

    class Meta(SyncedModel.Meta):
        indexes = [
            models.Index(
                name="candidate_list",
                fields=["company", "created_at", "id"],
                condition=IS_NOT_DELETED,
            ),
            models.Index(
                name="candidate_owner",
                fields=["company", "owner", "created_at", "id"],
                condition=IS_NOT_DELETED,
            ),
            models.Index(
                name="candidate_status", fields=["company", "status"], condition=IS_NOT_DELETED
            ),
            models.Index(
                name="candidate_assignment",
                fields=["company", "assigned_at", "id"],
                condition=models.Q(assigned_at__isnull=False),
            ),
            models.Index(name="candidate_visa_expiry", fields=["company", "visa_expires_on"]),
        ]
        constraints = [
            *SyncedModel.Meta.constraints,
            models.CheckConstraint(
                name="candidate_rate_range", condition=models.Q(rate__range=(0, 500))
            ),
            models.CheckConstraint(
                name="candidate_experience_range",
                condition=models.Q(experience_years__range=(0, 50)),
            ),
            models.CheckConstraint(
                name="candidate_skill_count",
                condition=models.Q(skills__len__range=(1, MAX_SKILL_COUNT)),
            ),
        ]
