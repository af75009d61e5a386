from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import DestroyModelMixin, ListModelMixin
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.permissions import IsRecruiterOrAdmin
from apps.core.errors import RowNotFoundError
from apps.core.parsers import DepthLimitedJsonParser
from apps.core.serializers import validate_input
from apps.imports.errors import ImportNotReadyError
from apps.imports.exports.workbook import XLSX_RESPONSES, Worksheet, build_workbook_response
from apps.imports.models import ImportJob, ImportStatus
from apps.imports.serializers import (
    ImportOptionsSerializer,
    ImportSerializer,
    ImportSummarySerializer,
    ImportUploadSerializer,
)
from apps.imports.services import jobs
from apps.imports.tasks import recover_stalled_jobs


class ImportViewSet(ListModelMixin, DestroyModelMixin, VisibleRowsViewSet):
    queryset = ImportJob.objects.defer_row_data().select_related("user")
    permission_classes = [IsRecruiterOrAdmin]
    parser_classes = [DepthLimitedJsonParser, MultiPartParser]

    def get_queryset(self) -> QuerySet:
        if self.action == "list":
            return super().get_queryset().defer("preview", "answers")
        return super().get_queryset().annotate(has_refused_rows=Q(refused_rows__isnull=False))

    def get_serializer_class(self) -> type[ImportSummarySerializer]:
        return ImportSummarySerializer if self.action == "list" else ImportSerializer

    def serialize_job(self, job_id: UUID) -> dict[str, Any]:
        return self.get_serializer(self.get_queryset().get(id=job_id)).data

    @extend_schema(
        request={"multipart/form-data": ImportUploadSerializer}, responses={201: ImportSerializer}
    )
    def create(self, request: Request) -> Response:
        """Starts checking the file. Poll the import until its status is `ready` or `failed`."""
        fields = validate_input(ImportUploadSerializer, request.data)
        job = jobs.create_job(self.user, fields["kind"], fields["file"])
        return Response(self.serialize_job(job.id), status=status.HTTP_201_CREATED)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        recover_stalled_jobs(self.get_queryset().filter(id=pk))
        return Response(self.get_serializer(self.get_object()).data)

    @extend_schema(request={"application/json": ImportOptionsSerializer})
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """Changes how the file is read, and checks it again."""
        job = self.get_object()
        if job.status != ImportStatus.READY:
            raise ImportNotReadyError
        options = ImportOptionsSerializer(data=request.data, context={"job": job})
        options.is_valid(raise_exception=True)
        jobs.update_options(job, options.validated_data)
        return Response(self.serialize_job(pk))

    def perform_destroy(self, instance: Any) -> None:
        jobs.discard_job(instance)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="commit")
    def commit_import(self, request: Request, pk: UUID) -> Response:
        """Starts saving the ready rows. A repeated request changes nothing."""
        jobs.request_commit(self.get_object())
        return Response(self.serialize_job(pk))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="undo")
    def undo_import(self, request: Request, pk: UUID) -> Response:
        """Starts removing the imported records that nobody has edited or used."""
        jobs.request_undo(self.get_object())
        return Response(self.serialize_job(pk))

    @extend_schema(responses=XLSX_RESPONSES)
    @action(detail=True, url_path="refused-rows")
    def download_refused_rows(self, request: Request, pk: UUID) -> HttpResponse:
        refused_rows = self.get_object().refused_rows
        if refused_rows is None:
            raise RowNotFoundError("This import has no rows to fix, or they have been deleted.")
        headings, *rows = refused_rows
        return build_workbook_response("rows-to-fix", [Worksheet("Rows to fix", headings, rows)])
