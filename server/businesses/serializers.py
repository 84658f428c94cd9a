from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from businesses.models import (
    MAX_BUSINESS_NAME_LENGTH,
    MAX_WARN_DAYS,
    MIN_WARN_DAYS,
    Business,
    BusinessType,
    PrivacyNotice,
)
from common.serializers import NameField, UtcDateTimeField


@extend_schema_serializer(component_name="Business")
class BusinessInputSerializer(serializers.Serializer[Business]):
    name = NameField(max_length=MAX_BUSINESS_NAME_LENGTH)
    type = serializers.ChoiceField(BusinessType.choices)
    privacyNoticeText = serializers.CharField(
        source="privacy_notice_text", min_length=50, max_length=10_000
    )
    warnDays = serializers.IntegerField(
        source="warn_days",
        min_value=MIN_WARN_DAYS,
        max_value=MAX_WARN_DAYS,
        required=False,
        help_text="If omitted: 30 at setup, unchanged afterwards.",
    )


class BusinessSerializer(BusinessInputSerializer):
    id = serializers.UUIDField()
    ownerUserId = serializers.UUIDField(source="owner_id")
    privacyNoticeVersion = serializers.IntegerField(source="privacy_notice_version")
    warnDays = serializers.IntegerField(source="warn_days")
    trialStartedAt = UtcDateTimeField(source="trial_started_at")
    verificationsUsed = serializers.IntegerField(source="verifications_used")
    createdAt = UtcDateTimeField(source="created_at")


class PrivacyNoticeSerializer(serializers.Serializer[PrivacyNotice]):
    version = serializers.IntegerField()
    text = serializers.CharField()
    createdAt = UtcDateTimeField(source="created_at")
