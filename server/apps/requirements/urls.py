from apps.core.routers import create_router
from apps.requirements.views import RequirementViewSet

router = create_router()
router.register("requirements", RequirementViewSet)

urlpatterns = router.urls
