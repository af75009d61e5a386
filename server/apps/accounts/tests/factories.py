import factory

from apps.accounts.models import Role, User
from apps.companies.tests.factories import CompanyFactory
from apps.core.tests.factories import CompanyRowFactory


class UserFactory(CompanyRowFactory):
    class Meta:
        model = User

    company = factory.SubFactory(CompanyFactory)
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    full_name = factory.Sequence(lambda index: f"User {index}")
    role = Role.BENCH_SALES
    password = factory.django.Password(None)
