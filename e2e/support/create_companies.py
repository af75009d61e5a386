"""Creates one company without records for each line of input, and prints its logins as JSON."""

import json
import secrets
import sys

import django
from django.contrib.auth.hashers import make_password
from factory.django import Password

NAMES_BY_ROLE = {
    "admin": "Dana Whitfield",
    "bench_sales": "Maya Iyer",
    "tech_recruiter": "Tom Becker",
    "support": "Noor Ali",
}


def create_company(password_hash: str) -> dict[str, object]:
    # Models can be imported only after django.setup().
    from apps.accounts.tests.factories import UserFactory
    from apps.companies.tests.factories import CompanyFactory, OfficeFactory

    company = CompanyFactory()
    office = OfficeFactory(company=company)
    users = [
        UserFactory(
            company=company,
            office=office,
            role=role,
            full_name=name,
            email=f"{name.split()[0].lower()}@example.com",
            password=Password.Force(password_hash),
            weekly_submission_target=0 if role in ("admin", "support") else 25,
        )
        for role, name in NAMES_BY_ROLE.items()
    ]
    return {
        "code": company.code,
        "emails": {user.role: user.email for user in users},
        "userIds": {user.role: str(user.id) for user in users},
    }


django.setup()
password = secrets.token_urlsafe()
password_hash = make_password(password)
for _ in sys.stdin:
    print(json.dumps({**create_company(password_hash), "password": password}))
