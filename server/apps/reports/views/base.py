from uuid import UUID

from rest_framework.generics import get_object_or_404

from apps.accounts.base_views import AuthenticatedView
from apps.accounts.models import User


class PersonReportView(AuthenticatedView):
    def get_person(self, user_id: UUID) -> User:
        """Return the subject of the report: the caller or, for an admin, any colleague."""
        users = User.objects.filter_visible_rows(self.user).select_related("company", "office")
        if not self.user.is_admin:
            users = users.filter(pk=self.user.pk)
        return get_object_or_404(users, pk=user_id)
