from pathlib import PurePath
from typing import Any, NamedTuple

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from rest_framework.exceptions import ValidationError

from apps.candidates.models import Candidate
from apps.core.after_commit import publish_change
from apps.core.writes import save_changes

MAX_RESUME_SIZE_BYTES = 10 * 1024 * 1024


class FileFormat(NamedTuple):
    mime_type: str
    signature: bytes


FORMATS_BY_EXTENSION = {
    ".pdf": FileFormat("application/pdf", b"%PDF-"),
    ".doc": FileFormat("application/msword", b"\xd0\xcf\x11\xe0"),
    ".docx": FileFormat(
        "application/vnd.openxmlformats-officedocument.wordprocessingml.document", b"PK\x03\x04"
    ),
}


def get_resume_format(file_name: str) -> FileFormat:
    file_format = FORMATS_BY_EXTENSION.get(PurePath(file_name).suffix.lower())
    if file_format is None:
        raise ValidationError("Choose a PDF or Word file.")
    return file_format


def validate_resume(file: Any) -> None:
    if file.size > MAX_RESUME_SIZE_BYTES:
        raise ValidationError("A résumé can be up to 10 MB.")
    signature = get_resume_format(file.name).signature
    if file.read(len(signature)) != signature:
        raise ValidationError("This file isn't what its name says. Save it again as PDF or Word.")
    file.seek(0)


def replace_resume(candidate: Candidate, file: UploadedFile | None) -> None:
    """Attach `file` to the locked `candidate`, or remove the résumé when `file` is None."""
    if previous_path := candidate.resume_file.name:
        transaction.on_commit(lambda: default_storage.delete(previous_path), robust=True)
    if file is None:
        save_changes(candidate, {"resume_file": "", "resume_name": "", "resume_size_bytes": None})
    else:
        save_changes(
            candidate,
            {"resume_file": file, "resume_name": file.name, "resume_size_bytes": file.size},
        )
    publish_change(candidate.company_id, ["candidates"])
