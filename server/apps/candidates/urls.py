from django.urls import path

from apps.candidates.assignments.urls import urlpatterns as assignment_urlpatterns
from apps.candidates.views.candidates import CandidateViewSet
from apps.candidates.views.resumes import ResumeView
from apps.candidates.views.timeline import TimelineView
from apps.core.routers import create_router

router = create_router()
router.register("candidates", CandidateViewSet)

urlpatterns = [
    *router.urls,
    *assignment_urlpatterns,
    path("candidates/<uuid:pk>/resume", ResumeView.as_view()),
    path("candidates/<uuid:pk>/timeline", TimelineView.as_view()),
]
