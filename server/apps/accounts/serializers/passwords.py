from rest_framework import serializers

from apps.accounts.serializers.fields import PasswordField
from apps.accounts.serializers.sign_in import LoginSerializer
from apps.core.models import MAX_TEXT_LENGTH
from apps.core.serializers import ApiSerializer


class AcceptInviteSerializer(LoginSerializer):
    invite_code = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class ResetPasswordSerializer(LoginSerializer):
    reset_code = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class ChangePasswordSerializer(ApiSerializer):
    current_password = PasswordField()
    password = PasswordField()
