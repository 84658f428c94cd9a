from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from billing.models import EntitlementStatus, Plan
from common.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class VerifiedPurchase:
    """What the store currently says about a subscription.

    `reference` identifies the subscription and must stay the same across its renewals.
    With the status `grace`, `expires_at` is the end of the grace period.
    """

    reference: str
    plan: Plan
    status: EntitlementStatus
    expires_at: datetime


class PurchaseVerifier(ABC):
    @abstractmethod
    def verify_receipt(self, *, product_id: str, receipt: str) -> VerifiedPurchase:
        """Raise ApiError with `invalid_receipt`, or `service_unavailable` if the store is down."""


class RejectingPurchaseVerifier(PurchaseVerifier):
    def verify_receipt(self, *, product_id: str, receipt: str) -> VerifiedPurchase:
        raise ApiError(
            ErrorCode.INVALID_RECEIPT, "receipt cannot be verified: PURCHASE_VERIFIER is not set."
        )


def load_purchase_verifier() -> PurchaseVerifier:
    verifier_class: type[PurchaseVerifier] = import_string(settings.PURCHASE_VERIFIER)
    return verifier_class()
