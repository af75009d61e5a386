import datetime
import uuid

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import apps.companies.models
import apps.core.fields
import apps.core.isolation


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Company",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(max_length=120)),
                ("code", models.CharField(max_length=10, unique=True)),
                (
                    "allowed_domains",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=253), size=None
                    ),
                ),
                (
                    "time_zone",
                    models.CharField(
                        max_length=64, validators=[apps.core.fields.validate_time_zone]
                    ),
                ),
                (
                    "week_starts_on",
                    models.PositiveSmallIntegerField(
                        default=1, validators=[django.core.validators.MaxValueValidator(6)]
                    ),
                ),
                (
                    "point_weights",
                    models.JSONField(default=apps.companies.models.get_default_point_weights),
                ),
                (
                    "weekly_targets",
                    models.JSONField(default=apps.companies.models.get_default_weekly_targets),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("code__regex", "^[A-Z0-9]{6,10}$")),
                        name="company_code_format",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("week_starts_on__lte", 6)),
                        name="company_week_start_range",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Office",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("name", models.CharField(max_length=120)),
                (
                    "lat",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-90),
                            django.core.validators.MaxValueValidator(90),
                        ]
                    ),
                ),
                (
                    "lng",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-180),
                            django.core.validators.MaxValueValidator(180),
                        ]
                    ),
                ),
                (
                    "radius_m",
                    models.IntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(50),
                            django.core.validators.MaxValueValidator(1000),
                        ]
                    ),
                ),
                (
                    "time_zone",
                    models.CharField(
                        max_length=64, validators=[apps.core.fields.validate_time_zone]
                    ),
                ),
                ("late_threshold_time", models.TimeField(default=datetime.time(10, 0))),
                ("workday_end_time", models.TimeField(default=datetime.time(23, 59))),
                (
                    "working_days",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.PositiveSmallIntegerField(
                            validators=[django.core.validators.MaxValueValidator(6)]
                        ),
                        default=apps.companies.models.get_default_working_days,
                        size=None,
                    ),
                ),
                ("deleted_at", models.DateTimeField(editable=False, null=True)),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["company"], name="office_company")],
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(name="companies_office_isolation"),
                    models.CheckConstraint(
                        condition=models.Q(("radius_m__range", (50, 1000))),
                        name="office_radius_range",
                    ),
                ],
            },
        ),
    ]
