from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.models import Role
from apps.accounts.permissions import IsAdmin
from apps.core.serializers import validate_input
from apps.imports.exports.workbook import XLSX_RESPONSES, Worksheet, build_workbook_response
from apps.reports.date_ranges import get_end_date, get_start_date
from apps.reports.serializers.rankings import RankingsQuerySerializer
from apps.reports.services.rankings import get_rankings

HEADINGS = [
    *("Rank", "Name", "Role", "Points"),
    *("Submissions", "Interviews", "Placements", "From", "To"),
]


class RankingsExportView(AuthenticatedView):
    permission_classes = [IsAdmin]

    @extend_schema(parameters=[RankingsQuerySerializer], responses=XLSX_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        """The rankings of one period as an XLSX file."""
        query = validate_input(RankingsQuerySerializer, request.query_params)
        period, rows = get_rankings(self.user.company, **query)
        cells = [
            [
                row.rank,
                row.full_name,
                Role(row.role).label,
                row.points,
                row.submission_count,
                row.interview_count,
                row.placement_count,
                get_start_date(period),
                get_end_date(period),
            ]
            for row in rows
        ]
        return build_workbook_response("rankings", [Worksheet("Rankings", HEADINGS, cells)])
