from tests.roles import ADMIN_ONLY, ALL_ROLES

PERMISSIONS = {
    "GET /notifications": ALL_ROLES,
    "GET /notifications/unread": ALL_ROLES,
    "POST /notifications/read-all": ALL_ROLES,
    "POST /notifications/{id}/read": ALL_ROLES,
    "GET /feedback": ALL_ROLES,
    "POST /feedback": ADMIN_ONLY,
    "GET /feedback/{id}": ALL_ROLES,
    "POST /me/push-token": ALL_ROLES,
}
