from tests.roles import ALL_ROLES, PUBLIC

PERMISSIONS = {
    "POST /auth/company-code": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "GET /me": ALL_ROLES,
    "GET /colleagues": ALL_ROLES,
}
