from datetime import date, datetime, time, timedelta
from itertools import cycle
from zoneinfo import ZoneInfo

from apps.accounts.models import RECRUITER_ROLES, Role, User
from apps.candidates.models import Candidate, CandidateStatus
from apps.interviews.models import Interview, InterviewMode, InterviewOutcome, InterviewRound
from apps.submissions.models import Submission, SubmissionStatus
from demo.teams import DemoCompany

TIME_ZONES = ["America/Los_Angeles", "America/Chicago", "America/New_York", "America/Denver"]
NOTES = [
    "",
    "Panel of two. Expect a live coding exercise and questions on the last project.",
    "With the hiring manager. Keep a photo ID ready.",
    "System design round. Join five minutes early.",
]
UNSUCCESSFUL_OUTCOME_WEIGHTS = {
    InterviewOutcome.REJECTED: 14,
    InterviewOutcome.NO_SHOW: 1,
    InterviewOutcome.CANCELLED: 2,
    InterviewOutcome.RESCHEDULED: 1,
}


def add_working_days(day: date, day_count: int) -> date:
    while day_count > 0:
        day += timedelta(days=1)
        if day.isoweekday() <= 5:
            day_count -= 1
    return day


def choose_start_time(demo: DemoCompany, day: date, time_zone: str) -> datetime:
    wall_time = time(demo.random.randint(9, 15), demo.random.choice([0, 30]))
    return datetime.combine(day, wall_time, ZoneInfo(time_zone))


def build_interview(
    demo: DemoCompany, submission: Submission, starts_at: datetime, **fields: str
) -> Interview:
    random = demo.random
    [mode] = random.choices(
        [InterviewMode.VIDEO, InterviewMode.PHONE, InterviewMode.ONSITE], [7, 2, 1]
    )
    interview = Interview(
        company=demo.company,
        user_id=submission.user_id,
        candidate_id=submission.candidate_id,
        submission=submission,
        client=submission.client,
        vendor_name=submission.vendor_name,
        starts_at=starts_at,
        note=random.choice(NOTES),
        created_at=submission.submitted_at,
        updated_at=submission.submitted_at,
        **{"mode": mode, "round": InterviewRound.R1, **fields},
    )
    if interview.mode == InterviewMode.VIDEO:
        interview.meeting_url = f"https://meet.example/{random.randrange(10**8, 10**9)}"
    return interview


def build_closed_interviews(
    demo: DemoCompany, submission: Submission, time_zone: str, outcome_by_round: dict[str, str]
) -> list[Interview]:
    """Return the rounds, two working days apart, that ended more than a day ago."""
    interviews = []
    day = submission.submitted_at.date()
    for round_name, outcome in outcome_by_round.items():
        day = add_working_days(day, 2)
        starts_at = choose_start_time(demo, day, time_zone)
        if starts_at < demo.now - timedelta(days=1):
            fields = {"time_zone": time_zone, "round": round_name, "outcome": outcome}
            interviews.append(build_interview(demo, submission, starts_at, **fields))
    return interviews


def choose_past_outcomes(demo: DemoCompany, submission: Submission) -> dict[str, str]:
    if submission.status == SubmissionStatus.PLACED:
        return dict.fromkeys([InterviewRound.R1, InterviewRound.FINAL], InterviewOutcome.CLEARED)
    if submission.status != SubmissionStatus.REJECTED or demo.random.random() > 0.12:
        return {}
    weights = UNSUCCESSFUL_OUTCOME_WEIGHTS
    [outcome] = demo.random.choices(list(weights), list(weights.values()))
    if demo.random.random() < 0.45:
        return {InterviewRound.SCREENING: InterviewOutcome.CLEARED, InterviewRound.R1: outcome}
    return {InterviewRound.R1: outcome}


def build_active_interviews(
    demo: DemoCompany, submissions: list[Submission], *, has_current: bool
) -> list[Interview]:
    """Return one that needs an outcome, optionally one in progress, and upcoming ones."""
    recent_time = demo.now.replace(minute=demo.now.minute // 15 * 15, second=0, microsecond=0)
    past_start_times = [recent_time - timedelta(minutes=demo.random.randrange(90, 420, 15))]
    if has_current:
        past_start_times.append(recent_time)
    interviews = [
        build_interview(
            demo, submission, starts_at, time_zone=demo.company.time_zone, mode=InterviewMode.VIDEO
        )
        for submission, starts_at in zip(reversed(submissions), past_start_times, strict=False)
    ]
    for index, (submission, time_zone) in enumerate(
        zip(submissions[: -len(past_start_times)], cycle(TIME_ZONES))
    ):
        first_round: dict[str, str] = {InterviewRound.R1: InterviewOutcome.CLEARED}
        earlier_interviews = build_closed_interviews(demo, submission, time_zone, first_round)
        round_name = demo.random.choice(
            [InterviewRound.R2, InterviewRound.FINAL]
            if earlier_interviews
            else [InterviewRound.SCREENING, InterviewRound.R1]
        )
        starts_at = choose_start_time(demo, add_working_days(demo.today, index + 1), time_zone)
        interviews += earlier_interviews
        interviews.append(
            build_interview(demo, submission, starts_at, time_zone=time_zone, round=round_name)
        )
    return interviews


def build_recruiter_interviews(
    demo: DemoCompany, user: User, *, has_current: bool
) -> list[Interview]:
    submissions = list(user.submissions.order_by("submitted_at"))
    active_submissions = [row for row in submissions if row.status == SubmissionStatus.INTERVIEW]
    interviews = build_active_interviews(demo, active_submissions, has_current=has_current)
    for submission in submissions:
        outcome_by_round = choose_past_outcomes(demo, submission)
        time_zone = demo.random.choice(TIME_ZONES)
        interviews += build_closed_interviews(demo, submission, time_zone, outcome_by_round)
    return interviews


def assign_support_user(support_user: User, interviews: list[Interview]) -> None:
    """Give `support_user` each of the one-hour `interviews` for which they are still free."""
    start_times: list[datetime] = []
    for interview in interviews:
        if all(abs(interview.starts_at - other) >= timedelta(hours=1) for other in start_times):
            start_times.append(interview.starts_at)
            interview.support_user = support_user


def load_rows(demo: DemoCompany) -> None:
    login_recruiters = [demo.list_users(role)[0] for role in RECRUITER_ROLES]
    support_users = demo.list_users(Role.SUPPORT)
    for index, support_user in enumerate(support_users):
        interviews = [
            interview
            for user in demo.list_recruiters()[index :: len(support_users)]
            for interview in build_recruiter_interviews(
                demo, user, has_current=user in login_recruiters
            )
        ]
        assign_support_user(
            support_user, [row for row in interviews if row.mode != InterviewMode.PHONE]
        )
        Interview.objects.bulk_create(interviews)
    Candidate.objects.filter(interviews__outcome=InterviewOutcome.SCHEDULED).update(
        status=CandidateStatus.INTERVIEWING
    )
