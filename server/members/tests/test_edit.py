from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support import (
    dump_rows,
    enrol_member,
    get_entitlement,
    get_error,
    get_field_errors,
    list_surnames,
    post_renewal,
)


def patch_member(client, member, **changes):
    return client.patch(f"/members/{member['id']}", changes)


def patch_document(client, member, **changes):
    return patch_member(client, member, document={"id": member["documents"][0]["id"], **changes})


@pytest.mark.parametrize(
    "changes",
    [{"surname": "Rosso"}, {"taxCode": None}, {"birthPlace": "", "guardianName": "Paolo Rossi"}],
)
def test_edit_changes_only_the_sent_person_fields(api_client, member, changes):
    patch_member(api_client, member, **changes)

    assert api_client.get("/members").json() == [{**member, **changes, "updatedAt": ANY}]


def test_edit_changes_only_the_sent_document_fields(api_client, member):
    changes = {"number": "CA12345AB", "expiryDate": "2030-01-01", "issueDate": None}

    patch_document(api_client, member, **changes)

    documents = api_client.get("/members").json()[0]["documents"]
    assert documents == [{**member["documents"][0], **changes, "editedAt": ANY}]


def test_edit_returns_the_stored_member(api_client, member):
    response = patch_document(api_client, member, expiryDate="2030-01-01")

    assert [response.json()] == api_client.get("/members").json()


def test_corrected_document_has_edited_at(api_client, member):
    document = patch_document(api_client, member, type="passport").json()["documents"][0]

    assert document["editedAt"] > document["verifiedAt"]


def test_corrected_document_advances_the_members_updated_at(api_client, member):
    response = patch_document(api_client, member, type="passport")

    assert response.json()["updatedAt"] > member["updatedAt"]


def test_unchanged_values_are_not_an_edit(api_client, member):
    response = patch_document(api_client, member, number=member["documents"][0]["number"].lower())

    assert response.json() == member


def test_corrected_surname_is_searchable(api_client, member):
    patch_member(api_client, member, surname="D’Angelo")

    assert list_surnames(api_client.get("/members?q=dang").json()) == ["D’Angelo"]


def test_edit_spends_no_verification(api_client, member):
    patch_document(api_client, member, number="CA12345AB")

    assert get_entitlement(api_client)["verificationsUsed"] == 1


def test_verification_record_of_a_document_cannot_be_written(api_client, member):
    response = patch_document(
        api_client,
        member,
        checks=[],
        overriddenFlags=True,
        verifiedAt="2000-01-01T00:00:00Z",
        current=False,
    )

    assert response.json() == member


def test_server_owned_member_fields_cannot_be_written(api_client, member):
    response = patch_member(
        api_client,
        member,
        id=uuid4(),
        business_id=uuid4(),
        status="deleted",
        consent={"noticeVersion": 2},
    )

    assert response.json() == member


def test_document_replaced_by_a_renewal_cannot_be_edited(api_client, member):
    post_renewal(api_client, member)

    response = patch_document(api_client, member, number="CA12345AB")

    assert get_error(response) == (409, "document_not_current")


def test_number_of_the_members_old_document_is_refused(api_client, member):
    renewed_member = post_renewal(api_client, member).json()

    response = patch_document(api_client, renewed_member, number=member["documents"][0]["number"])

    assert get_error(response) == (409, "document_on_file")


def test_refused_edit_stores_none_of_its_changes(api_client, member):
    other_member = enrol_member(api_client)
    document = {"id": other_member["documents"][0]["id"], "number": "CA12345AB"}
    original_rows = dump_rows()

    patch_member(api_client, other_member, taxCode=member["taxCode"], document=document)

    assert dump_rows() == original_rows


def test_document_changes_need_the_document_id(api_client, member):
    response = patch_member(api_client, member, document={"number": "CA12345AB"})

    assert list(get_field_errors(response)) == ["document.id"]


def test_required_field_cannot_be_emptied(api_client, member):
    assert list(get_field_errors(patch_member(api_client, member, surname=""))) == ["surname"]
