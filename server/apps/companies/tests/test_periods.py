from datetime import UTC, date

import pytest

from apps.companies.models import Company
from apps.companies.periods import get_period_bounds


@pytest.mark.parametrize(
    ("unit", "week_starts_on", "day", "expected_bounds"),
    [
        ("day", 1, date(2027, 3, 14), ["2027-03-14 06:00", "2027-03-15 05:00"]),
        ("week", 0, date(2027, 3, 16), ["2027-03-14 06:00", "2027-03-21 05:00"]),
        ("week", 1, date(2027, 3, 16), ["2027-03-15 05:00", "2027-03-22 05:00"]),
        ("week", 1, date(2027, 3, 14), ["2027-03-08 06:00", "2027-03-15 05:00"]),
        ("month", 1, date(2027, 12, 31), ["2027-12-01 06:00", "2028-01-01 06:00"]),
        ("quarter", 1, date(2027, 6, 30), ["2027-04-01 05:00", "2027-07-01 05:00"]),
    ],
)
def test_period_bounds_are_midnights_in_company_time(unit, week_starts_on, day, expected_bounds):
    company = Company(time_zone="America/Chicago", week_starts_on=week_starts_on)

    period = get_period_bounds(company, unit, day)

    assert [f"{bound.astimezone(UTC):%Y-%m-%d %H:%M}" for bound in period] == expected_bounds
