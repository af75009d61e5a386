from celery import shared_task

from apps.companies.services import run_for_each_company
from apps.interviews.models import Interview
from apps.interviews.services.reminders import send_reminders


@shared_task
def send_due_reminders() -> None:
    """Sweep every company. A task with an ETA is unsuitable, because Redis redelivers it."""
    run_for_each_company(lambda: send_reminders(Interview.objects.all()))
