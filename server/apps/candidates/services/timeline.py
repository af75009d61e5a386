from itertools import pairwise
from typing import Any

from apps.candidates.models import Candidate
from apps.core.naming import convert_to_camel_case


def list_changes(version: Any, previous_version: Any) -> list[dict[str, Any]]:
    values_by_field = {
        change.field: (change.old, change.new)
        for change in version.diff_against(previous_version).changes
    }
    # diff_against skips the non-editable resume_file, and a new file can keep resume_name.
    if version.resume_file != previous_version.resume_file:
        values_by_field["resume_name"] = (previous_version.resume_name, version.resume_name)
    return [
        {"field": convert_to_camel_case(field), "old_value": old_value, "new_value": new_value}
        for field, (old_value, new_value) in values_by_field.items()
    ]


def build_timeline_entry(version: Any, previous_version: Any) -> dict[str, Any]:
    return {
        "id": version.history_id,
        "changed_at": version.history_date,
        "user_name": version.history_user and version.history_user.full_name,
        "is_creation": previous_version is None,
        "changes": list_changes(version, previous_version) if previous_version else [],
    }


def build_timeline(candidate: Candidate, versions: list[Any]) -> list[dict[str, Any]]:
    """Compare each of `versions` (newest first) with its predecessor. Omit unchanged versions."""
    if not versions:
        return []
    preceding_version = candidate.history.filter(history_date__lt=versions[-1].history_date).first()
    entries = [build_timeline_entry(*pair) for pair in pairwise([*versions, preceding_version])]
    return [entry for entry in entries if entry["is_creation"] or entry["changes"]]
