from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView
from apps.reports.serializers.home import HomeSerializer
from apps.reports.services.home import get_home


class HomeView(AuthenticatedView):
    serializer_class = HomeSerializer

    def get(self, request: Request) -> Response:
        """Everything that the caller's Home shows. A field for another role is absent."""
        return Response(self.get_serializer(get_home(self.user)).data)
