import pytest


def get_target(client, user):
    return client.get(f"/admin/users/{user['id']}").json()["weeklySubmissionTarget"]


@pytest.mark.parametrize(
    ("role", "expected_target"), [("bench_sales", 25), ("tech_recruiter", 15), ("support", 0)]
)
def test_invited_user_gets_the_target_of_their_role(post_invite, role, expected_target):
    assert post_invite(role=role).json()["weeklySubmissionTarget"] == expected_target


@pytest.mark.parametrize(("custom_target", "expected_target"), [(None, 40), (25, 25), (0, 0)])
def test_role_target_applies_to_users_without_a_custom_target(
    admin_client, post_invite, custom_target, expected_target
):
    user = post_invite(weeklySubmissionTarget=custom_target).json()

    admin_client.patch("/admin/company", {"weeklyTargets": {"bench_sales": 40}})

    assert get_target(admin_client, user) == expected_target


@pytest.mark.parametrize(("custom_target", "expected_target"), [(None, 15), (30, 30)])
def test_role_change_keeps_only_a_custom_target(
    admin_client, post_invite, custom_target, expected_target
):
    user = post_invite(weeklySubmissionTarget=custom_target).json()

    admin_client.patch(f"/admin/users/{user['id']}", {"role": "tech_recruiter"})

    assert get_target(admin_client, user) == expected_target


def test_null_target_restores_the_target_of_the_role(admin_client, post_invite):
    user = post_invite(weeklySubmissionTarget=30).json()

    admin_client.patch(f"/admin/users/{user['id']}", {"weeklySubmissionTarget": None})

    assert get_target(admin_client, user) == 25
