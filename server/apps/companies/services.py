import re
import secrets
import string
from collections.abc import Callable
from uuid import UUID

from django.utils.text import slugify

from apps.companies.models import Company
from apps.core.isolation import open_company_transaction

GENERATED_CODE_LENGTH = 10
MAX_CODE_PREFIX_LENGTH = 5


def lock_company(company_id: UUID) -> Company:
    """Return the current row, locked so that changes to users and settings run in sequence."""
    return Company.objects.select_for_update(no_key=True).get(pk=company_id)


def generate_company_code(company_name: str) -> str:
    """Return an unused code: the first letters of `company_name`, followed by random digits."""
    prefix = re.sub("[^A-Z]", "", slugify(company_name).upper())[:MAX_CODE_PREFIX_LENGTH]
    digit_count = GENERATED_CODE_LENGTH - len(prefix)
    while True:
        code = prefix + "".join(secrets.choice(string.digits) for _ in range(digit_count))
        if not Company.objects.filter(code=code).exists():
            return code


def run_for_each_company(operation: Callable[[], object]) -> None:
    """Call `operation` once for each company, in a transaction of that company."""
    for company_id in Company.objects.values_list("id", flat=True):
        with open_company_transaction(company_id):
            operation()
