from math import isfinite
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.core.fields import BoundedDateField


class CoordinateField(serializers.FloatField):
    """Degrees from -`limit` to `limit`. NaN needs its own check: it passes range validators."""

    def __init__(self, limit: int, **kwargs: Any) -> None:
        super().__init__(min_value=-limit, max_value=limit, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        if not isfinite(degrees):
            self.fail("invalid")
        return degrees


@extend_schema_field({"type": "string", "pattern": r"^\d{4}-\d{2}$"})
class MonthField(BoundedDateField):
    """Parses YYYY-MM to the first date of that month."""

    input_formats = ["%Y-%m"]
