from typing import Any
from uuid import uuid4

from django.db import models
from simple_history.models import HistoricalRecords

from apps.core.models import CompanyModel


class IsolatedHistoricalRecords(HistoricalRecords):
    """A history table with the company isolation policy."""

    def __init__(self, **kwargs: Any) -> None:
        # A sequential id would reveal how many changes other companies make.
        super().__init__(history_id_field=models.UUIDField(default=uuid4), **kwargs)

    def get_meta_options(self, model: type[models.Model]) -> dict[str, Any]:
        return {**super().get_meta_options(model), "constraints": CompanyModel.Meta.constraints}
