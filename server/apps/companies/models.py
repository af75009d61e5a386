from datetime import time
from typing import Any, Self
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from apps.core.fields import validate_time_zone
from apps.core.models import MAX_TEXT_LENGTH, CompanyModel

COMPANY_CODE_PATTERN = r"^[A-Z0-9]{6,10}$"
MAX_WEEKLY_TARGET = 1000


def get_default_point_weights() -> dict[str, int]:
    return {"submission": 1, "interview": 3, "placement": 10}


def get_default_weekly_targets() -> dict[str, int]:
    return {"bench_sales": 25, "tech_recruiter": 15}


def get_default_working_days() -> list[int]:
    return [1, 2, 3, 4, 5]


class Company(models.Model):
    """Has no isolation policy: the company code is looked up before any company is set."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    code = models.CharField(max_length=10, unique=True)
    allowed_domains = ArrayField(models.CharField(max_length=253))
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    # 0 is Sunday.
    week_starts_on = models.PositiveSmallIntegerField(default=1, validators=[MaxValueValidator(6)])
    point_weights = models.JSONField(default=get_default_point_weights)
    # Weekly submission targets by role. A role without an entry has no target.
    weekly_targets = models.JSONField(default=get_default_weekly_targets)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="company_code_format", condition=models.Q(code__regex=COMPANY_CODE_PATTERN)
            ),
            models.CheckConstraint(
                name="company_week_start_range", condition=models.Q(week_starts_on__lte=6)
            ),
        ]

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class OfficeQuerySet(models.QuerySet["Office"]):
    def filter_visible_rows(self, user: Any) -> Self:
        return self.filter(company_id=user.company_id, deleted_at=None)


class Office(CompanyModel):
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    lat = models.FloatField(validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(validators=[MinValueValidator(-180), MaxValueValidator(180)])
    radius_m = models.IntegerField(validators=[MinValueValidator(50), MaxValueValidator(1000)])
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    late_threshold_time = models.TimeField(default=time(10, 0))
    workday_end_time = models.TimeField(default=time(23, 59))
    # 0 is Sunday.
    working_days = ArrayField(
        models.PositiveSmallIntegerField(validators=[MaxValueValidator(6)]),
        default=get_default_working_days,
    )
    # Deletion is soft, because past attendance depends on the holidays of the office.
    deleted_at = models.DateTimeField(null=True, editable=False)

    objects = OfficeQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [models.Index(name="office_company", fields=["company"])]
        constraints = [
            *CompanyModel.Meta.constraints,
            models.CheckConstraint(
                name="office_radius_range", condition=models.Q(radius_m__range=(50, 1000))
            ),
        ]
