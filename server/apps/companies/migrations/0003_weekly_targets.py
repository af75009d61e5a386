from django.db import migrations, models

import apps.companies.models


class Migration(migrations.Migration):
    dependencies = [("companies", "0002_reminders_and_indexes")]

    operations = [
        migrations.AddField(
            model_name="company",
            name="weekly_targets",
            field=models.JSONField(default=apps.companies.models.get_default_weekly_targets),
        ),
    ]
