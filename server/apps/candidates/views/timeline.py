from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.permissions import IsRecruiterOrAdmin
from apps.candidates.models import Candidate
from apps.candidates.serializers import TimelineEntrySerializer
from apps.candidates.services.timeline import build_timeline


class TimelineView(AuthenticatedView):
    permission_classes = [IsRecruiterOrAdmin]
    ordering = ("-history_date", "-history_id")

    @extend_schema(responses=TimelineEntrySerializer(many=True), filters=False)
    def get(self, request: Request, pk: UUID) -> Response:
        candidate = get_object_or_404(Candidate.objects.filter_visible_rows(self.user), pk=pk)
        versions: Any = self.paginate_queryset(candidate.history.select_related("history_user"))
        entries = build_timeline(candidate, versions)
        return self.get_paginated_response(TimelineEntrySerializer(entries, many=True).data)
