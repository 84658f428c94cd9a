"""Fields that requests and responses share."""

from datetime import date
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from common.serializers import NameField
from members.models import (
    MAX_IDENTIFIER_LENGTH,
    MAX_NAME_LENGTH,
    CheckCode,
    CheckResult,
    DocumentType,
    Sex,
)
from members.serializers.fields import CountryField, IdentifierField


class PersonFieldsSerializer(serializers.Serializer[Any]):
    surname = NameField(max_length=MAX_NAME_LENGTH)
    givenNames = NameField(source="given_names", max_length=MAX_NAME_LENGTH, allow_blank=True)
    birthDate = serializers.DateField(source="birth_date")
    birthPlace = NameField(source="birth_place", max_length=MAX_NAME_LENGTH, allow_blank=True)
    sex = serializers.ChoiceField(Sex.choices)
    taxCode = IdentifierField(
        source="tax_code", max_length=MAX_IDENTIFIER_LENGTH, allow_blank=True, allow_null=True
    )
    nationality = CountryField()
    guardianName = NameField(
        source="guardian_name", max_length=MAX_NAME_LENGTH, allow_blank=True, required=False
    )

    def validate_birthDate(self, birth_date: date) -> date:
        today = timezone.localdate()
        if birth_date > today:
            raise serializers.ValidationError(f"birthDate is after today, {today}.")
        return birth_date

    def validate_taxCode(self, tax_code: str | None) -> str | None:
        return tax_code or None


class DocumentFieldsSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(DocumentType.choices)
    number = IdentifierField(max_length=MAX_IDENTIFIER_LENGTH)
    issuingCountry = CountryField(source="issuing_country")
    issueDate = serializers.DateField(source="issue_date", allow_null=True)
    expiryDate = serializers.DateField(
        source="expiry_date", help_text="9999-01-01 for a document without expiry."
    )


class CheckSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(CheckCode.choices)
    result = serializers.ChoiceField(CheckResult.choices)
    detail = serializers.CharField(max_length=200, allow_blank=True)
