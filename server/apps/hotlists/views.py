from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import DestroyModelMixin, ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import VisibleRowsViewSet
from apps.accounts.permissions import IsRecruiterOrAdmin
from apps.candidates.models import Candidate
from apps.core.after_commit import publish_change
from apps.core.writes import IdempotentCreateMixin, LastWriteWinsUpdateMixin, save_changes
from apps.hotlists.models import Hotlist
from apps.hotlists.serializers import HotlistCandidatesSerializer, HotlistSerializer


class HotlistViewSet(
    IdempotentCreateMixin,
    LastWriteWinsUpdateMixin,
    ListModelMixin,
    RetrieveModelMixin,
    DestroyModelMixin,
    VisibleRowsViewSet,
):
    queryset = Hotlist.objects.all()
    serializer_class = HotlistSerializer
    permission_classes = [IsRecruiterOrAdmin]

    def create_row(self, fields: dict[str, Any]) -> Hotlist:
        publish_change(self.user.company_id, ["hotlists"])
        return Hotlist.objects.create(company_id=self.user.company_id, user=self.user, **fields)

    def update_row(self, row: Hotlist, changes: dict[str, Any]) -> None:
        save_changes(row, changes)
        publish_change(self.user.company_id, ["hotlists"])

    def perform_destroy(self, instance: Any) -> None:
        instance.delete()
        publish_change(self.user.company_id, ["hotlists"])

    @extend_schema(responses=HotlistCandidatesSerializer)
    @action(detail=True, url_path="candidates")
    def list_candidates(self, request: Request, pk: UUID) -> Response:
        """The hotlist's candidates that the caller may still see, in its order, as one page."""
        candidate_ids = self.get_object().candidate_ids
        rows_by_id = Candidate.objects.filter_visible_rows(self.user).in_bulk(candidate_ids)
        candidates = [rows_by_id[row_id] for row_id in candidate_ids if row_id in rows_by_id]
        return Response(HotlistCandidatesSerializer({"results": candidates, "next": None}).data)
