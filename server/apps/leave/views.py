from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from apps.companies.periods import get_company_date
from apps.core.serializers import validate_input
from apps.leave.models import LeaveRequest, RequestStatus
from apps.leave.review_views import ReviewedRequestViewSet
from apps.leave.serializers import (
    LeaveSerializer,
    LeaveSummaryQuerySerializer,
    LeaveSummarySerializer,
)
from apps.leave.services import LEAVE_WORKFLOW, count_days_by_type, request_leave


class LeaveViewSet(ReviewedRequestViewSet):
    queryset = LeaveRequest.objects.select_related("user", "reviewer").prefetch_schedules()
    serializer_class = LeaveSerializer
    workflow = LEAVE_WORKFLOW
    ordering = ("-start_date", "-id")

    def filter_queryset(self, queryset: Any) -> QuerySet:
        if self.user.is_admin and self.request.query_params.get("status") == RequestStatus.PENDING:
            # The pending queue starts with the request that needs a decision soonest.
            self.ordering = ("start_date", "id")
            queryset = queryset.annotate_overlaps()
        return super().filter_queryset(queryset)

    def create_row(self, fields: dict[str, Any]) -> LeaveRequest:
        return request_leave(self.user, fields)

    @extend_schema(parameters=[LeaveSummaryQuerySerializer], responses=LeaveSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        """The caller's approved working days of leave in a calendar year."""
        query = validate_input(LeaveSummaryQuerySerializer, request.query_params)
        year = query.get("year", get_company_date(self.user.company).year)
        summary = {"year": year, "day_counts_by_type": count_days_by_type(self.user, year)}
        return Response(LeaveSummarySerializer(summary).data)
