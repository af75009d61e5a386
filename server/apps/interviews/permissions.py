from typing import Any

from rest_framework.permissions import SAFE_METHODS, IsAuthenticated

from apps.interviews.models import Interview


class IsParticipantOrReadOnly(IsAuthenticated):
    message = "Only this interview's recruiter, its support person or an admin can change it."

    def has_object_permission(self, request: Any, view: Any, interview: Interview) -> bool:
        user = request.user
        is_participant = user.id in (interview.user_id, interview.support_user_id)
        return request.method in SAFE_METHODS or user.is_admin or is_participant
