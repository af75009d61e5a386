from django.urls import path

from apps.core.routers import create_router
from apps.notifications.views import FeedbackViewSet, NotificationViewSet, PushTokenView

router = create_router()
router.register("notifications", NotificationViewSet)
router.register("feedback", FeedbackViewSet)

urlpatterns = [path("me/push-token", PushTokenView.as_view()), *router.urls]
