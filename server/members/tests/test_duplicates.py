import pytest

from dev.payloads import build_document_payload
from tests.support import (
    dump_rows,
    enrol_member,
    get_error,
    post_enrolment,
    post_enrolment_with_document,
    post_renewal,
    set_verifications_used,
)

NUMBER = "CA12345AB"
TAX_CODE = "VRDLCU90A01H501K"


@pytest.fixture
def holder(api_client):
    document = build_document_payload(number=NUMBER)
    return enrol_member(api_client, surname="Verdi", taxCode=TAX_CODE, document=document)


def get_duplicate_id(response):
    assert get_error(response) == (409, "duplicate_member")
    return response.json()["memberId"]


@pytest.mark.parametrize("number", [NUMBER, " ca 12345 ab"])
def test_same_number_and_country_blocks_enrolment(api_client, holder, number):
    assert get_duplicate_id(post_enrolment_with_document(api_client, number=number)) == holder["id"]


@pytest.mark.parametrize("tax_code", [TAX_CODE, "vrd lcu 90a01 h501k"])
def test_same_tax_code_blocks_enrolment(api_client, holder, tax_code):
    assert get_duplicate_id(post_enrolment(api_client, taxCode=tax_code)) == holder["id"]


def test_old_document_blocks_enrolment(api_client, holder):
    post_renewal(api_client, holder)

    assert get_duplicate_id(post_enrolment_with_document(api_client, number=NUMBER)) == holder["id"]


def test_duplicate_is_reported_before_an_ended_trial(api_client, business, holder):
    set_verifications_used(business, 10)

    assert get_duplicate_id(post_enrolment(api_client, taxCode=TAX_CODE)) == holder["id"]


def test_duplicate_stores_and_spends_nothing(api_client, holder):
    original_rows = dump_rows()

    post_enrolment_with_document(api_client, number=NUMBER)

    assert dump_rows() == original_rows


def test_same_number_from_another_country_is_allowed(api_client, holder):
    response = post_enrolment_with_document(api_client, number=NUMBER, issuingCountry="FRA")

    assert response.status_code == 201


@pytest.mark.parametrize("tax_code", [None, ""])
def test_same_name_and_birth_date_without_tax_code_is_allowed(api_client, tax_code):
    enrol_member(api_client, taxCode=tax_code)

    assert post_enrolment(api_client, taxCode=tax_code).status_code == 201


def test_another_business_can_enrol_the_same_person(other_business_client, holder):
    document = build_document_payload(number=NUMBER)

    response = post_enrolment(other_business_client, taxCode=TAX_CODE, document=document)

    assert response.status_code == 201


def test_deleted_person_can_be_enrolled_again(api_client, holder):
    api_client.delete(f"/members/{holder['id']}")

    response = post_enrolment(
        api_client, taxCode=TAX_CODE, document=build_document_payload(number=NUMBER)
    )

    assert response.status_code == 201


def test_another_members_number_blocks_renewal(api_client, member, holder):
    response = post_renewal(api_client, member, document=build_document_payload(number=NUMBER))

    assert get_duplicate_id(response) == holder["id"]


def test_another_members_tax_code_blocks_renewal(api_client, member, holder):
    assert get_duplicate_id(post_renewal(api_client, member, taxCode=TAX_CODE)) == holder["id"]


def test_another_members_number_blocks_edit(api_client, member, holder):
    document = {"id": member["documents"][0]["id"], "number": NUMBER}

    response = api_client.patch(f"/members/{member['id']}", {"document": document})

    assert get_duplicate_id(response) == holder["id"]


def test_another_members_tax_code_blocks_edit(api_client, member, holder):
    response = api_client.patch(f"/members/{member['id']}", {"taxCode": TAX_CODE})

    assert get_duplicate_id(response) == holder["id"]
