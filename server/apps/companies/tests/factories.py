from uuid import uuid4

import factory

from apps.companies.models import Company, Office
from apps.core.tests.factories import CompanyRowFactory


class CompanyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Company

    name = "Example Staffing"
    code = factory.LazyFunction(lambda: uuid4().hex[:10].upper())
    allowed_domains = ["example.com"]
    time_zone = "America/Chicago"


class OfficeFactory(CompanyRowFactory):
    class Meta:
        model = Office

    name = "Dallas"
    lat = 32.9
    lng = -96.95
    radius_m = 100
    time_zone = "America/Chicago"
