from typing import Any

from django.core.validators import DomainNameValidator
from rest_framework import serializers

from apps.companies.models import MAX_WEEKLY_TARGET, Company, Office
from apps.core.serializers import ApiModelSerializer, ApiSerializer

MAX_DOMAIN_COUNT = 20


class DomainField(serializers.CharField):
    default_validators = [
        DomainNameValidator(accept_idna=False, message="Enter a domain such as example.com.")
    ]

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower().removeprefix("@").removesuffix(".")


class PointWeightsSerializer(ApiSerializer):
    submission = serializers.IntegerField(min_value=0, max_value=1000)
    interview = serializers.IntegerField(min_value=0, max_value=1000)
    placement = serializers.IntegerField(min_value=0, max_value=1000)


class WeeklyTargetsSerializer(serializers.Serializer):
    """The keys are role values."""

    bench_sales = serializers.IntegerField(min_value=0, max_value=MAX_WEEKLY_TARGET)
    tech_recruiter = serializers.IntegerField(min_value=0, max_value=MAX_WEEKLY_TARGET)


class CompanySerializer(ApiModelSerializer[Company]):
    allowed_domains = serializers.ListField(
        child=DomainField(max_length=253), min_length=1, max_length=MAX_DOMAIN_COUNT
    )
    point_weights = PointWeightsSerializer()
    weekly_targets = WeeklyTargetsSerializer()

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
            "weekly_targets",
            "created_at",
        ]
        read_only_fields = ["code"]

    def validate_allowed_domains(self, domains: list[str]) -> list[str]:
        return list(dict.fromkeys(domains))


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
