from typing import Any

from rest_framework import serializers

MAX_PASSWORD_LENGTH = 128


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class AccountEmailField(serializers.EmailField):
    """The email of an account, in lower case."""

    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        # The validators run afterwards: lower-casing can lengthen a non-ASCII address.
        return super().to_internal_value(data).lower()
