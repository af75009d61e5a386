from typing import Any

from apps.accounts.models import User
from apps.submissions.models import Submission

SAMPLE_SUBMISSION_COUNT = 300
MAX_JOB_COUNT = 100
JOB_KEY_NAMES = ("vendor_name", "client", "job_title")


def list_recent_jobs(user: User) -> list[dict[str, Any]]:
    """Return the distinct jobs of the newest submissions that `user` may see, newest first."""
    submissions = Submission.objects.order_by("-submitted_at", "-id")
    rows = submissions.select_first_visible_rows(user, SAMPLE_SUBMISSION_COUNT).values(
        *JOB_KEY_NAMES, "vendor_contact", "job_location", "submitted_at"
    )
    jobs_by_key: dict[tuple[str, ...], dict[str, Any]] = {}
    for row in rows[:SAMPLE_SUBMISSION_COUNT]:
        jobs_by_key.setdefault(tuple(row[name].casefold() for name in JOB_KEY_NAMES), row)
    return list(jobs_by_key.values())[:MAX_JOB_COUNT]
