import factory

from apps.candidates.models import Candidate, Visa
from apps.core.tests.factories import CompanyRowFactory


class CandidateFactory(CompanyRowFactory):
    """Requires `owner`."""

    class Meta:
        model = Candidate

    company = factory.SelfAttribute("owner.company")
    full_name = "Arjun Rao"
    skills = ["Java", "AWS"]
    experience_years = 9
    visa = Visa.H1B
    location = "Plano, TX"
