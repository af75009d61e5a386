from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from apps.accounts.codes import issue_code
from apps.accounts.models import CodePurpose
from apps.accounts.services.sign_in import find_active_user
from apps.core.errors import ApiError


class Command(BaseCommand):
    help = "Prints a password reset code for a user whom mail does not reach."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--company-code", required=True)
        parser.add_argument("--email", required=True)

    @transaction.atomic
    def handle(self, *args: Any, company_code: str, email: str, **options: Any) -> None:
        message = f"No active user has --company-code {company_code!r} and --email {email!r}."
        try:
            user = find_active_user(company_code, email.strip())
        except ApiError as error:
            raise CommandError(message) from error
        if user is None:
            raise CommandError(message)
        code = issue_code(user, CodePurpose.PASSWORD_RESET)
        self.stdout.write(f"Reset code for {user.email}: {code}")
