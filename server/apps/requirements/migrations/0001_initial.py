import uuid
from decimal import Decimal

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.db.models.functions.text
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
            name="Requirement",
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
                ("vendor_name", models.CharField(blank=True, max_length=120)),
                ("vendor_contact", models.CharField(blank=True, max_length=120)),
                ("job_title", models.CharField(max_length=120)),
                ("job_location", models.CharField(max_length=120)),
                (
                    "skills",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=120), size=None
                    ),
                ),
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
                (
                    "rate_terms",
                    models.CharField(
                        blank=True,
                        choices=[("c2c", "C2C"), ("w2", "W2"), ("1099", "1099")],
                        max_length=4,
                        null=True,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("on_hold", "On hold"),
                            ("filled", "Filled"),
                            ("closed", "Closed"),
                        ],
                        default="open",
                        max_length=20,
                    ),
                ),
                ("notes", models.TextField(blank=True, max_length=4000)),
                (
                    "search_text",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Lower(
                            django.db.models.functions.text.Concat(
                                models.F("job_title"),
                                models.Value(" "),
                                models.F("client"),
                                models.Value(" "),
                                models.F("vendor_name"),
                                models.Value(" "),
                                models.F("job_location"),
                                models.Value(" "),
                                models.Value("\n"),
                                models.F("skills__0"),
                                models.Value("\n"),
                                models.F("skills__1"),
                                models.Value("\n"),
                                models.F("skills__2"),
                                models.Value("\n"),
                                models.F("skills__3"),
                                models.Value("\n"),
                                models.F("skills__4"),
                                models.Value("\n"),
                                models.F("skills__5"),
                                models.Value("\n"),
                                models.F("skills__6"),
                                models.Value("\n"),
                                models.F("skills__7"),
                                models.Value("\n"),
                                models.F("skills__8"),
                                models.Value("\n"),
                                models.F("skills__9"),
                                models.Value("\n"),
                                models.F("skills__10"),
                                models.Value("\n"),
                                models.F("skills__11"),
                                models.Value("\n"),
                                models.F("skills__12"),
                                models.Value("\n"),
                                models.F("skills__13"),
                                models.Value("\n"),
                                models.F("skills__14"),
                                models.Value("\n"),
                                output_field=models.TextField(),
                            )
                        ),
                        output_field=models.TextField(),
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
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="created_requirements",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="RequirementAssignment",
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
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
                (
                    "requirement",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="assignments",
                        to="requirements.requirement",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="requirement_assignments",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddIndex(
            model_name="requirement",
            index=models.Index(fields=["company", "created_at", "id"], name="requirement_list"),
        ),
        migrations.AddIndex(
            model_name="requirement",
            index=models.Index(
                fields=["company", "status", "created_at", "id"], name="requirement_status"
            ),
        ),
        migrations.AddConstraint(
            model_name="requirement",
            constraint=apps.core.isolation.CompanyIsolationPolicy(
                name="requirements_requirement_isolation"
            ),
        ),
        migrations.AddConstraint(
            model_name="requirement",
            constraint=models.CheckConstraint(
                condition=models.Q(("rate__range", (0, 500))), name="requirement_rate_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="requirement",
            constraint=models.CheckConstraint(
                condition=models.Q(("skills__len__range", (1, 15))), name="requirement_skill_count"
            ),
        ),
        migrations.AddConstraint(
            model_name="requirementassignment",
            constraint=apps.core.isolation.CompanyIsolationPolicy(
                name="requirements_requirementassignment_isolation"
            ),
        ),
        migrations.AddConstraint(
            model_name="requirementassignment",
            constraint=models.UniqueConstraint(
                fields=("company", "requirement", "user"), name="requirement_assignment_unique"
            ),
        ),
    ]
