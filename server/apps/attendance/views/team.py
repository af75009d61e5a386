from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.permissions import IsAdmin
from apps.attendance.days import get_month_dates
from apps.attendance.serializers.days import (
    TeamDayQuerySerializer,
    TeamDaySerializer,
    TeamMemberTotalsSerializer,
    TeamMonthQuerySerializer,
)
from apps.attendance.services.summaries import filter_team_members, list_team_days, list_team_totals
from apps.companies.periods import get_company_date
from apps.core.serializers import validate_input


class TeamDayView(AuthenticatedView):
    permission_classes = [IsAdmin]

    @extend_schema(parameters=[TeamDayQuerySerializer], responses=TeamDaySerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(TeamDayQuerySerializer, request.query_params)
        return Response(TeamDaySerializer({"members": list_team_days(query.get("date"))}).data)


class TeamMonthView(AuthenticatedView):
    permission_classes = [IsAdmin]
    filter_backends = []
    ordering = ("full_name", "id")

    @extend_schema(
        parameters=[TeamMonthQuerySerializer], responses=TeamMemberTotalsSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        query = validate_input(TeamMonthQuerySerializer, request.query_params)
        month = query.get("month") or get_company_date(self.user.company)
        users = filter_team_members(*get_month_dates(month))
        page = self.paginate_queryset(users.filter(full_name__icontains=query["search"]))
        members = list_team_totals(page or [], month)
        return self.get_paginated_response(TeamMemberTotalsSerializer(members, many=True).data)
