from typing import Any

from rest_framework import serializers

from apps.candidates.models import MAX_SKILL_COUNT
from apps.core.models import MAX_TEXT_LENGTH


class SkillListField(serializers.ListField):
    """Collapses whitespace, and keeps the first of tags that differ only in case."""

    def __init__(self) -> None:
        child = serializers.CharField(max_length=MAX_TEXT_LENGTH)
        super().__init__(child=child, min_length=1, max_length=MAX_SKILL_COUNT)

    def to_internal_value(self, data: Any) -> list[str]:
        skills_by_key: dict[str, str] = {}
        for skill in super().to_internal_value(data):
            tag = " ".join(skill.split())
            skills_by_key.setdefault(tag.casefold(), tag)
        return list(skills_by_key.values())
