from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from apps.companies.services import run_for_each_company
from apps.core.models import AppliedWrite

# A later replay is ordered by its updatedAt like any other edit, so it overwrites no newer one.
APPLIED_WRITE_RETENTION_PERIOD = timedelta(days=90)


@shared_task
def delete_expired_applied_writes() -> None:
    expiry_time = timezone.now() - APPLIED_WRITE_RETENTION_PERIOD
    run_for_each_company(lambda: AppliedWrite.objects.filter(created_at__lt=expiry_time).delete())
