from datetime import timedelta

import jwt
import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from tests.support import get_error

INVALID_SESSION = (401, "invalid_session")


def post_refresh(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def get_business(authorization):
    return APIClient().get("/business", headers={"Authorization": authorization})


def test_refresh_returns_a_working_access_token(api_client):
    access_token = post_refresh(api_client.refresh_token).json()["accessToken"]

    assert get_business(f"Bearer {access_token}").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(api_client):
    post_refresh(api_client.refresh_token)

    assert post_refresh(api_client.refresh_token).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_lasts_15_minutes(api_client, time_machine, minutes, expected_status):
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert api_client.get("/business").status_code == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (91, 401)])
def test_session_lasts_90_days(api_client, time_machine, days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=days))

    assert post_refresh(api_client.refresh_token).status_code == expected_status


def test_access_token_does_not_outlive_its_session(api_client, business):
    business.owner.sessions.update(expires_at=timezone.now())

    assert get_error(api_client.get("/business")) == INVALID_SESSION


def test_refresh_token_is_not_an_access_token(api_client):
    assert get_error(get_business(f"Bearer {api_client.refresh_token}")) == INVALID_SESSION


def test_access_token_is_not_a_refresh_token(api_client):
    assert get_error(post_refresh(api_client.access_token)) == INVALID_SESSION


@pytest.mark.parametrize(("key", "algorithm"), [("another-key" * 5, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_refused(api_client, key, algorithm):
    claims = jwt.decode(api_client.access_token, options={"verify_signature": False})

    response = get_business(f"Bearer {jwt.encode(claims, key, algorithm)}")

    assert get_error(response) == INVALID_SESSION


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a b", "Basic YTpi", "Bearer è"])
def test_malformed_authorization_is_refused(db, authorization):
    assert get_error(get_business(authorization)) == INVALID_SESSION


def test_sign_out_revokes_the_access_token(api_client):
    api_client.post("/auth/sign-out")

    assert get_error(api_client.get("/business")) == INVALID_SESSION


def test_sign_out_revokes_the_refresh_token(api_client):
    api_client.post("/auth/sign-out")

    assert get_error(post_refresh(api_client.refresh_token)) == INVALID_SESSION


def test_sign_out_keeps_other_sessions(api_client, second_device_client):
    api_client.post("/auth/sign-out")

    assert second_device_client.get("/business").status_code == 200


def test_refresh_for_a_deleted_account_is_refused(api_client):
    api_client.delete("/business")

    assert get_error(post_refresh(api_client.refresh_token)) == INVALID_SESSION
