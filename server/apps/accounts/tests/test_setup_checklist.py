from apps.candidates.tests.factories import CandidateFactory
from apps.companies.tests.factories import OfficeFactory


def get_checklist(client):
    return client.get("/home").json().get("setupChecklist")


def test_rows_of_another_company_complete_no_step(admin_client, other_company_admin):
    OfficeFactory(company=other_company_admin.company)
    CandidateFactory(owner=other_company_admin)

    checklist = get_checklist(admin_client)

    assert checklist == {"hasOffice": False, "hasTeam": False, "hasCandidates": False}


def test_invite_completes_the_team_step(admin_client, post_invite):
    post_invite()

    assert get_checklist(admin_client)["hasTeam"] is True


def test_checklist_is_omitted_once_complete(admin_client, company, recruiter):
    OfficeFactory(company=company)
    CandidateFactory(owner=recruiter)

    assert get_checklist(admin_client) is None


def test_recruiter_has_no_checklist(recruiter_client):
    assert get_checklist(recruiter_client) is None
