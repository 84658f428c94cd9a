from datetime import datetime
from unittest.mock import ANY

import pytest
from django.utils import timezone

from dev.payloads import (
    build_business_payload,
    build_check_payload,
    build_document_payload,
    build_enrolment_payload,
)
from tests.support import (
    dump_rows,
    enrol_member,
    fill_register,
    get_error,
    get_field_errors,
    post_enrolment,
    post_enrolment_with_consent,
    post_enrolment_with_document,
    post_renewal,
    set_verifications_used,
)


@pytest.fixture
def payload():
    return build_enrolment_payload()


def test_enrolment_returns_the_stored_member(api_client, payload):
    response = api_client.post("/members", payload)

    assert response.status_code == 201
    assert response.json() == {
        "id": payload["id"],
        "surname": "Rossi",
        "givenNames": "Maria",
        "birthDate": "1985-03-14",
        "birthPlace": "Viterbo",
        "sex": "F",
        "taxCode": None,
        "nationality": "ITA",
        "guardianName": "",
        "status": "confirmed",
        "createdAt": ANY,
        "updatedAt": ANY,
        "documents": [
            {**payload["document"], "current": True, "verifiedAt": ANY, "editedAt": None}
        ],
        "consent": {
            "id": ANY,
            "noticeVersion": 1,
            "acknowledgedAt": "2025-01-09T10:30:00Z",
            "hasSignature": False,
        },
    }


@pytest.mark.parametrize("result", ["warn", "fail"])
def test_flagged_document_needs_overridden_flags(api_client, result):
    response = post_enrolment_with_document(api_client, checks=[build_check_payload(result=result)])

    assert list(get_field_errors(response)) == ["document.overriddenFlags"]


def test_reviewed_flags_are_stored(api_client):
    checks = [build_check_payload(code="taxcode_mismatch", result="warn", detail="birthDate")]

    response = post_enrolment_with_document(api_client, checks=checks, overriddenFlags=True)

    document = response.json()["documents"][0]
    assert (document["checks"], document["overriddenFlags"]) == (checks, True)


def test_unknown_keys_of_a_check_are_not_stored(api_client):
    response = post_enrolment_with_document(api_client, checks=[build_check_payload(photo="AAAA")])

    assert response.json()["documents"][0]["checks"] == [build_check_payload()]


def test_server_owned_fields_are_ignored(api_client):
    timestamp = "2000-01-01T00:00:00Z"
    document = build_document_payload(current=False, verifiedAt=timestamp, editedAt=timestamp)

    member = enrol_member(api_client, status="deleted", createdAt=timestamp, document=document)

    assert (member["status"], member["documents"][0]["current"]) == ("confirmed", True)
    assert timestamp not in str(member)


def test_consent_records_the_displayed_version_after_a_notice_edit(api_client):
    api_client.put("/business", build_business_payload(privacyNoticeText="x" * 50))

    response = post_enrolment_with_consent(api_client, noticeVersion=1)

    assert response.json()["consent"]["noticeVersion"] == 1


@pytest.mark.parametrize("version", [0, 2, 10**30])
def test_unknown_notice_version_is_refused(api_client, version):
    response = post_enrolment_with_consent(api_client, noticeVersion=version)

    assert list(get_field_errors(response)) == ["consent.noticeVersion"]


def test_consent_is_never_dated_in_the_future(api_client):
    response = post_enrolment_with_consent(api_client, acknowledgedAt="2999-01-01T00:00:00Z")

    assert datetime.fromisoformat(response.json()["consent"]["acknowledgedAt"]) <= timezone.now()


def test_repeat_returns_the_stored_member_unchanged(api_client, payload):
    member = enrol_member(api_client, **payload)

    response = api_client.post("/members", {**payload, "surname": "Verdi"})

    assert (response.status_code, response.json()) == (200, member)


def test_repeat_stores_and_spends_nothing(api_client, payload):
    enrol_member(api_client, **payload)
    original_rows = dump_rows()

    api_client.post("/members", payload)

    assert dump_rows() == original_rows


def test_repeat_succeeds_after_spending_the_tenth_verification(api_client, business, payload):
    set_verifications_used(business, 9)
    enrol_member(api_client, **payload)

    assert api_client.post("/members", payload).status_code == 200


def test_repeat_succeeds_after_reaching_the_cap(api_client, business, payload):
    fill_register(business, 149)
    enrol_member(api_client, **payload)

    assert api_client.post("/members", payload).status_code == 200


def test_repeat_after_a_renewal_keeps_the_renewal(api_client, payload):
    renewed_member = post_renewal(api_client, enrol_member(api_client, **payload)).json()

    assert api_client.post("/members", payload).json() == renewed_member


def test_repeat_does_not_restore_a_deleted_member(api_client, payload):
    enrol_member(api_client, **payload)
    api_client.delete(f"/members/{payload['id']}")

    assert get_error(api_client.post("/members", payload)) == (409, "member_deleted")


def test_used_member_id_with_another_document_is_a_conflict(api_client, member):
    assert get_error(post_enrolment(api_client, id=member["id"])) == (409, "id_conflict")


def test_used_document_id_with_another_member_is_a_conflict(api_client, member):
    response = post_enrolment_with_document(api_client, id=member["documents"][0]["id"])

    assert get_error(response) == (409, "id_conflict")
