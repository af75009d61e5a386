import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import apps.core.isolation


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Attendance",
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
                ("time_zone", models.CharField(max_length=64)),
                ("work_date", models.DateField()),
                ("workday_ends_at", models.DateTimeField()),
                ("check_in_at", models.DateTimeField()),
                ("check_in_lat", models.FloatField(null=True)),
                ("check_in_lng", models.FloatField(null=True)),
                ("check_out_at", models.DateTimeField(null=True)),
                ("check_out_lat", models.FloatField(null=True)),
                ("check_out_lng", models.FloatField(null=True)),
                ("check_out_distance_m", models.IntegerField(null=True)),
                ("is_check_out_outside_radius", models.BooleanField(default=False)),
                ("is_late", models.BooleanField()),
                ("is_corrected", models.BooleanField(default=False)),
                ("is_remote", models.BooleanField(default=False)),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
                (
                    "office",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.office",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="attendance_rows",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "work_date", "id"], name="attendance_list")
                ],
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(
                        name="attendance_attendance_isolation"
                    ),
                    models.UniqueConstraint(
                        fields=("company", "user", "work_date"), name="attendance_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("check_out_at__gte", models.F("check_in_at"))),
                        name="attendance_time_order",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Correction",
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
                ("reason", models.CharField(max_length=120)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="pending",
                        editable=False,
                        max_length=10,
                    ),
                ),
                ("reviewer_comment", models.CharField(blank=True, editable=False, max_length=500)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("missed_check_in", "Missed Check In"),
                            ("missed_check_out", "Missed Check Out"),
                            ("remote_day", "Remote Day"),
                        ],
                        max_length=20,
                    ),
                ),
                ("work_date", models.DateField()),
                ("time_zone", models.CharField(editable=False, max_length=64)),
                ("check_in_at", models.DateTimeField(editable=False, null=True)),
                ("check_out_at", models.DateTimeField(editable=False, null=True)),
                ("recorded_check_in_at", models.DateTimeField(editable=False, null=True)),
                ("recorded_check_out_at", models.DateTimeField(editable=False, null=True)),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
                (
                    "reviewer",
                    models.ForeignKey(
                        db_index=False,
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "default_related_name": "corrections",
                "indexes": [
                    models.Index(fields=["company", "created_at", "id"], name="correction_list"),
                    models.Index(
                        fields=["company", "user", "created_at", "id"], name="correction_user"
                    ),
                ],
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(
                        name="attendance_correction_isolation"
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("status", "pending")),
                        fields=("company", "user", "work_date"),
                        name="correction_pending_unique",
                    ),
                ],
            },
        ),
    ]
