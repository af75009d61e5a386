from typing import Any, NamedTuple
from uuid import UUID

from django.apps import apps
from django.utils.text import Truncator
from rest_framework.exceptions import ValidationError

from apps.accounts.events import publish_user_change
from apps.accounts.models import User
from apps.core.errors import RowNotFoundError
from apps.notifications.models import Feedback, FeedbackTargetType, NotificationKind
from apps.notifications.services import notify_users

MAX_PREVIEW_LENGTH = 140


class TargetModel(NamedTuple):
    # A label, because these models belong to apps that this one may not import.
    model_label: str
    label_lookups: tuple[str, ...]


TARGET_MODELS: dict[str, TargetModel] = {
    FeedbackTargetType.CANDIDATE: TargetModel("candidates.Candidate", ("full_name",)),
    FeedbackTargetType.SUBMISSION: TargetModel(
        "submissions.Submission", ("candidate__full_name", "client")
    ),
    FeedbackTargetType.INTERVIEW: TargetModel(
        "interviews.Interview", ("candidate__full_name", "client")
    ),
    FeedbackTargetType.REQUIREMENT: TargetModel(
        "requirements.Requirement", ("job_title", "client")
    ),
}


def find_target_label(user: User, target_type: str, target_id: UUID) -> str | None:
    """Return the label of the record, or None when `user` may not see it."""
    model_label, label_lookups = TARGET_MODELS[target_type]
    visible_rows = apps.get_model(model_label).objects.filter_visible_rows(user)
    label_parts = visible_rows.filter(pk=target_id).values_list(*label_lookups).first()
    return None if label_parts is None else " · ".join(filter(None, label_parts))


def get_shared_target_label(feedback: Feedback) -> str:
    """Return the label of the target, which both the sender and the recipient must see."""
    if feedback.target_type is None or feedback.target_id is None:
        return ""
    target = (feedback.target_type, feedback.target_id)
    label = find_target_label(feedback.sender, *target)
    if label is None:
        message = f"This {feedback.target_type} is no longer available to you."
        raise RowNotFoundError(message, fields={"targetId": [message]})
    if find_target_label(feedback.recipient, *target) is None:
        message = (
            f"{feedback.recipient.full_name} can't see this {feedback.target_type}. "
            "Choose someone else, or remove it."
        )
        raise ValidationError({"toId": message})
    return label


def send_feedback(sender: User, fields: dict[str, Any]) -> Feedback:
    feedback = Feedback(company_id=sender.company_id, sender=sender, **fields)
    feedback.target_label = get_shared_target_label(feedback)
    feedback.save(force_insert=True)
    notify_users(
        [feedback.recipient],
        kind=NotificationKind.FEEDBACK,
        title=f"Feedback from {sender.full_name}",
        body=Truncator(" ".join(feedback.text.split())).chars(MAX_PREVIEW_LENGTH),
        target_type="feedback",
        target_id=feedback.id,
    )
    publish_user_change(feedback.recipient, ["feedback"])
    return feedback
