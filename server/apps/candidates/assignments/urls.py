from django.urls import path

from apps.candidates.assignments.views import AssignmentBatchView, AssignmentViewSet
from apps.core.routers import create_router

router = create_router()
router.register("assignments", AssignmentViewSet, basename="assignment")

urlpatterns = [path("admin/assignments", AssignmentBatchView.as_view()), *router.urls]
