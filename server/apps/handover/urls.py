from apps.core.routers import create_router
from apps.handover.views import AdminUserViewSet

router = create_router()
router.register("admin/users", AdminUserViewSet)

urlpatterns = router.urls
