from datetime import timedelta
from itertools import product

from simple_history.utils import bulk_create_with_history

from apps.accounts.models import Role, User
from apps.candidates.models import BENCH_STATUSES, Candidate, CandidateStatus, RateTerms, Visa
from demo.resumes import build_resume
from demo.teams import HISTORY_DAY_COUNT, DemoCompany

CANDIDATES_PER_RECRUITER = 14
FIRST_NAMES = [
    "Arjun",
    "Wei",
    "Nadia",
    "Kiran",
    "Lena",
    "Ivan",
    "Ravi",
    "Sara",
    "Diego",
    "Meera",
    "Yusuf",
    "Chloe",
    "Sanjay",
    "Amara",
    "Minh",
    "Farah",
]
LAST_NAMES = [
    "Rao",
    "Chen",
    "Saleh",
    "Patel",
    "Ortiz",
    "Petrov",
    "Menon",
    "Lind",
    "Silva",
    "Gupta",
    "Demir",
    "Park",
    "Varma",
    "Nguyen",
]
LOCATIONS = ["Plano, TX", "Edison, NJ", "Tampa, FL", "Charlotte, NC", "Austin, TX", "Reno, NV"]
VISA_WEIGHTS = {Visa.H1B: 9, Visa.GC: 3, Visa.USC: 3, Visa.STEM_OPT: 2, Visa.H4_EAD: 2, Visa.TN: 1}
SKILLS_BY_JOB_TITLE = {
    "Java Developer": ["Java", "Spring Boot", "AWS", "Kafka", "React"],
    "Data Engineer": ["Python", "Spark", "Snowflake", "Airflow", "SQL"],
    ".NET Developer": ["C#", ".NET", "Azure", "SQL", "Angular"],
    "DevOps Engineer": ["Kubernetes", "Terraform", "AWS", "CI/CD", "Go"],
    "Salesforce Developer": ["Salesforce", "Apex", "LWC", "MuleSoft"],
    "QA Automation Lead": ["Selenium", "Playwright", "Java", "CI/CD"],
    "Frontend Engineer": ["React", "JavaScript", "TypeScript", "GraphQL"],
}


def build_candidate(demo: DemoCompany, owner: User, full_name: str) -> Candidate:
    random = demo.random
    job_title = random.choice(list(SKILLS_BY_JOB_TITLE))
    [visa] = random.choices(list(VISA_WEIGHTS), list(VISA_WEIGHTS.values()))
    visa_expires_on = demo.today + timedelta(days=random.randint(60, 1000))
    experience_years = random.randint(3, 14)
    status = random.choice(BENCH_STATUSES)
    bench_since = demo.today - timedelta(days=random.randint(3, 45))
    created_at = demo.now - timedelta(days=HISTORY_DAY_COUNT + random.uniform(1, 20))
    return Candidate(
        company=demo.company,
        owner=owner,
        support_user=random.choice(demo.list_users(Role.SUPPORT))
        if random.random() < 0.3
        else None,
        full_name=full_name,
        job_title=job_title,
        email=f"{full_name.lower().replace(' ', '.')}@mail.example",
        phone=f"(214) 555-01{random.randint(0, 99):02}",
        skills=SKILLS_BY_JOB_TITLE[job_title][: random.randint(3, 5)],
        experience_years=experience_years,
        visa=visa,
        visa_expires_on=None if visa in (Visa.GC, Visa.USC) else visa_expires_on,
        location=random.choice(LOCATIONS),
        relocate=random.random() < 0.6,
        rate=46 + 2 * experience_years + random.randint(0, 6),
        rate_terms=RateTerms.W2 if visa == Visa.USC else RateTerms.C2C,
        available_from=random.choice([None, None, None, demo.today + timedelta(days=14)]),
        status=status,
        bench_status=status,
        bench_since=bench_since if status == CandidateStatus.ON_BENCH else None,
        notes=random.choice(["", "Prefers hybrid roles. Free for interviews after 2 PM."]),
        created_at=created_at,
        updated_at=created_at,
    )


def load_rows(demo: DemoCompany) -> None:
    full_names = [" ".join(parts) for parts in product(FIRST_NAMES, LAST_NAMES)]
    demo.random.shuffle(full_names)
    candidates = [
        build_candidate(demo, owner, full_names.pop())
        for owner in demo.list_recruiters()
        for _ in range(CANDIDATES_PER_RECRUITER)
    ]
    for candidate in candidates:
        candidate._history_user = candidate.owner
        candidate._history_date = candidate.created_at
    bulk_create_with_history(candidates, Candidate)

    for candidate in candidates[:CANDIDATES_PER_RECRUITER]:
        candidate._history_date = demo.now - timedelta(days=demo.random.uniform(2, 30))
        resume = build_resume(candidate)
        candidate.resume_file = resume
        candidate.resume_name = resume.name
        candidate.resume_size_bytes = resume.size
        candidate.rate += 2
        candidate.save()
