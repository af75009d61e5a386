from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.core.filters import ApiFilterSet, VisibleRowFilter
from apps.leave.models import RequestStatus


class ReviewedRequestFilterSet(ApiFilterSet):
    status = filters.ChoiceFilter(choices=RequestStatus.choices)
    user_id = VisibleRowFilter(User)
