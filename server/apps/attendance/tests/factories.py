from datetime import timedelta

import factory

from apps.accounts.workdays import get_workday
from apps.attendance.models import Attendance
from apps.core.tests.factories import CompanyRowFactory


class AttendanceFactory(CompanyRowFactory):
    """Requires `work_date` and a `user` with an office. The default is an on-time 8-hour day."""

    class Meta:
        model = Attendance

    class Params:
        workday = factory.LazyAttribute(lambda row: get_workday(row.office, row.work_date))

    company = factory.SelfAttribute("user.company")
    office = factory.SelfAttribute("user.office")
    time_zone = factory.SelfAttribute("office.time_zone")
    workday_ends_at = factory.SelfAttribute("workday.ends_at")
    check_in_at = factory.SelfAttribute("workday.due_at")
    check_out_at = factory.LazyAttribute(lambda row: row.check_in_at + timedelta(hours=8))
    is_late = False
