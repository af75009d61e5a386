from django.conf import settings
from django.urls import include, path

urlpatterns = [path("", include(f"{app_name}.urls")) for app_name in settings.PROJECT_APPS]

handler400 = "apps.core.error_responses.render_bad_request"
handler404 = "apps.core.error_responses.render_not_found"
handler500 = "apps.core.error_responses.render_server_error"
