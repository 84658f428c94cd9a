import math
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from accounts.models import Session
from billing.models import MEMBER_CAP, Entitlement
from businesses.models import TRIAL_VERIFICATION_LIMIT, Business
from businesses.services import get_business
from members.selectors import count_members


@dataclass(frozen=True)
class EntitlementSummary:
    """The plan, trial and usage of a business, as one device sees them."""

    business: Business
    entitlement: Entitlement
    is_active_device: bool
    has_active_device: bool
    trial_days_left: int
    member_count: int
    member_cap: int = MEMBER_CAP
    verification_limit: int = TRIAL_VERIFICATION_LIMIT


def get_entitlement(business: Business) -> Entitlement:
    """Return the stored Entitlement, or an unsaved one if `business` never had a plan."""
    return Entitlement.objects.filter(business=business).first() or Entitlement(business=business)


def get_entitlement_summary(session: Session) -> EntitlementSummary:
    business = get_business(session)
    entitlement = get_entitlement(business)
    remaining_days = (business.trial_ends_at - timezone.now()) / timedelta(days=1)
    return EntitlementSummary(
        business=business,
        entitlement=entitlement,
        is_active_device=entitlement.active_device_id == session.device_id,
        has_active_device=bool(entitlement.active_device_id),
        trial_days_left=max(0, math.ceil(remaining_days)),
        member_count=count_members(business),
    )
