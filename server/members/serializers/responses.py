from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import NameField, UtcDateTimeField
from members.models import Consent, MemberStatus
from members.serializers.base import (
    CheckSerializer,
    DocumentFieldsSerializer,
    PersonFieldsSerializer,
)
from members.serializers.fields import Base64Field


@extend_schema_field(CheckSerializer(many=True))
class StoredChecksField(serializers.JSONField):
    """Returns the checks as stored, since CheckSerializer validated them on input."""


class DocumentSerializer(DocumentFieldsSerializer):
    current = serializers.BooleanField()
    checks = StoredChecksField()
    overriddenFlags = serializers.BooleanField(source="overridden_flags")
    verifiedAt = UtcDateTimeField(source="verified_at")
    editedAt = UtcDateTimeField(source="edited_at", allow_null=True)


class ConsentSerializer(serializers.Serializer[Consent]):
    id = serializers.UUIDField()
    noticeVersion = serializers.IntegerField(source="notice_version")
    acknowledgedAt = UtcDateTimeField(source="acknowledged_at")
    hasSignature = serializers.BooleanField(source="has_signature")


class ConsentDetailSerializer(ConsentSerializer):
    signaturePng = Base64Field(source="signature_png", allow_null=True)


class MemberSerializer(PersonFieldsSerializer):
    id = serializers.UUIDField()
    guardianName = NameField(source="guardian_name", allow_blank=True)
    status = serializers.ChoiceField(MemberStatus.choices)
    createdAt = UtcDateTimeField(source="created_at")
    updatedAt = UtcDateTimeField(source="updated_at")
    documents = DocumentSerializer(
        source="document_history", many=True, help_text="Newest first; the first is current."
    )
    consent = ConsentSerializer()


class MemberDetailSerializer(MemberSerializer):
    consent = ConsentDetailSerializer()


class ExpirySerializer(serializers.Serializer[Any]):
    expired = MemberSerializer(many=True)
    expiring = MemberSerializer(many=True)
