"""Converts between half-open periods and the inclusive company dates that the app shows."""

from datetime import date, timedelta
from typing import Any

from apps.companies.models import Company
from apps.companies.periods import Period, PeriodUnit, get_period_bounds


def get_start_date(period: Period) -> date:
    return period.starts_at.date()


def get_end_date(period: Period) -> date:
    return period.ends_at.date() - timedelta(days=1)


def describe_period(period: Period) -> dict[str, Any]:
    """Return the fields of PeriodSerializer."""
    return {
        **period._asdict(),
        "start_date": get_start_date(period),
        "end_date": get_end_date(period),
    }


def list_periods_until(
    company: Company, unit: PeriodUnit, day: date | None, period_count: int
) -> list[Period]:
    """Return `period_count` consecutive periods, of which the last contains `day`."""
    periods = [get_period_bounds(company, unit, day)]
    while len(periods) < period_count:
        previous_day = get_start_date(periods[0]) - timedelta(days=1)
        periods.insert(0, get_period_bounds(company, unit, previous_day))
    return periods
