from collections.abc import Hashable, Iterable, Iterator
from datetime import date, datetime, time, timedelta
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from apps.accounts.models import Role, User
from apps.candidates.models import Candidate
from apps.imports.importers.base import Importer, ImportField, Record, split_into_batches
from apps.imports.importers.names import (
    NAME_PART_FIELDS,
    NameIndex,
    build_user_field,
    pop_name_parts,
)
from apps.imports.vocabulary.enums import SUBMISSION_STATUSES
from apps.imports.vocabulary.numbers import parse_rate
from apps.imports.vocabulary.text import clean_text, fold_text
from apps.submissions.models import Placement, Submission, SubmissionStatus
from apps.submissions.serializers import SubmissionSerializer
from apps.submissions.services.duplicates import (
    UNDISCLOSED_CLIENT_KEYS,
    mark_duplicates,
    normalize_client,
    recalculate_duplicates,
)
from apps.submissions.services.editing import build_submission
from apps.submissions.services.placements import build_placement, validate_placement_dates
from apps.submissions.services.status_links import recalculate_candidate_status

UNDISCLOSED_CLIENT = "Client not disclosed"
NOON = time(12)

JOB_FIELDS = [
    ImportField(
        "vendorName",
        "Vendor",
        "Vendor company, Vendor company name, Vendor, Vendor name, Prime vendor, Submitted to",
        is_required=True,
    ),
    ImportField(
        "vendorContact",
        "Vendor contact",
        "Vendor contact name, Vendor recruiter, Vendor contact, Vendor POC, Contact person, "
        "Contact name, POC, Vendor name",
    ),
    ImportField("client", "Client", "End client, End client name, Client, Client name", clean_text),
    ImportField(
        "jobTitle",
        "Job title",
        "Job title, Position, Role, Job role, Title, Requirement, Job",
        is_required=True,
    ),
    ImportField(
        "jobLocation",
        "Job location",
        "Job location, Work location, Client location, Project location, Location",
        is_required=True,
    ),
    ImportField(
        "rate",
        "Rate",
        "Submitted rate, Submission rate, Bill rate, Rate, Hourly rate, Billing rate",
        parse_rate,
    ),
    ImportField(
        "status",
        "Status",
        "Submission status, Status, Current status, Stage",
        SUBMISSION_STATUSES.parse_value,
        SUBMISSION_STATUSES.choices,
    ),
]


def list_candidates(submissions: QuerySet[Submission]) -> list[Candidate]:
    return list(Candidate.objects.filter(id__in=submissions.values("candidate_id")))


class SubmissionImporter(Importer):
    model = Submission
    serializer_class = SubmissionSerializer
    digest_field_names = ["updated_at", "user", "status"]
    dependent_models = [Placement, Submission]
    topics = ["submissions", "placements"]

    def build_fields(self) -> list[ImportField]:
        self.candidate_index = NameIndex(
            Candidate.objects.filter_visible_rows(self.user).only("full_name", "email", "location"),
            lambda candidate: [candidate.full_name, candidate.email],
            lambda candidate: f"{candidate.full_name} ({candidate.email or candidate.location})",
            not_found_hint="Add the candidate first, or enter their name as Benchline has it",
        )
        return [
            ImportField(
                "candidateId",
                "Candidate",
                "Candidate name, Consultant name, Candidate, Consultant, Name, Full name, "
                "Resource, Resource name, Profile name",
                self.find_candidate,
                is_required=True,
                is_identifier=True,
            ),
            *NAME_PART_FIELDS,
            ImportField("candidateEmail", "Candidate email", "Candidate email, Consultant email"),
            ImportField(
                "submittedAt",
                "Date",
                "Submission date, Submitted date, Date submitted, Date of submission, "
                "Submitted on, Sub date, Date",
                self.parse_submission_time,
                is_required=True,
                is_date=True,
            ),
            # Deactivated users are included, because a tracker goes back in time.
            build_user_field(
                "userId",
                "Recruiter",
                "Submitted by email, Submitted by, Bench sales recruiter, Recruiter, "
                "Recruiter name, Marketer, Owner",
                User.objects.filter_visible_rows(self.user).exclude(role=Role.SUPPORT),
                self.user,
            ),
            *JOB_FIELDS,
            ImportField(
                "startDate",
                "Start date",
                "Project start date, Start date, Joining date, Date of joining",
                self.parse_date,
                is_date=True,
            ),
            ImportField(
                "endDate", "End date", "Project end date, End date", self.parse_date, is_date=True
            ),
        ]

    def find_candidate(self, text: str) -> Candidate:
        """Read a name, an email, or "name <email>", whose parts may name different candidates."""
        name, _, email = text.removesuffix(">").partition(" <")
        name_matches = self.candidate_index.list_matches(name)
        email_matches = self.candidate_index.list_matches(email)
        common_matches = [candidate for candidate in name_matches if candidate in email_matches]
        return self.candidate_index.select_row(common_matches or name_matches + email_matches)

    def parse_submission_time(self, text: str) -> datetime:
        day = self.parse_date(text)
        noon = datetime.combine(day, NOON, self.user.company.zone_info)
        # A submission cannot be in the future, which today's noon may be.
        return min(noon, timezone.now()) if day == self.today else noon

    def get_submission_date(self, record: Record) -> date:
        return record["submitted_at"].astimezone(self.user.company.zone_info).date()

    def combine_cells(self, cells: dict[str, str]) -> None:
        first_name, last_name = pop_name_parts(cells)
        name = cells.get("candidateId") or f"{first_name} {last_name}".strip()
        email = cells.pop("candidateEmail", "")
        cells["candidateId"] = f"{name} <{email}>" if name and email else name or email

    def validate_record(self, record: Record) -> Record:
        record["candidate_id"] = record.pop("candidate").id
        record.setdefault("client", UNDISCLOSED_CLIENT)
        start_date = record.pop("placement.start_date", None)
        end_date = record.pop("placement.end_date", None)
        if record.get("status") == SubmissionStatus.PLACED:
            start_date = start_date or self.get_submission_date(record)
            validate_placement_dates(start_date, end_date)
            record["placement"] = {
                "start_date": start_date,
                "end_date": end_date,
                "created_at": record["submitted_at"],
            }
        return record

    def describe_record(self, record: Record) -> tuple[str, list[str]]:
        day = self.get_submission_date(record)
        return self.candidate_index.find_row(str(record["candidate_id"])).full_name, [
            f"{day:%b} {day.day}, {day.year}",
            f"{record['client']} via {record['vendor_name']}",
            str(SubmissionStatus(record.get("status", SubmissionStatus.SUBMITTED)).label),
        ]

    def list_keys(self, record: Record) -> list[Hashable]:
        client_key = normalize_client(record["client"])
        key = (
            record["candidate_id"],
            fold_text(record["vendor_name"]),
            "" if client_key in UNDISCLOSED_CLIENT_KEYS else client_key,
            fold_text(record["job_title"]),
            self.get_submission_date(record),
        )
        return [key]

    def fetch_stored_records(self, records: list[Record]) -> Iterable[Any]:
        instants = [record["submitted_at"] for record in records]
        margin = timedelta(days=1)
        submissions = Submission.objects.filter_visible_rows(self.user).filter(
            candidate__in={record["candidate_id"] for record in records},
            submitted_at__range=(min(instants) - margin, max(instants) + margin),
        )
        key_names = ("candidate_id", "vendor_name", "client", "job_title", "submitted_at")
        return submissions.values(*key_names).iterator()

    def create_records(self, records: list[Record]) -> Iterator[list[UUID]]:
        submissions, placements = [], []
        # Of two matching rows the later one is the duplicate, also in a newest-first tracker.
        for record in sorted(records, key=itemgetter("submitted_at")):
            placement_fields = record.pop("placement", None)
            submissions.append(build_submission(self.user, record))
            if placement_fields:
                placements.append(build_placement(submissions[-1], placement_fields))
        mark_duplicates(submissions)
        for batch in split_into_batches(submissions):
            yield [submission.id for submission in Submission.objects.bulk_create(batch)]
        Placement.objects.bulk_create(placements)

    def remove_records(self, record_ids: list[UUID]) -> None:
        kept_duplicates = Submission.objects.filter(duplicate_of__in=record_ids).exclude(
            id__in=record_ids
        )
        candidates_with_duplicates = list_candidates(kept_duplicates)
        submissions = Submission.objects.filter(id__in=record_ids)
        # A status that was derived after the import may rest on an imported row.
        linked_candidates = list_candidates(
            submissions.filter(candidate__status_linked_at__gte=F("created_at"))
        )
        submissions.only("id").delete()
        for candidate in linked_candidates:
            candidate.lock_and_reload()
            recalculate_candidate_status(candidate, timezone.now())
        for candidate in candidates_with_duplicates:
            recalculate_duplicates(candidate)
