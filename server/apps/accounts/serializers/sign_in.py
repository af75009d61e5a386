from rest_framework import serializers

from apps.accounts.serializers.fields import AccountEmailField, PasswordField
from apps.accounts.serializers.users import CurrentUserSerializer
from apps.core.models import MAX_TEXT_LENGTH
from apps.core.serializers import ApiSerializer


class CompanyCodeSerializer(ApiSerializer):
    code = serializers.CharField(max_length=MAX_TEXT_LENGTH, write_only=True)
    name = serializers.CharField(read_only=True)


class AccountSerializer(ApiSerializer):
    company_code = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    email = AccountEmailField()


class LoginSerializer(AccountSerializer):
    password = PasswordField()


class RefreshTokenSerializer(ApiSerializer):
    refresh_token = serializers.CharField(max_length=1024)


class TokenPairSerializer(RefreshTokenSerializer):
    access_token = serializers.CharField()


class SessionSerializer(TokenPairSerializer):
    user = CurrentUserSerializer()
