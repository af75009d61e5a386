from functools import partial

from django.db import transaction

from apps.imports.errors import LimitExceededError, UnreadableFileError
from apps.imports.importers.base import Importer
from apps.imports.models import ImportJob, ImportSheet
from apps.imports.reading.files import read_sheets
from apps.imports.reading.headings import count_known_headings
from apps.imports.reading.tables import extract_table


def extract_sheets(job: ImportJob, importer: Importer) -> None:
    """Replace job.upload with ImportSheet rows, and select the one with the most known headings."""
    with job.upload.open("rb") as upload:
        content = upload.read()
    fields = importer.fields
    heading_counts_by_index = {}
    refusal: Exception = UnreadableFileError("This file has no rows under its headings.")
    for index, (name, rows) in enumerate(read_sheets(job.file_name, content, fields)):
        identity = {"company_id": job.company_id, "job": job, "index": index, "name": name}
        try:
            table = extract_table(rows, fields)
        except (LimitExceededError, UnreadableFileError) as error:
            # Another sheet of the workbook may be the one to import.
            refusal = error
            ImportSheet.objects.create(**identity, refusal_message=str(error.detail))
            continue
        if table:
            ImportSheet.objects.create(**identity, **table)
            heading_counts_by_index[index] = count_known_headings(fields, table["headings"])
    if not heading_counts_by_index:
        raise refusal
    job.sheet_index = max(heading_counts_by_index, key=lambda key: heading_counts_by_index[key])
    delete_upload(job)


def delete_upload(job: ImportJob) -> None:
    if job.upload:
        transaction.on_commit(partial(job.upload.storage.delete, job.upload.name))
        job.upload = ""


def delete_file_content(job: ImportJob) -> None:
    """Delete what `job` holds of its file, except the refused rows. The caller saves `job`."""
    delete_upload(job)
    job.sheets.all().delete()
    job.preview = None
    job.answers = []
