import uuid

import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import apps.core.fields
import apps.core.isolation
import apps.core.triggers


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("candidates", "0001_initial"),
        ("companies", "0001_initial"),
        ("submissions", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Interview",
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
                (
                    "updated_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("client", models.CharField(max_length=120)),
                ("vendor_name", models.CharField(blank=True, max_length=120)),
                (
                    "round",
                    models.CharField(
                        choices=[
                            ("screening", "Screening"),
                            ("r1", "Round 1"),
                            ("r2", "Round 2"),
                            ("r3", "Round 3"),
                            ("final", "Final"),
                            ("client", "Client"),
                        ],
                        max_length=20,
                    ),
                ),
                ("starts_at", models.DateTimeField()),
                (
                    "time_zone",
                    models.CharField(
                        max_length=64, validators=[apps.core.fields.validate_time_zone]
                    ),
                ),
                (
                    "duration_minutes",
                    models.PositiveSmallIntegerField(
                        default=60,
                        validators=[
                            django.core.validators.MinValueValidator(5),
                            django.core.validators.MaxValueValidator(480),
                        ],
                    ),
                ),
                (
                    "mode",
                    models.CharField(
                        choices=[("phone", "Phone"), ("video", "Video"), ("onsite", "On site")],
                        max_length=10,
                    ),
                ),
                ("meeting_url", models.URLField(blank=True, max_length=2000)),
                ("note", models.TextField(blank=True, max_length=4000)),
                (
                    "outcome",
                    models.CharField(
                        choices=[
                            ("scheduled", "Scheduled"),
                            ("cleared", "Cleared"),
                            ("rejected", "Rejected"),
                            ("no_show", "No show"),
                            ("rescheduled", "Rescheduled"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="scheduled",
                        max_length=20,
                    ),
                ),
                ("reminded_starts_at", models.DateTimeField(editable=False, null=True)),
                (
                    "candidate",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="interviews",
                        to="candidates.candidate",
                    ),
                ),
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
                    "submission",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="interviews",
                        to="submissions.submission",
                    ),
                ),
                (
                    "support_user",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="supported_interviews",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="interviews",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        fields=["company", "starts_at", "id"],
                        include=("user", "support_user", "outcome", "submission"),
                        name="interview_list",
                    ),
                    models.Index(
                        fields=["company", "user", "starts_at", "id"], name="interview_user"
                    ),
                    models.Index(
                        fields=["company", "support_user", "starts_at", "id"],
                        include=("candidate",),
                        name="interview_support",
                    ),
                    models.Index(
                        fields=["company", "candidate", "starts_at", "id"],
                        name="interview_candidate",
                    ),
                    models.Index(
                        condition=models.Q(("outcome", "scheduled")),
                        fields=["company", "starts_at", "id"],
                        name="interview_open",
                    ),
                ],
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(
                        name="interviews_interview_isolation"
                    ),
                    apps.core.triggers.DataVersionTrigger(name="interview_data_version"),
                    models.CheckConstraint(
                        condition=models.Q(("duration_minutes__range", (5, 480))),
                        name="interview_duration_range",
                    ),
                ],
            },
        ),
    ]
