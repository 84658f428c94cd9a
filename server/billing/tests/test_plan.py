import pytest
from django.utils import timezone

from billing.models import Entitlement
from members.models import Verification
from tests.support import (
    fill_register,
    get_entitlement,
    get_error,
    post_enrolment,
    post_renewal,
    set_trial_age,
    set_verifications_used,
)

pytestmark = pytest.mark.usefixtures("active_plan")


@pytest.fixture
def full_register(business, member):
    fill_register(business, 149)


def test_plan_spends_no_verification(api_client, member):
    post_renewal(api_client, member)

    assert get_entitlement(api_client)["verificationsUsed"] == 0


def test_verification_under_a_plan_is_recorded_as_not_spent(member):
    assert Verification.objects.get().spent_trial is False


@pytest.mark.parametrize("status", ["active", "grace"])
def test_plan_allows_enrolment_after_the_trial(api_client, business, status):
    Entitlement.objects.update(status=status)
    set_trial_age(business, days=60)

    assert post_enrolment(api_client).status_code == 201


@pytest.mark.parametrize("status", ["active", "grace"])
def test_plan_reads_as_expired_past_expires_at(api_client, status):
    Entitlement.objects.update(status=status, expires_at=timezone.now())

    assert get_entitlement(api_client)["status"] == "expired"


def test_trial_rules_apply_past_expires_at(api_client, business):
    Entitlement.objects.update(expires_at=timezone.now())
    set_verifications_used(business, 10)

    assert get_error(post_enrolment(api_client)) == (402, "trial_ended")


def test_member_150_can_be_enrolled(api_client, business):
    fill_register(business, 149)

    assert post_enrolment(api_client).status_code == 201


def test_cap_blocks_member_151(api_client, full_register):
    assert get_error(post_enrolment(api_client)) == (409, "member_cap_reached")


def test_cap_also_blocks_a_device_under_trial_rules(second_device_client, full_register):
    assert get_error(post_enrolment(second_device_client)) == (409, "member_cap_reached")


def test_cap_allows_renewal(api_client, member, full_register):
    assert post_renewal(api_client, member).status_code == 200


def test_deleted_member_does_not_count_towards_the_cap(api_client, member, full_register):
    api_client.delete(f"/members/{member['id']}")

    assert post_enrolment(api_client).status_code == 201


def test_member_count_excludes_deleted_members(api_client, member, full_register):
    api_client.delete(f"/members/{member['id']}")

    assert get_entitlement(api_client)["memberCount"] == 149
