from typing import Any

from django.core.validators import EmailValidator
from rest_framework import serializers

from parcel_post.accounts.models import User
from parcel_post.accounts.services import Session
from parcel_post.core.phone_numbers import normalize_phone_number
from parcel_post.core.serializers import OneTimeCodeField

validate_email = EmailValidator("Enter an e-mail address, like bisi@example.com.")


class IdentifierSerializer(serializers.Serializer[Any]):
    identifier = serializers.CharField(max_length=254, help_text="Phone number or e-mail address.")

    def validate_identifier(self, identifier: str) -> str:
        if "@" not in identifier:
            return normalize_phone_number(identifier)
        if not identifier.isascii():
            raise serializers.ValidationError("Enter the e-mail address without accented letters.")
        validate_email(identifier)
        return identifier.lower()


class SignInSerializer(IdentifierSerializer):
    code = OneTimeCodeField()
    request_id = serializers.UUIDField(
        required=False, help_text="Chosen by the caller; repeating it returns the same session."
    )


class CodeCooldownSerializer(serializers.Serializer[Any]):
    cooldown_seconds = serializers.IntegerField(help_text="Time until a new code can be sent.")


class SessionSerializer(serializers.Serializer[Session]):
    user_id = serializers.UUIDField()
    token = serializers.CharField()


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "auth_subject", "display_name", "phone", "role"]
        read_only_fields = fields
