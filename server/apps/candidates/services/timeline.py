from itertools import pairwise
from typing import Any

from apps.candidates.models import Candidate
from apps.core.naming import convert_to_camel_case


def build_timeline_entry(version: Any, previous_version: Any) -> dict[str, Any]:
    changes = version.diff_against(previous_version).changes if previous_version else []
    return {
        "id": version.history_id,
        "changed_at": version.history_date,
        "user_name": version.history_user and version.history_user.full_name,
        "is_creation": previous_version is None,
        "changes": [
            {
                "field": convert_to_camel_case(change.field),
                "old_value": change.old,
                "new_value": change.new,
            }
            for change in changes
        ],
    }


def build_timeline(candidate: Candidate, versions: list[Any]) -> list[dict[str, Any]]:
    """Compare each of `versions` (newest first) with its predecessor. Omit unchanged versions."""
    if not versions:
        return []
    preceding_version = candidate.history.filter(history_date__lt=versions[-1].history_date).first()
    entries = [build_timeline_entry(*pair) for pair in pairwise([*versions, preceding_version])]
    return [entry for entry in entries if entry["is_creation"] or entry["changes"]]
