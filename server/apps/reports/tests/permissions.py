from tests.roles import ALL_ROLES

PERMISSIONS = {
    "GET /rankings": ALL_ROLES,
    "GET /rankings/{id}/records": ALL_ROLES,
}
