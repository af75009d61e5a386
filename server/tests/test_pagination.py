from apps.accounts.tests.factories import UserFactory


def test_pages_list_each_row_once_when_sort_values_are_equal(recruiter, recruiter_client):
    colleagues = UserFactory.create_batch(60, company=recruiter.company, full_name="Alex Kim")

    first_page = recruiter_client.get("/colleagues").json()
    second_page = recruiter_client.get(first_page["next"]).json()

    listed_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert listed_ids == [*sorted(str(user.id) for user in colleagues), str(recruiter.id)]


def test_last_page_has_no_next_url(recruiter_client):
    assert recruiter_client.get("/colleagues").json()["next"] is None


def test_malformed_cursor_is_refused(recruiter_client):
    response = recruiter_client.get("/colleagues?cursor=malformed")

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["cursor"]
