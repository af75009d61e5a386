from datetime import timedelta
from typing import Any

from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.schedules import archive_schedules
from apps.accounts.workdays import find_workday, get_workday
from apps.attendance.errors import OfficeInUseError
from apps.attendance.models import Attendance
from apps.companies.models import Office
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes
from apps.leave.models import Holiday

# Office hours and holidays determine day statuses and the day count of leave.
OFFICE_TOPICS = ["offices", "attendance", "leave"]


def replace_holidays(office: Office, holidays: list[dict[str, Any]]) -> None:
    office.holidays.all().delete()
    Holiday.objects.bulk_create(
        Holiday(company_id=office.company_id, office=office, **holiday) for holiday in holidays
    )


def update_open_workdays(office: Office) -> None:
    """Move the end of each work day in progress to the current hours of `office`."""
    now = timezone.now()
    open_rows = Attendance.objects.filter(
        Q(workday_ends_at__gt=now) | Q(work_date=find_workday(office, now).work_date),
        # Bounds the index scan. In any time zone, an older work day has ended.
        work_date__gte=now.date() - timedelta(days=3),
        office=office,
        check_out_at=None,
    )
    for work_date in set(open_rows.values_list("work_date", flat=True)):
        ends_at = get_workday(office, work_date).ends_at
        open_rows.filter(work_date=work_date).update(workday_ends_at=ends_at)


def create_office(actor: User, fields: dict[str, Any]) -> Office:
    holidays = fields.pop("holidays", [])
    office = Office.objects.create(company_id=actor.company_id, **fields)
    replace_holidays(office, holidays)
    publish_change(actor.company_id, ["offices"])
    return office


def update_office(office: Office, changes: dict[str, Any]) -> None:
    if "holidays" in changes:
        replace_holidays(office, changes.pop("holidays"))
    if "working_days" in changes:
        archive_schedules(office.users.all())
    save_changes(office, changes)
    update_open_workdays(office)
    publish_change(office.company_id, OFFICE_TOPICS)


def delete_office(office: Office) -> None:
    if user_count := office.users.filter(active=True).count():
        raise OfficeInUseError(context={"userCount": user_count})
    office.users.update(office=None)
    save_changes(office, {"deleted_at": timezone.now()})
    publish_change(office.company_id, [*OFFICE_TOPICS, "users"])
