from apps.accounts.models import Role, User
from apps.core.after_commit import publish_change


def publish_user_change(user: User, topics: list[str]) -> None:
    """Publish `topics` to those who can see the rows of `user`: the user and the admins."""
    admin_ids = User.objects.filter(role=Role.ADMIN).values_list("id", flat=True)
    publish_change(user.company_id, topics, {user.id, *admin_ids})
