from datetime import date

from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.companies.models import Office
from apps.core.models import CompanyModel
from apps.leave.models import RequestStatus, ReviewedRequest, UserRowQuerySet


class AttendanceStatus(models.TextChoices):
    PRESENT = "present"
    LATE = "late"
    INCOMPLETE = "incomplete"


class Attendance(CompanyModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="attendance_rows", db_index=False)
    office = models.ForeignKey(Office, models.PROTECT, related_name="+", db_index=False)
    # The time zone and the end of the work day are copies, because the office's hours can change.
    time_zone = models.CharField(max_length=64)
    work_date = models.DateField()
    workday_ends_at = models.DateTimeField()
    # A time that comes from a correction has no position.
    check_in_at = models.DateTimeField()
    check_in_lat = models.FloatField(null=True)
    check_in_lng = models.FloatField(null=True)
    check_out_at = models.DateTimeField(null=True)
    check_out_lat = models.FloatField(null=True)
    check_out_lng = models.FloatField(null=True)
    check_out_distance_m = models.IntegerField(null=True)
    is_check_out_outside_radius = models.BooleanField(default=False)
    is_late = models.BooleanField()
    is_corrected = models.BooleanField(default=False)
    is_remote = models.BooleanField(default=False)

    objects = UserRowQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [models.Index(name="attendance_list", fields=["company", "work_date", "id"])]
        constraints = [
            *CompanyModel.Meta.constraints,
            models.UniqueConstraint(
                name="attendance_unique", fields=["company", "user", "work_date"]
            ),
            models.CheckConstraint(
                name="attendance_time_order",
                condition=models.Q(check_out_at__gte=models.F("check_in_at")),
            ),
        ]

    @property
    def status(self) -> AttendanceStatus:
        """Derived on read, so that a row becomes incomplete without a worker."""
        if self.check_out_at is None and timezone.now() >= self.workday_ends_at:
            return AttendanceStatus.INCOMPLETE
        return AttendanceStatus.LATE if self.is_late else AttendanceStatus.PRESENT

    @property
    def worked_minutes(self) -> int | None:
        if self.check_out_at is None:
            return None
        return int((self.check_out_at - self.check_in_at).total_seconds() // 60)


class CorrectionKind(models.TextChoices):
    MISSED_CHECK_IN = "missed_check_in"
    MISSED_CHECK_OUT = "missed_check_out"
    REMOTE_DAY = "remote_day"


class Correction(ReviewedRequest):
    kind = models.CharField(max_length=20, choices=CorrectionKind)
    work_date = models.DateField()
    time_zone = models.CharField(max_length=64, editable=False)
    # Null keeps the recorded time.
    check_in_at = models.DateTimeField(null=True, editable=False)
    check_out_at = models.DateTimeField(null=True, editable=False)
    # The times of the attendance row before this correction.
    recorded_check_in_at = models.DateTimeField(null=True, editable=False)
    recorded_check_out_at = models.DateTimeField(null=True, editable=False)

    objects = UserRowQuerySet.as_manager()

    class Meta(ReviewedRequest.Meta):
        default_related_name = "corrections"
        indexes = [
            models.Index(name="correction_list", fields=["company", "created_at", "id"]),
            models.Index(name="correction_user", fields=["company", "user", "created_at", "id"]),
        ]
        constraints = [
            *ReviewedRequest.Meta.constraints,
            models.UniqueConstraint(
                name="correction_pending_unique",
                fields=["company", "user", "work_date"],
                condition=models.Q(status=RequestStatus.PENDING),
            ),
        ]

    def get_date_range(self) -> tuple[date, date]:
        return self.work_date, self.work_date
