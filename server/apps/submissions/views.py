from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.permissions import IsReadOnlyForSupport, IsRecruiterOrAdmin
from apps.candidates.models import Candidate
from apps.core.pagination import KeysetPagination
from apps.core.serializers import validate_input
from apps.core.writes import IdempotentCreateMixin, LastWriteWinsUpdateMixin
from apps.submissions.filters import PlacementFilterSet, SubmissionFilterSet
from apps.submissions.models import Placement, Submission
from apps.submissions.permissions import IsReadOnlyForColleagues
from apps.submissions.serializers import (
    DuplicateCheckSerializer,
    DuplicateQuerySerializer,
    PlacementSerializer,
    RecentJobListSerializer,
    SubmissionSerializer,
)
from apps.submissions.services.duplicates import find_draft_original_id
from apps.submissions.services.editing import (
    build_submission,
    create_submission,
    update_submission,
)
from apps.submissions.services.recent_jobs import list_recent_jobs


class SubmissionViewSet(
    IdempotentCreateMixin,
    LastWriteWinsUpdateMixin,
    RetrieveModelMixin,
    VisibleRowsViewSet,
):
    queryset = Submission.objects.load_details()
    serializer_class = SubmissionSerializer
    filterset_class = SubmissionFilterSet
    permission_classes = [IsReadOnlyForSupport, IsReadOnlyForColleagues]
    ordering = ("-submitted_at", "-id")

    def list(self, request: Request) -> Response:
        # Not through get_queryset(): select_first_visible_rows must follow the filters and cursor.
        paginator = KeysetPagination()
        matching_rows = self.filter_queryset(Submission.objects.load_details())
        ordered_rows = paginator.apply_cursor(matching_rows, request, self.ordering)
        visible_rows = ordered_rows.select_first_visible_rows(self.user, paginator.fetch_size)
        page = paginator.build_page(list(visible_rows), request, self.ordering)
        return paginator.get_paginated_response(self.get_serializer(page, many=True).data)

    def create_row(self, fields: dict[str, Any]) -> Submission:
        return create_submission(self.user, fields)

    def partial_update(self, request: Request, pk: str) -> Response:
        # The mixin locks the submission, and the lock order is candidate before submission.
        lockable_candidates = Candidate.objects.select_for_update(of=["self"], no_key=True)
        self.locked_candidate = get_object_or_404(lockable_candidates, submissions=pk)
        return super().partial_update(request, pk)

    def update_row(self, row: Submission, changes: dict[str, Any]) -> None:
        update_submission(row, self.locked_candidate, changes)
        # The update can change duplicate_of and the placement through other instances.
        row.refresh_from_db(from_queryset=Submission.objects.load_details())

    @extend_schema(responses=RecentJobListSerializer)
    @action(detail=False, url_path="recent-jobs", permission_classes=[IsRecruiterOrAdmin])
    def list_jobs(self, request: Request) -> Response:
        """The jobs of the caller's newest submissions, for one-tap fills and suggestions."""
        jobs = list_recent_jobs(self.user)
        return Response(RecentJobListSerializer({"jobs": jobs}).data)

    @extend_schema(parameters=[DuplicateQuerySerializer], responses=DuplicateCheckSerializer)
    @action(detail=False, url_path="duplicate-check", permission_classes=[IsRecruiterOrAdmin])
    def check_duplicate(self, request: Request) -> Response:
        """The submission that one with these values would duplicate, if any."""
        fields = validate_input(DuplicateQuerySerializer, request.query_params, request)
        original_id = find_draft_original_id(build_submission(self.user, fields))
        original = self.get_queryset().filter(pk=original_id).first() if original_id else None
        return Response(DuplicateCheckSerializer({"duplicate_of": original}).data)


class PlacementViewSet(ListModelMixin, RetrieveModelMixin, VisibleRowsViewSet):
    """A placement is created, changed and removed through its submission."""

    queryset = Placement.objects.select_related("candidate", "submission")
    serializer_class = PlacementSerializer
    filterset_class = PlacementFilterSet
