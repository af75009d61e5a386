from datetime import timedelta

import factory
from django.utils import timezone

from apps.candidates.tests.factories import CandidateFactory
from apps.core.tests.factories import CompanyRowFactory
from apps.interviews.models import Interview, InterviewMode, InterviewRound


class InterviewFactory(CompanyRowFactory):
    """Requires `user`."""

    class Meta:
        model = Interview

    company = factory.SelfAttribute("user.company")
    candidate = factory.SubFactory(CandidateFactory, owner=factory.SelfAttribute("..user"))
    client = "Halden Bank"
    round = InterviewRound.R1
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    time_zone = "America/New_York"
    mode = InterviewMode.VIDEO
