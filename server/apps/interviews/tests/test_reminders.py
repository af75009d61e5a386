import pytest

from apps.core.isolation import open_company_transaction
from apps.interviews.models import Interview
from apps.interviews.services.reminders import send_reminders
from apps.interviews.tasks import send_due_reminders
from apps.interviews.tests.factories import InterviewFactory
from apps.interviews.tests.inbox import list_titles
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.rows import update_row

REMINDER_TITLE = "Interview in 30 minutes"


@pytest.fixture
def run_sweep(time_machine):
    def run_sweep_at(instant):
        time_machine.move_to(instant, tick=False)
        send_due_reminders()

    return run_sweep_at


def test_concurrent_sweeps_remind_each_participant_once(
    recruiter, support, interview, time_machine
):
    time_machine.move_to("2027-04-15T17:30Z", tick=False)

    run_concurrently(send_due_reminders, send_due_reminders)

    assert (list_titles(recruiter), list_titles(support)) == ([REMINDER_TITLE], [REMINDER_TITLE])


def test_sweep_skips_the_rows_of_an_uncommitted_sweep(recruiter, interview, time_machine):
    time_machine.move_to("2027-04-15T17:30Z", tick=False)

    with open_company_transaction(interview.company_id):
        send_reminders(Interview.objects.all())
        run_concurrently(send_due_reminders)

    assert list_titles(recruiter) == [REMINDER_TITLE]


def test_later_sweep_does_not_repeat_the_reminder(recruiter, interview, run_sweep):
    run_sweep("2027-04-15T17:30Z")

    run_sweep("2027-04-15T17:31Z")

    assert list_titles(recruiter) == [REMINDER_TITLE]


@pytest.mark.parametrize("sweep_time", ["2027-04-15T17:29:59Z", "2027-04-15T18:00Z"])
def test_no_reminder_outside_the_lead_time(recruiter, interview, run_sweep, sweep_time):
    run_sweep(sweep_time)

    assert list_titles(recruiter) == []


def test_sweep_covers_every_company(recruiter, other_company_admin, interview, run_sweep):
    InterviewFactory(user=other_company_admin, starts_at="2027-04-15T18:00Z")

    run_sweep("2027-04-15T17:30Z")

    assert list_titles(recruiter) == list_titles(other_company_admin) == [REMINDER_TITLE]


def test_moved_interview_is_reminded_again(recruiter, url, run_sweep):
    run_sweep("2027-04-15T17:30Z")
    create_client(recruiter).patch(url, {"startsAt": "2027-04-16T18:00Z"})

    run_sweep("2027-04-16T17:30Z")

    assert list_titles(recruiter) == [REMINDER_TITLE, REMINDER_TITLE]


def test_cancelled_interview_is_not_reminded(recruiter, recruiter_client, url, run_sweep):
    recruiter_client.patch(url, {"outcome": "cancelled"})

    run_sweep("2027-04-15T17:30Z")

    assert list_titles(recruiter) == []


def test_deactivated_participant_is_not_reminded(support, interview, run_sweep):
    update_row(support, active=False)

    run_sweep("2027-04-15T17:30Z")

    assert list_titles(support) == []


def test_booking_inside_the_lead_time_reminds_at_once(recruiter, recruiter_client, support, body):
    body.update(startsAt="2027-04-15T12:10Z", supportUserId=support.id)

    recruiter_client.post("/interviews", body)

    assert list_titles(recruiter) == list_titles(support) == ["Interview in 10 minutes"]
