"""Finds the imported records that nobody has edited or used."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import ForeignObjectRel, TextField
from django.db.models.functions import MD5, Cast

from apps.core.pagination import Row
from apps.hotlists.models import Hotlist
from apps.imports.importers.base import Importer
from apps.notifications.models import Feedback


def fetch_digests(importer: Importer, record_ids: Sequence[UUID | str]) -> dict[str, str]:
    digest = MD5(Cast(Row(*importer.digest_field_names), TextField()))
    rows = importer.model.objects.filter(id__in=record_ids)
    return dict(rows.values_list(Cast("id", TextField()), digest))


def fetch_referenced_ids(importer: Importer, record_ids: list[UUID]) -> set[UUID]:
    """Return the `record_ids` that a foreign key, feedback or a hotlist refers to."""
    references: list[tuple[Any, str]] = [(Feedback, "target_id")]
    references += [
        (relation.related_model, relation.field.attname)
        for relation in importer.model._meta.get_fields(include_hidden=True)
        if isinstance(relation, ForeignObjectRel)
        and relation.related_model not in importer.dependent_models
    ]
    referenced_ids: set[UUID] = set()
    for model, column_name in references:
        rows = model.objects.filter(**{f"{column_name}__in": record_ids})
        referenced_ids.update(rows.order_by().values_list(column_name, flat=True).distinct())
    for hotlist in Hotlist.objects.filter(candidate_ids__overlap=record_ids):
        referenced_ids.update(hotlist.candidate_ids)
    return referenced_ids


def lock_removable_ids(importer: Importer, original_digests: dict[str, str]) -> set[UUID]:
    """Return the ids in `original_digests` whose records are unchanged and unreferenced."""
    record_ids = list(original_digests)
    # The lock keeps a record from being edited or referenced between the check and its removal.
    list(importer.model.objects.filter(id__in=record_ids).select_for_update().values_list("id"))
    unchanged_ids = [
        UUID(record_id)
        for record_id, digest in fetch_digests(importer, record_ids).items()
        if digest == original_digests[record_id]
    ]
    return set(unchanged_ids) - fetch_referenced_ids(importer, unchanged_ids)
