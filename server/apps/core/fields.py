from datetime import date, datetime
from functools import cache
from pathlib import PurePath
from typing import Any
from urllib.parse import unquote
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError
from django.db import models
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.core.errors import RowNotFoundError

# The bounds keep date arithmetic and time zone conversion clear of overflow.
MIN_YEAR = 1970
MAX_YEAR = 2999


@cache
def get_time_zone_names() -> set[str]:
    # These two entries of the system database are not IANA zones, and Intl rejects them.
    return available_timezones() - {"Factory", "localtime"}


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in get_time_zone_names():
        raise ValidationError("Choose a time zone from the list.")


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"Enter a date between {MIN_YEAR} and {MAX_YEAR}.")


class TextField(serializers.CharField):
    """Reads null as the empty string where the text is optional."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation("" if data is None and self.allow_blank else data)


class EmailField(TextField, serializers.EmailField):
    pass


class UrlField(TextField, serializers.URLField):
    pass


class UploadField(serializers.FileField):
    """Decodes the file name, which React Native's FormData percent-encodes."""

    def to_internal_value(self, data: Any) -> Any:
        upload = super().to_internal_value(data)
        decoded_name = unquote(str(upload.name))
        if "\x00" not in decoded_name and PurePath(decoded_name).suffix:
            upload.name = PurePath(decoded_name).name
        return upload


class BoundedDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        validate_year(parsed_date)
        return parsed_date


class BoundedDateTimeField(serializers.DateTimeField):
    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        validate_year(instant)
        return instant


@extend_schema_field(OpenApiTypes.UUID)
class VisibleRowField(serializers.UUIDField):
    """A related id, resolved through the caller's visible rows. Foreign keys ignore policies.

    Declare it as `owner_id = VisibleRowField(User, source="owner")`.
    """

    def __init__(self, model: type[models.Model], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.model: Any = model

    def get_attribute(self, instance: Any) -> Any:
        return getattr(instance, f"{self.source}_id")

    def to_internal_value(self, data: Any) -> Any:
        visible_rows = self.model.objects.filter_visible_rows(self.context["request"].user)
        row = visible_rows.filter(pk=super().to_internal_value(data)).first()
        if row is None:
            message = f"This {self.model._meta.verbose_name} is no longer available to you."
            raise RowNotFoundError(message, fields={str(self.field_name): [message]})
        return row
