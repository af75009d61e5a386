from typing import Any

from rest_framework import serializers

from apps.core.fields import MAX_YEAR, MIN_YEAR, TextField
from apps.core.serializers import ApiModelSerializer, ApiSerializer, ModelT
from apps.leave.models import MAX_COMMENT_LENGTH, LeaveRequest, RequestStatus
from apps.leave.services import count_leave_days

MAX_LEAVE_DAY_COUNT = 366
REVIEWED_REQUEST_FIELDS = [
    "id",
    "company_id",
    "user_id",
    "user_name",
    "user_role",
    "reason",
    "status",
    "reviewer_id",
    "reviewer_name",
    "reviewer_comment",
    "created_at",
]


class ReviewedRequestSerializer(ApiModelSerializer[ModelT]):
    id = serializers.UUIDField(required=False)
    company_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    user_name = serializers.CharField(source="user.full_name", read_only=True)
    user_role = serializers.CharField(source="user.role", read_only=True)
    reviewer_id = serializers.UUIDField(read_only=True, allow_null=True)
    reviewer_name = serializers.CharField(
        source="reviewer.full_name", read_only=True, allow_null=True
    )


class DecisionSerializer(ApiSerializer):
    reviewer_comment = TextField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, default="")


class LeaveOverlapSerializer(ApiSerializer):
    user_name = serializers.CharField()
    status = serializers.ChoiceField(RequestStatus.choices)
    start_date = serializers.DateField()
    end_date = serializers.DateField()


class LeaveSerializer(ReviewedRequestSerializer[LeaveRequest]):
    day_count = serializers.SerializerMethodField()
    overlaps = LeaveOverlapSerializer(
        many=True,
        read_only=True,
        default=list,
        help_text="Up to 6 colleagues' requests on these dates, in an admin's pending queue only.",
    )

    class Meta:
        model = LeaveRequest
        fields = [
            *REVIEWED_REQUEST_FIELDS,
            "type",
            "start_date",
            "end_date",
            "half_day",
            "day_count",
            "overlaps",
        ]

    def get_day_count(self, leave: LeaveRequest) -> float:
        return count_leave_days(leave)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if day_count < 1:
            raise serializers.ValidationError({"endDate": "End on or after the start date."})
        if day_count > MAX_LEAVE_DAY_COUNT:
            raise serializers.ValidationError({"endDate": "Request up to a year at a time."})
        if attrs.get("half_day") and day_count > 1:
            raise serializers.ValidationError({"halfDay": "A half day covers one date only."})
        return attrs


class LeaveSummaryQuerySerializer(ApiSerializer):
    year = serializers.IntegerField(min_value=MIN_YEAR, max_value=MAX_YEAR, required=False)


class LeaveSummarySerializer(ApiSerializer):
    year = serializers.IntegerField()
    day_counts_by_type = serializers.DictField(child=serializers.FloatField())
