import pytest

from apps.accounts.tests.factories import UserFactory
from apps.events.tests.streams import open_stream, run_in_thread


def patch_company(client, **changes):
    return client.patch("/admin/company", changes)


def test_settings_reach_every_user(admin_client, recruiter_client):
    changes = {"name": "Alder", "timeZone": "Asia/Kolkata", "weekStartsOn": 0}

    patch_company(admin_client, **changes)

    assert changes.items() <= recruiter_client.get("/me").json()["company"].items()


def test_company_code_is_read_only(admin_client, company):
    assert patch_company(admin_client, code="OTHER123").json()["code"] == company.code


def test_partial_weights_keep_the_other_weights(admin_client):
    response = patch_company(admin_client, pointWeights={"interview": 5})

    assert response.json()["pointWeights"] == {"submission": 1, "interview": 5, "placement": 10}


def test_domains_are_normalized(admin_client):
    domains = [" Example.COM ", "@alder.example", "example.com"]

    response = patch_company(admin_client, allowedDomains=domains)

    assert response.json()["allowedDomains"] == ["example.com", "alder.example"]


@pytest.mark.parametrize(("is_active", "expected_status"), [(True, 409), (False, 200)])
def test_only_an_active_user_blocks_removal_of_their_domain(
    admin_client, company, is_active, expected_status
):
    patch_company(admin_client, allowedDomains=["example.com", "alder.example"])
    UserFactory(company=company, email="sam@alder.example", active=is_active)

    response = patch_company(admin_client, allowedDomains=["example.com"])

    assert response.status_code == expected_status


def test_user_of_a_subdomain_does_not_block_removal_of_the_domain(admin_client, company):
    kept_domains = ["example.com", "india.alder.example"]
    patch_company(admin_client, allowedDomains=[*kept_domains, "alder.example"])
    UserFactory(company=company, email="sam@india.alder.example")

    assert patch_company(admin_client, allowedDomains=kept_domains).status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", ""),
        ("allowedDomains", []),
        ("allowedDomains", ["example.com", "https://alder.example"]),
        ("allowedDomains", ["example.com", "@"]),
        ("timeZone", "Central"),
        ("weekStartsOn", 7),
        ("weekStartsOn", -1),
        ("pointWeights", {"placement": -1}),
        ("pointWeights", None),
        ("weeklyTargets", {"bench_sales": 1001}),
    ],
)
def test_invalid_setting_is_refused_at_its_field(admin_client, field_name, value):
    assert list(patch_company(admin_client, **{field_name: value}).json()["fields"]) == [field_name]


@pytest.mark.anyio
async def test_change_is_published(admin_client, recruiter_client):
    async with open_stream(recruiter_client) as stream:
        await run_in_thread(lambda: patch_company(admin_client, weekStartsOn=0))

        assert '["company", "users"]' in await stream.read_event()
