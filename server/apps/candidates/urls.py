from django.urls import path

from apps.candidates.views.candidates import CandidateViewSet
from apps.candidates.views.resumes import ResumeView
from apps.candidates.views.timeline import TimelineView
from apps.core.routers import create_router

router = create_router()
router.register("candidates", CandidateViewSet)

urlpatterns = [
    *router.urls,
    path("candidates/<uuid:pk>/resume", ResumeView.as_view()),
    path("candidates/<uuid:pk>/timeline", TimelineView.as_view()),
]
