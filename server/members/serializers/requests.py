from datetime import datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from common.serializers import UtcDateTimeField
from members.models import MAX_NAME_LENGTH, CheckResult
from members.serializers.base import (
    CheckSerializer,
    DocumentFieldsSerializer,
    PersonFieldsSerializer,
)
from members.serializers.fields import Base64Field
from members.signatures import validate_signature_png

MAX_CHECK_COUNT = 20


class SearchSerializer(serializers.Serializer[Any]):
    q = serializers.CharField(
        source="query",
        max_length=MAX_NAME_LENGTH,
        allow_blank=True,
        required=False,
        help_text="A surname prefix, a tax code or a document number.",
    )


@extend_schema_serializer(component_name="Document")
class DocumentInputSerializer(DocumentFieldsSerializer):
    checks = serializers.ListSerializer[Any](child=CheckSerializer(), max_length=MAX_CHECK_COUNT)
    overriddenFlags = serializers.BooleanField(source="overridden_flags")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_flagged = any(check["result"] != CheckResult.PASS for check in attrs["checks"])
        if is_flagged and not attrs["overridden_flags"]:
            raise serializers.ValidationError(
                {"overriddenFlags": "overriddenFlags must be true when a check is warn or fail."}
            )
        return attrs


@extend_schema_serializer(component_name="Consent")
class ConsentInputSerializer(serializers.Serializer[Any]):
    noticeVersion = serializers.IntegerField(source="notice_version", min_value=1)
    acknowledgedAt = UtcDateTimeField(source="acknowledged_at")
    signaturePng = Base64Field(
        source="signature_png",
        allow_null=True,
        required=False,
        validators=[validate_signature_png],
    )

    def validate_acknowledgedAt(self, acknowledged_at: datetime) -> datetime:
        # A device clock that runs ahead must not block the enrolment or postdate the consent.
        return min(acknowledged_at, timezone.now())


class EnrolmentSerializer(PersonFieldsSerializer):
    id = serializers.UUIDField(source="member_id")
    document = DocumentInputSerializer()
    consent = ConsentInputSerializer()


class RenewalSerializer(PersonFieldsSerializer):
    document = DocumentInputSerializer()
    allowEarlierExpiry = serializers.BooleanField(source="allow_earlier_expiry", required=False)


# Unlike partial=True, this keeps the id of a nested object required.
class ChangedFieldsSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for name, field in fields.items():
            field.required = name == "id"
        return fields


class DocumentUpdateSerializer(ChangedFieldsSerializer, DocumentFieldsSerializer):
    pass


class MemberUpdateSerializer(ChangedFieldsSerializer, PersonFieldsSerializer):
    document = DocumentUpdateSerializer()
