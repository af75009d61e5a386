from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedView, VisibleRowsViewSet
from apps.accounts.models import User
from apps.accounts.serializers.users import ColleagueSerializer, CurrentUserSerializer


class CurrentUserView(AuthenticatedView):
    @extend_schema(responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentUserSerializer(self.user).data)


class ColleagueViewSet(ListModelMixin, VisibleRowsViewSet):
    """The names and roles of everyone in the caller's company."""

    queryset = User.objects.annotate(sort_name=Lower("full_name"))
    serializer_class = ColleagueSerializer
    ordering = ("sort_name", "id")
