from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from apps.accounts.models import Role
from apps.core.filters import ApiFilterSet
from apps.core.models import MAX_TEXT_LENGTH

STATUS_CONDITIONS = {
    "active": Q(active=True, invited_at__isnull=True),
    "invited": Q(active=True, invited_at__isnull=False),
    "deactivated": Q(active=False),
}


class UserFilterSet(ApiFilterSet):
    search = filters.CharFilter(method="filter_search", max_length=MAX_TEXT_LENGTH)
    role = filters.ChoiceFilter(choices=Role.choices)
    status = filters.ChoiceFilter(
        method="filter_status", choices=[(status, status) for status in STATUS_CONDITIONS]
    )

    def filter_search(self, users: QuerySet, name: str, search: str) -> QuerySet:
        for term in search.split():
            users = users.filter(Q(full_name__icontains=term) | Q(email__icontains=term))
        return users

    def filter_status(self, users: QuerySet, name: str, status: str) -> QuerySet:
        return users.filter(STATUS_CONDITIONS[status])
