from apps.candidates.views import CandidateViewSet
from apps.core.routers import create_router

router = create_router()
router.register("candidates", CandidateViewSet)

urlpatterns = router.urls
