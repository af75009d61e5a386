import httpx
from rest_framework.test import APIClient

from apps.accounts.sessions import start_session
from apps.core.isolation import open_company_transaction
from config.asgi import application


class JsonClient(APIClient):
    default_format = "json"


def create_client(user=None):
    """Return an API client with a real access token for `user`, issued at the current time."""
    client = JsonClient()
    if user is not None:
        with open_company_transaction(user.company_id):
            client.tokens = start_session(user)
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.tokens['access_token']}")
    return client


async def send_asgi_request(method, path, **request_options):
    """Send a request through config.asgi, which Django's test client bypasses."""
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as client:
        return await client.request(method, path, **request_options)
