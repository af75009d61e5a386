from typing import Any

from rest_framework import serializers

from apps.attendance.models import Correction, CorrectionKind
from apps.leave.serializers import REVIEWED_REQUEST_FIELDS, ReviewedRequestSerializer


class CorrectionSerializer(ReviewedRequestSerializer[Correction]):
    """`checkInTime` and `checkOutTime` are wall times at the office, within the work day."""

    check_in_time = serializers.TimeField(write_only=True, allow_null=True, default=None)
    check_out_time = serializers.TimeField(write_only=True, allow_null=True, default=None)

    class Meta:
        model = Correction
        fields = [
            *REVIEWED_REQUEST_FIELDS,
            "kind",
            "work_date",
            "time_zone",
            "check_in_time",
            "check_out_time",
            "check_in_at",
            "check_out_at",
            "recorded_check_in_at",
            "recorded_check_out_at",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] != CorrectionKind.MISSED_CHECK_OUT:
            if attrs["check_in_time"] is None:
                raise serializers.ValidationError({"checkInTime": "Choose when you started."})
            return attrs
        if attrs["check_out_time"] is None:
            raise serializers.ValidationError({"checkOutTime": "Choose when you finished."})
        return {**attrs, "check_in_time": None}
