from typing import Any, cast

from django.db.models import QuerySet
from rest_framework.generics import GenericAPIView
from rest_framework.viewsets import ViewSetMixin

from apps.accounts.models import User


class AuthenticatedView(GenericAPIView):
    @property
    def user(self) -> User:
        return cast(User, self.request.user)


class VisibleRowsViewSet(ViewSetMixin, AuthenticatedView):
    # Serves the rows that `queryset.filter_visible_rows(user)` selects.

    lookup_value_converter = "uuid"
    ordering: tuple[str, ...] = ("-created_at", "-id")

    def get_queryset(self) -> QuerySet:
        queryset: Any = super().get_queryset()
        # drf-spectacular sets this attribute and inspects the view without a user.
        if getattr(self, "swagger_fake_view", False):
            return queryset.none()
        return queryset.filter_visible_rows(self.user)
