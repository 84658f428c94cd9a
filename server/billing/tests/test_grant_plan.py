import pytest
from django.core.management import CommandError

from dev.payloads import build_purchase_payload
from tests.support import get_entitlement, run_command


def test_grant_lasts_until_midnight_in_rome(api_client, business):
    run_command("grant_plan", business.pk, "starter_yearly", "2090-12-31")

    assert get_entitlement(api_client)["expiresAt"] == "2090-12-31T22:59:59.999999Z"


def test_grant_prints_the_resulting_entitlement(business):
    output = run_command("grant_plan", business.pk, "starter_yearly", "2090-12-31")

    assert output == "'Palestra Aurora': starter_yearly, active, last day 2090-12-31"


def test_granted_plan_can_be_claimed(api_client, business):
    run_command("grant_plan", business.pk, "starter_yearly", "2090-12-31")

    assert api_client.post("/entitlement/claim-device").json()["isActiveDevice"] is True


def test_past_date_revokes_the_grant(api_client, business):
    run_command("grant_plan", business.pk, "starter_yearly", "2090-12-31")

    run_command("grant_plan", business.pk, "starter_yearly", "2020-01-01")

    assert get_entitlement(api_client)["status"] == "expired"


def test_store_receipt_does_not_shorten_a_grant(api_client, business):
    run_command("grant_plan", business.pk, "starter_yearly", "2090-12-31")

    response = api_client.post("/entitlement/purchase", build_purchase_payload())

    assert response.json()["expiresAt"].startswith("2090-12-31")


@pytest.mark.parametrize(
    ("plan", "last_day", "expected_message"),
    [
        ("none", "2090-12-31", "invalid choice"),
        ("starter_yearly", "31/12/2090", "'31/12/2090' is not a date in the form YYYY-MM-DD"),
    ],
)
def test_invalid_argument_is_explained(business, plan, last_day, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_command("grant_plan", business.pk, plan, last_day)
