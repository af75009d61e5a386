from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.permissions import IsRecruiterOrAdmin
from apps.core.writes import IdempotentCreateMixin, omit_write_metadata
from apps.requirements.filters import RequirementFilterSet
from apps.requirements.models import Requirement
from apps.requirements.serializers import CandidateMatchListSerializer, RequirementSerializer
from apps.requirements.services.editing import create_requirement, update_requirement
from apps.requirements.services.matching import list_matches


class RequirementViewSet(
    IdempotentCreateMixin, ListModelMixin, RetrieveModelMixin, VisibleRowsViewSet
):
    queryset = Requirement.objects.load_details()
    serializer_class = RequirementSerializer
    filterset_class = RequirementFilterSet
    permission_classes = [IsRecruiterOrAdmin]

    def create_row(self, fields: dict[str, Any]) -> Requirement:
        requirement = create_requirement(self.user, fields)
        return Requirement.objects.load_details().get(pk=requirement.pk)

    def partial_update(self, request: Request, pk: str) -> Response:
        lockable_rows = self.get_queryset().select_for_update(of=["self"], no_key=True)
        requirement = get_object_or_404(lockable_rows, pk=pk)
        serializer = self.get_serializer(requirement, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        update_requirement(self.user, requirement, omit_write_metadata(serializer.validated_data))
        # Not through get_queryset(): the caller may have removed their own assignment.
        return Response(self.get_serializer(Requirement.objects.load_details().get(pk=pk)).data)

    @extend_schema(responses=CandidateMatchListSerializer)
    @action(detail=True, url_path="matches")
    def list_candidate_matches(self, request: Request, pk: str) -> Response:
        """The caller's candidates, ranked by the skills that they share with the requirement."""
        matches = list_matches(self.user, self.get_object())
        context = self.get_serializer_context()
        return Response(CandidateMatchListSerializer({"matches": matches}, context=context).data)
