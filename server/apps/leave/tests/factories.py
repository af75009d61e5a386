from datetime import date

import factory

from apps.core.tests.factories import CompanyRowFactory
from apps.leave.models import Holiday, LeaveRequest, LeaveType


class LeaveRequestFactory(CompanyRowFactory):
    """Requires `user`."""

    class Meta:
        model = LeaveRequest

    company = factory.SelfAttribute("user.company")
    type = LeaveType.CASUAL
    start_date = date(2027, 3, 3)
    end_date = factory.SelfAttribute("start_date")
    reason = "Family visit"


class HolidayFactory(CompanyRowFactory):
    """Requires `office` and `date`."""

    class Meta:
        model = Holiday

    company = factory.SelfAttribute("office.company")
    name = "Founders' Day"
