import pytest

REPORT = {
    "errorName": "TypeError",
    "frames": ["CandidateCard:1:48213"],
    "isFatal": True,
    "appVersion": "1.0.0",
    "platform": "ios",
}


def post_report(client, **overrides):
    return client.post("/diagnostics", {**REPORT, **overrides})


def test_report_is_logged_with_the_user_id(recruiter, recruiter_client, caplog):
    post_report(recruiter_client)

    assert "CandidateCard:1:48213" in caplog.text
    assert str(recruiter.id) in caplog.text


def test_report_is_accepted_before_sign_in(anonymous_client):
    assert post_report(anonymous_client).status_code == 204


def test_unknown_field_is_not_logged(anonymous_client, caplog):
    post_report(anonymous_client, message="Arjun Rao has no rate")

    assert "Arjun" not in caplog.text


@pytest.mark.parametrize("overrides", [{"frames": ["Arjun Rao, H1B"]}, {"errorName": "Arjun Rao"}])
def test_free_text_is_refused(anonymous_client, overrides):
    assert post_report(anonymous_client, **overrides).status_code == 400


def test_report_over_eight_kilobytes_is_refused(anonymous_client):
    assert post_report(anonymous_client, padding="x" * 8192).status_code == 413


def test_twenty_first_report_is_throttled(anonymous_client):
    statuses = [post_report(anonymous_client).status_code for _ in range(21)]

    assert statuses[-2:] == [204, 429]
