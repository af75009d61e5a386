from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.permissions import IsAdmin
from apps.core.serializers import RowCountSerializer, validate_input
from apps.core.writes import IdempotentCreateMixin
from apps.leave.filters import ReviewedRequestFilterSet
from apps.leave.models import RequestStatus
from apps.leave.reviews import ReviewWorkflow, lock_user_attendance
from apps.leave.serializers import DecisionSerializer


class ReviewedRequestViewSet(
    IdempotentCreateMixin, ListModelMixin, RetrieveModelMixin, VisibleRowsViewSet
):
    # The routes of a ReviewedRequest model.

    workflow: ReviewWorkflow
    filterset_class = ReviewedRequestFilterSet

    def apply_approval(self, row: Any) -> None:
        """Apply the effects that approving `row` has on other rows."""

    def handle_decision(self, status: RequestStatus) -> Response:
        row = self.get_object()
        comment = validate_input(DecisionSerializer, self.request.data)["reviewer_comment"]
        lock_user_attendance(row.user)
        row.refresh_from_db(fields=["status"])
        self.workflow.record_decision(self.user, row, status, comment)
        if status == RequestStatus.APPROVED:
            self.apply_approval(row)
        return Response(self.get_serializer(row).data)

    @extend_schema(request=DecisionSerializer)
    @action(detail=True, methods=["post"], url_path="approve", permission_classes=[IsAdmin])
    def approve_request(self, request: Request, pk: str) -> Response:
        return self.handle_decision(RequestStatus.APPROVED)

    @extend_schema(request=DecisionSerializer)
    @action(detail=True, methods=["post"], url_path="reject", permission_classes=[IsAdmin])
    def reject_request(self, request: Request, pk: str) -> Response:
        return self.handle_decision(RequestStatus.REJECTED)

    @extend_schema(request=DecisionSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_request(self, request: Request, pk: str) -> Response:
        return self.handle_decision(RequestStatus.CANCELLED)

    @extend_schema(responses=RowCountSerializer)
    @action(detail=False, url_path="pending-count")
    def get_pending_count(self, request: Request) -> Response:
        return Response({"count": self.get_queryset().filter(status=RequestStatus.PENDING).count()})
