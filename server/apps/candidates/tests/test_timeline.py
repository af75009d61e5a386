import pytest

from apps.candidates.tests.factories import CandidateFactory


@pytest.fixture
def url(recruiter):
    return f"/candidates/{CandidateFactory(owner=recruiter, rate=60).id}"


def test_timeline_names_the_user_and_the_change(recruiter_client, admin_client, url):
    admin_client.patch(url, {"rate": 72.5})

    entry = recruiter_client.get(f"{url}/timeline").json()["results"][0]

    assert entry["userName"] == "Dana Whitfield"
    assert entry["changes"] == [{"field": "rate", "oldValue": 60, "newValue": 72.5}]


def test_timeline_omits_a_save_without_changes(recruiter_client, url):
    recruiter_client.patch(url, {"rate": 60})

    entries = recruiter_client.get(f"{url}/timeline").json()["results"]

    assert [entry["isCreation"] for entry in entries] == [True]


def test_last_entry_of_a_page_is_compared_with_the_next_page(recruiter_client, url):
    for rate in range(61, 111):
        recruiter_client.patch(url, {"rate": rate})

    entry = recruiter_client.get(f"{url}/timeline").json()["results"][-1]

    assert entry["changes"] == [{"field": "rate", "oldValue": 60, "newValue": 61}]


def test_colleague_cannot_read_the_timeline(tech_recruiter_client, url):
    assert tech_recruiter_client.get(f"{url}/timeline").status_code == 404
