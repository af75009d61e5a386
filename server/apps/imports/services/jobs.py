"""The requests that start an import and move it between steps."""

from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from apps.accounts.models import User
from apps.core.after_commit import publish_change
from apps.imports.errors import DateOrderRequiredError, ImportNotCompletedError, ImportNotReadyError
from apps.imports.models import ImportJob, ImportStatus, list_allowed_kinds
from apps.imports.reading.files import validate_upload
from apps.imports.tasks import enqueue_job


def create_job(user: User, kind: str, upload: UploadedFile) -> ImportJob:
    if kind not in list_allowed_kinds(user):
        raise PermissionDenied(f"Only an admin can import {kind}.")
    validate_upload(upload)
    job = ImportJob.objects.create(
        company_id=user.company_id, user=user, kind=kind, file_name=str(upload.name), upload=upload
    )
    enqueue_job(job)
    publish_change(job.company_id, ["imports"])
    return job


def start_step(job: ImportJob, from_status: str, to_status: str, **changes: Any) -> bool:
    """Queue a step unless `job` has left `from_status`. Of concurrent calls, one returns True."""
    is_started = ImportJob.objects.filter(id=job.id, status=from_status).update(
        status=to_status, queued_at=timezone.now(), retry_count=0, failure_message="", **changes
    )
    if is_started:
        enqueue_job(job)
        publish_change(job.company_id, ["imports"])
    job.refresh_from_db(fields=["status"])
    return bool(is_started)


def update_options(job: ImportJob, options: dict[str, Any]) -> None:
    if options.get("sheet_index", job.sheet_index) != job.sheet_index:
        options = {"mapping": None, "date_order": None, "answers": [], **options}
    if not start_step(job, ImportStatus.READY, ImportStatus.CHECKING, **options):
        raise ImportNotReadyError


def request_commit(job: ImportJob) -> None:
    """Queue the commit. A repeated request changes nothing."""
    if job.status == ImportStatus.READY and job.preview and job.preview["ambiguous_date"]:
        raise DateOrderRequiredError
    start_step(job, ImportStatus.READY, ImportStatus.IMPORTING)
    if job.status not in (ImportStatus.IMPORTING, ImportStatus.COMPLETED):
        raise ImportNotReadyError


def request_undo(job: ImportJob) -> None:
    """Queue the undo. A repeated request changes nothing."""
    start_step(job, ImportStatus.COMPLETED, ImportStatus.UNDOING)
    if job.status not in (ImportStatus.UNDOING, ImportStatus.UNDONE):
        raise ImportNotCompletedError


def discard_job(job: ImportJob) -> None:
    jobs = ImportJob.objects.filter(id=job.id, status__in=[ImportStatus.READY, ImportStatus.FAILED])
    if not jobs.select_for_update().values_list("id"):
        raise ImportNotReadyError
    job.delete()
    publish_change(job.company_id, ["imports"])
