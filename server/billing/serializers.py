from typing import Any

from rest_framework import serializers

from billing.models import PAID_PLAN_CHOICES, EntitlementStatus, Plan
from billing.selectors import EntitlementSummary
from common.serializers import UtcDateTimeField


class EntitlementSerializer(serializers.Serializer[EntitlementSummary]):
    plan = serializers.ChoiceField(Plan.choices, source="entitlement.plan")
    status = serializers.ChoiceField(EntitlementStatus.choices, source="entitlement.current_status")
    expiresAt = UtcDateTimeField(source="entitlement.expires_at", allow_null=True)
    isActiveDevice = serializers.BooleanField(source="is_active_device")
    hasActiveDevice = serializers.BooleanField(source="has_active_device")
    verificationsUsed = serializers.IntegerField(source="business.verifications_used")
    verificationLimit = serializers.IntegerField(source="verification_limit")
    verificationsLeft = serializers.IntegerField(source="business.verifications_left")
    trialEndsAt = UtcDateTimeField(source="business.trial_ends_at")
    trialDaysLeft = serializers.IntegerField(source="trial_days_left", help_text="Rounded up.")
    memberCount = serializers.IntegerField(source="member_count")
    memberCap = serializers.IntegerField(source="member_cap")


class PurchaseSerializer(serializers.Serializer[Any]):
    productId = serializers.ChoiceField(PAID_PLAN_CHOICES, source="product_id")
    receipt = serializers.CharField(max_length=100_000)
