"""The columns of each list export, as {heading: field path}.

The candidate and submission headings are ones that the importers recognise.
"""

from collections.abc import Callable
from typing import Any
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db.models import DateTimeField, QuerySet

from apps.imports.exports.workbook import Worksheet
from apps.imports.vocabulary.profiles import format_skills

CANDIDATE_COLUMNS = {
    "Name": "full_name",
    "Job title": "job_title",
    "Skills": "skills",
    "Experience": "experience_years",
    "Visa": "visa",
    "Visa expiry": "visa_expires_on",
    "Location": "location",
    "Relocation": "relocate",
    "Relocation note": "relocation_note",
    "Rate": "rate",
    "Rate terms": "rate_terms",
    "Available from": "available_from",
    "On bench since": "bench_since",
    "Status": "status",
    "Email": "email",
    "Phone": "phone",
    "Owner": "owner__full_name",
    "Owner email": "owner__email",
    "Support person": "support_user__full_name",
    "Support email": "support_user__email",
    "Notes": "notes",
}
SUBMISSION_COLUMNS = {
    "Date": "submitted_at",
    "Candidate": "candidate__full_name",
    "Vendor": "vendor_name",
    "Vendor contact": "vendor_contact",
    "Client": "client",
    "Job title": "job_title",
    "Job location": "job_location",
    "Rate": "rate",
    "Status": "status",
    "Start date": "placement__start_date",
    "End date": "placement__end_date",
    "Submitted by": "user__full_name",
    "Submitted by email": "user__email",
    "Candidate email": "candidate__email",
}
INTERVIEW_COLUMNS = {
    "Start (company time)": "starts_at",
    "Minutes": "duration_minutes",
    "Candidate": "candidate__full_name",
    "Client": "client",
    "Vendor": "vendor_name",
    "Round": "round",
    "Mode": "mode",
    "Outcome": "outcome",
    "Recruiter": "user__full_name",
    "Support person": "support_user__full_name",
    "Note": "note",
}
PLACEMENT_COLUMNS = {
    "Placed on": "created_at",
    "Candidate": "candidate__full_name",
    "Client": "client",
    "Vendor": "submission__vendor_name",
    "Job title": "submission__job_title",
    "Rate": "submission__rate",
    "Start date": "start_date",
    "End date": "end_date",
    "Recruiter": "user__full_name",
}


def get_cell_converter(field: Any, zone_info: ZoneInfo) -> Callable[[Any], Any]:
    if isinstance(field, DateTimeField):
        return lambda instant: instant.astimezone(zone_info).replace(microsecond=0)
    if isinstance(field, ArrayField):
        return format_skills
    if choices := getattr(field, "choices", None):
        return dict(choices).get
    return lambda value: value


def build_list_worksheet(
    name: str, rows: QuerySet, columns: dict[str, str], zone_info: ZoneInfo
) -> Worksheet:
    converters = [
        get_cell_converter(rows.model._meta.get_field(path.partition("__")[0]), zone_info)
        for path in columns.values()
    ]
    cells = (
        [convert(value) for convert, value in zip(converters, values, strict=True)]
        for values in rows.values_list(*columns.values()).iterator()
    )
    return Worksheet(name, list(columns), cells)
