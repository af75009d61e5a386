from datetime import timedelta

from apps.accounts.models import Role, User
from apps.candidates.models import RateTerms
from apps.requirements.models import Requirement, RequirementAssignment, RequirementStatus
from demo.candidates import SKILLS_BY_JOB_TITLE
from demo.jobs import CLIENTS, build_job_fields
from demo.teams import DemoCompany

# The status and age in days of each requirement that a recruiter works on.
REQUIREMENTS_BY_ROLE = {
    Role.BENCH_SALES: [(RequirementStatus.OPEN, 6)],
    Role.TECH_RECRUITER: [
        (RequirementStatus.OPEN, 0.1),
        (RequirementStatus.OPEN, 4),
        (RequirementStatus.OPEN, 8),
        (RequirementStatus.OPEN, 13),
        (RequirementStatus.ON_HOLD, 19),
        (RequirementStatus.FILLED, 41),
        (RequirementStatus.CLOSED, 66),
    ],
}
NOTES = ["", "12-month contract. Two video rounds, and the client decides within a week."]


def build_requirements(demo: DemoCompany, assignee: User) -> list[Requirement]:
    random = demo.random
    job_titles = sorted({candidate.job_title for candidate in assignee.candidates.all()})
    random.shuffle(job_titles)
    requirements = []
    for index, (status, age_days) in enumerate(REQUIREMENTS_BY_ROLE[assignee.role]):
        job_title = job_titles[index % len(job_titles)]
        requirements.append(
            Requirement(
                company=demo.company,
                created_by=demo.list_users(Role.ADMIN)[0],
                skills=SKILLS_BY_JOB_TITLE[job_title],
                rate=random.randrange(65, 95, 5),
                rate_terms=random.choice([RateTerms.C2C, RateTerms.C2C, RateTerms.W2]),
                status=status,
                notes=random.choice(NOTES),
                created_at=demo.now - timedelta(days=age_days * random.uniform(1, 1.2)),
                **build_job_fields(random, job_title, random.choice(CLIENTS)),
            )
        )
    return requirements


def load_rows(demo: DemoCompany) -> None:
    assignments = [
        RequirementAssignment(company=demo.company, requirement=requirement, user=recruiter)
        for recruiter in demo.list_recruiters()
        for requirement in build_requirements(demo, recruiter)
    ]
    Requirement.objects.bulk_create(assignment.requirement for assignment in assignments)
    RequirementAssignment.objects.bulk_create(assignments)
