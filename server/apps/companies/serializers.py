from rest_framework import serializers

from apps.companies.models import Company, Office
from apps.core.serializers import ApiModelSerializer, ApiSerializer


class PointWeightsSerializer(ApiSerializer):
    submission = serializers.IntegerField(min_value=0, max_value=1000)
    interview = serializers.IntegerField(min_value=0, max_value=1000)
    placement = serializers.IntegerField(min_value=0, max_value=1000)


class CompanySerializer(ApiModelSerializer[Company]):
    point_weights = PointWeightsSerializer()

    class Meta:
        model = Company
        fields = [
            "id",
            "name",
            "code",
            "allowed_domains",
            "time_zone",
            "week_starts_on",
            "point_weights",
            "created_at",
        ]
        read_only_fields = ["code"]


class OfficeSerializer(ApiModelSerializer[Office]):
    class Meta:
        model = Office
        fields = [
            "id",
            "name",
            "lat",
            "lng",
            "radius_m",
            "time_zone",
            "late_threshold_time",
            "workday_end_time",
            "working_days",
        ]
