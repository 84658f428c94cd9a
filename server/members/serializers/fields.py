import base64
from typing import Any

from django.core.validators import RegexValidator
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from members.normalization import normalize_identifier


class IdentifierField(serializers.CharField):
    """A code in upper case and without whitespace."""

    def to_internal_value(self, data: Any) -> str:
        return normalize_identifier(super().to_internal_value(data))


class CountryField(IdentifierField):
    default_validators = [
        RegexValidator("^[A-Z]{3}$", "Enter a three-letter ISO 3166 or ICAO code, such as ITA.")
    ]


@extend_schema_field(OpenApiTypes.BYTE)
class Base64Field(serializers.Field[bytes, str, str, Any]):
    def to_internal_value(self, data: Any) -> bytes:
        try:
            return base64.b64decode(data, validate=True)
        except (TypeError, ValueError) as error:
            raise serializers.ValidationError(
                "Enter plain base64, without a data: prefix or line breaks."
            ) from error

    def to_representation(self, value: bytes) -> str:
        return base64.b64encode(value).decode()
