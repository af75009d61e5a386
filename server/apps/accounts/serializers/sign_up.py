from rest_framework import serializers

from apps.accounts.serializers.fields import AccountEmailField, PasswordField
from apps.companies.serializers import DomainField
from apps.core.fields import validate_time_zone
from apps.core.models import MAX_TEXT_LENGTH
from apps.core.serializers import ApiSerializer


class SignUpAvailabilitySerializer(ApiSerializer):
    is_available = serializers.BooleanField()


class SignUpSerializer(ApiSerializer):
    name = serializers.CharField(max_length=MAX_TEXT_LENGTH, help_text="The company's name.")
    time_zone = serializers.CharField(validators=[validate_time_zone])
    full_name = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    email = AccountEmailField()
    password = PasswordField()

    def validate_email(self, email: str) -> str:
        # The domain becomes the company's first allowed domain, so it obeys the same rules.
        DomainField().run_validation(email.rpartition("@")[2])
        return email


class SignUpTokenSerializer(ApiSerializer):
    sign_up_token = serializers.CharField(max_length=4096)


class SignUpConfirmationSerializer(SignUpSerializer, SignUpTokenSerializer):
    confirmation_code = serializers.CharField(max_length=MAX_TEXT_LENGTH)
