from datetime import date

import factory

from apps.candidates.tests.factories import CandidateFactory
from apps.core.tests.factories import CompanyRowFactory
from apps.submissions.models import Placement, Submission, SubmissionStatus


class SubmissionFactory(CompanyRowFactory):
    """Requires `user`."""

    class Meta:
        model = Submission

    company = factory.SelfAttribute("user.company")
    candidate = factory.SubFactory(CandidateFactory, owner=factory.SelfAttribute("..user"))
    vendor_name = "Brightpath"
    client = "Halden Bank"
    job_title = "Senior Java Developer"
    job_location = "Charlotte, NC"


class PlacementFactory(CompanyRowFactory):
    """Requires `user`."""

    class Meta:
        model = Placement

    company = factory.SelfAttribute("user.company")
    submission = factory.SubFactory(
        SubmissionFactory, user=factory.SelfAttribute("..user"), status=SubmissionStatus.PLACED
    )
    candidate = factory.SelfAttribute("submission.candidate")
    client = factory.SelfAttribute("submission.client")
    start_date = date(2027, 4, 5)
