from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import MAX_DEVICE_ID_LENGTH
from businesses.models import Business

MEMBER_CAP = 150


class Plan(models.TextChoices):
    NONE = "none"
    STARTER_MONTHLY = "starter_monthly"
    STARTER_YEARLY = "starter_yearly"


PAID_PLAN_CHOICES = [(plan.value, plan.label) for plan in Plan if plan != Plan.NONE]


class EntitlementStatus(models.TextChoices):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class SubscriptionSource(models.TextChoices):
    STORE = "store"
    INVOICE = "invoice"


class Subscription(models.Model):
    """One source of a plan. A business can have several, and the longest sets its Entitlement."""

    business = models.ForeignKey(Business, on_delete=models.CASCADE, related_name="subscriptions")
    source = models.CharField(max_length=20, choices=SubscriptionSource)
    reference = models.TextField()
    plan = models.CharField(max_length=20, choices=PAID_PLAN_CHOICES)
    status = models.CharField(max_length=20, choices=EntitlementStatus)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="subscription_has_one_business", fields=["source", "reference"]
            ),
        ]


class Entitlement(models.Model):
    business = models.OneToOneField(
        Business, on_delete=models.CASCADE, primary_key=True, related_name="entitlement"
    )
    plan = models.CharField(max_length=20, choices=Plan, default=Plan.NONE)
    status = models.CharField(
        max_length=20, choices=EntitlementStatus, default=EntitlementStatus.EXPIRED
    )
    expires_at = models.DateTimeField(null=True)
    active_device_id = models.CharField(max_length=MAX_DEVICE_ID_LENGTH, blank=True)
    device_claimed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="entitlement_paid_plan_has_expiry",
                condition=Q(plan=Plan.NONE) | Q(expires_at__isnull=False),
            ),
        ]

    @property
    def current_status(self) -> EntitlementStatus:
        if self.expires_at is None or self.expires_at <= timezone.now():
            return EntitlementStatus.EXPIRED
        return EntitlementStatus(self.status)

    @property
    def has_active_plan(self) -> bool:
        return self.current_status != EntitlementStatus.EXPIRED
