from django.contrib.postgres.operations import BtreeGistExtension
from django.db import migrations


class Migration(migrations.Migration):
    operations = [
        # pg_database_owner, the role of every connection, may not create extensions.
        migrations.RunSQL("SET LOCAL ROLE NONE", migrations.RunSQL.noop),
        BtreeGistExtension(),
        migrations.RunSQL(migrations.RunSQL.noop, "SET LOCAL ROLE NONE"),
    ]
