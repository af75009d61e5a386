from django.db.transaction import non_atomic_requests
from django.urls import path

from apps.events.views import EventStreamView

urlpatterns = [path("events", non_atomic_requests(EventStreamView.as_view()))]
