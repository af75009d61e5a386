from celery import shared_task

from apps.companies.models import Company
from apps.core.isolation import open_company_transaction
from apps.interviews.models import Interview
from apps.interviews.services.reminders import send_reminders


@shared_task
def send_due_reminders() -> None:
    """Sweep every company. A task with an ETA is unsuitable, because Redis redelivers it."""
    for company_id in Company.objects.values_list("id", flat=True):
        with open_company_transaction(company_id):
            send_reminders(Interview.objects.all())
