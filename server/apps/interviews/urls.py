from apps.core.routers import create_router
from apps.interviews.views import InterviewViewSet

router = create_router()
router.register("interviews", InterviewViewSet)

urlpatterns = router.urls
