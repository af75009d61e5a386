import pytest

from apps.accounts.models import Role, User
from apps.accounts.tests.factories import UserFactory
from apps.accounts.tests.logins import PASSWORD, get_refusal, post_account_request
from apps.companies.tests.factories import OfficeFactory
from apps.events.tests.streams import open_stream, run_in_thread
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.lists import count_queries
from tests.rows import list_rows, update_row


def patch_user(client, user, **changes):
    return client.patch(f"/admin/users/{user.id}", changes)


def list_names(client, **filters):
    return [row["fullName"] for row in client.get("/admin/users", filters).json()["results"]]


def test_list_has_the_users_of_the_company_by_name(admin_client, recruiter, other_company_admin):
    assert list_names(admin_client) == ["Dana Whitfield", "Maya Iyer"]


@pytest.mark.parametrize("path", ["/admin/users", "/colleagues"])
def test_pages_are_sorted_ignoring_case(admin_client, company, monkeypatch, path):
    monkeypatch.setattr("apps.core.pagination.PAGE_SIZE", 1)
    UserFactory(company=company, full_name="adam lee")

    second_page = admin_client.get(admin_client.get(path).json()["next"]).json()

    assert second_page["results"][0]["fullName"] == "Dana Whitfield"


@pytest.mark.parametrize("search", ["okafor SAM", "s.o@"])
def test_search_matches_name_and_email(admin_client, company, search):
    UserFactory(company=company, full_name="Sam Okafor", email="s.o@example.com")

    assert list_names(admin_client, search=search) == ["Sam Okafor"]


@pytest.mark.parametrize(
    ("status", "expected_name"),
    [("active", "Dana Whitfield"), ("invited", "Maya Iyer"), ("deactivated", "Noor Ali")],
)
def test_list_filters_by_status(admin_client, post_invite, support, status, expected_name):
    post_invite()
    update_row(support, active=False)

    assert list_names(admin_client, status=status) == [expected_name]


def test_list_query_count_is_constant(admin_client, company):
    initial_count = count_queries(admin_client, "/admin/users")
    UserFactory.create_batch(5, company=company, office=OfficeFactory(company=company))

    assert count_queries(admin_client, "/admin/users") == initial_count


def test_user_of_another_company_is_not_found(admin_client, other_company_admin):
    assert patch_user(admin_client, other_company_admin, active=False).status_code == 404


def test_office_change_reaches_the_user(admin_client, recruiter, recruiter_client):
    patch_user(admin_client, recruiter, officeId=OfficeFactory(company=recruiter.company).id)

    assert recruiter_client.get("/me").json()["office"]["name"] == "Dallas"


def test_role_change_applies_to_an_existing_token(admin_client, recruiter, recruiter_client):
    patch_user(admin_client, recruiter, role="admin")

    assert recruiter_client.get("/admin/users").status_code == 200


def test_email_change_to_a_colleagues_email_is_refused(admin_client, admin, recruiter):
    response = patch_user(admin_client, recruiter, email=admin.email)

    assert get_refusal(response) == (409, "email_taken")


def test_deactivated_user_is_refused_on_the_next_request(admin_client, recruiter, recruiter_client):
    patch_user(admin_client, recruiter, active=False)

    assert get_refusal(recruiter_client.get("/me")) == (401, "user_deactivated")


@pytest.mark.anyio
async def test_deactivation_closes_the_stream(admin_client, recruiter, recruiter_client):
    async with open_stream(recruiter_client) as stream:
        await run_in_thread(lambda: patch_user(admin_client, recruiter, active=False))

        assert await stream.read_event() is None


@pytest.mark.anyio
async def test_change_is_published_to_colleagues(admin_client, support, recruiter_client):
    async with open_stream(recruiter_client) as stream:
        await run_in_thread(lambda: patch_user(admin_client, support, fullName="Noor A. Ali"))

        assert '["users"]' in await stream.read_event()


def test_reactivated_user_signs_in_with_their_password(admin_client, company, user):
    patch_user(admin_client, user, active=False)

    patch_user(admin_client, user, active=True)

    assert post_account_request("login", company, password=PASSWORD).status_code == 200


def test_reactivation_does_not_restore_sessions(admin_client, recruiter, recruiter_client):
    patch_user(admin_client, recruiter, active=False)

    patch_user(admin_client, recruiter, active=True)

    assert recruiter_client.get("/me").status_code == 401


def test_reactivation_outside_the_allowed_domains_is_refused(admin_client, company):
    user = UserFactory(company=company, email="sam@removed.example", active=False)

    response = patch_user(admin_client, user, active=True)

    assert get_refusal(response) == (400, "email_domain_not_allowed")


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "support"}])
def test_last_admin_keeps_admin_access(admin_client, admin, changes):
    assert get_refusal(patch_user(admin_client, admin, **changes)) == (409, "last_admin")


def test_invited_admin_does_not_replace_the_last_admin(admin_client, admin, post_invite):
    post_invite(role="admin")

    assert get_refusal(patch_user(admin_client, admin, active=False)) == (409, "last_admin")


def test_one_admin_remains_when_both_step_down_concurrently(company, admin, admin_client):
    second_admin = UserFactory(company=company, role=Role.ADMIN)
    second_client = create_client(second_admin)

    responses = run_concurrently(
        lambda: patch_user(admin_client, admin, active=False),
        lambda: patch_user(second_client, second_admin, role="bench_sales"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_rows(company, User.objects.filter(role=Role.ADMIN, active=True))) == 1
