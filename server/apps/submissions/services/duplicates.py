"""A duplicate is a submission of the same candidate to the same client as an earlier-logged one."""

import re
from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from apps.candidates.models import Candidate
from apps.submissions.models import Submission, SubmissionStatus

DUPLICATE_WINDOW = timedelta(days=90)
LEGAL_SUFFIXES = {"inc", "llc", "corp", "ltd"}
UNDISCLOSED_CLIENT_KEYS = {
    "",
    "clientnotdisclosed",
    "notdisclosed",
    "undisclosed",
    "undisclosedclient",
    "confidential",
    "unknown",
    "na",
    "tbd",
}
MATCHED_FIELD_NAMES = ("candidate", "client", "submitted_at", "status", "duplicate_of")


def normalize_client(client: str) -> str:
    """Return `client` without case, punctuation, spaces and legal suffixes."""
    words = re.findall(r"[^\W_]+", client.casefold().replace(".", ""))
    while len(words) > 1 and words[-1] in LEGAL_SUFFIXES:
        words.pop()
    return "".join(words)


def assign_originals(
    submissions: Iterable[Submission], earlier_submissions: Iterable[Submission] = ()
) -> None:
    """Set duplicate_of_id, in memory, to the last-submitted match that precedes each row."""
    rows_by_key: defaultdict[tuple[UUID, str], list[Submission]] = defaultdict(list)
    for submission in earlier_submissions:
        if key := get_match_key(submission):
            rows_by_key[key].append(submission)

    for submission in submissions:
        submission.duplicate_of_id = None
        if key := get_match_key(submission):
            submission.duplicate_of_id = find_original_id(submission, rows_by_key[key])
            rows_by_key[key].append(submission)


def get_match_key(submission: Submission) -> tuple[UUID, str] | None:
    """Return None for a submission that never matches."""
    client_key = normalize_client(submission.client)
    if submission.status == SubmissionStatus.WITHDRAWN or client_key in UNDISCLOSED_CLIENT_KEYS:
        return None
    return submission.candidate_id, client_key


def find_original_id(submission: Submission, rows_with_same_key: list[Submission]) -> UUID | None:
    matches = [
        row
        for row in rows_with_same_key
        if abs(row.submitted_at - submission.submitted_at) <= DUPLICATE_WINDOW
    ]
    return max(matches, key=lambda row: row.submitted_at).id if matches else None


def mark_duplicates(new_submissions: list[Submission]) -> None:
    """Set duplicate_of_id on unsaved rows, from stored rows and earlier items. Runs one query."""
    if not new_submissions:
        return
    instants = [submission.submitted_at for submission in new_submissions]
    stored_submissions = Submission.objects.filter(
        candidate__in={submission.candidate_id for submission in new_submissions},
        submitted_at__range=(min(instants) - DUPLICATE_WINDOW, max(instants) + DUPLICATE_WINDOW),
    )
    assign_originals(new_submissions, stored_submissions.only(*MATCHED_FIELD_NAMES))


def recalculate_duplicates(candidate: Candidate) -> None:
    """Correct duplicate_of on the stored submissions of the locked `candidate`."""
    submissions = list(
        candidate.submissions.only(*MATCHED_FIELD_NAMES).order_by("created_at", "id")
    )
    stored_original_ids = {row.id: row.duplicate_of_id for row in submissions}
    assign_originals(submissions)
    changed_rows = [
        row for row in submissions if row.duplicate_of_id != stored_original_ids[row.id]
    ]
    Submission.objects.bulk_update(changed_rows, ["duplicate_of"])


def find_draft_original_id(draft: Submission) -> UUID | None:
    """Return the id of a stored submission, other than draft.id, that `draft` matches."""
    other_submissions = draft.candidate.submissions.exclude(pk=draft.id)
    assign_originals([draft], other_submissions.only(*MATCHED_FIELD_NAMES))
    return draft.duplicate_of_id
