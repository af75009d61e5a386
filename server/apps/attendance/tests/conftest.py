from datetime import UTC, datetime, time

import pytest

from apps.companies.tests.factories import OfficeFactory
from tests.rows import update_row


@pytest.fixture
def dallas_office(company):
    return OfficeFactory(company=company)


@pytest.fixture
def dallas_user(recruiter, dallas_office):
    update_row(recruiter, office=dallas_office, created_at=datetime(2026, 1, 1, tzinfo=UTC))
    return recruiter


@pytest.fixture
def night_shift_user(support):
    """Their office has the Dallas coordinates, so that every test sends the same position."""
    office = OfficeFactory(
        company=support.company,
        name="Hyderabad",
        time_zone="Asia/Kolkata",
        late_threshold_time=time(19, 30),
        workday_end_time=time(11, 59),
    )
    update_row(support, office=office)
    return support
