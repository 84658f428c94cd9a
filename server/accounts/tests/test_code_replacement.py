import pytest

from tests.support import get_error, post_sign_in, sign_in


@pytest.fixture
def replacement_code(api_client):
    return api_client.post("/auth/sign-in-code").json()["signInCode"]


def test_replacement_code_opens_the_same_business(business, replacement_code):
    response = sign_in(signInCode=replacement_code).get("/business")

    assert response.json()["id"] == str(business.pk)


def test_old_code_works_until_the_replacement_is_used(api_client, replacement_code):
    assert post_sign_in(signInCode=api_client.sign_in_code).status_code == 200


def test_sessions_last_until_the_replacement_is_used(second_device_client, replacement_code):
    assert second_device_client.get("/business").status_code == 200


def test_first_use_invalidates_the_old_code(api_client, replacement_code):
    sign_in(signInCode=replacement_code)

    response = post_sign_in(signInCode=api_client.sign_in_code)

    assert get_error(response) == (401, "invalid_sign_in_code")


def test_first_use_ends_other_sessions(second_device_client, replacement_code):
    sign_in(signInCode=replacement_code)

    assert get_error(second_device_client.get("/business")) == (401, "invalid_session")


def test_second_use_ends_no_session(replacement_code):
    first_client = sign_in(signInCode=replacement_code)

    sign_in(signInCode=replacement_code, deviceId="second-device")

    assert first_client.get("/business").status_code == 200


def test_newer_replacement_invalidates_an_unused_one(api_client, replacement_code):
    api_client.post("/auth/sign-in-code")

    assert get_error(post_sign_in(signInCode=replacement_code)) == (401, "invalid_sign_in_code")
