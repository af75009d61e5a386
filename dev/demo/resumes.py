from django.core.files.base import ContentFile

from apps.candidates.models import Candidate


def build_pdf(lines: list[str]) -> bytes:
    """Return a one-page PDF of `lines`, which must be ASCII without parentheses."""
    text = "BT /F1 16 Tf 28 TL 72 740 Td " + " ".join(f"({line}) '" for line in lines) + " ET"
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 612 792] >>",
        "<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(text)} >>\nstream\n{text}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ]
    body = "%PDF-1.4\n"
    offset_table = "xref\n0 6\n0000000000 65535 f \n"
    for object_number, content in enumerate(objects, start=1):
        offset_table += f"{len(body):010} 00000 n \n"
        body += f"{object_number} 0 obj\n{content}\nendobj\n"
    trailer = f"trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return (body + offset_table + trailer).encode("ascii")


def build_resume(candidate: Candidate) -> ContentFile:
    lines = [candidate.full_name, candidate.job_title, ", ".join(candidate.skills)]
    return ContentFile(build_pdf(lines), name=f"{candidate.full_name}.pdf")
