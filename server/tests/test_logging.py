import logging
from io import StringIO
from unittest.mock import patch

import pytest

from tests.support import post_enrolment

SURNAME = "Zaccagnini"


@pytest.fixture
def log_output(monkeypatch):
    """What the production log handler writes."""
    output = StringIO()
    (handler,) = [handler for handler in logging.getLogger().handlers if handler.name == "console"]
    monkeypatch.setattr(handler, "stream", output)
    return output


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        (f"/members?q={SURNAME}", "GET /members 200"),
        (f"/members/{SURNAME}", "GET /<unmatched> 404"),
    ],
)
def test_request_is_logged_by_route_instead_of_url(api_client, log_output, path, expected_text):
    api_client.get(path)

    assert expected_text in log_output.getvalue()
    assert SURNAME not in log_output.getvalue()


def test_traceback_has_types_and_frames_but_no_messages(api_client, log_output):
    api_client.raise_request_exception = False
    error = ValueError(SURNAME)
    error.__cause__ = KeyError(SURNAME)

    with patch("members.selectors.list_members", side_effect=error):
        api_client.get("/members")

    log = log_output.getvalue()
    assert "builtins.ValueError" in log
    assert "Caused by builtins.KeyError" in log
    assert "selectors.list_members(business)" in log
    assert SURNAME not in log


def test_integrity_error_names_the_constraint_but_not_the_row(api_client, member, log_output):
    api_client.raise_request_exception = False

    with patch("members.rules.require_unique_tax_code"):
        post_enrolment(api_client, taxCode=member["taxCode"])

    assert "sqlstate=23505 constraint=member_tax_code_is_unique" in log_output.getvalue()
    assert member["taxCode"] not in log_output.getvalue()
