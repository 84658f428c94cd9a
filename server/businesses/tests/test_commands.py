from uuid import uuid4

import pytest
from django.core.management import CommandError

from dev.payloads import build_business_payload
from tests.support import get_error, post_sign_in, run_command, sign_in


def test_find_business_prints_the_id_of_each_match(business, other_business_client):
    output = run_command("find_business", "palestra", "AUR")

    assert [line.split()[0] for line in output.splitlines()] == [str(business.pk)]


def test_find_business_escapes_control_characters(api_client):
    api_client.put("/business", build_business_payload(name="Caffè\b Aurora"))

    assert r"Caffè\x08 Aurora" in run_command("find_business", "aurora")


def test_find_business_fails_without_a_match(business):
    with pytest.raises(CommandError, match="No business name contains 'piscina'"):
        run_command("find_business", "piscina")


def test_reset_prints_a_code_that_opens_the_business(business):
    code = run_command("reset_sign_in_code", business.pk)

    assert sign_in(signInCode=code).get("/business").json()["id"] == str(business.pk)


def test_reset_invalidates_the_old_code_at_once(api_client, business):
    run_command("reset_sign_in_code", business.pk)

    assert post_sign_in(signInCode=api_client.sign_in_code).status_code == 401


def test_reset_invalidates_an_unused_replacement_code(api_client, business):
    replacement_code = api_client.post("/auth/sign-in-code").json()["signInCode"]

    run_command("reset_sign_in_code", business.pk)

    assert post_sign_in(signInCode=replacement_code).status_code == 401


def test_reset_ends_every_session(api_client, business):
    run_command("reset_sign_in_code", business.pk)

    assert get_error(api_client.get("/business")) == (401, "invalid_session")


def test_reset_fails_for_an_unknown_business(db):
    with pytest.raises(CommandError, match="No business has business_id"):
        run_command("reset_sign_in_code", uuid4())
