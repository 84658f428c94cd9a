from datetime import UTC, datetime, timedelta

import pytest

from tests.support import get_error, post_sign_in, sign_in

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def allow_one_request_an_hour(settings, time_machine):
    settings.THROTTLE_RATES = {"account_creation": "1/hour", "sign_in_code": "1/hour"}
    time_machine.move_to(datetime(2027, 3, 1, 10, 15, tzinfo=UTC), tick=False)


def test_account_creation_is_throttled():
    sign_in()

    assert get_error(post_sign_in()) == (429, "throttled")


def test_code_guessing_is_throttled():
    statuses = [post_sign_in(signInCode=digit * 24).status_code for digit in "01"]

    assert statuses == [401, 429]


def test_account_creation_limit_does_not_block_sign_in_with_code():
    client = sign_in()

    assert post_sign_in(signInCode=client.sign_in_code).status_code == 200


def test_retry_after_gives_the_seconds_until_the_next_window():
    sign_in()

    assert post_sign_in()["Retry-After"] == str(45 * 60)


def test_limit_resets_in_the_next_window(time_machine):
    sign_in()

    time_machine.shift(timedelta(minutes=45))

    assert post_sign_in().status_code == 200


def test_limit_applies_to_each_client_address_separately(anonymous_client):
    sign_in()

    response = anonymous_client.post("/auth/sign-in", {"deviceId": "a"}, REMOTE_ADDR="127.0.0.2")

    assert response.status_code == 200


def test_forwarded_for_header_does_not_bypass_the_limit(anonymous_client):
    sign_in()

    response = anonymous_client.post(
        "/auth/sign-in", {"deviceId": "a"}, headers={"X-Forwarded-For": "127.0.0.2"}
    )

    assert response.status_code == 429
