from datetime import date
from typing import Any

from apps.accounts.models import RECRUITER_ROLES, User
from apps.attendance.days import calculate_totals, list_attendance_days
from apps.companies.models import Company
from apps.companies.periods import Period, PeriodUnit, get_period_bounds
from apps.reports.counting import INTERVIEWS, PLACEMENTS
from apps.reports.date_ranges import describe_period, get_end_date, get_start_date
from apps.reports.services.funnel import count_funnel, count_team_funnel
from apps.reports.services.targets import NO_TARGET, Target, calculate_targets
from apps.reports.services.trend import count_trend


def describe_pace(submission_count: int, target: Target) -> dict[str, Any]:
    """Return the fields of PaceSerializer."""
    return {
        "submission_count": submission_count,
        "target_to_date": round(target.through_today),
        "pace": target.get_pace(submission_count),
    }


def summarize_period(
    company: Company,
    unit: PeriodUnit,
    period: Period,
    target: Target,
    funnel: dict[str, int],
    user: User | None = None,
) -> dict[str, Any]:
    """Return the fields of PeriodSummarySerializer, for `user` or else the whole company."""
    return {
        **describe_period(period),
        **describe_pace(funnel["submitted_count"], target),
        "interview_count": INTERVIEWS.filter_rows(period, user).count(),
        "placement_count": PLACEMENTS.filter_rows(period, user).count(),
        "period_target": round(target.whole_period),
        "trend": count_trend(company, unit, period, user),
        "trend_target": round(target.per_day if unit == "week" else target.per_week, 1),
        "funnel": funnel,
    }


def get_team_insights(company: Company, unit: PeriodUnit, day: date | None) -> dict[str, Any]:
    period = get_period_bounds(company, unit, day)
    targets = calculate_targets(company, period, User.objects.all())
    funnel, submission_counts = count_team_funnel(period)
    people = [
        {
            "user_id": user.id,
            "full_name": user.full_name,
            **describe_pace(submission_counts.get(user.id, 0), targets.get(user.id, NO_TARGET)),
        }
        for user in User.objects.values_list("id", "full_name", "role", "active", named=True)
        if user.id in submission_counts or (user.active and user.role in RECRUITER_ROLES)
    ]
    people.sort(key=lambda person: (-person["submission_count"], person["full_name"].casefold()))
    team_target = sum(targets.values(), NO_TARGET)
    return {**summarize_period(company, unit, period, team_target, funnel), "people": people}


def get_person_insights(user: User, unit: PeriodUnit, day: date | None) -> dict[str, Any]:
    period = get_period_bounds(user.company, unit, day)
    targets = calculate_targets(user.company, period, User.objects.filter(pk=user.pk))
    target = targets.get(user.id, NO_TARGET)
    days = list_attendance_days([user], get_start_date(period), get_end_date(period))[user.id]
    return {
        **summarize_period(user.company, unit, period, target, count_funnel(period, user), user),
        "user": user,
        "attendance": calculate_totals(days),
    }
