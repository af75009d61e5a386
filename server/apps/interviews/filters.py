from uuid import UUID

from django.db import models
from django.utils import timezone
from django_filters import rest_framework as filters

from apps.accounts.models import User
from apps.candidates.models import Candidate
from apps.core.errors import RowNotFoundError
from apps.core.filters import ApiFilterSet, ChoiceListFilter, VisibleRowFilter
from apps.interviews.models import InterviewOutcome, InterviewQuerySet, InterviewRound
from apps.submissions.filters import CompanyDateFilter
from apps.submissions.models import Submission


class InterviewPeriod(models.TextChoices):
    UPCOMING = "upcoming"
    PAST = "past"


class InterviewFilterSet(ApiFilterSet):
    period = filters.ChoiceFilter(choices=InterviewPeriod.choices, method="filter_by_period")
    candidate_id = VisibleRowFilter(Candidate)
    submission_id = VisibleRowFilter(Submission)
    user_id = filters.UUIDFilter(
        method="filter_by_user", help_text="The recruiter or the support person."
    )
    date_from = CompanyDateFilter(field_name="starts_at", lookup_expr="gte")
    date_to = CompanyDateFilter(field_name="starts_at", lookup_expr="lt")
    round = ChoiceListFilter(choices=InterviewRound.choices)
    outcome = ChoiceListFilter(choices=InterviewOutcome.choices)
    needs_outcome = filters.BooleanFilter(method="filter_needing_outcome")
    is_counted = filters.BooleanFilter(
        method="filter_counted", help_text="Omits cancelled and rescheduled interviews."
    )

    def filter_by_period(
        self, interviews: InterviewQuerySet, name: str, period: str
    ) -> InterviewQuerySet:
        if period == InterviewPeriod.PAST:
            return interviews.filter(starts_at__lt=timezone.now())
        return interviews.filter(starts_at__gte=timezone.now())

    def filter_by_user(
        self, interviews: InterviewQuerySet, name: str, user_id: UUID
    ) -> InterviewQuerySet:
        if not User.objects.filter_visible_rows(self.request.user).filter(pk=user_id).exists():
            raise RowNotFoundError
        return interviews.filter_by_participant(user_id)

    def filter_needing_outcome(
        self, interviews: InterviewQuerySet, name: str, needs_outcome: bool
    ) -> InterviewQuerySet:
        if not needs_outcome:
            return interviews
        return interviews.filter_editable_rows(self.request.user).filter_needing_outcome()

    def filter_counted(
        self, interviews: InterviewQuerySet, name: str, is_counted: bool
    ) -> InterviewQuerySet:
        return interviews.filter_counted() if is_counted else interviews
