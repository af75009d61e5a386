"""The vendors, clients and jobs that requirements and submissions share."""

from itertools import product
from random import Random

CONTACTS_BY_VENDOR = {
    "Brightpath": "Anne Foster",
    "Kestrel IT": "Joel Marsh",
    "Tallgrass": "Rita Gomez",
    "Northbeam": "Kunal Desai",
    "Oakline Tech": "Beth Carver",
    "Quarry Labs": "Dev Anand",
    "Redfern": "Lucy Hale",
    "Summit Row": "Carl Jensen",
}
VENDOR_WEIGHTS = [9, 8, 6, 4, 3, 2, 2, 1]
MAJOR_CLIENTS = ["Halden Bank", "Corvia Health", "Norvale Retail", "Averon Air"]
CLIENTS = MAJOR_CLIENTS + [
    " ".join(words)
    for words in product(
        ["Belmar", "Cindral", "Dunmore", "Eastvale", "Fenwick", "Larkin", "Merriton", "Solvane"],
        ["Capital", "Energy", "Foods", "Freight", "Insurance", "Media", "Telecom"],
    )
]
JOB_LOCATIONS = [
    "Remote",
    "Charlotte, NC",
    "Dallas, TX",
    "Chicago, IL",
    "Atlanta, GA",
    "Jersey City, NJ",
    "Phoenix, AZ",
]


def build_job_fields(random: Random, job_title: str, client: str) -> dict[str, str]:
    [vendor_name] = random.choices(list(CONTACTS_BY_VENDOR), VENDOR_WEIGHTS)
    return {
        "vendor_name": vendor_name,
        "vendor_contact": CONTACTS_BY_VENDOR[vendor_name],
        "client": client,
        "job_title": random.choice([job_title, f"Senior {job_title}"]),
        "job_location": random.choice(JOB_LOCATIONS),
    }
