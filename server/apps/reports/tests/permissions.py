from tests.roles import ADMIN_ONLY, ALL_ROLES

PERMISSIONS = {
    "GET /home": ALL_ROLES,
    "GET /rankings": ALL_ROLES,
    "GET /rankings/{id}/records": ALL_ROLES,
    "GET /insights": ADMIN_ONLY,
    "GET /insights/breakdown": ADMIN_ONLY,
    "GET /insights/{id}": ALL_ROLES,
}
