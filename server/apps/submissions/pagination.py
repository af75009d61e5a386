from typing import Any

from rest_framework.request import Request

from apps.core.pagination import KeysetPagination


class VisibleSubmissionPagination(KeysetPagination):
    """Applies the access rule together with the page limit, after the filters and the cursor."""

    def fetch_rows(self, queryset: Any, row_count: int, request: Request) -> list[Any]:
        return list(queryset.select_first_visible_rows(request.user, row_count))
