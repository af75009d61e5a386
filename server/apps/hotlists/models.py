from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models

from apps.accounts.models import User
from apps.core.models import MAX_TEXT_LENGTH, SyncedModel

MAX_CANDIDATE_COUNT = 100


class HotlistQuerySet(models.QuerySet["Hotlist"]):
    def filter_visible_rows(self, user: User) -> Self:
        return self if user.is_admin else self.filter(user=user)


class Hotlist(SyncedModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="hotlists")
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    candidate_ids = ArrayField(models.UUIDField())

    objects = HotlistQuerySet.as_manager()

    class Meta(SyncedModel.Meta):
        indexes = [models.Index(name="hotlist_list", fields=["company", "created_at", "id"])]
