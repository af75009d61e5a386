from typing import Any

from django.utils import timezone

from apps.accounts.models import User
from apps.core.serializers import ApiSerializer
from apps.interviews.models import Interview
from apps.interviews.serializers import InterviewSerializer

MAX_ROW_COUNT = 5
MAX_CURRENT_COUNT = 3


class InterviewsHomeSerializer(ApiSerializer):
    current_interviews = InterviewSerializer(many=True)
    upcoming_interviews = InterviewSerializer(many=True)
    interviews_needing_outcome = InterviewSerializer(
        many=True, required=False, help_text="For a Support Specialist."
    )


def get_interviews_home(user: User) -> dict[str, Any]:
    now = timezone.now()
    open_interviews = Interview.objects.filter_visible_rows(user).filter_open()
    interviews = open_interviews.select_candidate_name().order_by("starts_at", "id")
    fields = {
        "current_interviews": list(interviews.filter_overlapping(now, now)[:MAX_CURRENT_COUNT]),
        "upcoming_interviews": list(interviews.filter(starts_at__gte=now)[:MAX_ROW_COUNT]),
    }
    if user.is_support:
        ended_interviews = interviews.filter_needing_outcome().reverse()
        fields["interviews_needing_outcome"] = list(ended_interviews[:MAX_ROW_COUNT])
    return fields
