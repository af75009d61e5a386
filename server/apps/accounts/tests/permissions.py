from tests.roles import ADMIN_ONLY, ALL_ROLES, PUBLIC

PERMISSIONS = {
    "POST /auth/company-code": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "POST /auth/accept-invite": PUBLIC,
    "POST /auth/forgot-password": PUBLIC,
    "POST /auth/reset-password": PUBLIC,
    "GET /auth/sign-up": PUBLIC,
    "POST /auth/sign-up": PUBLIC,
    "POST /auth/sign-up/confirm": PUBLIC,
    "POST /diagnostics": PUBLIC,
    "GET /me": ALL_ROLES,
    "POST /me/password": ALL_ROLES,
    "GET /colleagues": ALL_ROLES,
    "GET /admin/company": ADMIN_ONLY,
    "PATCH /admin/company": ADMIN_ONLY,
}
