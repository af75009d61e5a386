from typing import Self
from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator
from django.db import models

from apps.companies.models import MAX_WEEKLY_TARGET, Office
from apps.core.models import MAX_TEXT_LENGTH, CompanyModel
from apps.core.triggers import DataVersionTrigger


class Role(models.TextChoices):
    BENCH_SALES = "bench_sales", "Bench Sales Recruiter"
    TECH_RECRUITER = "tech_recruiter", "Technical Recruiter"
    SUPPORT = "support", "Support Specialist"
    ADMIN = "admin", "Admin"


RECRUITER_ROLES = (Role.BENCH_SALES, Role.TECH_RECRUITER)


class UserQuerySet(models.QuerySet["User"]):
    def filter_visible_rows(self, user: "User") -> Self:
        return self.filter(company_id=user.company_id)

    def filter_can_sign_in(self) -> Self:
        return self.filter(active=True, invited_at=None)


class User(CompanyModel, AbstractBaseUser):
    # Stored in lower case.
    email = models.EmailField()
    full_name = models.CharField(max_length=MAX_TEXT_LENGTH)
    role = models.CharField(max_length=20, choices=Role)
    office = models.ForeignKey(Office, models.PROTECT, null=True, blank=True, related_name="users")
    weekly_submission_target = models.PositiveSmallIntegerField(
        default=0, validators=[MaxValueValidator(MAX_WEEKLY_TARGET)]
    )
    # When false, weekly_submission_target follows the company's target for the role.
    has_custom_target = models.BooleanField(default=False)
    active = models.BooleanField(default=True)
    # The time of the latest invite, or null once the user has set a password.
    invited_at = models.DateTimeField(null=True, editable=False)
    invited_by = models.ForeignKey(
        "self", models.SET_NULL, null=True, editable=False, related_name="invitees"
    )

    # Not stored: set only on the instance for which an invite was just issued.
    invite_code: str | None = None

    objects = UserQuerySet.as_manager()

    USERNAME_FIELD = "email"

    class Meta(CompanyModel.Meta):
        constraints = [
            *CompanyModel.Meta.constraints,
            DataVersionTrigger(name="user_data_version"),
            models.UniqueConstraint(name="user_email_unique", fields=["company", "email"]),
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def is_support(self) -> bool:
        return self.role == Role.SUPPORT

    @property
    def can_sign_in(self) -> bool:
        return self.active and self.invited_at is None


class PastSchedule(CompanyModel):
    """The schedule that a user had on the work dates before `replaced_on`."""

    user = models.ForeignKey(User, models.CASCADE, related_name="past_schedules", db_index=False)
    replaced_on = models.DateField()
    office = models.ForeignKey(Office, models.PROTECT, null=True, related_name="+", db_index=False)
    working_days = ArrayField(models.PositiveSmallIntegerField())
    can_sign_in = models.BooleanField()

    class Meta(CompanyModel.Meta):
        ordering = ["replaced_on"]
        constraints = [
            *CompanyModel.Meta.constraints,
            models.UniqueConstraint(
                name="past_schedule_unique", fields=["company", "user", "replaced_on"]
            ),
        ]


class Session(CompanyModel):
    """One sign-in on one device. Deleting the row revokes all of its tokens.

    Only the ids (jti) of refresh tokens are stored, never the tokens.
    """

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    current_token_id = models.UUIDField(default=uuid4)
    previous_token_id = models.UUIDField(null=True)
    expires_at = models.DateTimeField()

    class Meta(CompanyModel.Meta):
        indexes = [models.Index(name="session_company", fields=["company"])]


class CodePurpose(models.TextChoices):
    INVITE = "invite"
    PASSWORD_RESET = "password_reset"


class OneTimeCode(CompanyModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="one_time_codes")
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    class Meta(CompanyModel.Meta):
        constraints = [
            *CompanyModel.Meta.constraints,
            models.UniqueConstraint(
                name="one_time_code_unique", fields=["company", "user", "purpose"]
            ),
        ]
