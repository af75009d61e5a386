"""Exports of lists. Each takes the filters of its list route."""

from typing import Any

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.permissions import IsAdmin
from apps.candidates.filters import CandidateFilterSet
from apps.candidates.models import Candidate
from apps.imports import limits
from apps.imports.errors import LimitExceededError
from apps.imports.exports.columns import (
    CANDIDATE_COLUMNS,
    INTERVIEW_COLUMNS,
    PLACEMENT_COLUMNS,
    SUBMISSION_COLUMNS,
    build_list_worksheet,
)
from apps.imports.exports.workbook import XLSX_RESPONSES, Worksheet, build_workbook_response
from apps.interviews.filters import InterviewFilterSet
from apps.interviews.models import Interview
from apps.leave.filters import ReviewedRequestFilterSet
from apps.leave.models import LeaveRequest
from apps.leave.services import count_leave_days
from apps.submissions.filters import PlacementFilterSet, SubmissionFilterSet
from apps.submissions.models import Placement, Submission


class ListExportView(AuthenticatedView):
    permission_classes = [IsAdmin]
    pagination_class = None
    sheet_name: str
    columns: dict[str, str]
    ordering: tuple[str, ...]

    def build_worksheet(self, rows: QuerySet) -> Worksheet:
        zone_info = self.user.company.zone_info
        return build_list_worksheet(self.sheet_name, rows, self.columns, zone_info)

    @extend_schema(responses=XLSX_RESPONSES, filters=True)
    def get(self, request: Request) -> HttpResponse:
        """The filtered list as an XLSX file. More than 50,000 rows is 400 `limit_exceeded`."""
        all_rows: Any = self.get_queryset()
        rows = self.filter_queryset(all_rows.filter_visible_rows(self.user))
        if rows[limits.MAX_ROW_COUNT :].exists():
            raise LimitExceededError(
                f"An export holds up to {limits.MAX_ROW_COUNT:,} rows. "
                "Filter the list, then export from there."
            )
        worksheet = self.build_worksheet(rows.order_by(*self.ordering))
        return build_workbook_response(self.sheet_name.lower(), [worksheet])


class CandidateExportView(ListExportView):
    queryset = Candidate.objects.all()
    filterset_class = CandidateFilterSet
    sheet_name = "Candidates"
    columns = CANDIDATE_COLUMNS
    ordering = ("full_name", "id")


class SubmissionExportView(ListExportView):
    queryset = Submission.objects.all()
    filterset_class = SubmissionFilterSet
    sheet_name = "Submissions"
    columns = SUBMISSION_COLUMNS
    ordering = ("-submitted_at", "-id")


class InterviewExportView(ListExportView):
    queryset = Interview.objects.all()
    filterset_class = InterviewFilterSet
    sheet_name = "Interviews"
    columns = INTERVIEW_COLUMNS
    ordering = ("-starts_at", "-id")


class PlacementExportView(ListExportView):
    queryset = Placement.objects.all()
    filterset_class = PlacementFilterSet
    sheet_name = "Placements"
    columns = PLACEMENT_COLUMNS
    ordering = ("-created_at", "-id")


class LeaveExportView(ListExportView):
    queryset = LeaveRequest.objects.select_related("user", "reviewer").prefetch_schedules()
    filterset_class = ReviewedRequestFilterSet
    sheet_name = "Leave"
    ordering = ("-start_date", "-id")

    def build_worksheet(self, rows: QuerySet) -> Worksheet:
        headings = [
            *("Name", "Type", "From", "To", "Working days"),
            *("Status", "Reason", "Reviewer", "Comment"),
        ]
        cells = (
            [
                leave.user.full_name,
                leave.get_type_display(),
                leave.start_date,
                leave.end_date,
                count_leave_days(leave),
                leave.get_status_display(),
                leave.reason,
                leave.reviewer and leave.reviewer.full_name,
                leave.reviewer_comment,
            ]
            for leave in rows.iterator(chunk_size=2000)
        )
        return Worksheet(self.sheet_name, headings, cells)
