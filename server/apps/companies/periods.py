"""Calendar periods in company time."""

from datetime import date, datetime, time, timedelta
from typing import Literal, NamedTuple

from django.utils import timezone

from apps.companies.models import Company

PeriodUnit = Literal["day", "week", "month", "quarter"]


class Period(NamedTuple):
    """The half-open interval [starts_at, ends_at)."""

    starts_at: datetime
    ends_at: datetime


def get_company_date(company: Company) -> date:
    return timezone.localdate(timezone=company.zone_info)


def add_months(first_day: date, month_count: int) -> date:
    year_offset, month_index = divmod(first_day.month - 1 + month_count, 12)
    return date(first_day.year + year_offset, month_index + 1, 1)


def get_period_bounds(company: Company, unit: PeriodUnit, day: date | None = None) -> Period:
    """Return the period of `unit` that contains `day` (default: today in company time)."""
    day = day or get_company_date(company)
    match unit:
        case "day":
            start_date = day
            end_date = day + timedelta(days=1)
        case "week":
            start_date = day - timedelta(days=(day.isoweekday() - company.week_starts_on) % 7)
            end_date = start_date + timedelta(days=7)
        case "month":
            start_date = day.replace(day=1)
            end_date = add_months(start_date, 1)
        case "quarter":
            start_date = date(day.year, day.month - (day.month - 1) % 3, 1)
            end_date = add_months(start_date, 3)
    return Period(
        datetime.combine(start_date, time.min, company.zone_info),
        datetime.combine(end_date, time.min, company.zone_info),
    )
