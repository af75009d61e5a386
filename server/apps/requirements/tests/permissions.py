from tests.roles import RECRUITERS_AND_ADMIN

PERMISSIONS = {
    "GET /requirements": RECRUITERS_AND_ADMIN,
    "POST /requirements": RECRUITERS_AND_ADMIN,
    "GET /requirements/{id}": RECRUITERS_AND_ADMIN,
    "PATCH /requirements/{id}": RECRUITERS_AND_ADMIN,
    "GET /requirements/{id}/matches": RECRUITERS_AND_ADMIN,
}
