from django.urls import path

from apps.accounts.views import company_settings, diagnostics, passwords, sign_in, sign_up, users
from apps.core.routers import create_router

router = create_router()
router.register("colleagues", users.ColleagueViewSet, basename="colleague")

urlpatterns = [
    path("auth/company-code", sign_in.CompanyCodeView.as_view()),
    path("auth/login", sign_in.LoginView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/logout", sign_in.LogoutView.as_view()),
    path("auth/accept-invite", passwords.AcceptInviteView.as_view()),
    path("auth/forgot-password", passwords.ForgotPasswordView.as_view()),
    path("auth/reset-password", passwords.ResetPasswordView.as_view()),
    path("auth/sign-up", sign_up.SignUpView.as_view()),
    path("auth/sign-up/confirm", sign_up.SignUpConfirmationView.as_view()),
    path("me", users.CurrentUserView.as_view()),
    path("me/password", passwords.ChangePasswordView.as_view()),
    path("admin/company", company_settings.CompanySettingsView.as_view()),
    path("diagnostics", diagnostics.DiagnosticsView.as_view()),
    *router.urls,
]
