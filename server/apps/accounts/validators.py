from rest_framework.exceptions import ValidationError

from apps.accounts.models import User


def validate_record_owner(user: User) -> None:
    if not user.active or user.is_support:
        raise ValidationError("Choose an active recruiter.")


def validate_support_user(user: User) -> None:
    if not user.active or not user.is_support:
        raise ValidationError("Choose an active Support Specialist.")
