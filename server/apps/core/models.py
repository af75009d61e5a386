import uuid
from typing import ClassVar

from django.db import models
from django.utils import timezone

from apps.core.isolation import CompanyIsolationPolicy

MAX_TEXT_LENGTH = 120
MAX_LONG_TEXT_LENGTH = 4000


class CompanyModel(models.Model):
    """Base of every company table. A subclass's Meta.constraints must include this Meta's."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    company = models.ForeignKey("companies.Company", on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            CompanyIsolationPolicy(name="%(app_label)s_%(class)s_isolation")
        ]


class SyncedModel(CompanyModel):
    """A record that the app edits offline. `updated_at` is the time of the last user edit."""

    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta(CompanyModel.Meta):
        abstract = True


class AppliedWrite(CompanyModel):
    """Records the `writeId` of an applied PATCH as its primary key, to detect replays."""
