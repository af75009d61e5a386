from datetime import timedelta

from django.utils import timezone

from apps.companies.tasks import delete_expired_applied_writes
from apps.core.isolation import open_company_transaction
from apps.core.models import AppliedWrite
from tests.rows import list_rows


def create_applied_write(company, age):
    with open_company_transaction(company.id):
        return AppliedWrite.objects.create(company=company, created_at=timezone.now() - age)


def test_only_applied_writes_older_than_90_days_are_deleted(company):
    create_applied_write(company, timedelta(days=91))
    recent_write = create_applied_write(company, timedelta(days=89))

    delete_expired_applied_writes()

    assert list_rows(company, AppliedWrite.objects.all()) == [recent_write]
