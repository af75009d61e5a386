from typing import Any

from rest_framework.permissions import SAFE_METHODS, BasePermission


class IsReadOnlyForColleagues(BasePermission):
    """Lets only the row's user, or an admin, change a row."""

    message = "Only the recruiter who logged this, or an admin, can change it."

    def has_object_permission(self, request: Any, view: Any, row: Any) -> bool:
        user = request.user
        return request.method in SAFE_METHODS or user.is_admin or row.user_id == user.id
