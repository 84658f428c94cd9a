from datetime import UTC, datetime

import pytest

from dev.payloads import build_business_payload, build_document_payload
from tests.support import enrol_member, list_surnames, post_renewal


@pytest.fixture(autouse=True)
def move_to_june_1_in_rome(time_machine):
    """In UTC it is still 31 May."""
    time_machine.move_to(datetime(2027, 5, 31, 22, 30, tzinfo=UTC))


def enrol_with_expiry(client, expiry_date, **overrides):
    document = build_document_payload(expiryDate=expiry_date)
    return enrol_member(client, document=document, **overrides)


@pytest.mark.parametrize(
    ("expiry_date", "expected_groups"),
    [
        ("2027-05-31", ["expired"]),
        ("2027-06-01", ["expiring"]),
        ("2027-07-01", ["expiring"]),
        ("2027-07-02", []),
        ("9999-01-01", []),
    ],
)
def test_expiry_date_decides_the_group(api_client, expiry_date, expected_groups):
    member = enrol_with_expiry(api_client, expiry_date)

    groups = api_client.get("/expiry").json()

    assert [name for name, members in groups.items() if member in members] == expected_groups


def test_expiring_group_follows_warn_days(api_client):
    member = enrol_with_expiry(api_client, "2027-06-08")
    enrol_with_expiry(api_client, "2027-06-09")

    api_client.put("/business", build_business_payload(warnDays=7))

    assert api_client.get("/expiry").json()["expiring"] == [member]


@pytest.mark.parametrize(("group", "month"), [("expired", "2027-04"), ("expiring", "2027-06")])
def test_earliest_expiry_is_first(api_client, group, month):
    enrol_with_expiry(api_client, f"{month}-20", surname="Amato")
    enrol_with_expiry(api_client, f"{month}-10", surname="Zanetti")

    assert list_surnames(api_client.get("/expiry").json()[group]) == ["Zanetti", "Amato"]


def test_renewed_member_leaves_the_expired_group(api_client):
    member = enrol_with_expiry(api_client, "2027-01-01")

    post_renewal(api_client, member)

    assert api_client.get("/expiry").json() == {"expired": [], "expiring": []}
