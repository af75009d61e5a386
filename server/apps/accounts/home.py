from typing import Any

from django.db.models import Exists
from rest_framework import serializers

from apps.accounts.models import User
from apps.companies.models import Company, Office
from apps.core.serializers import ApiSerializer


class SetupChecklistSerializer(ApiSerializer):
    has_office = serializers.BooleanField()
    has_team = serializers.BooleanField()
    has_candidates = serializers.BooleanField()


class AccountsHomeSerializer(ApiSerializer):
    setup_checklist = SetupChecklistSerializer(required=False)


def get_accounts_home(user: User) -> dict[str, Any]:
    """Return an admin's setup checklist while one of its steps is open."""
    if not user.is_admin:
        return {}
    checklist = Company.objects.values(
        has_office=Exists(Office.objects.filter_visible_rows(user)),
        has_team=Exists(User.objects.exclude(pk=user.pk)),
        has_candidates=Exists(User.objects.filter(candidates__isnull=False)),
    ).get(pk=user.company_id)
    return {} if all(checklist.values()) else {"setup_checklist": checklist}
