from tests.roles import ADMIN_ONLY, ALL_ROLES, RECRUITERS_AND_ADMIN

PERMISSIONS = {
    "GET /candidates": ALL_ROLES,
    "POST /candidates": RECRUITERS_AND_ADMIN,
    "GET /candidates/count": ALL_ROLES,
    "GET /candidates/skills": ALL_ROLES,
    "GET /candidates/{id}": ALL_ROLES,
    "PATCH /candidates/{id}": RECRUITERS_AND_ADMIN,
    "DELETE /candidates/{id}": RECRUITERS_AND_ADMIN,
    "GET /candidates/{id}/timeline": RECRUITERS_AND_ADMIN,
    "GET /candidates/{id}/resume": RECRUITERS_AND_ADMIN,
    "POST /candidates/{id}/resume": RECRUITERS_AND_ADMIN,
    "DELETE /candidates/{id}/resume": RECRUITERS_AND_ADMIN,
    "GET /assignments": RECRUITERS_AND_ADMIN,
    "POST /admin/assignments": ADMIN_ONLY,
}
