from datetime import timedelta

from django.contrib.auth.hashers import make_password

from apps.accounts.models import Role, User
from demo.teams import DemoCompany


def build_user(demo: DemoCompany, full_name: str, role: Role, **fields: object) -> User:
    return User(
        company=demo.company,
        full_name=full_name,
        email=f"{full_name.split()[0].lower()}@{demo.company.allowed_domains[0]}",
        password=make_password(None),
        role=role,
        weekly_submission_target=demo.company.weekly_targets.get(role, 0),
        **fields,
    )


def load_rows(demo: DemoCompany) -> None:
    """Add two users who cannot sign in. They are not in demo.users, so they get no records."""
    invited_user = build_user(
        demo, "Bianca Torres", Role.SUPPORT, invited_at=demo.now - timedelta(days=1)
    )
    deactivated_user = build_user(demo, "Carl Jensen", Role.TECH_RECRUITER, active=False)
    User.objects.bulk_create([invited_user, deactivated_user])
