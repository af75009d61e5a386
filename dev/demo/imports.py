from datetime import timedelta

from apps.candidates.models import Candidate
from apps.imports.importers.candidates import CandidateImporter
from apps.imports.models import ImportJob, ImportKind, ImportStatus
from apps.imports.services.undo import fetch_digests
from demo.teams import HISTORY_DAY_COUNT, DemoCompany


def load_rows(demo: DemoCompany) -> None:
    """Record the first recruiter's candidates as an import, between a failed and an undone one."""
    admin, recruiter = demo.users[0], demo.list_recruiters()[0]
    started_at = demo.now - timedelta(days=HISTORY_DAY_COUNT)
    candidate_ids = list(Candidate.objects.filter(owner=recruiter).values_list("id", flat=True))
    jobs = [
        ImportJob(
            user=recruiter,
            kind=ImportKind.CANDIDATES,
            file_name="bench-template.csv",
            status=ImportStatus.FAILED,
            failure_message="This file has no rows under its headings.",
        ),
        ImportJob(
            user=recruiter,
            kind=ImportKind.CANDIDATES,
            file_name="bench-list.xlsx",
            status=ImportStatus.COMPLETED,
            valid_row_count=len(candidate_ids),
            duplicate_row_count=2,
            record_digests=fetch_digests(CandidateImporter(recruiter), candidate_ids),
        ),
        ImportJob(
            user=admin,
            kind=ImportKind.SUBMISSIONS,
            file_name="old-tracker.xlsx",
            status=ImportStatus.UNDONE,
            valid_row_count=214,
            removed_row_count=214,
        ),
    ]
    for index, job in enumerate(jobs):
        job.company = demo.company
        job.created_at = started_at + timedelta(days=index)
        job.committed_at = None if job.status == ImportStatus.FAILED else job.created_at
    ImportJob.objects.bulk_create(jobs)
