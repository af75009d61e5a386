from collections.abc import Hashable, Iterable, Iterator
from typing import Any
from uuid import UUID

from apps.accounts.models import OneTimeCode, Role, User
from apps.accounts.serializers.admin_users import AdminUserSerializer
from apps.accounts.services.invites import invite_user
from apps.accounts.services.sign_in import validate_email_domain
from apps.companies.models import Office
from apps.imports.importers.base import Importer, ImportField, Record, split_into_batches
from apps.imports.importers.names import NAME_PART_FIELDS, NameIndex, combine_name_cells
from apps.imports.vocabulary.enums import ROLES
from apps.imports.vocabulary.profiles import parse_email
from apps.imports.vocabulary.text import clean_text


class UserImporter(Importer):
    model = User
    serializer_class = AdminUserSerializer
    digest_field_names = [
        "email",
        "full_name",
        "role",
        "office",
        "weekly_submission_target",
        "active",
        "password",
    ]
    dependent_models = [OneTimeCode]
    topics = ["users"]

    def build_fields(self) -> list[ImportField]:
        office_index = NameIndex(
            Office.objects.filter_visible_rows(self.user).order_by("name"),
            lambda office: [office.name],
            lambda office: office.name,
            not_found_hint="Choose one of your offices",
        )
        return [
            ImportField(
                "fullName",
                "Name",
                "Full name, Employee name, Name, Employee, User, Recruiter name, Team member",
                is_required=True,
                is_identifier=True,
            ),
            *NAME_PART_FIELDS,
            ImportField(
                "email",
                "Email",
                "Company email, Work email, Official email, Email, Email address, Email ID",
                self.parse_company_email,
                is_required=True,
                is_identifier=True,
            ),
            ImportField(
                "role",
                "Role",
                "Role, Designation, Job title, Title, Position",
                ROLES.parse_value,
                ROLES.choices,
                is_required=True,
            ),
            ImportField(
                "officeId",
                "Office",
                "Office, Office name, Office location, Branch, Location",
                office_index.find_row,
                office_index.build_choices(),
            ),
            ImportField(
                "weeklySubmissionTarget",
                "Weekly target",
                "Weekly target, Submission target, Target",
                clean_text,
            ),
        ]

    def parse_company_email(self, text: str) -> str:
        email = parse_email(text)
        validate_email_domain(self.user.company, email)
        return email

    def combine_cells(self, cells: dict[str, str]) -> None:
        combine_name_cells(cells)

    def describe_record(self, record: Record) -> tuple[str, list[str]]:
        return record["full_name"], [str(Role(record["role"]).label), record["email"]]

    def list_keys(self, record: Record) -> list[Hashable]:
        return [record["email"]]

    def fetch_stored_records(self, records: list[Record]) -> Iterable[Any]:
        return User.objects.filter_visible_rows(self.user).values("email")

    def create_records(self, records: list[Record]) -> Iterator[list[UUID]]:
        for batch in split_into_batches(records):
            yield [invite_user(self.user.company, record, self.user).id for record in batch]

    def remove_records(self, record_ids: list[UUID]) -> None:
        User.objects.filter(id__in=record_ids).delete()
