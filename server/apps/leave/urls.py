from apps.core.routers import create_router
from apps.leave.views import LeaveViewSet

router = create_router()
router.register("leave", LeaveViewSet)

urlpatterns = router.urls
