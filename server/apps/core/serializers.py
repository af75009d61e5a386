from datetime import UTC
from typing import Any, TypeVar

from django.db import models
from django.utils.functional import cached_property
from rest_framework import serializers
from rest_framework.fields import SkipField
from rest_framework.request import Request

from apps.core.fields import BoundedDateField, BoundedDateTimeField, EmailField, TextField, UrlField
from apps.core.naming import convert_to_camel_case

ModelT = TypeVar("ModelT", bound=models.Model)


class ApiSerializer(serializers.Serializer):
    """Exposes snake_case fields under camelCase names. `validated_data` stays snake_case."""

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for field in fields.values():
            if isinstance(field, serializers.DateTimeField):
                # Otherwise the field looks up the current time zone for each value.
                field.timezone = UTC
        return rename_fields(self, fields)

    @cached_property
    def output_fields(self) -> list[tuple[str, serializers.Field, str | None]]:
        """(name, field, source) of each readable field. A custom get_attribute has no source."""
        return [
            (name, field, None if overrides_get_attribute(field) else str(field.source))
            for name, field in self.fields.items()
            if not field.write_only
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Equals DRF's method, but reads a stored value without the cost of get_attribute."""
        stored_values = (
            instance if isinstance(instance, dict) else getattr(instance, "__dict__", {})
        )
        representation = {}
        for name, field, source in self.output_fields:
            try:
                value = (
                    stored_values[source]
                    if source in stored_values
                    else field.get_attribute(instance)
                )
            except SkipField:
                continue
            representation[name] = None if value is None else field.to_representation(value)
        return representation


class ApiModelSerializer(ApiSerializer, serializers.ModelSerializer[ModelT]):
    """The ModelSerializer counterpart of ApiSerializer."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: TextField,
        models.TextField: TextField,
        models.EmailField: EmailField,
        models.URLField: UrlField,
        models.DateField: BoundedDateField,
        models.DateTimeField: BoundedDateTimeField,
    }


def overrides_get_attribute(field: serializers.Field) -> bool:
    return type(field).get_attribute is not serializers.Field.get_attribute


def rename_fields(serializer: serializers.Serializer, fields: dict[str, Any]) -> dict[str, Any]:
    """Key `fields` by camelCase name. Sources, get_* and validate_* methods stay snake_case."""
    renamed_fields = {}
    for name, field in fields.items():
        api_name = convert_to_camel_case(name)
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        elif api_name != name:
            field.source = field.source or name
        if validate_field := getattr(serializer, f"validate_{name}", None):
            setattr(serializer, f"validate_{api_name}", validate_field)
        renamed_fields[api_name] = field
    return renamed_fields


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, request: Request | None = None
) -> dict[str, Any]:
    """Return the validated `data`. A serializer with a VisibleRowField needs `request`."""
    serializer = serializer_class(data=data, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


class RowCountSerializer(ApiSerializer):
    count = serializers.IntegerField()


class WriteMetadataSerializer(ApiSerializer):
    """The fields that make a write idempotent and order it against other writes."""

    id = serializers.UUIDField(required=False)
    updated_at = BoundedDateTimeField(required=False)
    write_id = serializers.UUIDField(required=False, write_only=True)


class SyncedModelSerializer(ApiModelSerializer[ModelT]):
    """Base for a SyncedModel. Meta.fields must list id, updated_at and write_id."""

    id = serializers.UUIDField(required=False)
    updated_at = BoundedDateTimeField(required=False)
    write_id = serializers.UUIDField(required=False, write_only=True)
