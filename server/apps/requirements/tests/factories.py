import factory

from apps.core.tests.factories import CompanyRowFactory
from apps.requirements.models import Requirement, RequirementAssignment


class RequirementFactory(CompanyRowFactory):
    """Requires `created_by`."""

    class Meta:
        model = Requirement

    company = factory.SelfAttribute("created_by.company")
    client = "Halden Bank"
    job_title = "Senior Java Developer"
    job_location = "Charlotte, NC"
    skills = ["Java", "AWS", "Kafka"]


class RequirementAssignmentFactory(CompanyRowFactory):
    """Requires `requirement` and `user`."""

    class Meta:
        model = RequirementAssignment

    company = factory.SelfAttribute("user.company")
