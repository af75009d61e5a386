from typing import Any

from django.core import signing
from django.db.models import F, Field, Func, QuerySet, Value
from django.db.models.lookups import GreaterThan, LessThan
from rest_framework.exceptions import ValidationError
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

PAGE_SIZE = 50


class Row(Func):
    function = "ROW"
    output_field: Field = Field()


class KeysetPagination(BasePagination):
    """Returns {results, next} in the order of the view's `ordering`.

    `ordering` lists non-null columns in one direction and ends with the id. DRF's CursorPagination
    keys on one column and repeats pages once 1,000 rows share a value, as imported rows do.
    """

    @property
    def fetch_size(self) -> int:
        """A page, and one more row that shows whether another page follows."""
        return PAGE_SIZE + 1

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        rows = self.apply_cursor(queryset, request, view.ordering)
        return self.build_page(list(rows[: self.fetch_size]), request, view.ordering)

    def apply_cursor(self, queryset: Any, request: Request, ordering: tuple[str, ...]) -> Any:
        """Order `queryset`, and skip the rows up to the cursor of `request`."""
        if cursor := request.query_params.get("cursor"):
            try:
                last_key = create_cursor_signer(ordering).unsign_object(cursor)
            except signing.BadSignature as error:
                raise ValidationError({"cursor": "Refresh the list and try again."}) from error
            queryset = filter_rows_after(queryset, ordering, last_key)
        return queryset.order_by(*ordering)

    def build_page(self, rows: list[Any], request: Request, ordering: tuple[str, ...]) -> list[Any]:
        """Return the page of the first `fetch_size` `rows`, and set next_url."""
        page = rows[:PAGE_SIZE]
        self.next_url = None
        if len(rows) > PAGE_SIZE:
            last_key = [str(getattr(page[-1], name.lstrip("-"))) for name in ordering]
            cursor = create_cursor_signer(ordering).sign_object(last_key)
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", cursor)
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {
                "results": schema,
                "next": {"type": "string", "format": "uri", "nullable": True},
            },
        }


def create_cursor_signer(ordering: tuple[str, ...]) -> signing.Signer:
    return signing.Signer(salt=f"cursor:{','.join(ordering)}")


def filter_rows_after(queryset: QuerySet, ordering: tuple[str, ...], key: list[str]) -> QuerySet:
    columns = Row(*(F(name.lstrip("-")) for name in ordering))
    comparison = LessThan if ordering[0].startswith("-") else GreaterThan
    return queryset.filter(comparison(columns, Row(*map(Value, key))))
