from collections import defaultdict
from collections.abc import Hashable, Iterable, Iterator
from datetime import date
from typing import Any
from uuid import UUID

from django.utils import timezone

from apps.accounts.models import User
from apps.candidates.models import Candidate, Visa
from apps.candidates.serializers import CandidateSerializer
from apps.candidates.services.assignments import notify_new_owner
from apps.candidates.services.editing import build_candidate
from apps.imports.importers.base import Importer, ImportField, Record, split_into_batches
from apps.imports.importers.inserts import insert_with_history
from apps.imports.importers.names import NAME_PART_FIELDS, build_user_field, combine_name_cells
from apps.imports.vocabulary.enums import CANDIDATE_STATUSES, RATE_TERMS
from apps.imports.vocabulary.numbers import parse_experience, parse_rate_with_terms
from apps.imports.vocabulary.profiles import (
    build_phone_key,
    parse_availability,
    parse_email,
    parse_phone,
    parse_relocation,
    parse_skills,
)
from apps.imports.vocabulary.text import fold_text, is_placeholder
from apps.imports.vocabulary.visas import VISAS, parse_visa

PROFILE_FIELDS = [
    ImportField(
        "fullName",
        "Name",
        "Consultant name, Candidate name, Full name, Name, Consultant, Candidate, Resource, "
        "Resource name, Profile name, Name of the consultant, Name of the candidate, "
        "Name of consultant, Name of candidate, Employee name, Legal name",
        is_required=True,
        is_identifier=True,
    ),
    *NAME_PART_FIELDS,
    ImportField("jobTitle", "Job title", "Job title, Title, Role, Job role, Position, Designation"),
    ImportField(
        "skills",
        "Skills",
        "Primary skills, Skills, Skill set, Skill sets, Technology, Technologies, Tech stack, "
        "Primary skill, Skill, Key skills, Technical skills, Tech, Expertise, "
        "Technology/Skills, Skills/Technology",
        parse_skills,
        is_required=True,
    ),
    ImportField(
        "experienceYears",
        "Experience",
        "Total experience, Total exp, Experience, Exp, IT experience, Work experience, "
        "Overall experience, YOE, Years, Yrs",
        parse_experience,
        is_required=True,
    ),
    ImportField(
        "visa",
        "Visa",
        "Visa, Visa status, Visa type, Work authorization, Work authorisation, Work auth, "
        "Work status, Work permit, Immigration status, Authorization, "
        "Visa/Work authorization, Visa/Work auth",
        parse_visa,
        VISAS.choices,
        is_required=True,
    ),
    ImportField(
        "location",
        "Location",
        "Current location, Location, Present location, Location (city/state), City/State, "
        "Current city, City, Based in",
        is_required=True,
    ),
    ImportField("state", "State", "State, Current state, State/Province"),
    ImportField(
        "relocate",
        "Relocation",
        "Relocation, Relo, Willing to relocate, Open to relocate, Open to relocation, "
        "Open for relocation, Relocation preference",
        parse_relocation,
    ),
    ImportField("relocationNote", "Relocation note", "Relocation note, Preferred location"),
    ImportField(
        "rate",
        "Rate",
        "Rate, Hourly rate, Bill rate, Expected rate, Pay rate, Billing rate",
        parse_rate_with_terms,
    ),
    ImportField(
        "rateTerms",
        "Rate terms",
        "Rate terms, Tax terms, Tax term, Terms",
        RATE_TERMS.parse_value,
        RATE_TERMS.choices,
    ),
    ImportField(
        "status",
        "Status",
        "Candidate status, Bench status, Marketing status, Status, Current status",
        CANDIDATE_STATUSES.parse_value,
        CANDIDATE_STATUSES.choices,
    ),
    ImportField(
        "email",
        "Email",
        "Email, Email address, Email ID, Mail ID, Candidate email, Consultant email",
        parse_email,
    ),
    ImportField(
        "phone",
        "Phone",
        "Phone, Phone number, Mobile, Mobile number, Cell, Cell phone, Contact number, Contact no",
        parse_phone,
    ),
    ImportField("notes", "Notes", "Notes, Note, Comments, Comment, Remarks", is_multiline=True),
]


def combine_location_cells(cells: dict[str, str]) -> None:
    location, state = cells.get("location", ""), cells.pop("state", "")
    has_state = "," in location or fold_text(location).endswith(f" {fold_text(state)}")
    if not has_state and not is_placeholder(state):
        cells["location"] = f"{location}, {state}" if location else state


def list_contact_keys(record: Record) -> list[Hashable]:
    keys = [record.get("email", "").casefold(), build_phone_key(record.get("phone", ""))]
    return [key for key in keys if key]


def build_profile_key(record: Record) -> Hashable:
    return fold_text(record["full_name"]), record["visa"], fold_text(record["location"])


class CandidateImporter(Importer):
    model = Candidate
    serializer_class = CandidateSerializer
    digest_field_names = [
        "updated_at",
        "owner",
        "support_user",
        "status",
        "resume_file",
        "deleted_at",
    ]
    topics = ["candidates", "assignments"]

    def build_fields(self) -> list[ImportField]:
        return [*PROFILE_FIELDS, *self.build_date_fields(), *self.build_colleague_fields()]

    def build_date_fields(self) -> list[ImportField]:
        return [
            ImportField(
                "availableFrom",
                "Availability",
                "Available from, Availability, Availability date, Available date, Available, "
                "Notice period",
                self.parse_availability,
                is_date=True,
            ),
            ImportField(
                "visaExpiresOn",
                "Visa expiry",
                "Visa expiry, Visa expiry date, Visa expiration, Visa expiration date, "
                "Visa expires, Visa validity, Visa valid till, Visa end date",
                self.parse_date,
                is_date=True,
            ),
            ImportField(
                "benchSince",
                "On bench since",
                "On bench since, Bench date, Bench start date, Marketing start date",
                self.parse_date,
                is_date=True,
            ),
        ]

    def build_colleague_fields(self) -> list[ImportField]:
        users = User.objects.filter_visible_rows(self.user).filter(active=True)
        # A recruiter cannot name a colleague by email, so the column of names suits them better.
        email_spelling = "Support email," if self.user.is_admin else ""
        support_field = build_user_field(
            "supportUserId",
            "Support person",
            f"{email_spelling} Support person, Support specialist, Support",
            [user for user in users if user.is_support],
            self.user,
        )
        if not self.user.is_admin:
            return [support_field]
        owner_field = build_user_field(
            "ownerId",
            "Owner",
            "Owner email, Recruiter email, Owner, Recruiter, Recruiter name, Assigned to, "
            "Marketer, Marketed by, Bench sales recruiter, Sales recruiter",
            [user for user in users if not user.is_support],
            self.user,
        )
        return [owner_field, support_field]

    def parse_availability(self, text: str) -> date | None:
        return parse_availability(text, self.date_order, self.today)

    def combine_cells(self, cells: dict[str, str]) -> None:
        combine_name_cells(cells)
        combine_location_cells(cells)

    def describe_record(self, record: Record) -> tuple[str, list[str]]:
        details = [
            str(Visa(record["visa"]).label),
            f"{float(record['experience_years']):g} yrs",
            record["location"],
        ]
        if record.get("rate") is not None:
            details.append(f"${str(record['rate']).removesuffix('.00')}/hr")
        return record["full_name"], [*details, ", ".join(record["skills"])]

    def list_keys(self, record: Record) -> list[Hashable]:
        return [*list_contact_keys(record), build_profile_key(record)]

    def list_lookup_keys(self, record: Record) -> list[Hashable]:
        return list_contact_keys(record) or [build_profile_key(record)]

    def fetch_stored_records(self, records: list[Record]) -> Iterable[Any]:
        candidates = Candidate.objects.filter_visible_rows(self.user)
        return candidates.values("email", "phone", "full_name", "visa", "location").iterator()

    def create_records(self, records: list[Record]) -> Iterator[list[UUID]]:
        candidates = [build_candidate(self.user, record) for record in records]
        self.record_assignments(candidates)
        for batch in split_into_batches(candidates):
            insert_with_history(Candidate, batch, self.user)
            yield [candidate.id for candidate in batch]

    def record_assignments(self, candidates: list[Candidate]) -> None:
        """Mark the unsaved `candidates` of other owners as assigned, and notify each owner once."""
        assigned_at = timezone.now()
        candidates_by_owner = defaultdict(list)
        for candidate in candidates:
            if candidate.owner_id != self.user.id:
                candidate.assigned_by = self.user
                candidate.assigned_at = assigned_at
                candidates_by_owner[candidate.owner].append(candidate)
        for owner, assigned_candidates in candidates_by_owner.items():
            notify_new_owner(self.user, assigned_candidates, owner)

    def remove_records(self, record_ids: list[UUID]) -> None:
        Candidate.objects.filter(id__in=record_ids).update(deleted_at=timezone.now())
