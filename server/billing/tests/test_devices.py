from django.utils import timezone

from billing.models import Entitlement
from dev.payloads import build_purchase_payload
from tests.support import (
    get_entitlement,
    get_error,
    post_enrolment,
    post_renewal,
    set_verifications_used,
    sign_in,
)


def test_purchase_takes_the_plan_when_no_device_holds_it(api_client, active_plan):
    assert get_entitlement(api_client)["isActiveDevice"] is True


def test_other_device_sees_that_the_plan_is_in_use(second_device_client, active_plan):
    entitlement = get_entitlement(second_device_client)

    assert (entitlement["hasActiveDevice"], entitlement["isActiveDevice"]) == (True, False)


def test_resubmitted_receipt_does_not_move_the_plan(second_device_client, active_plan):
    response = second_device_client.post("/entitlement/purchase", active_plan)

    assert response.json()["isActiveDevice"] is False


def test_new_purchase_does_not_move_the_plan(second_device_client, active_plan):
    response = second_device_client.post("/entitlement/purchase", build_purchase_payload())

    assert response.json()["isActiveDevice"] is False


def test_claim_moves_the_plan(api_client, second_device_client, active_plan):
    response = second_device_client.post("/entitlement/claim-device")

    assert response.json()["isActiveDevice"] is True
    assert get_entitlement(api_client)["isActiveDevice"] is False


def test_claim_takes_the_device_id_from_the_session(second_device_client, active_plan):
    second_device_client.post("/entitlement/claim-device", {"deviceId": "third-device"})

    assert Entitlement.objects.get().active_device_id == "second-device"


def test_device_keeps_the_plan_in_its_next_session(api_client, active_plan):
    api_client.post("/auth/sign-out")

    client = sign_in(signInCode=api_client.sign_in_code)

    assert get_entitlement(client)["isActiveDevice"] is True


def test_claim_without_a_plan_is_refused(api_client):
    assert get_error(api_client.post("/entitlement/claim-device")) == (409, "no_active_plan")


def test_claim_of_an_expired_plan_is_refused(api_client, active_plan):
    Entitlement.objects.update(expires_at=timezone.now())

    assert get_error(api_client.post("/entitlement/claim-device")) == (409, "no_active_plan")


def test_other_device_spends_trial_verifications(second_device_client, active_plan):
    post_enrolment(second_device_client)

    assert get_entitlement(second_device_client)["verificationsUsed"] == 1


def test_previous_device_is_blocked_on_its_next_write(
    api_client, second_device_client, business, member, active_plan
):
    set_verifications_used(business, 10)

    second_device_client.post("/entitlement/claim-device")

    assert get_error(post_renewal(api_client, member)) == (402, "trial_ended")
