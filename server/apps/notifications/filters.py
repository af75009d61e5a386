from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.core.filters import ApiFilterSet, VisibleRowFilter
from apps.notifications.models import NotificationKind


class NotificationFilterSet(ApiFilterSet):
    is_unread = filters.BooleanFilter(field_name="read_at", lookup_expr="isnull")
    kind = filters.ChoiceFilter(choices=NotificationKind.choices)


class FeedbackFilterSet(ApiFilterSet):
    from_id = VisibleRowFilter(User, field_name="sender_id")
    to_id = VisibleRowFilter(User, field_name="recipient_id")
