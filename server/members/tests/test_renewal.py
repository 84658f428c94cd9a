import pytest

from dev.payloads import build_check_payload, build_document_payload
from tests.support import (
    dump_rows,
    enrol_member,
    get_error,
    get_field_errors,
    post_renewal,
    set_verifications_used,
)


def test_renewal_updates_the_same_member(api_client, member):
    post_renewal(api_client, member, surname="Rossi Bianchi")

    (stored,) = api_client.get("/members").json()
    assert (stored["id"], stored["surname"]) == (member["id"], "Rossi Bianchi")


def test_new_document_is_first_and_current(api_client, member):
    document = build_document_payload(expiryDate="2099-01-01")

    response = post_renewal(api_client, member, document=document)

    assert response.json()["documents"][0].items() >= {**document, "current": True}.items()


def test_old_documents_stay_in_the_history_newest_first(api_client, member):
    history = post_renewal(api_client, member).json()["documents"]

    response = post_renewal(api_client, member)

    assert response.json()["documents"][1:] == [{**old, "current": False} for old in history]


def test_renewal_keeps_the_consent(api_client, member):
    assert post_renewal(api_client, member).json()["consent"] == member["consent"]


@pytest.mark.parametrize(("field", "empty_value"), [("taxCode", None), ("birthPlace", "")])
def test_field_missing_from_the_new_document_is_kept(api_client, member, field, empty_value):
    response = post_renewal(api_client, member, **{field: empty_value})

    assert response.json()[field] == member[field]


@pytest.mark.parametrize("tax_code", ["RSSMRA85C54M082X", "RSSMRA85C54M08NM"])
def test_tax_code_of_the_new_document_is_stored(api_client, member, tax_code):
    assert post_renewal(api_client, member, taxCode=tax_code).json()["taxCode"] == tax_code


def test_omitted_guardian_is_kept(api_client):
    member = enrol_member(api_client, guardianName="Paolo Rossi")

    assert post_renewal(api_client, member).json()["guardianName"] == "Paolo Rossi"


def test_earlier_expiry_is_refused_without_confirmation(api_client, member):
    document = build_document_payload(expiryDate="2094-03-13")

    assert get_error(post_renewal(api_client, member, document=document)) == (409, "earlier_expiry")


def test_earlier_expiry_is_stored_with_confirmation(api_client, member):
    document = build_document_payload(expiryDate="2094-03-13")

    response = post_renewal(api_client, member, document=document, allowEarlierExpiry=True)

    assert response.json()["documents"][0]["expiryDate"] == "2094-03-13"


@pytest.mark.parametrize("history_index", [0, 1])
def test_document_on_file_is_refused_without_spending(api_client, member, history_index):
    number = post_renewal(api_client, member).json()["documents"][history_index]["number"]
    original_rows = dump_rows()

    response = post_renewal(api_client, member, document=build_document_payload(number=number))

    assert get_error(response) == (409, "document_on_file")
    assert dump_rows() == original_rows


def test_flagged_document_needs_overridden_flags(api_client, member):
    document = build_document_payload(checks=[build_check_payload(result="fail")])

    response = post_renewal(api_client, member, document=document)

    assert list(get_field_errors(response)) == ["document.overriddenFlags"]


def test_repeat_stores_and_spends_nothing(api_client, member):
    document = build_document_payload()
    post_renewal(api_client, member, document=document)
    original_rows = dump_rows()

    post_renewal(api_client, member, document=document, surname="Verdi")

    assert dump_rows() == original_rows


def test_repeat_returns_the_member_after_the_tenth_verification(api_client, business, member):
    set_verifications_used(business, 9)
    document = build_document_payload()
    renewed_member = post_renewal(api_client, member, document=document).json()

    response = post_renewal(api_client, member, document=document)

    assert (response.status_code, response.json()) == (200, renewed_member)


def test_another_members_document_id_is_a_conflict(api_client, member):
    document = build_document_payload(id=enrol_member(api_client)["documents"][0]["id"])

    assert get_error(post_renewal(api_client, member, document=document)) == (409, "id_conflict")
