import json
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from pathlib import Path
from random import Random
from typing import Any

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from apps.accounts.models import RECRUITER_ROLES, Role, User
from apps.companies.models import Company, Office
from apps.companies.periods import get_company_date
from apps.core.isolation import set_current_company

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text())
HISTORY_DAY_COUNT = 92
NAMES_BY_COMPANY_CODE = {
    "ALDER27": {
        Role.ADMIN: ["Dana Whitfield", "Marcus Bell"],
        Role.BENCH_SALES: [
            "Maya Iyer",
            "Priya Nair",
            "Omar Khan",
            "Grace Liu",
            "Rohan Reddy",
            "Elena Vasquez",
            "Anika Shah",
            "Chris Dunn",
        ],
        Role.TECH_RECRUITER: [
            "Tom Becker",
            "Sam Okafor",
            "Julia Romano",
            "Vikram Joshi",
            "Hannah Cole",
            "Luis Ferrer",
        ],
        Role.SUPPORT: ["Noor Ali", "Deepa Kumar", "Ben Archer", "Tariq Malik"],
    },
    "BIRCH27": {
        Role.ADMIN: ["Helen Marsh"],
        Role.BENCH_SALES: ["Victor Adams"],
        Role.TECH_RECRUITER: ["Irene Novak"],
        Role.SUPPORT: ["Paul Tanaka"],
    },
}
NIGHT_SHIFT_NAMES = {"Rohan Reddy", "Anika Shah", "Vikram Joshi", "Deepa Kumar"}


@dataclass
class DemoCompany:
    company: Company
    # Within a role, the first user is the one in logins.json.
    users: list[User]
    random: Random
    now: datetime
    today: date

    def list_users(self, *roles: Role) -> list[User]:
        return [user for user in self.users if user.role in roles]

    def list_recruiters(self) -> list[User]:
        return self.list_users(*RECRUITER_ROLES)


def create_offices(company: Company) -> list[Office]:
    dallas = Office(
        company=company,
        name="Dallas",
        lat=32.9,
        lng=-96.95,
        radius_m=100,
        time_zone="America/Chicago",
    )
    hyderabad = Office(
        company=company,
        name="Hyderabad",
        lat=17.4474,
        lng=78.3762,
        radius_m=150,
        time_zone="Asia/Kolkata",
        late_threshold_time=time(19, 30),
        workday_end_time=time(11, 59),
    )
    return Office.objects.bulk_create([dallas, hyderabad])


def create_demo_company(login: dict[str, Any]) -> DemoCompany:
    now = timezone.now()
    created_at = now - timedelta(days=HISTORY_DAY_COUNT + 30)
    domain = login["emails"]["admin"].partition("@")[2]
    company = Company.objects.create(
        name=login["name"],
        code=login["code"],
        allowed_domains=[domain],
        time_zone="America/Chicago",
        created_at=created_at,
    )
    set_current_company(company.id)
    dallas, hyderabad = create_offices(company)
    password_hash = make_password(LOGINS["password"])
    users = User.objects.bulk_create(
        User(
            company=company,
            full_name=name,
            email=f"{name.split()[0].lower()}@{domain}",
            password=password_hash,
            role=role,
            office=hyderabad if name in NIGHT_SHIFT_NAMES else dallas,
            weekly_submission_target=company.weekly_targets.get(role, 0),
            created_at=created_at,
        )
        for role, names in NAMES_BY_COMPANY_CODE[company.code].items()
        for name in names
    )
    return DemoCompany(company, users, Random(company.code), now, get_company_date(company))
