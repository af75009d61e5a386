from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.companies.periods import get_period_bounds
from apps.core.serializers import validate_input
from apps.core.versioned_cache import get_or_calculate
from apps.reports.date_ranges import describe_period, get_start_date
from apps.reports.serializers.rankings import (
    RankingsQuerySerializer,
    RankingsSerializer,
    ScoreRecordSerializer,
    ScoreRecordsQuerySerializer,
)
from apps.reports.services.rankings import get_rankings
from apps.reports.services.score_records import list_score_records
from apps.reports.views.base import PersonReportView


class RankingsView(AuthenticatedView):
    @extend_schema(parameters=[RankingsQuerySerializer], responses=RankingsSerializer)
    def get(self, request: Request) -> HttpResponse:
        query = validate_input(RankingsQuerySerializer, request.query_params)
        company, unit, role = self.user.company, query["unit"], query.get("role")
        period = get_period_bounds(company, unit, query["day"])

        def render_rankings() -> bytes:
            rows = get_rankings(company, unit, get_start_date(period), role).rows
            serializer = RankingsSerializer({**describe_period(period), "rows": rows})
            return JSONRenderer().render(serializer.data)

        cache_key = ("rankings", period, role, company.point_weights)
        content = get_or_calculate(company.id, cache_key, render_rankings)
        return HttpResponse(content, content_type=JSONRenderer.media_type)


class ScoreRecordsView(PersonReportView):
    filter_backends = []
    ordering = ("-counted_at", "-id")

    @extend_schema(
        parameters=[ScoreRecordsQuerySerializer], responses=ScoreRecordSerializer(many=True)
    )
    def get(self, request: Request, pk: UUID) -> Response:
        """The records that count towards a score: the caller's own or, for an admin, anyone's."""
        query = validate_input(ScoreRecordsQuerySerializer, request.query_params)
        period = get_period_bounds(self.user.company, query["unit"], query["day"])
        records = list_score_records(self.get_person(pk), period, query["kind"])
        page = self.paginate_queryset(records)
        return self.get_paginated_response(ScoreRecordSerializer(page, many=True).data)
