import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import apps.core.isolation


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("companies", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="PushToken",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("token", models.CharField(max_length=1024, unique=True)),
                (
                    "platform",
                    models.CharField(
                        choices=[("ios", "Ios"), ("android", "Android")], max_length=10
                    ),
                ),
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="push_token",
                        to="accounts.session",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Feedback",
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
                ("text", models.TextField(max_length=4000)),
                (
                    "target_type",
                    models.CharField(
                        choices=[
                            ("candidate", "Candidate"),
                            ("submission", "Submission"),
                            ("interview", "Interview"),
                            ("requirement", "Requirement"),
                        ],
                        max_length=30,
                        null=True,
                    ),
                ),
                ("target_id", models.UUIDField(null=True)),
                ("target_label", models.TextField(blank=True, editable=False)),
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
                    "recipient",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="received_feedback",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "sender",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="sent_feedback",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "created_at", "id"], name="feedback_list"),
                    models.Index(
                        fields=["company", "sender", "created_at", "id"], name="feedback_sender"
                    ),
                    models.Index(
                        fields=["company", "recipient", "created_at", "id"],
                        name="feedback_recipient",
                    ),
                ],
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(
                        name="notifications_feedback_isolation"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("target_id__isnull", True), ("target_type__isnull", True)),
                            models.Q(("target_id__isnull", False), ("target_type__isnull", False)),
                            _connector="OR",
                        ),
                        name="feedback_target_complete",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Notification",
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
                            ("feedback", "Feedback"),
                            ("assignment", "Assignment"),
                            ("interview", "Interview"),
                            ("leave", "Leave"),
                            ("attendance", "Attendance"),
                        ],
                        max_length=20,
                    ),
                ),
                ("title", models.TextField()),
                ("body", models.TextField()),
                ("target_type", models.CharField(max_length=30)),
                ("target_id", models.UUIDField()),
                ("notice_key", models.CharField(blank=True, db_default="", max_length=64)),
                ("read_at", models.DateTimeField(null=True)),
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
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        fields=["company", "user", "created_at", "id"], name="notification_inbox"
                    ),
                    models.Index(
                        condition=models.Q(("read_at", None)),
                        fields=["company", "user", "created_at", "id"],
                        name="notification_unread",
                    ),
                ],
                "constraints": [
                    apps.core.isolation.CompanyIsolationPolicy(
                        name="notifications_notification_isolation"
                    )
                ],
            },
        ),
    ]
