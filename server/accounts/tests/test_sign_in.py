import re

import pytest

from accounts.models import Session, User
from accounts.sign_in_codes import hash_sign_in_code
from tests.support import dump_rows, get_error, get_field_errors, post_sign_in, sign_in

pytestmark = pytest.mark.django_db


def test_new_account_receives_24_crockford_characters():
    response = post_sign_in()

    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{24}", response.json()["signInCode"])


def test_each_account_receives_a_different_code():
    assert sign_in().sign_in_code != sign_in().sign_in_code


def test_known_device_id_alone_does_not_open_its_account(api_client):
    response = sign_in(deviceId="first-device").get("/business")

    assert get_error(response) == (404, "business_not_found")


def test_database_holds_no_code_or_token():
    credentials = post_sign_in().json().values()

    rows = "\n".join(dump_rows())
    assert [credential for credential in credentials if credential in rows] == []


def test_code_opens_the_same_business_on_another_device(business, second_device_client):
    assert second_device_client.get("/business").json()["id"] == str(business.pk)


def test_sign_in_with_code_returns_no_code(api_client):
    response = post_sign_in(signInCode=api_client.sign_in_code)

    assert set(response.json()) == {"accessToken", "refreshToken"}


def test_session_records_the_device_id():
    sign_in(deviceId="front-desk")

    assert Session.objects.get().device_id == "front-desk"


@pytest.mark.parametrize(
    "typed_code",
    [
        "0011abcdefghjkmnpqrstvwx",
        "0011-ABCD-EFGH-JKMN-PQRS-TVWX",
        " 0011 ABCD EFGH\nJKMN PQRS\u2013TVWX ",
        "OoIlABCDEFGHJKMNPQRSTVWX",
    ],
)
def test_sign_in_ignores_case_separators_and_similar_characters(typed_code):
    user = User.objects.create(sign_in_code_hash=hash_sign_in_code("0011ABCDEFGHJKMNPQRSTVWX"))

    post_sign_in(signInCode=typed_code)

    assert Session.objects.get().user == user


@pytest.mark.parametrize("code", ["0" * 24, "short", "---", "è" * 24])
def test_unknown_code_returns_401(api_client, code):
    assert get_error(post_sign_in(signInCode=code)) == (401, "invalid_sign_in_code")


@pytest.mark.parametrize("code", ["", "  ", None])
def test_empty_code_is_refused_instead_of_creating_an_account(code):
    assert list(get_field_errors(post_sign_in(signInCode=code))) == ["signInCode"]


@pytest.mark.parametrize("device_id", ["", "x" * 129])
def test_invalid_device_id_is_refused(device_id):
    assert list(get_field_errors(post_sign_in(deviceId=device_id))) == ["deviceId"]


def test_code_survives_secret_key_rotation(api_client, settings):
    settings.SECRET_KEY = "rotated" * 10

    assert post_sign_in(signInCode=api_client.sign_in_code).status_code == 200
