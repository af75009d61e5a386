from django.apps import AppConfig
from django.db.backends.signals import connection_created

from apps.core.isolation import configure_connection


class CoreConfig(AppConfig):
    name = "apps.core"

    def ready(self) -> None:
        connection_created.connect(configure_connection)
