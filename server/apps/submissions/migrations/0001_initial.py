import datetime
import uuid
from decimal import Decimal

import django.core.validators
import django.db.models.deletion
import django.db.models.expressions
import django.db.models.lookups
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import apps.core.isolation
import apps.core.triggers


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("candidates", "0001_initial"),
        ("companies", "0001_initial"),
        ("requirements", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Submission",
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
                ("vendor_name", models.CharField(max_length=120)),
                ("vendor_contact", models.CharField(blank=True, max_length=120)),
                ("client", models.CharField(max_length=120)),
                ("job_title", models.CharField(max_length=120)),
                ("job_location", models.CharField(max_length=120)),
                (
                    "rate",
                    models.DecimalField(
                        blank=True,
                        decimal_places=2,
                        max_digits=5,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(Decimal("0")),
                            django.core.validators.MaxValueValidator(Decimal("500")),
                        ],
                    ),
                ),
                ("submitted_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("rejected", "Rejected"),
                            ("interview", "Interview"),
                            ("placed", "Placed"),
                            ("withdrawn", "Withdrawn"),
                        ],
                        default="submitted",
                        max_length=20,
                    ),
                ),
                ("status_linked_at", models.DateTimeField(editable=False, null=True)),
                ("followed_up_at", models.DateTimeField(blank=True, null=True)),
                (
                    "candidate",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="submissions",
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
                    "duplicate_of",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="duplicates",
                        to="submissions.submission",
                    ),
                ),
                (
                    "requirement",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="submissions",
                        to="requirements.requirement",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="submissions",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Placement",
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
                ("client", models.CharField(max_length=120)),
                ("start_date", models.DateField()),
                ("end_date", models.DateField(blank=True, null=True)),
                (
                    "candidate",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="placements",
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
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="placements",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "submission",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="placement",
                        to="submissions.submission",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(
                fields=["company", "submitted_at", "id"],
                include=("user", "status"),
                name="submission_list",
            ),
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(
                fields=["company", "user", "submitted_at", "id", "status"], name="submission_user"
            ),
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(
                fields=["company", "candidate", "submitted_at", "id"],
                include=("user",),
                name="submission_candidate",
            ),
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(fields=["company", "vendor_name"], name="submission_vendor"),
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(fields=["company", "client"], name="submission_client"),
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(
                fields=["company", "status", "submitted_at", "id"], name="submission_status"
            ),
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(
                condition=models.Q(
                    django.db.models.lookups.LessThanOrEqual(
                        django.db.models.expressions.CombinedExpression(
                            models.F("created_at"), "-", models.F("submitted_at")
                        ),
                        datetime.timedelta(days=30),
                    ),
                    ("status", "submitted"),
                ),
                fields=["company", "submitted_at", "id"],
                include=("user", "followed_up_at"),
                name="submission_awaiting_answer",
            ),
        ),
        migrations.AddIndex(
            model_name="submission",
            index=models.Index(
                condition=models.Q(("requirement__isnull", False)),
                fields=["company", "requirement", "submitted_at", "id"],
                name="submission_requirement",
            ),
        ),
        migrations.AddConstraint(
            model_name="submission",
            constraint=apps.core.isolation.CompanyIsolationPolicy(
                name="submissions_submission_isolation"
            ),
        ),
        migrations.AddConstraint(
            model_name="submission",
            constraint=apps.core.triggers.DataVersionTrigger(name="submission_data_version"),
        ),
        migrations.AddConstraint(
            model_name="submission",
            constraint=models.CheckConstraint(
                condition=models.Q(("rate__range", (0, 500))), name="submission_rate_range"
            ),
        ),
        migrations.AddIndex(
            model_name="placement",
            index=models.Index(
                fields=["company", "created_at", "id"], include=("user",), name="placement_list"
            ),
        ),
        migrations.AddIndex(
            model_name="placement",
            index=models.Index(fields=["company", "end_date"], name="placement_end_date"),
        ),
        migrations.AddConstraint(
            model_name="placement",
            constraint=apps.core.isolation.CompanyIsolationPolicy(
                name="submissions_placement_isolation"
            ),
        ),
        migrations.AddConstraint(
            model_name="placement",
            constraint=apps.core.triggers.DataVersionTrigger(name="placement_data_version"),
        ),
        migrations.AddConstraint(
            model_name="placement",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_date__gte", models.F("start_date"))),
                name="placement_date_order",
            ),
        ),
    ]
