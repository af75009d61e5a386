from tests.roles import ADMIN_ONLY, RECRUITERS_AND_ADMIN

PERMISSIONS = {
    "GET /imports": RECRUITERS_AND_ADMIN,
    "POST /imports": RECRUITERS_AND_ADMIN,
    "GET /imports/{id}": RECRUITERS_AND_ADMIN,
    "PATCH /imports/{id}": RECRUITERS_AND_ADMIN,
    "DELETE /imports/{id}": RECRUITERS_AND_ADMIN,
    "POST /imports/{id}/commit": RECRUITERS_AND_ADMIN,
    "POST /imports/{id}/undo": RECRUITERS_AND_ADMIN,
    "GET /imports/{id}/refused-rows": RECRUITERS_AND_ADMIN,
    "GET /exports/candidates": ADMIN_ONLY,
    "GET /exports/submissions": ADMIN_ONLY,
    "GET /exports/interviews": ADMIN_ONLY,
    "GET /exports/placements": ADMIN_ONLY,
    "GET /exports/leave": ADMIN_ONLY,
    "GET /exports/rankings": ADMIN_ONLY,
    "GET /exports/attendance": ADMIN_ONLY,
}
