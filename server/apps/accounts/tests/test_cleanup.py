from datetime import timedelta

from django.utils import timezone

from apps.accounts.models import OneTimeCode, Session
from apps.accounts.tasks import delete_expired_credentials
from tests.clients import create_client
from tests.rows import list_rows


def test_only_expired_sessions_are_deleted(company, recruiter_client, support, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=31))
    create_client(support)

    delete_expired_credentials()

    assert list_rows(company, Session.objects.values_list("user_id", flat=True)) == [support.id]


def test_expired_codes_are_deleted(company, post_invite, time_machine):
    post_invite()
    time_machine.move_to(timezone.now() + timedelta(days=8))

    delete_expired_credentials()

    assert list_rows(company, OneTimeCode.objects.all()) == []
