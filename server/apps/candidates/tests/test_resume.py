import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from apps.candidates.tests.factories import CandidateFactory

PDF_CONTENT = b"%PDF-1.7 resume"


@pytest.fixture
def candidate_url(recruiter, support, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return f"/candidates/{CandidateFactory(owner=recruiter, support_user=support).id}"


@pytest.fixture
def upload_resume(recruiter_client, candidate_url):
    def upload(name="Arjun Rao.pdf", content=PDF_CONTENT):
        body = {"file": SimpleUploadedFile(name, content)}
        return recruiter_client.post(f"{candidate_url}/resume", body, format="multipart")

    return upload


def test_download_returns_the_uploaded_bytes(recruiter_client, candidate_url, upload_resume):
    upload_resume()

    assert recruiter_client.get(f"{candidate_url}/resume").content == PDF_CONTENT


def test_candidate_describes_its_resume(recruiter_client, candidate_url, upload_resume):
    upload_resume()

    resume = recruiter_client.get(candidate_url).json()["resume"]

    assert resume == {"name": "Arjun Rao.pdf", "sizeBytes": 15, "mimeType": "application/pdf"}


def test_file_name_is_encoded_in_the_header(recruiter_client, candidate_url, upload_resume):
    upload_resume(name="Zoë; x=1.PDF")

    disposition = recruiter_client.get(f"{candidate_url}/resume")["Content-Disposition"]

    assert disposition == "attachment; filename*=utf-8''Zo%C3%AB%3B%20x%3D1.PDF"


def test_replacement_deletes_the_previous_file(upload_resume, tmp_path):
    upload_resume()

    upload_resume(content=b"%PDF-1.7 second")

    assert [path.read_bytes() for path in tmp_path.glob("resumes/*/*")] == [b"%PDF-1.7 second"]


def test_timeline_lists_a_replacement_with_the_same_name(
    recruiter_client, candidate_url, upload_resume
):
    upload_resume(name="cv.pdf")
    upload_resume(name="cv.pdf")

    entry = recruiter_client.get(f"{candidate_url}/timeline").json()["results"][0]

    assert entry["changes"] == [{"field": "resumeName", "oldValue": "cv.pdf", "newValue": "cv.pdf"}]


def test_removed_resume_is_not_found(recruiter_client, candidate_url, upload_resume):
    upload_resume()

    recruiter_client.delete(f"{candidate_url}/resume")

    assert recruiter_client.get(f"{candidate_url}/resume").status_code == 404


def test_colleague_cannot_download(tech_recruiter_client, candidate_url, upload_resume):
    upload_resume()

    assert tech_recruiter_client.get(f"{candidate_url}/resume").status_code == 404


def test_support_receives_no_resume(support_client, candidate_url, upload_resume):
    upload_resume()

    response = support_client.get(candidate_url)

    assert response.status_code == 200
    assert "resume" not in response.json()


@pytest.mark.parametrize(
    ("name", "content", "expected_text"),
    [
        pytest.param("photo.png", PDF_CONTENT, "PDF or Word file", id="extension"),
        pytest.param("resume.pdf", b"<html>", "isn't what its name says", id="signature"),
        pytest.param("resume.pdf", PDF_CONTENT.ljust(10 * 1024 * 1024 + 1), "10 MB", id="size"),
    ],
)
def test_unsuitable_file_is_refused_with_the_reason(upload_resume, name, content, expected_text):
    assert expected_text in upload_resume(name, content).json()["fields"]["file"][0]
