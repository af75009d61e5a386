from uuid import uuid4

import pytest

from apps.candidates.tests.factories import CandidateFactory
from tests.rows import update_row


@pytest.fixture
def candidates(recruiter):
    return [CandidateFactory(owner=recruiter, full_name=name) for name in ["Ana", "Ben", "Cam"]]


def post_hotlist(client, candidates):
    body = {"name": "March Java", "candidateIds": [candidate.id for candidate in candidates]}
    return client.post("/hotlists", body)


@pytest.fixture
def url(recruiter_client, candidates):
    return f"/hotlists/{post_hotlist(recruiter_client, candidates).json()['id']}"


def list_names(client, url):
    return [row["fullName"] for row in client.get(f"{url}/candidates").json()["results"]]


def test_reorder_is_stored(recruiter_client, candidates, url):
    first, second, third = candidates

    recruiter_client.patch(url, {"candidateIds": [third.id, first.id, second.id]})

    assert list_names(recruiter_client, url) == ["Cam", "Ana", "Ben"]


def test_repeated_candidate_is_stored_once(recruiter_client, candidates):
    response = post_hotlist(recruiter_client, [candidates[0], candidates[0]])

    assert response.json()["candidateIds"] == [str(candidates[0].id)]


def test_colleagues_candidate_cannot_be_added(tech_recruiter_client, candidates):
    assert post_hotlist(tech_recruiter_client, candidates).status_code == 404


def test_reassigned_candidate_is_not_listed(recruiter_client, tech_recruiter, candidates, url):
    update_row(candidates[1], owner=tech_recruiter)

    assert list_names(recruiter_client, url) == ["Ana", "Cam"]


def test_reassigned_candidate_does_not_block_an_edit(recruiter_client, admin, candidates, url):
    update_row(candidates[1], owner=admin)

    response = recruiter_client.patch(url, {"candidateIds": [candidates[1].id, candidates[0].id]})

    assert response.status_code == 200


def test_colleague_cannot_read_the_hotlist(tech_recruiter_client, url):
    assert tech_recruiter_client.get(url).status_code == 404


def test_admin_reads_any_hotlist(admin_client, url):
    assert admin_client.get(url).json()["name"] == "March Java"


def test_admin_cannot_add_a_candidate_hidden_from_the_author(admin_client, tech_recruiter, url):
    hidden_candidate = CandidateFactory(owner=tech_recruiter)

    response = admin_client.patch(url, {"candidateIds": [hidden_candidate.id]})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["candidateIds"])


def test_deleted_hotlist_leaves_the_list(recruiter_client, url):
    recruiter_client.delete(url)

    assert recruiter_client.get("/hotlists").json()["results"] == []


def test_more_than_one_hundred_candidates_are_refused(recruiter_client):
    body = {"name": "Everyone", "candidateIds": [uuid4() for _ in range(101)]}

    assert recruiter_client.post("/hotlists", body).status_code == 400
