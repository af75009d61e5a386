from typing import Any

from django import forms
from django.db import models
from django_filters import rest_framework as filters

from apps.core.errors import RowNotFoundError
from apps.core.naming import convert_to_camel_case


class ApiFilterSet(filters.FilterSet):
    """Exposes snake_case filters as camelCase query parameters."""

    def __init__(self, data: Any = None, *args: Any, **kwargs: Any) -> None:
        # FilterSet copies each of base_filters and builds its form field, on every request.
        self.base_filters: dict[str, filters.Filter] = {
            name: item for name, item in self.base_filters.items() if name in (data or {})
        }
        super().__init__(data, *args, **kwargs)

    @classmethod
    def get_filters(cls) -> dict[str, filters.Filter]:
        return {convert_to_camel_case(name): item for name, item in super().get_filters().items()}


class NonBlankSelectMultiple(forms.SelectMultiple):
    def value_from_datadict(self, data: Any, files: Any, name: str) -> Any:
        values = super().value_from_datadict(data, files, name)
        return [] if values == [""] else values


class ChoiceListFilter(filters.MultipleChoiceFilter):
    """Matches any value of a repeated parameter. Like other filters, it ignores a blank one."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(distinct=False, widget=NonBlankSelectMultiple, **kwargs)


class VisibleRowFilter(filters.UUIDFilter):
    """Filters by a related id, and responds 404 when the caller may not see that row."""

    def __init__(self, related_model: type[models.Model], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.related_model: Any = related_model

    def filter(self, queryset: models.QuerySet, value: Any) -> models.QuerySet:
        if value is None:
            return queryset
        visible_rows = self.related_model.objects.filter_visible_rows(self.parent.request.user)
        if not visible_rows.filter(pk=value).exists():
            raise RowNotFoundError
        return super().filter(queryset, value)
