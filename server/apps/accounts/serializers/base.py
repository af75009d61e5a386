from typing import Any

from rest_framework import serializers

from apps.accounts.models import Role


def get_caller_role(serializer: serializers.BaseSerializer) -> Role | None:
    """Return the role of the requesting user, or None during schema generation."""
    request: Any = serializer.context.get("request")
    return request.user.role if request and request.user.is_authenticated else None
