from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from tests.support import get_error, get_field_errors, post_enrolment


def raise_operational_error(*args):
    raise OperationalError


@pytest.mark.parametrize("path", ["/unknown", "/members/", "/members/1"])
def test_unknown_route_returns_json_404(api_client, path):
    assert get_error(api_client.post(path)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/members", "/auth/sign-in"])
@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe", id="not UTF-8"),
        pytest.param(b"null", id="null"),
        pytest.param(b'{"surname": NaN}', id="NaN"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b"9" * 100_000, id="huge integer"),
    ],
)
def test_malformed_body_returns_400(api_client, path, body):
    response = api_client.generic("POST", path, body, "application/json")

    assert get_error(response) == (400, "validation_error")


def test_body_that_is_not_an_object_is_named(api_client):
    assert list(get_field_errors(api_client.post("/members", ["Rossi"]))) == ["body"]


def test_body_over_1_mib_returns_413(api_client):
    response = post_enrolment(api_client, padding="x" * 1024 * 1024)

    assert get_error(response) == (413, "payload_too_large")


def test_form_body_returns_415(api_client):
    response = api_client.post("/members", {"surname": "Rossi"}, format="multipart")

    assert get_error(response) == (415, "unsupported_media_type")


def test_accept_without_json_returns_406(api_client):
    response = api_client.get("/members", headers={"Accept": "text/html"})

    assert get_error(response) == (406, "not_acceptable")


def test_unknown_host_returns_json_400(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["localhost"]

    assert get_error(anonymous_client.get("/health")) == (400, "validation_error")


def test_unexpected_exception_returns_json_500_without_its_message(api_client):
    api_client.raise_request_exception = False

    with patch("members.selectors.list_members", side_effect=ValueError("Rossi")):
        response = api_client.get("/members")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "detail": "An unexpected error occurred."}


@pytest.mark.parametrize("path", ["/health", "/members"])
def test_database_failure_returns_503(api_client, path):
    with connection.execute_wrapper(raise_operational_error):
        response = api_client.get(path)

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize("method", ["get", "head"])
def test_health_needs_no_session(anonymous_client, method):
    assert getattr(anonymous_client, method)("/health").status_code == 200


@pytest.mark.parametrize("path", ["/members", "/privacy-notices/9", "/unknown"])
def test_response_is_not_cacheable(api_client, path):
    assert api_client.get(path)["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("name", "value"), [("ALLOWED_HOSTS", ["localhost"]), ("SECURE_SSL_REDIRECT", True)]
)
def test_middleware_response_is_not_cacheable(anonymous_client, settings, name, value):
    setattr(settings, name, value)

    assert anonymous_client.get("/members?q=rossi")["Cache-Control"] == "no-store"
