import re
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from rest_framework import serializers

from apps.accounts.models import Role
from apps.accounts.services.invites import invite_user
from apps.companies.models import COMPANY_CODE_PATTERN, Company
from apps.companies.serializers import DomainField
from apps.core.fields import validate_time_zone
from apps.core.isolation import set_current_company
from apps.core.models import MAX_TEXT_LENGTH


class OptionsSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    code = serializers.CharField()
    domain = DomainField(max_length=253)
    time_zone = serializers.CharField(validators=[validate_time_zone])
    admin_name = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    admin_email = serializers.EmailField(max_length=254)

    def validate_code(self, code: str) -> str:
        code = code.upper()
        if not re.fullmatch(COMPANY_CODE_PATTERN, code):
            raise serializers.ValidationError("Expected 6 to 10 letters or digits.")
        if Company.objects.filter(code=code).exists():
            raise serializers.ValidationError("Another company has this code.")
        return code

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["admin_email"].lower().endswith(f"@{attrs['domain']}"):
            message = f"Expected an address at {attrs['domain']}."
            raise serializers.ValidationError({"admin_email": message})
        return attrs


def validate_options(options: dict[str, Any]) -> dict[str, Any]:
    serializer = OptionsSerializer(data=options)
    if not serializer.is_valid():
        lines = [
            f"--{name.replace('_', '-')} {options[name]!r}: {messages[0]}"
            for name, messages in serializer.errors.items()
        ]
        raise CommandError("\n".join(lines))
    return serializer.validated_data


class Command(BaseCommand):
    help = "Creates a company and its first admin, and prints the admin's invite code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--code", required=True, help="6 to 10 letters or digits")
        parser.add_argument("--domain", required=True, help="the allowed email domain")
        parser.add_argument("--time-zone", required=True, help="an IANA name: America/Chicago")
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--admin-email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        fields = validate_options(options)
        admin_fields = {
            "email": fields["admin_email"],
            "full_name": fields["admin_name"],
            "role": Role.ADMIN,
        }
        with transaction.atomic():
            company = Company.objects.create(
                name=fields["name"],
                code=fields["code"],
                allowed_domains=[fields["domain"]],
                time_zone=fields["time_zone"],
            )
            set_current_company(company.id)
            admin = invite_user(company, admin_fields, inviter=None)
        self.stdout.write(f"Created {company.name} with company code {company.code}.")
        self.stdout.write(f"Invite code for {admin.email}: {admin.invite_code}")
