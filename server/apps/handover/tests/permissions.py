from tests.roles import ADMIN_ONLY

PERMISSIONS = {
    "GET /admin/users": ADMIN_ONLY,
    "POST /admin/users": ADMIN_ONLY,
    "GET /admin/users/{id}": ADMIN_ONLY,
    "PATCH /admin/users/{id}": ADMIN_ONLY,
    "GET /admin/users/{id}/open-work": ADMIN_ONLY,
    "POST /admin/users/{id}/resend-invite": ADMIN_ONLY,
}
