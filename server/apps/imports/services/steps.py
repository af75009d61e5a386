"""The worker's steps. Each runs in one transaction that holds the lock on the job's row."""

from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from apps.core.after_commit import publish_change
from apps.core.writes import lock_row_id
from apps.imports.importers.base import Importer, split_into_batches
from apps.imports.importers.registry import create_importer
from apps.imports.models import ImportJob, ImportStatus, list_allowed_kinds
from apps.imports.services.preview import build_preview, list_refused_rows
from apps.imports.services.progress import record_progress
from apps.imports.services.review import Review, review_sheet
from apps.imports.services.undo import fetch_digests, lock_removable_ids
from apps.imports.services.uploads import delete_file_content, extract_sheets

# The part of a commit's progress that its review takes.
REVIEW_PROGRESS_SHARE = 0.2


def run_step(job: ImportJob) -> None:
    importer = create_importer(job)
    match job.status:
        case ImportStatus.CHECKING:
            check_rows(job, importer)
        case ImportStatus.IMPORTING:
            commit_rows(job, importer)
        case ImportStatus.UNDOING:
            undo_rows(job, importer)
    job.save()
    publish_change(job.company_id, ["imports"])


def record_outcome(job: ImportJob, review: Review) -> None:
    job.valid_row_count = len(review.ready_rows)
    job.duplicate_row_count = len(review.duplicate_rows)
    job.error_row_count = len(review.refused_rows)
    job.refused_rows = list_refused_rows(review)


def check_rows(job: ImportJob, importer: Importer) -> None:
    if job.upload:
        extract_sheets(job, importer)
    review = review_sheet(job, importer, lambda ratio: record_progress(job, ratio))
    record_outcome(job, review)
    job.preview = build_preview(job, importer, review)
    job.status = ImportStatus.READY


def commit_rows(job: ImportJob, importer: Importer) -> None:
    if job.kind not in list_allowed_kinds(job.user):
        raise PermissionDenied(f"{job.user.full_name} can no longer import {job.kind}.")
    # One commit at a time in a company, so that the second of two equal files finds duplicates.
    lock_row_id(job.company_id)
    review = review_sheet(
        job, importer, lambda ratio: record_progress(job, ratio * REVIEW_PROGRESS_SHARE)
    )
    records = [row.record for row in review.ready_rows]
    for record_ids in importer.create_records(records):
        job.record_digests.update(fetch_digests(importer, record_ids))
        saved_ratio = len(job.record_digests) / len(records)
        record_progress(job, REVIEW_PROGRESS_SHARE + saved_ratio * (1 - REVIEW_PROGRESS_SHARE))
    record_outcome(job, review)
    delete_file_content(job)
    job.status = ImportStatus.COMPLETED
    job.committed_at = timezone.now()
    publish_change(job.company_id, importer.topics)


def undo_rows(job: ImportJob, importer: Importer) -> None:
    lock_row_id(job.company_id)
    batches = list(split_into_batches(list(job.record_digests.items())))
    removable_ids: list[UUID] = []
    for index, batch in enumerate(batches):
        record_progress(job, index / len(batches))
        removable_ids += lock_removable_ids(importer, dict(batch))
    importer.remove_records(removable_ids)
    job.removed_row_count = len(removable_ids)
    job.record_digests = {}
    job.refused_rows = None
    job.status = ImportStatus.UNDONE
    publish_change(job.company_id, importer.topics)


def abort_step(job: ImportJob, message: str) -> None:
    """Record that the running step of the locked `job` has ended without changing anything."""
    match job.status:
        case ImportStatus.CHECKING:
            fail_job(job, message)
            return
        case ImportStatus.IMPORTING:
            job.status = ImportStatus.READY
        case ImportStatus.UNDOING:
            job.status = ImportStatus.COMPLETED
    job.failure_message = message
    job.save()
    publish_change(job.company_id, ["imports"])


def fail_job(job: ImportJob, message: str) -> None:
    delete_file_content(job)
    job.refused_rows = None
    job.status = ImportStatus.FAILED
    job.failure_message = message
    job.save()
    publish_change(job.company_id, ["imports"])
