from tests.roles import ALL_ROLES

PERMISSIONS = {
    "GET /interviews": ALL_ROLES,
    "POST /interviews": ALL_ROLES,
    "GET /interviews/clashes": ALL_ROLES,
    "GET /interviews/{id}": ALL_ROLES,
    "PATCH /interviews/{id}": ALL_ROLES,
}
