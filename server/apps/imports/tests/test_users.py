from apps.accounts.models import User
from apps.candidates.tests.factories import CandidateFactory
from apps.companies.tests.factories import OfficeFactory
from apps.imports.tests.helpers import get_counts, import_file, review_file, run_action
from tests.rows import list_rows, update_row

TEAM_CSV = b"""Employee Name,Work Email,Designation
Ines Duarte,Ines@Example.com,Bench Sales
Karl Weiss,karl@example.com,IT Recruiter
"""
INVITED_USERS = User.objects.exclude(role="admin").order_by("email")


def test_each_imported_user_is_mailed_an_invite(admin_client, mailoutbox):
    import_file(admin_client, TEAM_CSV, "users")

    assert [message.to for message in mailoutbox] == [["ines@example.com"], ["karl@example.com"]]


def test_role_office_and_target_are_read(admin_client, company):
    office = OfficeFactory(company=company, name="Dallas")
    content = b"Name,Email,Role,Office,Target\nInes Duarte,ines@example.com,Bench Sales,dallas,12"

    import_file(admin_client, content, "users")

    users = INVITED_USERS.values_list("role", "office", "weekly_submission_target")
    assert list_rows(company, users) == [("bench_sales", office.id, 12)]


def test_existing_email_is_a_duplicate(admin_client, admin):
    content = f"Name,Email,Role\nSomeone,{admin.email.upper()},Admin".encode()

    assert get_counts(review_file(admin_client, content, "users")) == (0, 1, 0)


def test_email_outside_the_allowed_domains_is_refused(admin_client):
    content = b"Name,Email,Role\nInes Duarte,ines@example.org,Admin"

    assert get_counts(review_file(admin_client, content, "users")) == (0, 0, 1)


def test_undo_spares_a_user_who_has_set_a_password(admin_client, company):
    job = import_file(admin_client, TEAM_CSV, "users")
    user = list_rows(company, INVITED_USERS.all())[0]
    update_row(user, password="stored-hash")

    run_action(admin_client, job, "undo")

    assert list_rows(company, INVITED_USERS.all()) == [user]


def test_undo_spares_a_user_who_owns_a_candidate(admin_client, company):
    job = import_file(admin_client, TEAM_CSV, "users")
    user = list_rows(company, INVITED_USERS.select_related("company"))[0]
    CandidateFactory(owner=user)

    run_action(admin_client, job, "undo")

    assert list_rows(company, INVITED_USERS.all()) == [user]
