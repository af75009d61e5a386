from typing import Any

from apps.companies.models import Company


def build_target_fields(company: Company, role: str, custom_target: int | None) -> dict[str, Any]:
    """Return a User's target columns. Without `custom_target`, the target of `role` applies."""
    role_target = company.weekly_targets.get(role, 0)
    return {
        "has_custom_target": custom_target is not None,
        "weekly_submission_target": role_target if custom_target is None else custom_target,
    }
