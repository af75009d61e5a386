from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.models import User
from apps.attendance.days import get_month_dates
from apps.attendance.geofence import Position
from apps.attendance.models import Attendance
from apps.attendance.serializers.attendance import (
    AttendanceQuerySerializer,
    AttendanceSerializer,
    PositionSerializer,
)
from apps.attendance.serializers.days import AttendanceCalendarSerializer, AttendanceTodaySerializer
from apps.attendance.services.check_in import record_check_in, record_check_out
from apps.attendance.services.summaries import get_attendance_today, get_calendar
from apps.core.errors import RowNotFoundError
from apps.core.serializers import validate_input


class AttendanceViewSet(VisibleRowsViewSet):
    queryset = Attendance.objects.all()
    serializer_class = AttendanceSerializer
    ordering = ("-work_date", "-id")

    def get_queried_user(self, query: dict[str, Any]) -> User:
        if query.get("user_id", self.user.id) == self.user.id:
            return self.user
        if not self.user.is_admin:
            raise RowNotFoundError
        return get_object_or_404(User.objects.filter_visible_rows(self.user), pk=query["user_id"])

    @extend_schema(parameters=[AttendanceQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_input(AttendanceQuerySerializer, request.query_params)
        rows = self.get_queryset().filter(user=self.get_queried_user(query))
        if "month" in query:
            rows = rows.filter(work_date__range=get_month_dates(query["month"]))
        page = self.paginate_queryset(rows)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(request=PositionSerializer, responses={201: AttendanceSerializer})
    @action(detail=False, methods=["post"], url_path="check-in")
    def create_check_in(self, request: Request) -> Response:
        position = Position(**validate_input(PositionSerializer, request.data))
        row = record_check_in(self.user, position)
        return Response(self.get_serializer(row).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=PositionSerializer)
    @action(detail=False, methods=["post"], url_path="check-out")
    def create_check_out(self, request: Request) -> Response:
        position = Position(**validate_input(PositionSerializer, request.data))
        return Response(self.get_serializer(record_check_out(self.user, position)).data)

    @extend_schema(responses=AttendanceTodaySerializer)
    @action(detail=False, url_path="today")
    def retrieve_today(self, request: Request) -> Response:
        return Response(AttendanceTodaySerializer(get_attendance_today(self.user)).data)

    @extend_schema(parameters=[AttendanceQuerySerializer], responses=AttendanceCalendarSerializer)
    @action(detail=False, url_path="calendar")
    def retrieve_calendar(self, request: Request) -> Response:
        query = validate_input(AttendanceQuerySerializer, request.query_params)
        calendar = get_calendar(self.get_queried_user(query), query.get("month"))
        return Response(AttendanceCalendarSerializer(calendar).data)
