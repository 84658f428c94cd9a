from unittest.mock import ANY

import pytest

from members.models import Verification
from tests.support import (
    dump_rows,
    get_entitlement,
    get_error,
    post_enrolment,
    post_renewal,
    set_trial_age,
    set_verifications_used,
)


@pytest.fixture(params=["verifications_spent", "days_elapsed"])
def ended_trial(request, business, member):
    if request.param == "verifications_spent":
        set_verifications_used(business, 10)
    else:
        set_trial_age(business, days=30, seconds=1)


def test_new_business_has_10_verifications_and_30_days(api_client):
    assert get_entitlement(api_client) == {
        "plan": "none",
        "status": "expired",
        "expiresAt": None,
        "isActiveDevice": False,
        "hasActiveDevice": False,
        "verificationsUsed": 0,
        "verificationLimit": 10,
        "verificationsLeft": 10,
        "trialEndsAt": ANY,
        "trialDaysLeft": 30,
        "memberCount": 0,
        "memberCap": 150,
    }


@pytest.mark.parametrize(("age_days", "expected_days"), [(0.5, 30), (1.5, 29), (29.9, 1), (45, 0)])
def test_trial_days_round_up_and_stop_at_zero(api_client, business, age_days, expected_days):
    set_trial_age(business, days=age_days)

    assert get_entitlement(api_client)["trialDaysLeft"] == expected_days


def test_enrolment_spends_one_verification(api_client):
    post_enrolment(api_client)

    assert get_entitlement(api_client)["verificationsLeft"] == 9


def test_renewal_spends_one_verification(api_client, member):
    post_renewal(api_client, member)

    assert get_entitlement(api_client)["verificationsLeft"] == 8


def test_each_verification_is_recorded_with_its_kind(api_client, member):
    post_renewal(api_client, member)

    verifications = Verification.objects.order_by("at").values_list("kind", "spent_trial")
    assert list(verifications) == [("enrol", True), ("renew", True)]


def test_tenth_verification_can_be_spent(api_client, business):
    set_verifications_used(business, 9)

    assert post_enrolment(api_client).status_code == 201


def test_enrolment_works_in_the_last_hour_of_the_trial(api_client, business):
    set_trial_age(business, days=29, hours=23)

    assert post_enrolment(api_client).status_code == 201


def test_ended_trial_blocks_enrolment(api_client, ended_trial):
    assert get_error(post_enrolment(api_client)) == (402, "trial_ended")


def test_ended_trial_blocks_renewal(api_client, member, ended_trial):
    assert get_error(post_renewal(api_client, member)) == (402, "trial_ended")


def test_blocked_writes_store_nothing(api_client, member, ended_trial):
    original_rows = dump_rows()

    post_enrolment(api_client)
    post_renewal(api_client, member, surname="Verdi")

    assert dump_rows() == original_rows


@pytest.mark.parametrize("path", ["/members", "/members?q=ros", "/members/{id}", "/expiry"])
def test_ended_trial_keeps_the_register_readable(api_client, member, ended_trial, path):
    assert api_client.get(path.format(id=member["id"])).status_code == 200


def test_ended_trial_allows_edit(api_client, member, ended_trial):
    assert api_client.patch(f"/members/{member['id']}", {"surname": "Verdi"}).status_code == 200


def test_ended_trial_allows_deletion(api_client, member, ended_trial):
    assert api_client.delete(f"/members/{member['id']}").status_code == 204
