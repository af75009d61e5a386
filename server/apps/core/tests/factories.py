import factory

from apps.core.isolation import open_company_transaction


class CompanyRowFactory(factory.django.DjangoModelFactory):
    """Inserts the row in a transaction of its company, as the isolation policy requires."""

    class Meta:
        abstract = True

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        with open_company_transaction(kwargs["company"].id):
            return super()._create(model_class, *args, **kwargs)
