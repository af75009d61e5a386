"""Seeds rows of every kind, and substitutes their ids into generated requests."""

from datetime import timedelta
from uuid import UUID

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.attendance.models import Correction, CorrectionKind
from apps.attendance.tests.factories import AttendanceFactory
from apps.companies.tests.factories import OfficeFactory
from apps.core.isolation import open_company_transaction
from apps.hotlists.models import Hotlist
from apps.imports.tests.helpers import build_candidate_csv, post_file
from apps.interviews.tests.factories import InterviewFactory
from apps.leave.tests.factories import LeaveRequestFactory
from apps.notifications.tests.factories import FeedbackFactory, NotificationFactory
from apps.requirements.tests.factories import RequirementFactory
from apps.submissions.tests.factories import PlacementFactory, SubmissionFactory
from tests.clients import create_client
from tests.roles import ALL_ROLES

COLLECTION_BY_FIELD_NAME = {
    "assigneeId": "users",
    "assigneeIds": "users",
    "candidateId": "candidates",
    "candidateIds": "candidates",
    "officeId": "offices",
    "ownerId": "users",
    "requirementId": "requirements",
    "submissionId": "submissions",
    "successorId": "successors",
    "supportUserId": "support_users",
    "targetId": "submissions",
    "toId": "users",
    "userId": "users",
}
# The schema cannot express the rules of these fields, so generated text never passes them.
VALID_TEXT_BY_FIELD_NAME = {"email": "new@example.com", "timeZone": "Asia/Kolkata"}


def create_users_by_role(company):
    office = OfficeFactory(company=company)
    # The admin is last, because their requests can deactivate the other users.
    roles = sorted(ALL_ROLES, reverse=True)
    return {role: UserFactory(company=company, office=office, role=role) for role in roles}


def create_correction(user):
    attendance = AttendanceFactory(user=user, work_date=timezone.localdate() - timedelta(days=2))
    return Correction.objects.create(
        company=user.company,
        user=user,
        kind=CorrectionKind.MISSED_CHECK_OUT,
        work_date=attendance.work_date,
        time_zone=attendance.time_zone,
        check_out_at=attendance.check_out_at,
    )


def create_rows(users_by_role, *, includes_import):
    """Create rows of the Bench Sales Recruiter, and return their ids by collection name."""
    user, support, admin = (users_by_role[role] for role in ("bench_sales", "support", "admin"))
    with open_company_transaction(user.company_id):
        submission = SubmissionFactory(
            user=user,
            requirement=RequirementFactory(created_by=user),
            candidate__support_user=support,
            candidate__resume_file=SimpleUploadedFile("resume.pdf", b"%PDF-"),
            candidate__resume_name="resume.pdf",
            candidate__resume_size_bytes=5,
        )
        candidate = submission.candidate
        rows = {
            **dict.fromkeys(["users", "insights", "rankings"], user),
            "candidates": candidate,
            "corrections": create_correction(user),
            "feedback": FeedbackFactory(sender=admin, recipient=user),
            "hotlists": Hotlist.objects.create(
                company=user.company, user=user, name="Java", candidate_ids=[candidate.id]
            ),
            "interviews": InterviewFactory(user=user, candidate=candidate, support_user=support),
            "leave": LeaveRequestFactory(user=user),
            "notifications": NotificationFactory(user=user),
            "offices": user.office,
            "placements": PlacementFactory(user=user),
            "requirements": submission.requirement,
            "submissions": submission,
            "successors": users_by_role["tech_recruiter"],
            "support_users": support,
        }
    row_ids = {collection: str(row.id) for collection, row in rows.items()}
    # An upload takes longer than all other rows together.
    if includes_import:
        row_ids["imports"] = post_file(create_client(user), build_candidate_csv({})).json()["id"]
    return row_ids


def replace_uuids(value, row_id):
    """Replace each well-formed UUID in `value`. Malformed values stay as generated."""
    if isinstance(value, list):
        return [replace_uuids(item, row_id) for item in value]
    try:
        UUID(str(value))
    except ValueError:
        return value
    return row_id


def substitute_row_ids(case, row_ids):
    if "{id}" in case.path:
        collection = case.path.partition("/{id}")[0].rpartition("/")[2]
        case.path_parameters = {"id": row_ids[collection]}
    for values in (case.query, case.body):
        if isinstance(values, dict):
            for name in values.keys() & COLLECTION_BY_FIELD_NAME.keys():
                values[name] = replace_uuids(values[name], row_ids[COLLECTION_BY_FIELD_NAME[name]])


def substitute_valid_text(case):
    if isinstance(case.body, dict):
        for name, text in VALID_TEXT_BY_FIELD_NAME.items():
            if isinstance(case.body.get(name), str):
                case.body[name] = text
