from tests.roles import ALL_ROLES, RECRUITERS_AND_ADMIN

PERMISSIONS = {
    "GET /submissions": ALL_ROLES,
    "POST /submissions": RECRUITERS_AND_ADMIN,
    "GET /submissions/recent-jobs": RECRUITERS_AND_ADMIN,
    "GET /submissions/duplicate-check": RECRUITERS_AND_ADMIN,
    "GET /submissions/{id}": ALL_ROLES,
    "PATCH /submissions/{id}": RECRUITERS_AND_ADMIN,
    "GET /placements": ALL_ROLES,
    "GET /placements/{id}": ALL_ROLES,
}
