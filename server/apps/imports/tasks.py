import logging
from datetime import timedelta

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import APIException

from apps.companies.services import run_for_each_company
from apps.core.after_commit import enqueue_task
from apps.core.error_responses import flatten_messages
from apps.core.isolation import open_company_transaction
from apps.core.writes import save_changes
from apps.imports.models import RUNNING_STATUSES, ImportJob, ImportStatus
from apps.imports.services.steps import abort_step, run_step
from apps.imports.services.uploads import delete_upload

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_COUNT = 3
RETENTION_PERIOD = timedelta(hours=24)
INTERRUPTION_MESSAGE = "Something went wrong on our side, and nothing was changed. Try again."

logger = logging.getLogger(__name__)


def enqueue_job(job: ImportJob) -> None:
    enqueue_task(run_import_step, str(job.company_id), str(job.id))


def lock_running_job(job_id: str) -> ImportJob | None:
    jobs = ImportJob.objects.filter(id=job_id, status__in=RUNNING_STATUSES)
    return jobs.select_for_update().first()


@shared_task
def run_import_step(company_id: str, job_id: str) -> None:
    """Run the step that the job's status names. A repeated message finds nothing to do."""
    try:
        with open_company_transaction(company_id):
            if job := lock_running_job(job_id):
                run_step(job)
        return
    except APIException as error:
        message = flatten_messages(error.detail)[0]
    except Exception:
        logger.exception("Import step failed for job_id=%s", job_id)
        message = INTERRUPTION_MESSAGE
    with open_company_transaction(company_id):
        if job := lock_running_job(job_id):
            abort_step(job, message)


def recover_stalled_jobs(jobs: QuerySet[ImportJob]) -> None:
    """Queue again, with exponential backoff, the running `jobs` that no worker has locked."""
    now = timezone.now()
    waiting_jobs = jobs.filter(status__in=RUNNING_STATUSES, queued_at__lt=now - FIRST_RETRY_DELAY)
    for job in waiting_jobs.select_for_update(skip_locked=True, of=["self"]):
        if now - job.queued_at < FIRST_RETRY_DELAY * 2**job.retry_count:
            continue
        if job.retry_count == MAX_RETRY_COUNT:
            abort_step(job, INTERRUPTION_MESSAGE)
        else:
            save_changes(job, {"queued_at": now, "retry_count": job.retry_count + 1})
            enqueue_job(job)


def delete_expired_company_imports() -> None:
    """Delete abandoned imports and the refused rows of finished ones, and restart stalled ones."""
    unfinished_statuses = [ImportStatus.CHECKING, ImportStatus.READY, ImportStatus.FAILED]
    jobs = ImportJob.objects.defer_row_data()
    expired_jobs = jobs.filter(queued_at__lt=timezone.now() - RETENTION_PERIOD)
    for job in expired_jobs.filter(status__in=unfinished_statuses).select_for_update():
        delete_upload(job)
        job.delete()
    expired_jobs.filter(refused_rows__isnull=False).update(refused_rows=None)
    recover_stalled_jobs(jobs)


@shared_task
def delete_expired_imports() -> None:
    run_for_each_company(delete_expired_company_imports)
