from typing import Self
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import ArrayField
from django.db import models

from apps.accounts.models import User
from apps.candidates.models import MAX_SKILL_COUNT, RATE_VALIDATORS, RateTerms
from apps.candidates.search import create_search_text_field
from apps.core.models import MAX_LONG_TEXT_LENGTH, MAX_TEXT_LENGTH, CompanyModel


class RequirementStatus(models.TextChoices):
    OPEN = "open"
    ON_HOLD = "on_hold", "On hold"
    FILLED = "filled"
    CLOSED = "closed"


class RequirementQuerySet(models.QuerySet["Requirement"]):
    def filter_visible_rows(self, user: User) -> Self:
        if user.is_admin:
            return self.all()
        if user.is_support:
            return self.none()
        assigned_ids = user.requirement_assignments.values("requirement_id")
        return self.filter(id__in=user.created_requirements.values("id").union(assigned_ids))

    def filter_without_submissions(self) -> Self:
        """Select the open requirements that nobody has submitted a candidate to."""
        return self.filter(status=RequirementStatus.OPEN, submissions=None)

    def load_details(self) -> Self:
        """Load the assignee_ids and submission_count of each row."""
        # A subquery counts only for the rows of the page. A join would group the whole table.
        same_requirement = self.model.objects.filter(pk=models.OuterRef("pk")).values("pk")
        counts = same_requirement.annotate(count=models.Count("submissions")).values("count")
        assignments = RequirementAssignment.objects.filter(requirement=models.OuterRef("pk"))
        assignee_ids = ArraySubquery(assignments.order_by("user_id").values("user_id"))
        return self.annotate(submission_count=counts, assignee_ids=assignee_ids)


class Requirement(CompanyModel):
    created_by = models.ForeignKey(User, models.PROTECT, related_name="created_requirements")
    client = models.CharField(max_length=MAX_TEXT_LENGTH)
    # Blank for a direct client.
    vendor_name = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    vendor_contact = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    job_title = models.CharField(max_length=MAX_TEXT_LENGTH)
    job_location = models.CharField(max_length=MAX_TEXT_LENGTH)
    skills = ArrayField(models.CharField(max_length=MAX_TEXT_LENGTH))
    rate = models.DecimalField(
        max_digits=5, decimal_places=2, null=True, blank=True, validators=RATE_VALIDATORS
    )
    rate_terms = models.CharField(max_length=4, choices=RateTerms, null=True, blank=True)
    status = models.CharField(
        max_length=20, choices=RequirementStatus, default=RequirementStatus.OPEN
    )
    notes = models.TextField(max_length=MAX_LONG_TEXT_LENGTH, blank=True)
    search_text = create_search_text_field(
        ["job_title", "client", "vendor_name", "job_location"], MAX_SKILL_COUNT
    )

    # Set by load_details().
    assignee_ids: list[UUID]

    objects = RequirementQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [
            models.Index(name="requirement_list", fields=["company", "created_at", "id"]),
            models.Index(
                name="requirement_status", fields=["company", "status", "created_at", "id"]
            ),
        ]
        constraints = [
            *CompanyModel.Meta.constraints,
            models.CheckConstraint(
                name="requirement_rate_range", condition=models.Q(rate__range=(0, 500))
            ),
            models.CheckConstraint(
                name="requirement_skill_count",
                condition=models.Q(skills__len__range=(1, MAX_SKILL_COUNT)),
            ),
        ]


class RequirementAssignment(CompanyModel):
    requirement = models.ForeignKey(
        Requirement, models.CASCADE, related_name="assignments", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="requirement_assignments")

    class Meta(CompanyModel.Meta):
        constraints = [
            *CompanyModel.Meta.constraints,
            models.UniqueConstraint(
                name="requirement_assignment_unique", fields=["company", "requirement", "user"]
            ),
        ]
