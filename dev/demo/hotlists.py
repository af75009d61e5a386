from apps.candidates.models import BENCH_STATUSES
from apps.hotlists.models import Hotlist
from demo.teams import DemoCompany

CANDIDATE_COUNT_BY_NAME = {"Prime vendors": 2, "Weekly bench": 3}


def load_rows(demo: DemoCompany) -> None:
    for user in demo.list_recruiters():
        candidates = user.candidates.filter(status__in=BENCH_STATUSES).order_by("full_name")
        for name, candidate_count in CANDIDATE_COUNT_BY_NAME.items():
            Hotlist.objects.create(
                company=demo.company,
                user=user,
                name=name,
                candidate_ids=[candidate.id for candidate in candidates[:candidate_count]],
            )
