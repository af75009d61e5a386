"""View mixins for writes that the app may send more than once."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from django.db import IntegrityError, connection
from django.utils import timezone
from rest_framework import status
from rest_framework.generics import GenericAPIView, get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.errors import IdConflictError, StaleWriteError
from apps.core.models import AppliedWrite, SyncedModel
from apps.core.serializers import WriteMetadataSerializer, validate_input

METADATA_FIELD_NAMES = {"id", "updated_at", "write_id"}


def get_constraint_name(error: IntegrityError) -> str:
    database_error: Any = error.__cause__
    return database_error.diag.constraint_name or ""


def omit_write_metadata(validated_data: Mapping[str, Any]) -> dict[str, Any]:
    return {key: value for key, value in validated_data.items() if key not in METADATA_FIELD_NAMES}


def get_write_time(metadata: dict[str, Any]) -> datetime:
    # Clamp updated_at to server time so that a fast device clock cannot block later writes.
    now = timezone.now()
    return min(metadata.get("updated_at", now), now)


def lock_row_id(row_id: UUID) -> None:
    """Make concurrent creates of `row_id` run in sequence, so that the second is a replay."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(row_id)])


def save_changes(row: Any, changes: Mapping[str, Any]) -> None:
    """Write only the columns in `changes`, so that concurrent changes to others are kept."""
    for field_name, value in changes.items():
        setattr(row, field_name, value)
    row.save(update_fields=list(changes))


def omit_superseded_status(row: Any, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Drop the status from an edit that is older than the write that linked row.status."""
    is_superseded = row.status_linked_at and changes["updated_at"] < row.status_linked_at
    return {key: value for key, value in changes.items() if not (is_superseded and key == "status")}


class IdempotentCreateMixin(GenericAPIView):
    # POST with an optional client `id`: 201, 200 on a replay, or 409 id_conflict.

    def create_row(self, fields: dict[str, Any]) -> Any:
        """Insert and return the row. `fields` includes id and, for a SyncedModel, updated_at."""
        raise NotImplementedError

    def create(self, request: Request) -> Response:
        metadata = validate_input(WriteMetadataSerializer, request.data)
        visible_rows = self.get_queryset()
        if "id" in metadata:
            lock_row_id(metadata["id"])
            # Most creates are not replays, and this query is the cheaper one to build and plan.
            is_id_taken = visible_rows.model.objects.filter(pk=metadata["id"]).exists()
            if is_id_taken and (stored_row := visible_rows.filter(pk=metadata["id"]).first()):
                return Response(self.get_serializer(stored_row).data)

        serializer = self.get_serializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = omit_write_metadata(serializer.validated_data)
        fields["id"] = metadata.get("id", uuid4())
        if issubclass(visible_rows.model, SyncedModel):
            fields["updated_at"] = get_write_time(metadata)
        try:
            serializer.instance = self.create_row(fields)
        except IntegrityError as error:
            if get_constraint_name(error).endswith("_pkey"):
                raise IdConflictError from error
            raise
        return Response(serializer.data, status=status.HTTP_201_CREATED)


class LastWriteWinsUpdateMixin(GenericAPIView):
    # PATCH of a SyncedModel: 409 stale_write when older than the row, no change on a replay.

    def update_row(self, row: Any, changes: dict[str, Any]) -> None:
        """Apply `changes`, which includes updated_at, to the locked `row`."""
        raise NotImplementedError

    def partial_update(self, request: Request, pk: str) -> Response:
        metadata = validate_input(WriteMetadataSerializer, request.data)
        lockable_rows = self.get_queryset().select_for_update(of=["self"], no_key=True)
        row = get_object_or_404(lockable_rows, pk=pk)
        self.check_object_permissions(request, row)

        write_id = metadata.get("write_id")
        if write_id and AppliedWrite.objects.filter(pk=write_id).exists():
            return Response(self.get_serializer(row).data)
        updated_at = get_write_time(metadata)
        if updated_at < row.updated_at:
            raise StaleWriteError

        serializer = self.get_serializer(row, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        changes = omit_write_metadata(serializer.validated_data)
        self.update_row(row, {**changes, "updated_at": updated_at})
        if write_id:
            applied_write = AppliedWrite(id=write_id, company_id=row.company_id)
            AppliedWrite.objects.bulk_create([applied_write], ignore_conflicts=True)
        return Response(serializer.data)
