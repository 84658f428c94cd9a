from datetime import UTC, date, datetime, timedelta

import pytest
from stdnum.it import codicefiscale

from config import base_settings
from dev.demo.register import DEMO_SIGN_IN_CODE, load_demo_register
from dev.payloads import build_business_payload, build_renewal_payload
from tests.support import (
    enrol_member,
    get_entitlement,
    get_error,
    list_surnames,
    post_sign_in,
    require_success,
    sign_in,
)


@pytest.fixture
def demo_client(db, time_machine):
    # A fixed time keeps midnight from passing between the load and the assertion.
    time_machine.move_to(datetime(2027, 3, 1, 10, tzinfo=UTC))
    load_demo_register()
    client = sign_in(signInCode=DEMO_SIGN_IN_CODE)
    client.post("/entitlement/claim-device")
    return client


@pytest.fixture
def reload_demo(demo_client, time_machine):
    """A function that loads the register again after `elapsed_days`, and returns a new session."""

    def reload_register(*, elapsed_days):
        time_machine.shift(timedelta(days=elapsed_days))
        load_demo_register()
        return sign_in(signInCode=DEMO_SIGN_IN_CODE)

    return reload_register


def list_notice_versions(client):
    return [member["consent"]["noticeVersion"] for member in client.get("/members").json()]


def test_demo_has_40_members_and_an_active_plan(demo_client):
    entitlement = get_entitlement(demo_client)

    assert (entitlement["memberCount"], entitlement["status"]) == (40, "active")


@pytest.mark.parametrize("elapsed_days", [0, 1, 45, 400])
def test_demo_fills_both_expiry_groups(reload_demo, elapsed_days):
    groups = reload_demo(elapsed_days=elapsed_days).get("/expiry").json()

    assert {name: list_surnames(members) for name, members in groups.items()} == {
        "expired": ["Pellegrini", "Galli", "De Luca"],
        "expiring": ["Lombardi", "Greco", "Fabbri", "Romano"],
    }


def test_demo_tax_code_is_valid_and_encodes_the_member(demo_client):
    (member,) = demo_client.get("/members?q=bianchi").json()

    tax_code = codicefiscale.validate(member["taxCode"])

    assert codicefiscale.get_gender(tax_code) == member["sex"]
    assert codicefiscale.get_birth_date(tax_code, 1950) == date.fromisoformat(member["birthDate"])


def test_loading_again_keeps_changes(demo_client):
    deleted_member, *other_members = demo_client.get("/members").json()
    demo_client.delete(f"/members/{deleted_member['id']}")

    load_demo_register()

    assert demo_client.get("/members").json() == other_members


def test_later_load_keeps_an_added_member(demo_client, reload_demo):
    member = enrol_member(demo_client, surname="Bianchi", givenNames="Giulia")

    assert member in reload_demo(elapsed_days=45).get("/members").json()


@pytest.mark.parametrize(
    ("method", "suffix", "payload"),
    [("patch", "", {"givenNames": "Gaia"}), ("post", "/renew", build_renewal_payload())],
)
def test_later_load_keeps_a_modified_member(demo_client, reload_demo, method, suffix, payload):
    (original,) = demo_client.get("/members?q=galli").json()
    path = f"/members/{original['id']}{suffix}"
    member = require_success(getattr(demo_client, method)(path, payload))

    assert member in reload_demo(elapsed_days=45).get("/members").json()


def test_later_load_keeps_the_business_settings(demo_client, reload_demo):
    business = demo_client.put("/business", build_business_payload(warnDays=14)).json()

    assert reload_demo(elapsed_days=45).get("/business").json() == business


def test_later_load_keeps_the_acknowledged_notice_versions(demo_client, reload_demo):
    demo_client.put("/business", build_business_payload())
    expected_versions = list_notice_versions(demo_client)

    assert list_notice_versions(reload_demo(elapsed_days=400)) == expected_versions


def test_demo_code_is_refused_with_the_production_salt(demo_client, settings):
    settings.SIGN_IN_CODE_SALT = base_settings.SIGN_IN_CODE_SALT

    assert get_error(post_sign_in(signInCode=DEMO_SIGN_IN_CODE)) == (401, "invalid_sign_in_code")
