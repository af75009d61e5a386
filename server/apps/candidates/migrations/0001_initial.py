import uuid
from decimal import Decimal

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
import simple_history.models
from django.conf import settings
from django.db import migrations, models

import apps.candidates.models
import apps.core.isolation


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Candidate",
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
                ("assigned_at", models.DateTimeField(editable=False, null=True)),
                ("full_name", models.CharField(max_length=120)),
                ("job_title", models.CharField(blank=True, max_length=120)),
                ("email", models.EmailField(blank=True, max_length=254)),
                ("phone", models.CharField(blank=True, max_length=40)),
                (
                    "skills",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=120), size=None
                    ),
                ),
                (
                    "experience_years",
                    models.DecimalField(
                        decimal_places=2,
                        max_digits=4,
                        validators=[
                            django.core.validators.MinValueValidator(Decimal("0")),
                            django.core.validators.MaxValueValidator(Decimal("50")),
                        ],
                    ),
                ),
                (
                    "visa",
                    models.CharField(
                        choices=[
                            ("H1B", "H1B"),
                            ("GC", "GC"),
                            ("USC", "USC"),
                            ("OPT", "OPT"),
                            ("STEM_OPT", "STEM OPT"),
                            ("CPT", "CPT"),
                            ("H4_EAD", "H4 EAD"),
                            ("GC_EAD", "GC EAD"),
                            ("TN", "TN"),
                            ("L1", "L1"),
                            ("L2_EAD", "L2 EAD"),
                            ("E3", "E3"),
                            ("other", "Other"),
                        ],
                        max_length=10,
                    ),
                ),
                ("visa_expires_on", models.DateField(blank=True, null=True)),
                ("location", models.CharField(max_length=120)),
                ("relocate", models.BooleanField(default=False)),
                ("relocation_note", models.CharField(blank=True, max_length=120)),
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
                ("available_from", models.DateField(blank=True, null=True)),
                ("bench_since", models.DateField(blank=True, null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("available", "Available"),
                            ("on_bench", "On bench"),
                            ("submitted", "Submitted"),
                            ("interviewing", "Interviewing"),
                            ("placed", "Placed"),
                            ("inactive", "Inactive"),
                        ],
                        default="available",
                        max_length=20,
                    ),
                ),
                (
                    "bench_status",
                    models.CharField(
                        choices=[
                            ("available", "Available"),
                            ("on_bench", "On bench"),
                            ("submitted", "Submitted"),
                            ("interviewing", "Interviewing"),
                            ("placed", "Placed"),
                            ("inactive", "Inactive"),
                        ],
                        default="available",
                        editable=False,
                        max_length=20,
                    ),
                ),
                ("status_linked_at", models.DateTimeField(editable=False, null=True)),
                ("notes", models.TextField(blank=True, max_length=4000)),
                (
                    "resume_file",
                    models.FileField(
                        blank=True,
                        editable=False,
                        upload_to=apps.candidates.models.build_resume_path,
                    ),
                ),
                ("resume_name", models.CharField(blank=True, max_length=255)),
                ("resume_size_bytes", models.PositiveIntegerField(editable=False, null=True)),
                ("deleted_at", models.DateTimeField(editable=False, null=True)),
                (
                    "search_text",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Lower(
                            django.db.models.functions.text.Concat(
                                models.F("full_name"),
                                models.Value(" "),
                                models.F("job_title"),
                                models.Value(" "),
                                models.F("location"),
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
                    "assigned_by",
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
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
                (
                    "owner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="candidates",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "support_user",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="supported_candidates",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        condition=models.Q(("deleted_at", None)),
                        fields=["company", "created_at", "id"],
                        name="candidate_list",
                    ),
                    models.Index(
                        condition=models.Q(("deleted_at", None)),
                        fields=["company", "owner", "created_at", "id"],
                        name="candidate_owner",
                    ),
                    models.Index(
                        condition=models.Q(("deleted_at", None)),
                        fields=["company", "status"],
                        name="candidate_status",
                    ),
                    models.Index(
                        condition=models.Q(("assigned_at__isnull", False)),
                        fields=["company", "assigned_at", "id"],
                        name="candidate_assignment",
                    ),
                    models.Index(
                        fields=["company", "visa_expires_on"], name="candidate_visa_expiry"
                    ),
                ],
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(
                        name="candidates_candidate_isolation"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("rate__range", (0, 500))), name="candidate_rate_range"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("experience_years__range", (0, 50))),
                        name="candidate_experience_range",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("skills__len__range", (1, 15))),
                        name="candidate_skill_count",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="HistoricalCandidate",
            fields=[
                ("id", models.UUIDField(db_index=True, default=uuid.uuid4, editable=False)),
                ("full_name", models.CharField(max_length=120)),
                ("job_title", models.CharField(blank=True, max_length=120)),
                ("email", models.EmailField(blank=True, max_length=254)),
                ("phone", models.CharField(blank=True, max_length=40)),
                (
                    "skills",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=120), size=None
                    ),
                ),
                (
                    "experience_years",
                    models.DecimalField(
                        decimal_places=2,
                        max_digits=4,
                        validators=[
                            django.core.validators.MinValueValidator(Decimal("0")),
                            django.core.validators.MaxValueValidator(Decimal("50")),
                        ],
                    ),
                ),
                (
                    "visa",
                    models.CharField(
                        choices=[
                            ("H1B", "H1B"),
                            ("GC", "GC"),
                            ("USC", "USC"),
                            ("OPT", "OPT"),
                            ("STEM_OPT", "STEM OPT"),
                            ("CPT", "CPT"),
                            ("H4_EAD", "H4 EAD"),
                            ("GC_EAD", "GC EAD"),
                            ("TN", "TN"),
                            ("L1", "L1"),
                            ("L2_EAD", "L2 EAD"),
                            ("E3", "E3"),
                            ("other", "Other"),
                        ],
                        max_length=10,
                    ),
                ),
                ("visa_expires_on", models.DateField(blank=True, null=True)),
                ("location", models.CharField(max_length=120)),
                ("relocate", models.BooleanField(default=False)),
                ("relocation_note", models.CharField(blank=True, max_length=120)),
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
                ("available_from", models.DateField(blank=True, null=True)),
                ("bench_since", models.DateField(blank=True, null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("available", "Available"),
                            ("on_bench", "On bench"),
                            ("submitted", "Submitted"),
                            ("interviewing", "Interviewing"),
                            ("placed", "Placed"),
                            ("inactive", "Inactive"),
                        ],
                        default="available",
                        max_length=20,
                    ),
                ),
                ("notes", models.TextField(blank=True, max_length=4000)),
                ("resume_file", models.TextField(blank=True, editable=False, max_length=100)),
                ("resume_name", models.CharField(blank=True, max_length=255)),
                ("deleted_at", models.DateTimeField(editable=False, null=True)),
                (
                    "history_id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("history_date", models.DateTimeField(db_index=True)),
                ("history_change_reason", models.CharField(max_length=100, null=True)),
                (
                    "history_type",
                    models.CharField(
                        choices=[("+", "Created"), ("~", "Changed"), ("-", "Deleted")], max_length=1
                    ),
                ),
                (
                    "company",
                    models.ForeignKey(
                        blank=True,
                        db_constraint=False,
                        null=True,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
                (
                    "history_user",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "owner",
                    models.ForeignKey(
                        blank=True,
                        db_constraint=False,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "support_user",
                    models.ForeignKey(
                        blank=True,
                        db_constraint=False,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "verbose_name": "historical candidate",
                "verbose_name_plural": "historical candidates",
                "ordering": ("-history_date", "-history_id"),
                "get_latest_by": ("history_date", "history_id"),
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(
                        name="candidates_historicalcandidate_isolation"
                    )
                ],
            },
            bases=(simple_history.models.HistoricalChanges, models.Model),
        ),
    ]
