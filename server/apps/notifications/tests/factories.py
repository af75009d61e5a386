from uuid import uuid4

import factory

from apps.core.tests.factories import CompanyRowFactory
from apps.notifications.models import Feedback, Notification, NotificationKind


class NotificationFactory(CompanyRowFactory):
    """Requires `user`."""

    class Meta:
        model = Notification

    company = factory.SelfAttribute("user.company")
    kind = NotificationKind.ASSIGNMENT
    title = "New assignment"
    body = "Dana Whitfield assigned Arjun Rao to you"
    target_type = "candidate"
    target_id = factory.LazyFunction(uuid4)


class FeedbackFactory(CompanyRowFactory):
    """Requires `sender` and `recipient`."""

    class Meta:
        model = Feedback

    company = factory.SelfAttribute("sender.company")
    text = "Great follow-up with Halden Bank"
