from datetime import date, timedelta

from apps.accounts.models import Role, User
from apps.companies.models import Office, get_default_working_days
from apps.leave.dates import is_working_weekday, list_dates
from apps.leave.models import Holiday, LeaveRequest
from demo.teams import DemoCompany

MONDAY, THURSDAY = 0, 3
# Each is (name, month, earliest day, weekday). A fixed date has no weekday.
HOLIDAYS_BY_OFFICE_NAME = {
    "Dallas": [
        ("New Year's Day", 1, 1, None),
        ("Martin Luther King Jr. Day", 1, 15, MONDAY),
        ("Memorial Day", 5, 25, MONDAY),
        ("Independence Day", 7, 4, None),
        ("Labor Day", 9, 1, MONDAY),
        ("Thanksgiving", 11, 22, THURSDAY),
        ("Christmas Day", 12, 25, None),
    ],
    "Hyderabad": [
        ("New Year's Day", 1, 1, None),
        ("Republic Day", 1, 26, None),
        ("Independence Day", 8, 15, None),
        ("Gandhi Jayanti", 10, 2, None),
        ("Christmas Day", 12, 25, None),
    ],
}
REASONS_BY_TYPE = {
    "casual": ["Moving to a new apartment.", "School event.", "Passport appointment."],
    "sick": ["Dentist appointment.", "Follow-up with my doctor.", "Minor procedure."],
    "earned": ["Family wedding out of state.", "Visiting my parents.", "Trip with the kids."],
    "unpaid": ["Certification exam."],
}
COMMENTS_BY_STATUS = {
    "approved": ["", "", "Thanks for the notice."],
    "rejected": ["We have client interviews that day. Could you take the week after?"],
}
# Each is (working days from today, length in days, type, status).
REQUESTS_BY_USER_NAME = {
    "Maya Iyer": [
        (-38, 3, "earned", "approved"),
        (-22, 1, "casual", "rejected"),
        (-14, 1, "casual", "cancelled"),
        (-3, 1, "sick", "approved"),
        (6, 0.5, "casual", "approved"),
        (18, 2, "earned", "pending"),
    ],
    "Tom Becker": [(-12, 1, "casual", "approved"), (7, 3, "earned", "pending")],
    "Noor Ali": [(-26, 2, "earned", "approved"), (2, 0.5, "sick", "pending")],
    "Dana Whitfield": [(-30, 2, "earned", "approved"), (25, 1, "casual", "approved")],
    "Grace Liu": [(8, 1, "casual", "approved")],
    "Elena Vasquez": [(0, 2, "earned", "approved")],
    "Ben Archer": [(0, 1, "sick", "approved")],
}


def find_holiday_date(earliest_date: date, weekday: int | None) -> date:
    offset = 0 if weekday is None else (weekday - earliest_date.weekday()) % 7
    return earliest_date + timedelta(days=offset)


def create_holidays(demo: DemoCompany) -> list[Holiday]:
    holidays = [
        Holiday(
            company=demo.company,
            office=office,
            name=name,
            date=find_holiday_date(date(year, month, day), weekday),
        )
        for office in Office.objects.all()
        for year in range(demo.today.year - 1, demo.today.year + 2)
        for name, month, day, weekday in HOLIDAYS_BY_OFFICE_NAME[office.name]
    ]
    return Holiday.objects.bulk_create(
        holiday for holiday in holidays if abs((holiday.date - demo.today).days) <= 150
    )


def list_requests(demo: DemoCompany, user: User) -> list[tuple[int, float, str, str]]:
    leave_type = demo.random.choice(list(REASONS_BY_TYPE))
    default_request = (
        demo.random.randint(-55, -8),
        demo.random.randint(1, 2),
        leave_type,
        "approved",
    )
    return REQUESTS_BY_USER_NAME.get(user.full_name, [default_request])


def load_rows(demo: DemoCompany) -> None:
    holiday_dates = {holiday.date for holiday in create_holidays(demo)}
    working_dates = [
        day
        for day in list_dates(demo.today - timedelta(days=100), demo.today + timedelta(days=60))
        if is_working_weekday(get_default_working_days(), day) and day not in holiday_dates
    ]
    today_index = sum(day < demo.today for day in working_dates)
    admins = demo.list_users(Role.ADMIN)

    rows = []
    for user in demo.users:
        for offset, day_count, leave_type, status in list_requests(demo, user):
            dates = working_dates[today_index + offset :][: max(int(day_count), 1)]
            age_days = 1 if status == "pending" else max((demo.today - dates[0]).days, 0) + 5
            leave = LeaveRequest(
                company=demo.company,
                user=user,
                type=leave_type,
                start_date=dates[0],
                end_date=dates[-1],
                half_day=day_count < 1,
                reason=demo.random.choice(REASONS_BY_TYPE[leave_type]),
                status=status,
                created_at=demo.now - timedelta(days=age_days, hours=demo.random.randint(0, 30)),
            )
            if status in COMMENTS_BY_STATUS:
                leave.reviewer = admins[-1] if user == admins[0] else admins[0]
                leave.reviewer_comment = demo.random.choice(COMMENTS_BY_STATUS[status])
            rows.append(leave)
    LeaveRequest.objects.bulk_create(rows)
