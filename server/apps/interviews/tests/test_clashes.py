from datetime import time

import pytest

from apps.candidates.tests.factories import CandidateFactory
from apps.companies.tests.factories import OfficeFactory
from apps.leave.tests.factories import LeaveRequestFactory
from tests.rows import update_row


def get_clashes(client, candidate, **parameters):
    draft = {"candidateId": candidate.id, "startsAt": "2027-04-15T18:00Z", "durationMinutes": 60}
    return client.get("/interviews/clashes", {**draft, **parameters}).json()


def create_leave(user, status):
    LeaveRequestFactory(user=user, status=status, start_date="2027-04-15", end_date="2027-04-15")


@pytest.mark.parametrize(
    ("start_time", "is_busy"),
    [("17:00", False), ("17:01", True), ("18:59", True), ("19:00", False)],
)
def test_candidate_is_busy_only_during_an_overlap(
    recruiter_client, candidate, interview, start_time, is_busy
):
    clashes = get_clashes(recruiter_client, candidate, startsAt=f"2027-04-15T{start_time}Z")

    assert clashes["isCandidateBusy"] is is_busy


def test_visible_clash_is_returned(recruiter_client, candidate, interview):
    assert get_clashes(recruiter_client, candidate)["candidateInterview"]["id"] == str(interview.id)


def test_hidden_clash_is_reported_without_its_row(support, support_client, candidate, interview):
    update_row(candidate, support_user=support)
    update_row(interview, support_user=None)

    clashes = get_clashes(support_client, candidate)

    assert (clashes["isCandidateBusy"], clashes["candidateInterview"]) == (True, None)


def test_edited_interview_does_not_clash_with_itself(recruiter_client, candidate, interview):
    assert get_clashes(recruiter_client, candidate, id=interview.id)["isCandidateBusy"] is False


def test_cancelled_interview_does_not_clash(recruiter_client, candidate, interview):
    update_row(interview, outcome="cancelled")

    assert get_clashes(recruiter_client, candidate)["isCandidateBusy"] is False


def test_colleague_learns_only_that_the_support_person_is_busy(
    tech_recruiter, tech_recruiter_client, support, interview
):
    own_candidate = CandidateFactory(owner=tech_recruiter)

    assert get_clashes(tech_recruiter_client, own_candidate, supportUserId=support.id) == {
        "isCandidateBusy": False,
        "candidateInterview": None,
        "supportAvailability": "busy",
    }


def test_candidate_of_a_colleague_is_not_found(tech_recruiter_client, candidate):
    assert get_clashes(tech_recruiter_client, candidate)["code"] == "not_found"


@pytest.mark.parametrize(("status", "expected"), [("approved", "away"), ("pending", "free")])
def test_support_person_is_away_only_on_approved_leave(
    recruiter_client, support, candidate, status, expected
):
    create_leave(support, status)

    clashes = get_clashes(recruiter_client, candidate, supportUserId=support.id)

    assert clashes["supportAvailability"] == expected


def test_leave_covers_a_night_shift_after_midnight(recruiter_client, support, candidate):
    office = OfficeFactory(
        company=support.company,
        time_zone="Asia/Kolkata",
        late_threshold_time=time(19, 30),
        workday_end_time=time(11, 59),
    )
    update_row(support, office=office)
    create_leave(support, "approved")

    clashes = get_clashes(
        recruiter_client, candidate, supportUserId=support.id, startsAt="2027-04-15T20:00Z"
    )

    assert clashes["supportAvailability"] == "away"
