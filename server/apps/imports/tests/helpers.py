import csv
from io import BytesIO, StringIO
from operator import itemgetter
from pathlib import Path

from django.core.files.uploadedfile import SimpleUploadedFile
from python_calamine import CalamineWorkbook
from xlsxwriter import Workbook

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")
BENCH_CSV = (FIXTURE_DIRECTORY / "bench.csv").read_bytes()
TRACKER_CSV = (FIXTURE_DIRECTORY / "tracker.csv").read_bytes()


def build_candidate_rows(*overrides):
    """Return a heading row, and one valid row with its own name for each dict of `overrides`."""
    defaults = {"Skills": "Java", "Experience": "5", "Visa": "H1B", "Location": "Plano, TX"}
    rows = [
        {"Name": f"Person {index}", **defaults, **cells} for index, cells in enumerate(overrides)
    ]
    return [list(rows[0]), *(list(row.values()) for row in rows)]


def build_csv(rows, encoding="utf-8", **writer_options):
    output = StringIO()
    csv.writer(output, **writer_options).writerows(rows)
    return output.getvalue().encode(encoding)


def build_candidate_csv(*overrides):
    return build_csv(build_candidate_rows(*overrides))


def build_xlsx(rows_by_sheet_name, edit_workbook=None):
    output = BytesIO()
    with Workbook(output, {"default_date_format": "mm/dd/yyyy"}) as workbook:
        for name, rows in rows_by_sheet_name.items():
            sheet = workbook.add_worksheet(name)
            for index, row in enumerate(rows):
                sheet.write_row(index, 0, row)
        if edit_workbook:
            edit_workbook(workbook, workbook.worksheets()[0])
    return output.getvalue()


def post_file(client, content, kind="candidates", name="sheet.csv"):
    body = {"kind": kind, "file": SimpleUploadedFile(name, content)}
    return client.post("/imports", body, format="multipart")


def review_file(client, content, kind="candidates", name="sheet.csv"):
    """Upload `content`, and return the import after its check."""
    return fetch_job(client, post_file(client, content, kind, name).json())


def import_file(client, content, kind="candidates", name="sheet.csv"):
    return run_action(client, review_file(client, content, kind, name), "commit")


def fetch_job(client, job):
    return client.get(f"/imports/{job['id']}").json()


def update_job(client, job, **options):
    assert client.patch(f"/imports/{job['id']}", options).status_code == 200
    return fetch_job(client, job)


def run_action(client, job, action):
    assert client.post(f"/imports/{job['id']}/{action}").status_code == 200
    return fetch_job(client, job)


def get_counts(job):
    return job["validRowCount"], job["duplicateRowCount"], job["errorRowCount"]


def list_messages(job):
    return [issue["message"] for issue in job["preview"]["issues"]]


def list_values(client, *names, path="/candidates", order_by="fullName"):
    """Return the listed rows as tuples of `names`, or as plain values for one name."""
    rows = sorted(client.get(path).json()["results"], key=itemgetter(order_by))
    return list(map(itemgetter(*names), rows))


def read_xlsx_rows(response, sheet_index=0):
    """Return the rows of a downloaded sheet as dicts by heading."""
    workbook = CalamineWorkbook.from_filelike(BytesIO(response.content))
    headings, *rows = workbook.get_sheet_by_index(sheet_index, load_merged_cells=False).to_python()
    return [dict(zip(headings, row, strict=True)) for row in rows]
