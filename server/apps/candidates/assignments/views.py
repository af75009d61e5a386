from django.db.models import F
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView, VisibleRowsViewSet
from apps.accounts.permissions import IsAdmin, IsRecruiterOrAdmin
from apps.candidates.assignments.serializers import (
    AssignmentBatchSerializer,
    AssignmentResultSerializer,
    AssignmentSerializer,
)
from apps.candidates.filters import CandidateFilterSet
from apps.candidates.models import Candidate
from apps.candidates.services.assignments import assign_candidates_by_id
from apps.core.serializers import validate_input


class AssignmentViewSet(ListModelMixin, VisibleRowsViewSet):
    """The caller's candidates that an admin assigned, latest assignment first."""

    queryset = Candidate.objects.filter(assigned_at__isnull=False).annotate(
        owner_name=F("owner__full_name"), assigned_by_name=F("assigned_by__full_name")
    )
    serializer_class = AssignmentSerializer
    filterset_class = CandidateFilterSet
    permission_classes = [IsRecruiterOrAdmin]
    ordering = ("-assigned_at", "-id")


class AssignmentBatchView(AuthenticatedView):
    permission_classes = [IsAdmin]

    @extend_schema(request=AssignmentBatchSerializer, responses=AssignmentResultSerializer)
    def post(self, request: Request) -> Response:
        """Assigns every candidate or none. A replay changes nothing."""
        fields = validate_input(AssignmentBatchSerializer, request.data, request)
        assigned_count = assign_candidates_by_id(self.user, **fields)
        return Response(AssignmentResultSerializer({"assigned_count": assigned_count}).data)
