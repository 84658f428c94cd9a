from datetime import date

import pytest
from stdnum.it import codicefiscale

from config import base_settings
from dev.demo.register import DEMO_SIGN_IN_CODE, load_demo_register
from tests.support import get_entitlement, get_error, list_surnames, post_sign_in, sign_in


@pytest.fixture
def demo_client(db):
    load_demo_register()
    return sign_in(signInCode=DEMO_SIGN_IN_CODE)


def test_demo_has_40_members_and_an_active_plan(demo_client):
    entitlement = get_entitlement(demo_client)

    assert (entitlement["memberCount"], entitlement["status"]) == (40, "active")


def test_demo_fills_both_expiry_groups(demo_client):
    groups = demo_client.get("/expiry").json()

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


def test_demo_code_is_refused_with_the_production_salt(demo_client, settings):
    settings.SIGN_IN_CODE_SALT = base_settings.SIGN_IN_CODE_SALT

    assert get_error(post_sign_in(signInCode=DEMO_SIGN_IN_CODE)) == (401, "invalid_sign_in_code")
