from django.urls import path

from apps.accounts.views import sign_in, users
from apps.core.routers import create_router

router = create_router()
router.register("colleagues", users.ColleagueViewSet, basename="colleague")

urlpatterns = [
    path("auth/company-code", sign_in.CompanyCodeView.as_view()),
    path("auth/login", sign_in.LoginView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/logout", sign_in.LogoutView.as_view()),
    path("me", users.CurrentUserView.as_view()),
    *router.urls,
]
