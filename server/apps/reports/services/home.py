from typing import Any

from apps.accounts.home import get_accounts_home
from apps.accounts.models import User
from apps.attendance.home import get_attendance_home
from apps.companies.periods import get_company_date, get_period_bounds
from apps.core.versioned_cache import get_or_calculate
from apps.interviews.home import get_interviews_home
from apps.notifications.home import get_notifications_home
from apps.reports.counting import count_activity
from apps.reports.services.attention import get_attention_home
from apps.reports.services.rankings import get_user_row, rank_users
from apps.reports.services.trend import count_trend
from apps.requirements.home import get_requirements_home


def get_activity_home(user: User) -> dict[str, Any]:
    company = user.company
    today = get_company_date(company)
    if user.is_admin:
        team_today = count_activity(get_period_bounds(company, "day", today))
        return {"company_date": today, "team_today": team_today}

    week = get_period_bounds(company, "week", today)
    cache_key = ("ranked users", week, company.point_weights)
    rows = get_or_calculate(company.id, cache_key, lambda: rank_users(company, week))
    own_row = get_user_row(rows, user)
    return {
        "company_date": today,
        "weekly_submission_count": own_row.submission_count,
        "weekly_submission_target": user.weekly_submission_target,
        "weekly_ranking": own_row,
        "weekly_trend": count_trend(company, "week", week, user),
    }


SECTION_LOADERS = [
    get_accounts_home,
    get_notifications_home,
    get_requirements_home,
    get_interviews_home,
    get_attendance_home,
    get_activity_home,
    get_attention_home,
]


def get_home(user: User) -> dict[str, Any]:
    home: dict[str, Any] = {}
    for load_section in SECTION_LOADERS:
        home |= load_section(user)
    return home
