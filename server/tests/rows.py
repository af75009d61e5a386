"""Direct row access for tests. Any other query needs open_company_transaction."""

from apps.core.isolation import open_company_transaction
from apps.core.writes import save_changes


def update_row(row, **changes):
    with open_company_transaction(row.company_id):
        save_changes(row, changes)


def list_rows(company, queryset):
    with open_company_transaction(company.id):
        return list(queryset)
