from tests.roles import ALL_ROLES

PERMISSIONS = {"GET /events": ALL_ROLES}
