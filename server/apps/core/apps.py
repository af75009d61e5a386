from django.apps import AppConfig
from django.db.backends.signals import connection_created

from apps.core.isolation import assume_owner_role


class CoreConfig(AppConfig):
    name = "apps.core"

    def ready(self) -> None:
        connection_created.connect(assume_owner_role)
