from pathlib import PurePath
from typing import Self

from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.core.models import CompanyModel


class ImportKind(models.TextChoices):
    CANDIDATES = "candidates"
    SUBMISSIONS = "submissions"
    USERS = "users"


class ImportStatus(models.TextChoices):
    CHECKING = "checking"
    READY = "ready"
    IMPORTING = "importing"
    COMPLETED = "completed"
    UNDOING = "undoing"
    UNDONE = "undone"
    FAILED = "failed"


RUNNING_STATUSES = (ImportStatus.CHECKING, ImportStatus.IMPORTING, ImportStatus.UNDOING)


class DateOrder(models.TextChoices):
    MONTH_FIRST = "month_first", "month first"
    DAY_FIRST = "day_first", "day first"


def list_allowed_kinds(user: User) -> list[str]:
    if not user.active or user.is_support:
        return []
    return ImportKind.values if user.is_admin else [ImportKind.CANDIDATES]


def build_upload_path(job: "ImportJob", file_name: str) -> str:
    return f"imports/{job.company_id}/{job.id}{PurePath(file_name).suffix}"


class ImportJobQuerySet(models.QuerySet["ImportJob"]):
    def filter_visible_rows(self, user: User) -> Self:
        if user.is_admin:
            return self.all()
        return self.filter(user=user, kind__in=list_allowed_kinds(user))

    def defer_row_data(self) -> Self:
        return self.defer("refused_rows", "record_digests")


class ImportJob(CompanyModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="import_jobs")
    kind = models.CharField(max_length=20, choices=ImportKind)
    file_name = models.CharField(max_length=255)
    # Deleted as soon as the worker has read it into ImportSheet rows.
    upload = models.FileField(upload_to=build_upload_path, blank=True)

    status = models.CharField(max_length=20, choices=ImportStatus, default=ImportStatus.CHECKING)
    failure_message = models.TextField(blank=True)
    queued_at = models.DateTimeField(default=timezone.now)
    retry_count = models.PositiveSmallIntegerField(default=0)

    # The user's choices. Null means that the value is derived from the file.
    sheet_index = models.PositiveSmallIntegerField(default=0)
    mapping = models.JSONField(null=True)
    date_order = models.CharField(max_length=20, choices=DateOrder, null=True)
    answers = models.JSONField(default=list)

    valid_row_count = models.PositiveIntegerField(default=0)
    duplicate_row_count = models.PositiveIntegerField(default=0)
    error_row_count = models.PositiveIntegerField(default=0)
    # The value of build_preview, while the status is ready.
    preview = models.JSONField(null=True)
    # The heading row and the rows of the download.
    refused_rows = models.JSONField(null=True)

    committed_at = models.DateTimeField(null=True)
    # {id: digest} of the created records. Undo compares digests to find the edited ones.
    record_digests = models.JSONField(default=dict)
    removed_row_count = models.PositiveIntegerField(default=0)

    objects = ImportJobQuerySet.as_manager()

    class Meta(CompanyModel.Meta):
        indexes = [models.Index(name="import_job_list", fields=["company", "created_at", "id"])]


class ImportSheet(CompanyModel):
    """The text of one sheet, without its sensitive columns. Kept until the commit."""

    job = models.ForeignKey(ImportJob, models.CASCADE, related_name="sheets")
    index = models.PositiveSmallIntegerField()
    name = models.TextField()
    # Set, with no rows, when the sheet cannot be imported.
    refusal_message = models.TextField(blank=True)
    heading_row_number = models.PositiveIntegerField(default=1)
    headings = models.JSONField(default=list)
    sensitive_headings = models.JSONField(default=list)
    row_count = models.PositiveIntegerField(default=0)
    # [row number, cells] pairs.
    rows = models.JSONField(default=list)
