from tests.roles import ADMIN_ONLY, ALL_ROLES

PERMISSIONS = {
    "GET /attendance": ALL_ROLES,
    "GET /attendance/today": ALL_ROLES,
    "GET /attendance/calendar": ALL_ROLES,
    "POST /attendance/check-in": ALL_ROLES,
    "POST /attendance/check-out": ALL_ROLES,
    "GET /attendance/team-day": ADMIN_ONLY,
    "GET /attendance/team-month": ADMIN_ONLY,
    "GET /corrections": ALL_ROLES,
    "POST /corrections": ALL_ROLES,
    "GET /corrections/pending-count": ALL_ROLES,
    "GET /corrections/{id}": ALL_ROLES,
    "POST /corrections/{id}/approve": ADMIN_ONLY,
    "POST /corrections/{id}/reject": ADMIN_ONLY,
    "POST /corrections/{id}/cancel": ALL_ROLES,
    "GET /admin/offices": ADMIN_ONLY,
    "POST /admin/offices": ADMIN_ONLY,
    "GET /admin/offices/{id}": ADMIN_ONLY,
    "PATCH /admin/offices/{id}": ADMIN_ONLY,
    "DELETE /admin/offices/{id}": ADMIN_ONLY,
}
