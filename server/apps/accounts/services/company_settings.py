from typing import Any
from uuid import UUID

from apps.accounts.errors import DomainInUseError
from apps.accounts.models import User
from apps.companies.models import Company
from apps.companies.services import lock_company
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes


def validate_domain_removal(company: Company, allowed_domains: list[str]) -> None:
    for domain in sorted(set(company.allowed_domains) - set(allowed_domains)):
        if User.objects.filter(active=True, email__endswith=f"@{domain}").exists():
            raise DomainInUseError(domain)


def update_company(company_id: UUID, changes: dict[str, Any]) -> Company:
    """Apply `changes`, in which point_weights and weekly_targets may be partial."""
    company = lock_company(company_id)
    validate_domain_removal(company, changes.get("allowed_domains", company.allowed_domains))
    target_changes = changes.get("weekly_targets", {})
    merged_fields = {
        "point_weights": company.point_weights | changes.get("point_weights", {}),
        "weekly_targets": company.weekly_targets | target_changes,
    }
    save_changes(company, changes | merged_fields)
    for role, target in target_changes.items():
        users = User.objects.filter(role=role, has_custom_target=False)
        users.update(weekly_submission_target=target)
    publish_change(company.id, ["company", "users"])
    return company
