from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import get_object_or_404
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.permissions import IsRecruiterOrAdmin
from apps.candidates.models import Candidate
from apps.candidates.serializers import ResumeSerializer, ResumeUploadSerializer
from apps.candidates.services.resumes import get_resume_format, replace_resume
from apps.core.errors import RowNotFoundError
from apps.core.serializers import validate_input


class ResumeView(AuthenticatedView):
    permission_classes = [IsRecruiterOrAdmin]
    parser_classes = [MultiPartParser]

    def lock_candidate(self, pk: UUID) -> Candidate:
        """Return the locked candidate, so that a concurrent upload cannot delete its file."""
        candidates = Candidate.objects.filter_visible_rows(self.user)
        return get_object_or_404(candidates.select_for_update(no_key=True), pk=pk)

    @extend_schema(responses={(200, "application/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        candidate = self.lock_candidate(pk)
        if not candidate.resume_file:
            raise RowNotFoundError("This candidate has no résumé.")
        disposition = content_disposition_header(as_attachment=True, filename=candidate.resume_name)
        with candidate.resume_file.open() as file:
            return HttpResponse(
                file.read(),
                content_type=get_resume_format(candidate.resume_name).mime_type,
                headers={"Content-Disposition": disposition},
            )

    @extend_schema(request=ResumeUploadSerializer, responses=ResumeSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        candidate = self.lock_candidate(pk)
        replace_resume(candidate, validate_input(ResumeUploadSerializer, request.data)["file"])
        return Response(ResumeSerializer(candidate).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        replace_resume(self.lock_candidate(pk), None)
        return Response(status=status.HTTP_204_NO_CONTENT)
