from typing import Any

from apps.attendance.models import Correction
from apps.attendance.serializers.corrections import CorrectionSerializer
from apps.attendance.services.corrections import (
    CORRECTION_WORKFLOW,
    apply_correction,
    request_correction,
)
from apps.leave.review_views import ReviewedRequestViewSet


class CorrectionViewSet(ReviewedRequestViewSet):
    queryset = Correction.objects.select_related("user", "reviewer")
    serializer_class = CorrectionSerializer
    workflow = CORRECTION_WORKFLOW

    def create_row(self, fields: dict[str, Any]) -> Correction:
        return request_correction(self.user, fields)

    def apply_approval(self, row: Correction) -> None:
        apply_correction(row)
