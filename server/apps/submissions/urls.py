from apps.core.routers import create_router
from apps.submissions.views import PlacementViewSet, SubmissionViewSet

router = create_router()
router.register("submissions", SubmissionViewSet)
router.register("placements", PlacementViewSet)

urlpatterns = router.urls
