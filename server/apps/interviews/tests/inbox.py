from apps.notifications.models import Notification
from tests.rows import list_rows


def list_notifications(user):
    return list_rows(user.company, Notification.objects.filter(user=user))


def list_titles(user):
    return sorted(notification.title for notification in list_notifications(user))
