import unicodedata
from datetime import UTC
from typing import Any

from rest_framework import serializers


class NameField(serializers.CharField):
    """One line of text, in NFC and with single spaces."""

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFC", " ".join(super().to_internal_value(data).split()))


class UtcDateTimeField(serializers.DateTimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> Any:
    """Return the validated data, keyed by each field's `source`, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
