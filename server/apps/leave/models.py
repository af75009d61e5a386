from datetime import date
from typing import Any, Self

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import DateRangeField, RangeBoundary, RangeOperators
from django.db import models
from django.db.models.functions import Greatest, JSONObject, Least

from apps.accounts.models import User
from apps.companies.models import Office
from apps.core.models import MAX_TEXT_LENGTH, CompanyModel

MAX_COMMENT_LENGTH = 500
MAX_OVERLAP_COUNT = 6


class Holiday(CompanyModel):
    office = models.ForeignKey(Office, models.CASCADE, related_name="holidays", db_index=False)
    date = models.DateField()
    name = models.CharField(max_length=MAX_TEXT_LENGTH)

    class Meta(CompanyModel.Meta):
        ordering = ["date"]
        constraints = [
            *CompanyModel.Meta.constraints,
            models.UniqueConstraint(name="holiday_unique", fields=["company", "office", "date"]),
        ]


class RequestStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


ACTIVE_STATUSES = (RequestStatus.PENDING, RequestStatus.APPROVED)


class UserRowQuerySet(models.QuerySet[Any]):
    def filter_visible_rows(self, user: User) -> Self:
        return self.all() if user.is_admin else self.filter(user=user)


class ReviewedRequest(CompanyModel):
    """A request that an admin approves or rejects."""

    user = models.ForeignKey(User, models.PROTECT, db_index=False)
    reason = models.CharField(max_length=MAX_TEXT_LENGTH)
    status = models.CharField(
        max_length=10, choices=RequestStatus, default=RequestStatus.PENDING, editable=False
    )
    reviewer = models.ForeignKey(
        User, models.PROTECT, null=True, editable=False, related_name="+", db_index=False
    )
    reviewer_comment = models.CharField(max_length=MAX_COMMENT_LENGTH, blank=True, editable=False)

    class Meta(CompanyModel.Meta):
        abstract = True

    def get_date_range(self) -> tuple[date, date]:
        """Return the first and last date that the request is about."""
        raise NotImplementedError


class LeaveType(models.TextChoices):
    CASUAL = "casual"
    SICK = "sick"
    EARNED = "earned"
    UNPAID = "unpaid"


class LeaveQuerySet(UserRowQuerySet):
    def filter_approved(self) -> Self:
        return self.filter(status=RequestStatus.APPROVED)

    def filter_overlapping(self, start_date: Any, end_date: Any) -> Self:
        return self.filter(start_date__lte=end_date, end_date__gte=start_date)

    def prefetch_schedules(self) -> Self:
        """Load the rows that count_leave_days reads."""
        return self.prefetch_related(
            "user__office__holidays", "user__past_schedules__office__holidays"
        )

    def annotate_overlaps(self) -> Self:
        """Add `overlaps`: the dates that each row shares with a colleague's active request."""
        start_date, end_date = models.OuterRef("start_date"), models.OuterRef("end_date")
        overlaps = (
            LeaveRequest.objects.filter_overlapping(start_date, end_date)
            .filter(status__in=ACTIVE_STATUSES, user__active=True)
            .exclude(user_id=models.OuterRef("user_id"))
            .alias(first_shared_date=Greatest("start_date", start_date))
            # An order by start_date would scan the list index from the company's oldest request.
            .order_by("first_shared_date", "user__full_name")
            .values(
                overlap=JSONObject(
                    user_name="user__full_name",
                    status="status",
                    start_date="first_shared_date",
                    end_date=Least("end_date", end_date),
                )
            )
        )
        return self.annotate(overlaps=ArraySubquery(overlaps[:MAX_OVERLAP_COUNT]))


class LeaveRequest(ReviewedRequest):
    type = models.CharField(max_length=10, choices=LeaveType)
    # Both dates are inclusive.
    start_date = models.DateField()
    end_date = models.DateField()
    half_day = models.BooleanField(default=False)

    objects = LeaveQuerySet.as_manager()

    class Meta(ReviewedRequest.Meta):
        default_related_name = "leave_requests"
        indexes = [
            models.Index(name="leave_list", fields=["company", "start_date", "id"]),
            models.Index(name="leave_user", fields=["company", "user", "start_date", "id"]),
            models.Index(name="leave_status", fields=["company", "status", "end_date"]),
        ]
        constraints = [
            *ReviewedRequest.Meta.constraints,
            models.CheckConstraint(
                name="leave_date_order", condition=models.Q(end_date__gte=models.F("start_date"))
            ),
            models.CheckConstraint(
                name="leave_half_day_single_date",
                condition=models.Q(half_day=False) | models.Q(end_date=models.F("start_date")),
            ),
            ExclusionConstraint(
                name="leave_overlap",
                condition=models.Q(status__in=ACTIVE_STATUSES),
                expressions=[
                    ("company", RangeOperators.EQUAL),
                    ("user", RangeOperators.EQUAL),
                    (
                        models.Func(
                            "start_date",
                            "end_date",
                            RangeBoundary(inclusive_upper=True),
                            function="daterange",
                            output_field=DateRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
            ),
        ]

    def get_date_range(self) -> tuple[date, date]:
        return self.start_date, self.end_date
