from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers

ERROR_SERIALIZER = inline_serializer(
    "Error",
    {
        "code": serializers.CharField(),
        "detail": serializers.CharField(),
        "fields": serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()), required=False
        ),
        "context": serializers.DictField(required=False),
    },
)


class WallTimeFieldExtension(OpenApiSerializerFieldExtension):
    """Replaces the default format "time", which requires a UTC offset."""

    target_class = serializers.TimeField
    match_subclasses = True

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        pattern = r"^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$"
        return {"type": "string", "pattern": pattern}


class ErrorDocumentingSchema(AutoSchema):
    """Adds the shared error body to every operation, and the replay response to creates."""

    def resolve_serializer(self, serializer: Any, *args: Any, **kwargs: Any) -> Any:
        """Mark a serializer's `role_dependent_fields` as optional, also when they are read-only."""
        component = super().resolve_serializer(serializer, *args, **kwargs)
        optional_names = getattr(serializer, "role_dependent_fields", ())
        if optional_names and "required" in component.schema:
            required_names = component.schema["required"]
            component.schema["required"] = [
                name for name in required_names if name not in optional_names
            ]
        return component

    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        responses = operation["responses"]
        if "201" in responses and hasattr(self.view, "create_row"):
            responses["200"] = {**responses["201"], "description": "The stored row, on a replay."}
        error_component = self.resolve_serializer(ERROR_SERIALIZER, "response")
        responses["4XX"] = {
            "description": "A refusal.",
            "content": {"application/json": {"schema": error_component.ref}},
        }
        return operation
