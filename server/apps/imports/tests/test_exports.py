from datetime import UTC, date, datetime
from io import BytesIO
from zipfile import ZipFile

import pytest

from apps.attendance.tests.factories import AttendanceFactory
from apps.candidates.tests.factories import CandidateFactory
from apps.companies.tests.factories import OfficeFactory
from apps.imports.tests.helpers import (
    TRACKER_CSV,
    get_counts,
    import_file,
    list_values,
    read_xlsx_rows,
    run_action,
)
from apps.interviews.tests.factories import InterviewFactory
from apps.submissions.tests.factories import SubmissionFactory

GENERATED_FIELD_NAMES = {"id", "createdAt", "updatedAt", "duplicateOfId"}
FORMULA_LIKE_NOTES = [
    "=see resume",
    "- strong Java",
    "+1 555 0100",
    "@home",
    "{=1+1}",
    "007",
    "<r><t>a & b</t></r>",
    "_x0041_",
    "line one\nline two",
]
# 21:30 on October 5 in company time.
EVENING_INSTANT = datetime(2026, 10, 6, 2, 30, tzinfo=UTC)


def list_user_fields(client, path):
    return [
        {name: value for name, value in row.items() if name not in GENERATED_FIELD_NAMES}
        for row in client.get(path).json()["results"]
    ]


def replace_candidates_with_export(client):
    content = client.get("/exports/candidates").content
    for candidate_id in list_values(client, "id"):
        client.delete(f"/candidates/{candidate_id}")
    import_file(client, content, name="candidates.xlsx")


@pytest.fixture
def tracker_job(admin_client, recruiter):
    for name in ("Renée Ibáñez", "Tobias Okoye"):
        CandidateFactory(owner=recruiter, full_name=name)
    return import_file(admin_client, TRACKER_CSV, "submissions")


@pytest.fixture
def candidates_with_notes(recruiter):
    for index, notes in enumerate(FORMULA_LIKE_NOTES):
        CandidateFactory(owner=recruiter, full_name=f"Person {index}", notes=notes)


def test_notes_are_exported_as_text_cells(admin_client, candidates_with_notes):
    response = admin_client.get("/exports/candidates")

    assert [row["Notes"] for row in read_xlsx_rows(response)] == FORMULA_LIKE_NOTES
    assert b"</f>" not in ZipFile(BytesIO(response.content)).read("xl/worksheets/sheet1.xml")


def test_exported_notes_import_unchanged(admin_client, candidates_with_notes):
    replace_candidates_with_export(admin_client)

    assert list_values(admin_client, "notes") == FORMULA_LIKE_NOTES


def test_exported_candidate_imports_unchanged(admin_client, recruiter, support):
    CandidateFactory(
        owner=recruiter,
        support_user=support,
        job_title="Architect",
        skills=["C#", "Identity, Access", "PL/SQL"],
        experience_years="7.25",
        visa="GC_EAD",
        visa_expires_on=date(2028, 2, 3),
        email="arjun@example.com",
        phone="+1 555 0100",
        relocate=True,
        relocation_note="TX only",
        rate="62.5",
        rate_terms="1099",
        available_from=date(2027, 4, 5),
        bench_since=date(2026, 12, 1),
        status="on_bench",
    )
    expected_rows = list_user_fields(admin_client, "/candidates")

    replace_candidates_with_export(admin_client)

    assert list_user_fields(admin_client, "/candidates") == expected_rows


def test_exported_submissions_import_unchanged(admin_client, tracker_job):
    expected_rows = list_user_fields(admin_client, "/submissions")
    content = admin_client.get("/exports/submissions").content
    run_action(admin_client, tracker_job, "undo")

    job = import_file(admin_client, content, "submissions", "submissions.xlsx")

    assert get_counts(job) == (4, 0, 0)
    assert list_user_fields(admin_client, "/submissions") == expected_rows


def test_export_follows_the_list_filters(admin_client, recruiter):
    CandidateFactory(owner=recruiter, visa="GC")
    CandidateFactory(owner=recruiter, visa="H4_EAD")

    rows = read_xlsx_rows(admin_client.get("/exports/candidates", {"visa": "H4_EAD"}))

    assert [row["Visa"] for row in rows] == ["H4 EAD"]


def test_export_omits_other_companies(admin_client, other_company_admin):
    CandidateFactory(owner=other_company_admin)

    assert read_xlsx_rows(admin_client.get("/exports/candidates")) == []


@pytest.mark.parametrize(("row_count", "status_code"), [(2, 200), (3, 400)])
def test_export_is_refused_past_the_row_limit(
    admin_client, recruiter, monkeypatch, row_count, status_code
):
    monkeypatch.setattr("apps.imports.limits.MAX_ROW_COUNT", 2)
    CandidateFactory.create_batch(row_count, owner=recruiter)

    assert admin_client.get("/exports/candidates").status_code == status_code


def test_submission_has_a_date_cell_in_company_time_and_a_number_cell(admin_client, recruiter):
    candidate = CandidateFactory(owner=recruiter)
    SubmissionFactory(
        user=recruiter, candidate=candidate, submitted_at=EVENING_INSTANT, rate="70.5"
    )

    [row] = read_xlsx_rows(admin_client.get("/exports/submissions"))

    assert (row["Date"].isoformat(), row["Rate"]) == ("2026-10-05T21:30:00", 70.5)


def test_interviews_are_exported_with_labels(admin_client, recruiter):
    candidate = CandidateFactory(owner=recruiter)
    InterviewFactory(user=recruiter, candidate=candidate, round="r2", outcome="no_show")

    [row] = read_xlsx_rows(admin_client.get("/exports/interviews"))

    assert (row["Round"], row["Outcome"], row["Recruiter"]) == ("Round 2", "No show", "Maya Iyer")


def test_placements_are_exported(admin_client, tracker_job):
    [row] = read_xlsx_rows(admin_client.get("/exports/placements"))

    assert (row["Vendor"], row["Start date"]) == ("Larkspur Tech", date(2026, 10, 6))


def test_rankings_are_exported_for_the_period(admin_client, tracker_job):
    response = admin_client.get("/exports/rankings", {"period": "month", "date": "2026-10-15"})

    [row] = read_xlsx_rows(response)
    assert (row["Name"], row["Points"], row["To"]) == ("Maya Iyer", 13, date(2026, 10, 31))


def test_leave_is_exported_with_its_working_days(admin_client, recruiter_client):
    dates = {"startDate": "2027-03-05", "endDate": "2027-03-08"}
    recruiter_client.post("/leave", {"type": "earned", "reason": "Trip", **dates})

    [row] = read_xlsx_rows(admin_client.get("/exports/leave"))

    assert (row["From"], row["Working days"], row["Status"]) == (date(2027, 3, 5), 2, "Pending")


def test_leave_export_follows_the_status_filter(admin_client, recruiter_client):
    dates = {"startDate": "2027-03-05", "endDate": "2027-03-08"}
    recruiter_client.post("/leave", {"type": "earned", "reason": "Trip", **dates})

    assert read_xlsx_rows(admin_client.get("/exports/leave", {"status": "approved"})) == []


def test_attendance_is_exported_for_one_user(admin_client, recruiter):
    response = admin_client.get("/exports/attendance", {"userId": str(recruiter.id)})

    assert [row["Email"] for row in read_xlsx_rows(response)] == [recruiter.email]


def test_attendance_has_monthly_totals_and_days(admin_client, recruiter):
    AttendanceFactory(
        user=recruiter,
        office=OfficeFactory(company=recruiter.company),
        work_date=date(2026, 10, 5),
        check_in_at=datetime(2026, 10, 5, 14, tzinfo=UTC),
        check_out_at=datetime(2026, 10, 5, 22, 30, tzinfo=UTC),
    )

    response = admin_client.get("/exports/attendance", {"month": "2026-10", "search": "maya"})

    [totals] = read_xlsx_rows(response)
    [day] = [row for row in read_xlsx_rows(response, 1) if row["Date"] == date(2026, 10, 5)]
    assert (totals["Days checked in"], totals["Hours"]) == (1, 8.5)
    assert day["Check-in (office time)"].isoformat() == "2026-10-05T09:00:00"
