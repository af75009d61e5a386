from typing import Any

from apps.accounts.models import User
from apps.companies.models import Company
from apps.companies.periods import Period, PeriodUnit, get_company_date
from apps.reports.counting import INTERVIEWS, SUBMISSIONS
from apps.reports.date_ranges import get_end_date, get_start_date, list_periods_until

WEEK_COUNTS = {"month": 6, "quarter": 14}


def count_trend(
    company: Company, unit: PeriodUnit, period: Period, user: User | None = None
) -> dict[str, Any]:
    """Count a week by day, and a month or quarter by whole weeks up to its latest one.

    A Support Specialist logs no submissions, so their trend counts interviews.
    """
    if unit == "week":
        intervals = list_periods_until(company, "day", get_end_date(period), period_count=7)
    else:
        last_date = min(get_end_date(period), get_company_date(company))
        intervals = list_periods_until(company, "week", last_date, WEEK_COUNTS[unit])
    activity = INTERVIEWS if user and user.is_support else SUBMISSIONS
    counts = activity.count_by_period(intervals, user)
    return {
        "kind": activity.kind,
        "interval": "day" if unit == "week" else "week",
        "buckets": [
            {"start_date": get_start_date(interval), "count": count}
            for interval, count in zip(intervals, counts, strict=True)
        ],
    }
