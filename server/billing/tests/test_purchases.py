from datetime import UTC, datetime
from unittest.mock import patch

import pytest

from billing.models import Subscription
from billing.verifiers import VerifiedPurchase
from common.errors import ApiError, ErrorCode
from config import base_settings
from dev.payloads import build_purchase_payload
from dev.purchase_verifier import FakePurchaseVerifier
from tests.support import dump_rows, get_entitlement, get_error, get_field_errors


def post_purchase(client, **overrides):
    return client.post("/entitlement/purchase", build_purchase_payload(**overrides))


def post_verified_purchase(client, *, reference, expiry_year, status="active"):
    expires_at = datetime(expiry_year, 1, 1, tzinfo=UTC)
    purchase = VerifiedPurchase(reference, "starter_yearly", status, expires_at)
    with patch.object(FakePurchaseVerifier, "verify_receipt", return_value=purchase):
        return post_purchase(client, productId="starter_monthly").json()


@pytest.mark.parametrize("product_id", ["starter_monthly", "starter_yearly"])
def test_purchase_activates_the_plan(api_client, product_id):
    entitlement = post_purchase(api_client, productId=product_id).json()

    assert (entitlement["plan"], entitlement["status"]) == (product_id, "active")


def test_verifier_decides_the_plan(api_client):
    entitlement = post_verified_purchase(api_client, reference="a", expiry_year=2090)

    assert entitlement["plan"] == "starter_yearly"


def test_client_cannot_set_the_expiry(api_client):
    response = post_purchase(api_client, expiresAt="2999-01-01T00:00:00Z")

    assert response.json()["expiresAt"] < "2999"


def test_unverified_receipt_grants_nothing(api_client):
    response = post_purchase(api_client, receipt="paid")

    assert get_error(response) == (400, "invalid_receipt")
    assert get_entitlement(api_client)["plan"] == "none"


def test_default_verifier_refuses_every_receipt(api_client, settings):
    settings.PURCHASE_VERIFIER = base_settings.PURCHASE_VERIFIER

    assert get_error(post_purchase(api_client)) == (400, "invalid_receipt")


@pytest.mark.parametrize("product_id", ["none", "premium"])
def test_unknown_product_is_refused(api_client, product_id):
    assert list(get_field_errors(post_purchase(api_client, productId=product_id))) == ["productId"]


def test_store_outage_keeps_the_entitlement(api_client, active_plan):
    original = get_entitlement(api_client)
    outage = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The store is unreachable.")

    with patch.object(FakePurchaseVerifier, "verify_receipt", side_effect=outage):
        response = post_purchase(api_client, **active_plan)

    assert response.status_code == 503
    assert get_entitlement(api_client) == original


def test_resubmitted_receipt_adds_no_subscription(api_client, active_plan):
    response = post_purchase(api_client, **active_plan)

    assert response.status_code == 200
    assert Subscription.objects.count() == 1


def test_resubmitted_receipt_records_a_renewal(api_client):
    post_verified_purchase(api_client, reference="a", expiry_year=2090)

    entitlement = post_verified_purchase(api_client, reference="a", expiry_year=2091)

    assert entitlement["expiresAt"] == "2091-01-01T00:00:00Z"


@pytest.mark.parametrize("status", ["grace", "expired"])
def test_resubmitted_receipt_records_a_new_status(api_client, active_plan, status):
    response = post_purchase(api_client, receipt=f"{active_plan['receipt']}-{status}")

    assert response.json()["status"] == status


@pytest.mark.parametrize(
    ("status", "expiry_year"),
    [("active", 2080), ("grace", 2080), ("expired", 2020), ("expired", 2099)],
)
def test_other_receipt_does_not_shorten_or_end_a_plan(api_client, status, expiry_year):
    original = post_verified_purchase(api_client, reference="a", expiry_year=2090)

    entitlement = post_verified_purchase(
        api_client, reference="b", status=status, expiry_year=expiry_year
    )

    assert entitlement == original


def test_refund_falls_back_to_the_remaining_subscription(api_client):
    original = post_verified_purchase(api_client, reference="a", expiry_year=2080)
    post_verified_purchase(api_client, reference="b", expiry_year=2090)

    entitlement = post_verified_purchase(
        api_client, reference="b", status="expired", expiry_year=2090
    )

    assert entitlement == original


def test_expired_receipt_takes_no_device(api_client):
    entitlement = post_verified_purchase(api_client, reference="a", expiry_year=2020)

    assert entitlement["hasActiveDevice"] is False


def test_receipt_serves_one_business(other_business_client, active_plan):
    original_rows = dump_rows()

    response = post_purchase(other_business_client, **active_plan)

    assert get_error(response) == (409, "receipt_in_use")
    assert dump_rows() == original_rows


def test_receipt_stays_bound_after_a_newer_purchase(api_client, other_business_client, active_plan):
    post_purchase(api_client, productId="starter_yearly")

    assert get_error(post_purchase(other_business_client, **active_plan)) == (409, "receipt_in_use")


def test_deleting_a_business_releases_its_receipt(api_client, other_business_client, active_plan):
    api_client.delete("/business")

    assert post_purchase(other_business_client, **active_plan).json()["status"] == "active"
