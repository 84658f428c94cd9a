from typing import Any

from rest_framework import serializers

from accounts.models import MAX_DEVICE_ID_LENGTH


class SignInSerializer(serializers.Serializer[Any]):
    deviceId = serializers.CharField(source="device_id", max_length=MAX_DEVICE_ID_LENGTH)
    signInCode = serializers.CharField(
        source="sign_in_code",
        max_length=100,
        required=False,
        help_text="Omit it to create an account. Case, separators, O/0 and I/L/1 are ignored.",
    )


class SignInResultSerializer(serializers.Serializer[Any]):
    accessToken = serializers.CharField()
    refreshToken = serializers.CharField()
    signInCode = serializers.CharField(required=False, help_text="Only for a new account.")


class RefreshSerializer(serializers.Serializer[Any]):
    refreshToken = serializers.CharField(source="refresh_token", max_length=1000)


class RefreshResultSerializer(serializers.Serializer[Any]):
    accessToken = serializers.CharField()


class SignInCodeSerializer(serializers.Serializer[Any]):
    signInCode = serializers.CharField()
