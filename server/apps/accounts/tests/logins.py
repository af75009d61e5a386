import re
import secrets

from django.core import mail

from tests.clients import create_client

PASSWORD = secrets.token_urlsafe()
NEW_PASSWORD = secrets.token_urlsafe()
# No generated code contains a zero.
WRONG_CODE = "00000000"


def read_mailed_code(label):
    """Return the code that follows `label` in the latest message."""
    return re.search(rf"{label}: (\w+)", mail.outbox[-1].body)[1]


def get_refusal(response):
    return response.status_code, response.json()["code"]


def post_account_request(route, company, address="127.0.0.1", headers=None, **fields):
    body = {"companyCode": company.code, "email": "maya@example.com", **fields}
    return create_client().post(f"/auth/{route}", body, REMOTE_ADDR=address, headers=headers)
