import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import apps.core.isolation
import apps.imports.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="ImportJob",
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
                    "kind",
                    models.CharField(
                        choices=[
                            ("candidates", "Candidates"),
                            ("submissions", "Submissions"),
                            ("users", "Users"),
                        ],
                        max_length=20,
                    ),
                ),
                ("file_name", models.CharField(max_length=255)),
                (
                    "upload",
                    models.FileField(blank=True, upload_to=apps.imports.models.build_upload_path),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("checking", "Checking"),
                            ("ready", "Ready"),
                            ("importing", "Importing"),
                            ("completed", "Completed"),
                            ("undoing", "Undoing"),
                            ("undone", "Undone"),
                            ("failed", "Failed"),
                        ],
                        default="checking",
                        max_length=20,
                    ),
                ),
                ("failure_message", models.TextField(blank=True)),
                ("queued_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("retry_count", models.PositiveSmallIntegerField(default=0)),
                ("sheet_index", models.PositiveSmallIntegerField(default=0)),
                ("mapping", models.JSONField(null=True)),
                (
                    "date_order",
                    models.CharField(
                        choices=[("month_first", "month first"), ("day_first", "day first")],
                        max_length=20,
                        null=True,
                    ),
                ),
                ("answers", models.JSONField(default=list)),
                ("valid_row_count", models.PositiveIntegerField(default=0)),
                ("duplicate_row_count", models.PositiveIntegerField(default=0)),
                ("error_row_count", models.PositiveIntegerField(default=0)),
                ("preview", models.JSONField(null=True)),
                ("refused_rows", models.JSONField(null=True)),
                ("committed_at", models.DateTimeField(null=True)),
                ("record_digests", models.JSONField(default=dict)),
                ("removed_row_count", models.PositiveIntegerField(default=0)),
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
                        related_name="import_jobs",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="ImportSheet",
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
                ("index", models.PositiveSmallIntegerField()),
                ("name", models.TextField()),
                ("refusal_message", models.TextField(blank=True)),
                ("heading_row_number", models.PositiveIntegerField(default=1)),
                ("headings", models.JSONField(default=list)),
                ("sensitive_headings", models.JSONField(default=list)),
                ("row_count", models.PositiveIntegerField(default=0)),
                ("rows", models.JSONField(default=list)),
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
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="sheets",
                        to="imports.importjob",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddIndex(
            model_name="importjob",
            index=models.Index(fields=["company", "created_at", "id"], name="import_job_list"),
        ),
        migrations.AddConstraint(
            model_name="importjob",
            constraint=apps.core.isolation.CompanyIsolationPolicy(
                name="imports_importjob_isolation"
            ),
        ),
        migrations.AddConstraint(
            model_name="importsheet",
            constraint=apps.core.isolation.CompanyIsolationPolicy(
                name="imports_importsheet_isolation"
            ),
        ),
    ]
