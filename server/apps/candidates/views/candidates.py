from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import DestroyModelMixin, ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.permissions import IsReadOnlyForSupport
from apps.candidates.filters import CandidateFilterSet
from apps.candidates.models import Candidate
from apps.candidates.serializers import (
    CandidateSerializer,
    SkillListSerializer,
)
from apps.candidates.services.editing import create_candidate, delete_candidate, update_candidate
from apps.candidates.services.skills import list_common_skills
from apps.core.serializers import RowCountSerializer
from apps.core.writes import IdempotentCreateMixin, LastWriteWinsUpdateMixin


class CandidateViewSet(
    IdempotentCreateMixin,
    LastWriteWinsUpdateMixin,
    ListModelMixin,
    RetrieveModelMixin,
    DestroyModelMixin,
    VisibleRowsViewSet,
):
    queryset = Candidate.objects.all()
    serializer_class = CandidateSerializer
    filterset_class = CandidateFilterSet
    permission_classes = [IsReadOnlyForSupport]

    def create_row(self, fields: dict[str, Any]) -> Candidate:
        return create_candidate(self.user, fields)

    def update_row(self, row: Candidate, changes: dict[str, Any]) -> None:
        update_candidate(self.user, row, changes)

    def perform_destroy(self, instance: Any) -> None:
        delete_candidate(instance)

    @extend_schema(responses=RowCountSerializer)
    @action(detail=False, url_path="count")
    def get_count(self, request: Request) -> Response:
        return Response({"count": self.get_queryset().count()})

    @extend_schema(responses=SkillListSerializer)
    @action(detail=False, url_path="skills")
    def list_skills(self, request: Request) -> Response:
        """The most frequent tags of the caller's newest candidates, for suggestions."""
        return Response({"skills": list_common_skills(self.get_queryset())})
