from uuid import uuid4

import pytest

from dev.payloads import build_consent_payload, build_renewal_payload
from members.models import Member
from tests.support import (
    dump_rows,
    encode_base64,
    enrol_member,
    get_entitlement,
    get_error,
    post_renewal,
    render_image,
)


@pytest.fixture
def deleted_member(api_client):
    consent = build_consent_payload(signaturePng=encode_base64(render_image()))
    member = enrol_member(
        api_client, taxCode="RSSMRA85C54M082X", guardianName="Paolo Neri", consent=consent
    )
    member = post_renewal(api_client, member).json()
    assert api_client.delete(f"/members/{member['id']}").status_code == 204
    return member


def test_deleted_member_keeps_only_id_business_status_and_timestamps(deleted_member):
    row = Member.objects.values().get()

    kept_columns = {column for column, value in row.items() if value}
    assert kept_columns == {"id", "business_id", "status", "created_at", "updated_at"}


def test_no_table_keeps_the_deleted_members_data(deleted_member):
    person_fields = ("surname", "givenNames", "birthDate", "birthPlace", "taxCode", "guardianName")
    personal_values = [
        *(deleted_member[field] for field in person_fields),
        *(document["number"] for document in deleted_member["documents"]),
        deleted_member["consent"]["id"],
        render_image().hex(),
    ]

    rows = "\n".join(dump_rows()).lower()
    assert [value for value in personal_values if value.lower() in rows] == []


def test_deletion_keeps_other_members(api_client):
    other_member = enrol_member(api_client)

    api_client.delete(f"/members/{enrol_member(api_client)['id']}")

    assert api_client.get("/members").json() == [other_member]


def test_deletion_refunds_no_verification(api_client, deleted_member):
    assert get_entitlement(api_client)["verificationsUsed"] == 2


def test_repeated_deletion_returns_204(api_client, deleted_member):
    assert api_client.delete(f"/members/{deleted_member['id']}").status_code == 204


def test_deletion_of_an_unknown_id_returns_404(api_client):
    assert get_error(api_client.delete(f"/members/{uuid4()}")) == (404, "not_found")


def test_deleted_member_cannot_be_read(api_client, deleted_member):
    assert get_error(api_client.get(f"/members/{deleted_member['id']}")) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), [("patch", ""), ("post", "/renew")])
def test_deleted_member_cannot_be_written(api_client, deleted_member, method, suffix):
    path = f"/members/{deleted_member['id']}{suffix}"

    response = getattr(api_client, method)(path, build_renewal_payload())

    assert get_error(response) == (404, "not_found")
