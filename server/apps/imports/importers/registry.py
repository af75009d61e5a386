from apps.imports.importers.base import Importer
from apps.imports.importers.candidates import CandidateImporter
from apps.imports.importers.submissions import SubmissionImporter
from apps.imports.importers.users import UserImporter
from apps.imports.models import ImportJob, ImportKind

IMPORTER_CLASSES: dict[str, type[Importer]] = {
    ImportKind.CANDIDATES: CandidateImporter,
    ImportKind.SUBMISSIONS: SubmissionImporter,
    ImportKind.USERS: UserImporter,
}


def create_importer(job: ImportJob) -> Importer:
    return IMPORTER_CLASSES[job.kind](job.user)
