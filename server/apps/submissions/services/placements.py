from datetime import date
from typing import Any

from rest_framework.exceptions import ValidationError

from apps.core.after_commit import publish_change
from apps.submissions.models import Placement, Submission


def validate_placement_dates(start_date: date | None, end_date: date | None) -> None:
    if start_date is None:
        raise ValidationError({"startDate": "Choose the start date."})
    if end_date is not None and end_date < start_date:
        raise ValidationError({"endDate": "The end date can't be before the start date."})


def build_placement(submission: Submission, fields: dict[str, Any]) -> Placement:
    """Return an unsaved placement. `fields` may hold start_date, end_date and created_at."""
    return Placement(
        company_id=submission.company_id,
        user_id=submission.user_id,
        candidate_id=submission.candidate_id,
        submission=submission,
        client=submission.client,
        **fields,
    )


def save_placement(submission: Submission, dates: dict[str, Any]) -> None:
    """Create the placement of the locked `submission`, or apply `dates` and its client to it."""
    placement = getattr(submission, "placement", None) or build_placement(submission, {})
    placement.client = submission.client
    placement.start_date = dates.get("start_date", placement.start_date)
    placement.end_date = dates.get("end_date", placement.end_date)
    validate_placement_dates(placement.start_date, placement.end_date)
    placement.save()
    publish_change(submission.company_id, ["placements"])


def delete_placement(submission: Submission) -> None:
    Placement.objects.filter(submission=submission).delete()
    publish_change(submission.company_id, ["placements"])
