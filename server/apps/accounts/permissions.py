from typing import Any

from rest_framework.permissions import SAFE_METHODS, IsAuthenticated


class IsAdmin(IsAuthenticated):
    message = "Only an admin can do this."

    def has_permission(self, request: Any, view: Any) -> bool:
        return super().has_permission(request, view) and request.user.is_admin


class IsRecruiterOrAdmin(IsAuthenticated):
    message = "Only a recruiter or an admin can do this."

    def has_permission(self, request: Any, view: Any) -> bool:
        return super().has_permission(request, view) and not request.user.is_support


class IsReadOnlyForSupport(IsAuthenticated):
    message = IsRecruiterOrAdmin.message

    def has_permission(self, request: Any, view: Any) -> bool:
        if not super().has_permission(request, view):
            return False
        return request.method in SAFE_METHODS or not request.user.is_support
