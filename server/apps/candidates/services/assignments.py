from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes
from apps.notifications.models import NotificationKind
from apps.notifications.services import notify_users


def assign_candidates(actor: User, candidates: list[Candidate], owner: User) -> None:
    """Make `owner` the owner of `candidates` and notify them. updated_at is left unchanged."""
    for candidate in candidates:
        if candidate.owner_id == owner.id:
            continue
        save_changes(candidate, {"owner": owner})
        if owner != actor:
            notify_users(
                [owner],
                kind=NotificationKind.ASSIGNMENT,
                title="New assignment",
                body=f"{actor.full_name} assigned {candidate.full_name} to you",
                target_type="candidate",
                target_id=candidate.id,
            )
    publish_change(actor.company_id, ["candidates"])
