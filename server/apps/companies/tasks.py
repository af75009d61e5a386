from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from apps.companies.models import Company
from apps.core.isolation import open_company_transaction
from apps.core.models import AppliedWrite

# A later replay is ordered by its updatedAt like any other edit, so it overwrites no newer one.
APPLIED_WRITE_RETENTION_PERIOD = timedelta(days=90)


@shared_task
def delete_expired_applied_writes() -> None:
    expiry_time = timezone.now() - APPLIED_WRITE_RETENTION_PERIOD
    for company_id in Company.objects.values_list("id", flat=True):
        with open_company_transaction(company_id):
            AppliedWrite.objects.filter(created_at__lt=expiry_time).delete()
