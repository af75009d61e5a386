from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.permissions import IsAdmin
from apps.companies.periods import get_period_bounds
from apps.core.serializers import validate_input
from apps.reports.serializers.insights import (
    BreakdownQuerySerializer,
    BreakdownSerializer,
    InsightsQuerySerializer,
    PersonInsightsSerializer,
    TeamInsightsSerializer,
)
from apps.reports.services.funnel import count_funnel_by_group
from apps.reports.services.insights import get_person_insights, get_team_insights
from apps.reports.views.base import PersonReportView


class TeamInsightsView(AuthenticatedView):
    permission_classes = [IsAdmin]

    @extend_schema(parameters=[InsightsQuerySerializer], responses=TeamInsightsSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(InsightsQuerySerializer, request.query_params)
        return Response(TeamInsightsSerializer(get_team_insights(self.user.company, **query)).data)


class BreakdownView(AuthenticatedView):
    permission_classes = [IsAdmin]

    @extend_schema(parameters=[BreakdownQuerySerializer], responses=BreakdownSerializer)
    def get(self, request: Request) -> Response:
        """The vendors or clients with the most submissions in the period."""
        query = validate_input(BreakdownQuerySerializer, request.query_params)
        period = get_period_bounds(self.user.company, query["unit"], query["day"])
        groups = count_funnel_by_group(period, query["group"])
        return Response(BreakdownSerializer({"groups": groups}).data)


class PersonInsightsView(PersonReportView):
    @extend_schema(
        operation_id="insights_person_retrieve",
        parameters=[InsightsQuerySerializer],
        responses=PersonInsightsSerializer,
    )
    def get(self, request: Request, pk: UUID) -> Response:
        """The caller's own figures or, for an admin, anyone's."""
        query = validate_input(InsightsQuerySerializer, request.query_params)
        insights = get_person_insights(self.get_person(pk), **query)
        return Response(PersonInsightsSerializer(insights).data)
