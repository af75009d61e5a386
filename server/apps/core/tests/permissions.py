from tests.roles import PUBLIC

PERMISSIONS = {"GET /health": PUBLIC}
