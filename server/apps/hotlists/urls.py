from apps.core.routers import create_router
from apps.hotlists.views import HotlistViewSet

router = create_router()
router.register("hotlists", HotlistViewSet)

urlpatterns = router.urls
