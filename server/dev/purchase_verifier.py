import re
from datetime import timedelta

from django.utils import timezone

from billing.models import EntitlementStatus, Plan
from billing.verifiers import PurchaseVerifier, VerifiedPurchase
from common.errors import ApiError, ErrorCode

RECEIPT_PATTERN = re.compile(
    r"(?P<reference>dev-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})(-(?P<status>grace|expired))?"
)
BILLING_PERIODS = {
    Plan.STARTER_MONTHLY: timedelta(days=30),
    Plan.STARTER_YEARLY: timedelta(days=365),
}
GRACE_PERIOD = timedelta(days=16)


class FakePurchaseVerifier(PurchaseVerifier):
    """Accepts `dev-<uuid>`. A `-grace` or `-expired` suffix sets that subscription's status."""

    def verify_receipt(self, *, product_id: str, receipt: str) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt.lower())
        if match is None:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt must have the form dev-<uuid>.")

        plan = Plan(product_id)
        status = EntitlementStatus(match["status"] or EntitlementStatus.ACTIVE)
        remaining_time = {
            EntitlementStatus.ACTIVE: BILLING_PERIODS[plan],
            EntitlementStatus.GRACE: GRACE_PERIOD,
            EntitlementStatus.EXPIRED: timedelta(),
        }[status]
        return VerifiedPurchase(
            reference=match["reference"],
            plan=plan,
            status=status,
            expires_at=timezone.now() + remaining_time,
        )
