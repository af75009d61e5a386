from collections import Counter
from datetime import datetime, time, timedelta

from apps.accounts.models import User
from apps.candidates.models import Candidate, CandidateStatus
from apps.requirements.models import Requirement
from apps.submissions.models import (
    OPEN_SUBMISSION_STATUSES,
    Placement,
    Submission,
    SubmissionStatus,
)
from apps.submissions.services.duplicates import assign_originals
from apps.submissions.services.editing import build_submission
from apps.submissions.services.placements import build_placement
from demo.jobs import CLIENTS, MAJOR_CLIENTS, build_job_fields
from demo.teams import HISTORY_DAY_COUNT, DemoCompany

JOB_FIELD_NAMES = ("vendor_name", "vendor_contact", "client", "job_title", "job_location")
INTERVIEW_COUNT = 7


def list_submission_times(demo: DemoCompany, user: User) -> list[datetime]:
    """Return past instants in working hours, oldest first, with some today at any hour."""
    random = demo.random
    daily_count = user.weekly_submission_target / 5 * random.uniform(0.65, 1.05)
    instants = []
    for age_days in range(HISTORY_DAY_COUNT):
        day = demo.today - timedelta(days=age_days)
        if age_days > 0 and day.isoweekday() > 5:
            continue
        midnight = datetime.combine(day, time.min, demo.company.zone_info)
        ends_at = min(midnight + timedelta(hours=18), demo.now)
        starts_at = max(ends_at - timedelta(hours=9), midnight)
        for _ in range(round(daily_count * random.uniform(0.6, 1.4))):
            instants.append(starts_at + (ends_at - starts_at) * random.random())
    return sorted(instants)


def choose_status(demo: DemoCompany, age_days: int, *, can_be_open: bool) -> SubmissionStatus:
    open_probability = 0.9 if age_days < 5 else 0.2 if age_days < 21 else 0
    if can_be_open and demo.random.random() < open_probability:
        return SubmissionStatus.SUBMITTED
    return SubmissionStatus.WITHDRAWN if demo.random.random() < 0.2 else SubmissionStatus.REJECTED


def build_history(
    demo: DemoCompany, user: User, min_age_by_candidate: dict[Candidate, int]
) -> list[Submission]:
    """Only a candidate whose minimum submission age is 0 days has open submissions."""
    random = demo.random
    clients_by_candidate = {
        candidate: random.sample(CLIENTS, len(CLIENTS)) for candidate in min_age_by_candidate
    }
    submissions = []
    for submitted_at in list_submission_times(demo, user):
        age_days = (demo.now - submitted_at).days
        candidate = random.choice(
            [row for row, min_age in min_age_by_candidate.items() if min_age <= age_days]
        )
        unused_clients = clients_by_candidate[candidate]
        is_disclosed = unused_clients and random.random() < 0.99
        client = unused_clients.pop() if is_disclosed else "Client not disclosed"
        status = choose_status(demo, age_days, can_be_open=min_age_by_candidate[candidate] == 0)
        is_backdated = age_days > 3 and random.random() < 0.02
        created_at = submitted_at + timedelta(days=3 if is_backdated else 0)
        fields = {
            **build_job_fields(random, candidate.job_title, client),
            "candidate": candidate,
            "rate": candidate.rate + random.choice([0, 0, 2, 5]),
            "status": status,
            "submitted_at": submitted_at,
            "created_at": created_at,
            "updated_at": created_at,
        }
        if status == SubmissionStatus.SUBMITTED and age_days >= 5 and random.random() < 0.4:
            fields["followed_up_at"] = demo.now - timedelta(days=random.uniform(0, 3))
        submissions.append(build_submission(user, fields))
    return submissions


def link_requirements(demo: DemoCompany, user: User, submissions: list[Submission]) -> None:
    """Give each requirement older than a day up to two submissions of matching candidates."""
    requirements = Requirement.objects.filter(
        assignments__user=user, created_at__lt=demo.now - timedelta(days=1)
    )
    for requirement in requirements.order_by("created_at"):
        submissions_by_candidate: dict[Candidate, Submission] = {}
        for row in submissions:
            is_match = requirement.job_title.endswith(row.candidate.job_title)
            if is_match and row.requirement is None and row.submitted_at > requirement.created_at:
                submissions_by_candidate.setdefault(row.candidate, row)
        for submission in list(submissions_by_candidate.values())[:2]:
            submission.requirement = requirement
            for field_name in JOB_FIELD_NAMES:
                setattr(submission, field_name, getattr(requirement, field_name))


def repeat_recent_client(demo: DemoCompany, submissions: list[Submission]) -> None:
    """Send the most-submitted candidate to one client twice."""
    [(candidate, _)] = Counter(row.candidate for row in submissions).most_common(1)
    client = demo.random.choice(MAJOR_CLIENTS)
    rows = [row for row in submissions if row.candidate == candidate and not row.requirement]
    for row in rows[-4:-2]:
        row.client = client


def open_recent_submissions(
    demo: DemoCompany, submissions: list[Submission], candidates: list[Candidate]
) -> None:
    """Bring four of `candidates` to interviews, and leave submissions of the others quiet."""

    def list_rows(row_candidates: list[Candidate], min_age_days: int) -> list[Submission]:
        cutoff = demo.now - timedelta(days=min_age_days)
        return [
            row
            for row in submissions
            if row.candidate in row_candidates and row.created_at < cutoff
        ]

    for submission in demo.random.sample(list_rows(candidates[:4], 1)[-16:], INTERVIEW_COUNT):
        submission.status = SubmissionStatus.INTERVIEW
    for submission in list_rows(candidates[4:], 5)[-2:]:
        submission.status = SubmissionStatus.SUBMITTED
        submission.followed_up_at = None
    for submission in submissions:
        if submission.status in OPEN_SUBMISSION_STATUSES:
            submission.candidate.status = CandidateStatus.SUBMITTED
            submission.candidate.status_linked_at = submission.updated_at


def place_candidate(
    demo: DemoCompany, submissions: list[Submission], candidate: Candidate, remaining_days: int
) -> Placement:
    """Mark the last submission of `candidate` as placed, a week after it was sent."""
    submission = next(row for row in reversed(submissions) if row.candidate == candidate)
    submission.status = SubmissionStatus.PLACED
    placed_at = submission.submitted_at + timedelta(days=7)
    candidate.status = CandidateStatus.PLACED
    candidate.status_linked_at = placed_at
    fields = {
        "created_at": placed_at,
        "start_date": placed_at.date() + timedelta(days=7),
        "end_date": demo.today + timedelta(days=remaining_days),
    }
    return build_placement(submission, fields)


def load_recruiter_rows(demo: DemoCompany, user: User) -> None:
    random = demo.random
    candidates = list(user.candidates.order_by("full_name"))
    random.shuffle(candidates)
    early_hire, recent_hire, *other_candidates = candidates
    bench_candidates, active_candidates = other_candidates[:5], other_candidates[5:]
    min_age_by_candidate = {
        early_hire: random.randint(45, 65),
        recent_hire: random.choice([7, 7, 12, 20, 30]),
        **dict(zip(bench_candidates, [2, 2, 2, 9, 16], strict=True)),
        **dict.fromkeys(active_candidates, 0),
    }
    submissions = build_history(demo, user, min_age_by_candidate)
    link_requirements(demo, user, submissions)
    repeat_recent_client(demo, submissions)

    open_recent_submissions(demo, submissions, active_candidates)

    remaining_days_by_hire = {
        early_hire: random.randint(9, 28),
        recent_hire: random.randint(150, 330),
    }
    submitted_candidates = {row.candidate for row in submissions}
    placements = [
        place_candidate(demo, submissions, candidate, remaining_days)
        for candidate, remaining_days in remaining_days_by_hire.items()
        if candidate in submitted_candidates
    ]
    assign_originals(submissions)
    Submission.objects.bulk_create(submissions)
    Placement.objects.bulk_create(placements)
    Candidate.objects.bulk_update(candidates, ["status", "status_linked_at"])


def load_rows(demo: DemoCompany) -> None:
    for recruiter in demo.list_recruiters():
        load_recruiter_rows(demo, recruiter)
