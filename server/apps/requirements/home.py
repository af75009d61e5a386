from typing import Any

from apps.accounts.models import RECRUITER_ROLES, User
from apps.core.serializers import ApiSerializer
from apps.requirements.models import Requirement, RequirementStatus
from apps.requirements.serializers import RequirementSerializer

HOME_REQUIREMENT_COUNT = 3


class RequirementsHomeSerializer(ApiSerializer):
    assigned_requirements = RequirementSerializer(many=True, required=False)


def get_requirements_home(user: User) -> dict[str, Any]:
    if user.role not in RECRUITER_ROLES:
        return {}
    requirements = Requirement.objects.filter(assignments__user=user, status=RequirementStatus.OPEN)
    newest_requirements = requirements.load_details().order_by("-created_at", "-id")
    return {"assigned_requirements": list(newest_requirements[:HOME_REQUIREMENT_COUNT])}
