from uuid import uuid4

import pytest

from dev.payloads import PRIVACY_NOTICE_TEXT, build_business_payload
from tests.support import (
    dump_rows,
    enrol_member,
    get_error,
    get_field_errors,
    post_renewal,
    set_up_business,
)

REVISED_NOTICE_TEXT = f"{PRIVACY_NOTICE_TEXT} I dati restano nell’Unione europea."


def put_business(client, **overrides):
    return client.put("/business", build_business_payload(**overrides))


def test_setup_stores_the_fields(new_account_client):
    payload = build_business_payload(type="dance_school", warnDays=14)

    new_account_client.put("/business", payload)

    assert new_account_client.get("/business").json().items() >= payload.items()


def test_warn_days_defaults_to_30(new_account_client):
    assert put_business(new_account_client).json()["warnDays"] == 30


def test_update_without_warn_days_keeps_the_value(api_client):
    put_business(api_client, warnDays=60)

    assert put_business(api_client).json()["warnDays"] == 60


def test_name_is_stored_with_single_spaces(api_client):
    assert put_business(api_client, name="  Studio \n Danza ").json()["name"] == "Studio Danza"


def test_renaming_changes_nothing_else(api_client, member):
    original = api_client.get("/business").json()

    response = put_business(api_client, name="Studio Danza")

    assert response.json() == {**original, "name": "Studio Danza"}


def test_server_owned_fields_cannot_be_written(api_client, member):
    original_rows = dump_rows()

    response = put_business(
        api_client,
        id=uuid4(),
        ownerUserId=uuid4(),
        verificationsUsed=0,
        verifications_used=0,
        privacyNoticeVersion=9,
        trialStartedAt="2099-01-01T00:00:00Z",
        plan="starter_yearly",
    )

    assert response.status_code == 200
    assert dump_rows() == original_rows


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "x" * 100},
        {"privacyNoticeText": "x" * 50},
        {"privacyNoticeText": "x" * 10_000},
        {"warnDays": 7},
        {"warnDays": 90},
    ],
)
def test_value_at_its_limit_is_accepted(new_account_client, overrides):
    assert put_business(new_account_client, **overrides).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"name": "x" * 101},
        {"type": "bakery"},
        {"privacyNoticeText": "x" * 49},
        {"privacyNoticeText": "x" + " " * 60},
        {"privacyNoticeText": "x" * 10_001},
        {"warnDays": 6},
        {"warnDays": 91},
    ],
)
def test_invalid_value_is_refused_by_name(new_account_client, overrides):
    response = put_business(new_account_client, **overrides)

    assert list(get_field_errors(response)) == list(overrides)


def test_editing_the_notice_increments_its_version(api_client):
    response = put_business(api_client, privacyNoticeText=REVISED_NOTICE_TEXT)

    assert response.json()["privacyNoticeVersion"] == 2


def test_saving_an_unchanged_notice_keeps_its_version(api_client):
    response = put_business(api_client, privacyNoticeText=f"{PRIVACY_NOTICE_TEXT}\n")

    assert response.json()["privacyNoticeVersion"] == 1


def test_every_notice_version_keeps_its_text(api_client):
    put_business(api_client, privacyNoticeText=REVISED_NOTICE_TEXT)

    texts = [api_client.get(f"/privacy-notices/{version}").json()["text"] for version in (1, 2)]

    assert texts == [PRIVACY_NOTICE_TEXT, REVISED_NOTICE_TEXT]


def test_existing_consent_keeps_its_notice_version(api_client, member):
    put_business(api_client, privacyNoticeText=REVISED_NOTICE_TEXT)

    assert api_client.get(f"/members/{member['id']}").json()["consent"]["noticeVersion"] == 1


@pytest.mark.parametrize("version", [0, 2, 10**30])
def test_unknown_notice_version_returns_404(api_client, version):
    assert get_error(api_client.get(f"/privacy-notices/{version}")) == (404, "not_found")


def test_deletion_empties_every_table(api_client, second_device_client, member, active_plan):
    post_renewal(api_client, member)

    response = api_client.delete("/business")

    assert response.status_code == 204
    assert dump_rows() == []


def test_deletion_leaves_other_businesses_unchanged(member):
    original_rows = dump_rows()
    client = set_up_business()
    enrol_member(client)

    client.delete("/business")

    assert dump_rows() == original_rows
