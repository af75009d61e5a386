from tests.roles import ADMIN_ONLY, ALL_ROLES

PERMISSIONS = {
    "GET /leave": ALL_ROLES,
    "POST /leave": ALL_ROLES,
    "GET /leave/pending-count": ALL_ROLES,
    "GET /leave/summary": ALL_ROLES,
    "GET /leave/{id}": ALL_ROLES,
    "POST /leave/{id}/approve": ADMIN_ONLY,
    "POST /leave/{id}/reject": ADMIN_ONLY,
    "POST /leave/{id}/cancel": ALL_ROLES,
}
