from uuid import UUID

from django.utils import timezone
from simple_history.utils import bulk_update_with_history

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.core.after_commit import publish_change
from apps.core.errors import RowNotFoundError
from apps.notifications.models import NotificationKind
from apps.notifications.services import notify_users

HISTORY_BATCH_SIZE = 500
# Access to each of these follows the candidate's owner.
AFFECTED_TOPICS = [
    "candidates",
    "assignments",
    "submissions",
    "placements",
    "interviews",
    "hotlists",
]


def notify_new_owner(actor: User, candidates: list[Candidate], owner: User) -> None:
    is_batch = len(candidates) > 1
    description = f"{len(candidates):,} candidates" if is_batch else candidates[0].full_name
    notify_users(
        [owner],
        kind=NotificationKind.ASSIGNMENT,
        title="New assignments" if is_batch else "New assignment",
        body=f"{actor.full_name} assigned {description} to you",
        target_type="assignment" if is_batch else "candidate",
        target_id=owner.id if is_batch else candidates[0].id,
    )


def assign_candidates(actor: User, candidates: list[Candidate], owner: User) -> int:
    """Make `owner` the owner of `candidates`, notify them, and return the number that changed.

    updated_at is left unchanged.
    """
    moved_candidates = [candidate for candidate in candidates if candidate.owner_id != owner.id]
    if not moved_candidates:
        return 0
    assigned_at = timezone.now()
    for candidate in moved_candidates:
        candidate.owner = owner
        candidate.assigned_by = actor
        candidate.assigned_at = assigned_at
    Candidate.objects.filter(id__in=[candidate.id for candidate in moved_candidates]).update(
        owner=owner, assigned_by=actor, assigned_at=assigned_at
    )
    # With no fields this writes only history. Its own UPDATE builds a slow CASE for each column.
    bulk_update_with_history(
        moved_candidates, Candidate, fields=[], batch_size=HISTORY_BATCH_SIZE, default_user=actor
    )
    if owner != actor:
        notify_new_owner(actor, moved_candidates, owner)
    publish_change(actor.company_id, AFFECTED_TOPICS)
    return len(moved_candidates)


def assign_candidates_by_id(actor: User, candidate_ids: list[UUID], owner: User) -> int:
    """Assign all of `candidate_ids` or none. Return the number whose owner changed."""
    # Lock in id order, so that two overlapping batches cannot deadlock.
    candidates = list(
        Candidate.objects.filter_visible_rows(actor)
        .filter(id__in=candidate_ids)
        .order_by("id")
        .select_for_update(no_key=True)
    )
    if missing_ids := set(candidate_ids) - {candidate.id for candidate in candidates}:
        raise RowNotFoundError(
            "Some of these candidates were deleted, so nobody was assigned.",
            context={"missingIds": sorted(missing_ids)},
        )
    return assign_candidates(actor, candidates, owner)
