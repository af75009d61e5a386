from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.core.serializers import validate_input
from apps.core.writes import IdempotentCreateMixin, LastWriteWinsUpdateMixin
from apps.interviews.filters import InterviewFilterSet, InterviewPeriod
from apps.interviews.models import Interview
from apps.interviews.permissions import IsParticipantOrReadOnly
from apps.interviews.serializers import (
    ClashQuerySerializer,
    InterviewClashesSerializer,
    InterviewSerializer,
)
from apps.interviews.services.clashes import find_clashes
from apps.interviews.services.editing import create_interview, update_interview


class InterviewViewSet(
    IdempotentCreateMixin,
    LastWriteWinsUpdateMixin,
    ListModelMixin,
    RetrieveModelMixin,
    VisibleRowsViewSet,
):
    queryset = Interview.objects.select_candidate_name()
    serializer_class = InterviewSerializer
    filterset_class = InterviewFilterSet
    permission_classes = [IsParticipantOrReadOnly]
    ordering = ("-starts_at", "-id")

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        """Upcoming interviews are listed earliest first, and all others latest first."""
        if request.query_params.get("period") == InterviewPeriod.UPCOMING:
            self.ordering = ("starts_at", "id")
        return super().list(request, *args, **kwargs)

    def create_row(self, fields: dict[str, Any]) -> Interview:
        return create_interview(self.user, fields)

    def update_row(self, row: Interview, changes: dict[str, Any]) -> None:
        update_interview(self.user, row, changes)

    @extend_schema(parameters=[ClashQuerySerializer], responses=InterviewClashesSerializer)
    @action(detail=False, url_path="clashes")
    def check_clashes(self, request: Request) -> Response:
        """Whether the candidate and the support person are free for an interview."""
        draft = validate_input(ClashQuerySerializer, request.query_params, request)
        return Response(InterviewClashesSerializer(find_clashes(self.user, draft)).data)
