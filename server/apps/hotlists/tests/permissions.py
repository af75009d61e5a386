from tests.roles import RECRUITERS_AND_ADMIN

PERMISSIONS = {
    "GET /hotlists": RECRUITERS_AND_ADMIN,
    "POST /hotlists": RECRUITERS_AND_ADMIN,
    "GET /hotlists/{id}": RECRUITERS_AND_ADMIN,
    "PATCH /hotlists/{id}": RECRUITERS_AND_ADMIN,
    "DELETE /hotlists/{id}": RECRUITERS_AND_ADMIN,
    "GET /hotlists/{id}/candidates": RECRUITERS_AND_ADMIN,
}
