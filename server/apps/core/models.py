import uuid
from typing import ClassVar

from django.db import models
from django.utils import timezone

from apps.core.isolation import CompanyIsolationPolicy

MAX_TEXT_LENGTH = 120
MAX_LONG_TEXT_LENGTH = 4000


class CompanyModel(models.Model):
    """Base of every company table.

    A subclass includes this Meta's constraints, and starts its list indexes with `company`.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    company = models.ForeignKey(
        "companies.Company", models.CASCADE, related_name="+", db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            CompanyIsolationPolicy(name="%(app_label)s_%(class)s_isolation")
        ]

    def lock_and_reload(self) -> None:
        """Lock the row until the transaction ends, and read its current values."""
        self.refresh_from_db(from_queryset=type(self)._base_manager.select_for_update(no_key=True))


class SyncedModel(CompanyModel):
    """A record that the app edits offline. `updated_at` is the time of the last user edit."""

    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta(CompanyModel.Meta):
        abstract = True


class AppliedWrite(CompanyModel):
    """Records the `writeId` of an applied PATCH as its primary key, to detect replays."""

    class Meta(CompanyModel.Meta):
        indexes = [models.Index(name="applied_write_expiry", fields=["company", "created_at"])]


class DataVersion(CompanyModel):
    """The ids of a company's rows are its data version. Only DataVersionTrigger writes them."""

    # No constraint: deleting a company's rows fires the trigger.
    company = models.ForeignKey(
        "companies.Company", models.CASCADE, related_name="+", db_constraint=False
    )
