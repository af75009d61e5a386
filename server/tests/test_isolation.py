import pytest
from django.db import ProgrammingError, connection

from apps.accounts.models import User
from apps.core.isolation import open_company_transaction

TABLES_WITHOUT_POLICY = {
    "companies_company": "The company code is looked up before any company is set.",
    "notifications_pushtoken": "A device token moves between the users of different companies.",
    "auth_group": "Django's own table; unused.",
    "auth_group_permissions": "Django's own table; unused.",
    "auth_permission": "Django's own table; holds no company data.",
    "django_content_type": "Django's own table; holds no company data.",
    "django_migrations": "Django's own table; holds no company data.",
}


def test_every_company_table_has_a_forced_policy():
    with connection.cursor() as cursor:
        cursor.execute("""
            SELECT relname FROM pg_class
            WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND NOT (
                relrowsecurity AND relforcerowsecurity
                AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid)
            )
        """)
        unprotected_tables = {table_name for (table_name,) in cursor.fetchall()}

    assert unprotected_tables == set(TABLES_WITHOUT_POLICY)


def test_no_row_is_readable_without_a_company(recruiter):
    assert User.objects.count() == 0


def test_unfiltered_query_reads_only_the_current_company(recruiter, other_company_admin):
    with open_company_transaction(recruiter.company_id):
        assert list(User.objects.all()) == [recruiter]


def test_update_cannot_reach_another_company(recruiter, other_company_admin):
    with open_company_transaction(recruiter.company_id):
        assert User.objects.filter(pk=other_company_admin.pk).update(active=False) == 0


def test_insert_into_another_company_is_refused(recruiter, other_company_admin):
    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        open_company_transaction(recruiter.company_id),
    ):
        User.objects.create(company=other_company_admin.company, email="new@example.com")


def test_company_setting_ends_with_the_request(recruiter_client):
    recruiter_client.get("/me")

    assert User.objects.count() == 0


def test_role_is_set_again_on_a_reused_connection():
    for _ in range(connection.pool.max_size + 1):
        with connection.cursor() as cursor:
            cursor.execute("SELECT current_user")
            assert cursor.fetchone() == ("pg_database_owner",)
            cursor.execute("RESET ROLE")
        connection.close()
