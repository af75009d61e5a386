import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.submissions.tests.factories import SubmissionFactory
from tests.clients import create_client


@pytest.fixture
def list_names(recruiter, time_machine):
    time_machine.move_to("2027-03-11T18:00Z", tick=False)

    def get_names(**parameters):
        rows = create_client(recruiter).get("/candidates", parameters).json()["results"]
        return [row["fullName"] for row in rows]

    return get_names


def test_candidate_is_idle_after_seven_days_without_a_submission(recruiter, list_names):
    SubmissionFactory(user=recruiter, submitted_at="2027-03-04T18:00Z", candidate__full_name="Busy")
    SubmissionFactory(user=recruiter, submitted_at="2027-03-04T17:59Z", candidate__full_name="Idle")

    assert list_names(isIdle=True) == ["Idle"]


def test_placed_candidate_is_not_idle(recruiter, list_names):
    CandidateFactory(owner=recruiter, status="placed")

    assert list_names(isIdle=True) == []


def test_visa_expires_soon_within_ninety_days(recruiter, list_names):
    CandidateFactory(owner=recruiter, full_name="Day 90", visa_expires_on="2027-06-09")
    CandidateFactory(owner=recruiter, full_name="Day 91", visa_expires_on="2027-06-10")

    assert list_names(visaExpiresSoon=True) == ["Day 90"]
