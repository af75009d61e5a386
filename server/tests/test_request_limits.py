import pytest

from tests.clients import send_asgi_request


@pytest.mark.anyio
async def test_json_body_over_256_kb_is_refused():
    response = await send_asgi_request("POST", "/auth/login", json={"email": "x" * 256 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.anyio
async def test_oversized_upload_is_refused_with_the_limit():
    response = await send_asgi_request("POST", "/imports", files={"file": b"x" * 12 * 1024 * 1024})

    assert (response.status_code, response.json()["detail"]) == (413, "A file can be up to 10 MB.")


@pytest.mark.anyio
async def test_chunked_body_is_refused_once_it_passes_the_limit():
    sent_chunks = []

    async def generate_chunks():
        for _ in range(100):
            sent_chunks.append(b" " * 100 * 1024)
            yield sent_chunks[-1]

    response = await send_asgi_request("POST", "/auth/login", content=generate_chunks())

    assert (response.status_code, len(sent_chunks)) == (413, 3)


@pytest.mark.parametrize("depth", [11, 50_000])
def test_deeply_nested_json_is_refused(recruiter_client, depth):
    body = "[" * depth + "]" * depth

    response = recruiter_client.post("/candidates", body, content_type="application/json")

    assert response.json()["detail"] == "JSON can be nested up to 10 levels."


def test_requests_over_the_rate_limit_are_refused(recruiter_client, settings):
    settings.USER_REQUESTS_PER_MINUTE = 2

    assert [recruiter_client.get("/me").status_code for _ in range(3)] == [200, 200, 429]


def test_rate_limit_is_separate_for_each_user(recruiter_client, admin_client, settings):
    settings.USER_REQUESTS_PER_MINUTE = 1
    recruiter_client.get("/me")

    assert admin_client.get("/me").status_code == 200
