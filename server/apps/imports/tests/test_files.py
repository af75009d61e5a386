import csv
import sys
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from apps.imports.models import ImportJob, ImportSheet
from apps.imports.tests.helpers import (
    FIXTURE_DIRECTORY,
    build_candidate_csv,
    build_candidate_rows,
    build_csv,
    build_xlsx,
    get_counts,
    import_file,
    list_messages,
    list_values,
    post_file,
    read_xlsx_rows,
    review_file,
    update_job,
)
from tests.rows import list_rows


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encodings_give_the_same_name_and_first_heading(recruiter_client, encoding):
    content = build_csv(build_candidate_rows({"Name": "Zoë Muñoz"}), encoding)

    preview = review_file(recruiter_client, content)["preview"]

    assert preview["columns"][0] == {"heading": "Name", "example": "Zoë Muñoz", "field": "fullName"}


@pytest.mark.parametrize("note", ["€65", "✓"])
def test_utf8_symbol_is_not_read_as_windows_1252(recruiter_client, note):
    content = f"Notes,Visa\nAnn Lee,H1B\n{note},GC\nAnn Lee,H1B\n".encode()
    job = review_file(recruiter_client, content)

    rows = read_xlsx_rows(recruiter_client.get(f"/imports/{job['id']}/refused-rows"))

    assert rows[1]["Notes"] == note


def test_percent_encoded_file_name_is_decoded(recruiter_client):
    job = review_file(recruiter_client, build_candidate_csv({}), name="Zo%C3%AB%20bench.csv")

    assert job["fileName"] == "Zoë bench.csv"


@pytest.mark.parametrize("quoting", [csv.QUOTE_MINIMAL, csv.QUOTE_ALL])
@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_separators_give_the_same_values_under_a_title(recruiter_client, delimiter, quoting):
    rows = [["Bench, March"], [], *build_candidate_rows({"Rate (USD, per hour)": "70,50"})]

    import_file(recruiter_client, build_csv(rows, delimiter=delimiter, quoting=quoting))

    assert list_values(recruiter_client, "location", "rate") == [("Plano, TX", 70.5)]


def test_formula_gives_its_stored_value_and_formatted_empty_rows_are_skipped(recruiter_client):
    def edit_workbook(workbook, sheet):
        sheet.write_formula("F2", "=60+5", None, 65)
        border_format = workbook.add_format({"border": 1})
        for row_index in range(3, 1003):
            sheet.write_blank(row_index, 0, None, border_format)

    content = build_xlsx({"Bench": build_candidate_rows({"Rate": ""}, {})}, edit_workbook)

    job = import_file(recruiter_client, content, name="bench.xlsx")

    assert get_counts(job) == (2, 0, 0)
    assert list_values(recruiter_client, "rate") == [65, None]


def test_xls_workbook_is_read(recruiter_client):
    import_file(recruiter_client, (FIXTURE_DIRECTORY / "bench.xls").read_bytes(), name="Bench.XLS")

    assert list_values(recruiter_client, "fullName", "rate", "availableFrom") == [
        ("Renée Ibáñez", 70.5, "2027-05-01")
    ]


def test_one_date_settles_the_order_of_the_others(recruiter_client):
    def edit_workbook(workbook, sheet):
        sheet.write_number("F5", 46508, workbook.add_format({"num_format": "dd/mm/yyyy"}))

    texts = ["05/01/2027", "07/30/2027", "02/29/2027", ""]
    rows = build_candidate_rows(*({"Availability": text} for text in texts))

    job = import_file(recruiter_client, build_xlsx({"Bench": rows}, edit_workbook), name="a.xlsx")

    assert job["errorRowCount"] == 1
    assert list_values(recruiter_client, "fullName", "availableFrom") == [
        ("Person 0", "2027-05-01"),
        ("Person 1", "2027-07-30"),
        ("Person 3", "2027-05-01"),
    ]


def test_row_number_is_the_spreadsheet_row_of_an_offset_table(recruiter_client):
    rows = [[], [], *(["", "", *row] for row in build_candidate_rows({"Visa": "EAD"}))]

    job = review_file(recruiter_client, build_xlsx({"Bench": rows}), name="bench.xlsx")

    assert job["preview"]["issues"][0]["rowNumbers"] == [4]


def test_merged_cell_fills_each_of_its_rows(recruiter_client):
    rows = [[], *(["", *row] for row in build_candidate_rows({"Rate": ""}, {}, {}))]
    content = build_xlsx({"Bench": rows}, lambda _, sheet: sheet.merge_range("G3:G4", 60))

    import_file(recruiter_client, content, name="bench.xlsx")

    assert list_values(recruiter_client, "rate") == [60, 60, None]


def test_formula_error_is_refused_instead_of_read_as_empty(recruiter_client):
    content = build_xlsx(
        {"Bench": build_candidate_rows({"Rate": ""})},
        lambda _, sheet: sheet.write_formula("F2", "=1/0", None, "#DIV/0!"),
    )

    job = review_file(recruiter_client, content, name="bench.xlsx")

    assert list_messages(job) == ["Rate “#DIV/0!” is a spreadsheet error"]


def test_sheet_with_the_most_known_headings_is_selected(recruiter_client):
    sheets = {"Empty": [], "Read me": [["Hello"], ["World"]], "Bench": build_candidate_rows({})}

    job = review_file(recruiter_client, build_xlsx(sheets), name="bench.xlsx")

    assert job["sheetIndex"] == 1
    assert [sheet["name"] for sheet in job["preview"]["sheets"]] == ["Read me", "Bench"]


def test_another_sheet_can_be_selected(recruiter_client):
    sheets = {"March": build_candidate_rows({}), "April": build_candidate_rows({}, {})}
    job = review_file(recruiter_client, build_xlsx(sheets), name="bench.xlsx")

    assert update_job(recruiter_client, job, sheetIndex=1)["validRowCount"] == 2


def test_sensitive_columns_are_not_kept(recruiter_client, company, media_directory):
    sensitive_cells = {"SSN": "000112222", "Dice password": "000112222", "DOB": "000112222"}

    job = review_file(recruiter_client, build_candidate_csv({"Visa": "EAD", **sensitive_cells}))

    assert job["preview"]["sensitiveHeadings"] == ["SSN", "Dice password", "DOB"]
    assert "000112222" not in str(list_rows(company, ImportSheet.objects.values()))
    assert "000112222" not in str(list_rows(company, ImportJob.objects.values()))
    assert list(media_directory.rglob("*.csv")) == []


def test_sensitive_column_is_found_under_a_group_heading(recruiter_client):
    rows = [["Profile", *[""] * 4, "Passport"], *build_candidate_rows({"Number": "X0000000"})]

    job = review_file(recruiter_client, build_csv(rows))

    assert job["preview"]["sensitiveHeadings"] == ["Number"]


def test_sensitive_value_moved_by_an_unquoted_separator_is_not_kept(recruiter_client, company):
    content = build_candidate_csv({"Password": "hunter2", "Notes": "New"}).replace(b'"', b"")

    review_file(recruiter_client, content)

    assert "hunter2" not in str(list_rows(company, ImportSheet.objects.values()))


def test_row_with_an_unquoted_separator_is_refused(recruiter_client):
    content = build_candidate_csv({}).replace(b'"', b"")

    job = review_file(recruiter_client, content)

    assert list_messages(job) == ["This row has more cells than headings"]


def test_repeated_headings_and_numbered_empty_rows_are_skipped(recruiter_client):
    headings, row = build_candidate_rows({"S.No": "1"})

    job = review_file(recruiter_client, build_csv([headings, row, headings, [*[""] * 5, "2"]]))

    assert get_counts(job) == (1, 0, 0)


def test_headings_repeated_in_other_spellings_are_skipped(recruiter_client):
    headings, first_row, second_row = build_candidate_rows({}, {})
    rows = [headings, first_row, ["NAME", "SKILLS", "Exp", "Visa", "City"], second_row]

    assert get_counts(review_file(recruiter_client, build_csv(rows))) == (2, 0, 0)


def test_headings_merged_over_two_rows_are_one_heading(recruiter_client):
    headings, row = build_candidate_rows({})

    def edit_workbook(_, sheet):
        for index, heading in enumerate(headings):
            sheet.merge_range(0, index, 1, index, heading)
        sheet.merge_range("F1:G1", "Contact")
        sheet.write_row("F2", ["Email", "Phone"])

    content = build_xlsx({"Bench": [[], [], [*row, "ann@example.org"]]}, edit_workbook)

    import_file(recruiter_client, content, name="bench.xlsx")

    assert list_values(recruiter_client, "email") == ["ann@example.org"]


@pytest.mark.parametrize(
    "headings",
    [
        "Name,Location,Experience,Visa,Skills",
        "Name,Skills,Experience,Visa,Location,Rate",
        "Name,Skills,Experience,Visa,Location,Password",
    ],
)
def test_second_table_with_other_columns_is_refused(recruiter_client, headings):
    content = build_candidate_csv({}) + f"\n{headings}\nAnn Lee,Reno,5,GC,Go".encode()

    job = review_file(recruiter_client, content)

    assert "Rows 1 and 4 start tables with different columns" in job["failureMessage"]


@pytest.mark.parametrize(
    ("name", "content", "message"),
    [
        ("a.csv", b"Name,Visa\n", "no rows under its headings"),
        ("a.csv", b'Name,Visa\nA,"H1B\nB,GC\n', "Row 2 has a misplaced quotation mark"),
        ("a.xlsx", b"not a workbook", "can't be read"),
        ("a.csv", b"Name,Visa\n" + b"A,GC\n" * 50_001, "more than 50,000 rows"),
        ("a.csv", b"Name,Visa" + b",x" * 99 + b"\nA,GC", "more than 100 columns"),
    ],
    ids=["no rows", "open quote", "corrupt", "row limit", "column limit"],
)
def test_unusable_file_fails_with_its_cause(
    recruiter_client, media_directory, name, content, message
):
    job = review_file(recruiter_client, content, name=name)

    assert job["status"] == "failed"
    assert message in job["failureMessage"]
    assert list(media_directory.rglob("*.*")) == []


def test_file_over_the_size_limit_is_refused(recruiter_client):
    response = post_file(recruiter_client, b"a" * (10 * 1024 * 1024 + 1))

    assert response.status_code == 400
    assert "larger than 10 MB" in response.json()["detail"]


def test_workbook_over_the_unpacked_limit_is_refused(recruiter_client):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(100 * 1024 * 1024 + 1))

    response = post_file(recruiter_client, output.getvalue(), name="bench.xlsx")

    assert "more than 100 MB" in response.json()["detail"]


@pytest.mark.skipif(sys.platform != "linux", reason="RLIMIT_AS is only set on Linux")
@pytest.mark.parametrize("address", ["XFD1048576", "CV1048576", "XFD5000"])
def test_workbook_with_a_distant_cell_is_refused(recruiter_client, address):
    content = build_xlsx(
        {"Bench": build_candidate_rows({})}, lambda _, sheet: sheet.write(address, "x")
    )

    job = review_file(recruiter_client, content, name="bench.xlsx")

    assert "a stray cell far from the table" in job["failureMessage"]


def test_workbook_whose_shared_text_expands_past_the_limit_is_refused(recruiter_client):
    content = build_xlsx({"Bench": [["a" * 32_000]] * 4000})

    job = review_file(recruiter_client, content, name="bench.xlsx")

    assert "too large to read" in job["failureMessage"]


def test_other_file_type_is_refused(recruiter_client):
    response = post_file(recruiter_client, b"%PDF-", name="bench.pdf")

    assert response.json()["detail"] == "Choose a CSV, TSV, XLSX or XLS file."
