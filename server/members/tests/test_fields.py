import pytest

from dev.payloads import build_check_payload
from tests.support import (
    enrol_member,
    get_field_errors,
    post_enrolment,
    post_enrolment_with_consent,
    post_enrolment_with_document,
)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("surname", "  De   Luca\n", "De Luca"),
        ("givenNames", "Niccolo\u0300", "Niccolò"),
        ("taxCode", " rss mra 85c54 m082x", "RSSMRA85C54M082X"),
        ("taxCode", "  ", None),
        ("nationality", " ita", "ITA"),
    ],
)
def test_typed_value_is_normalized(api_client, field, value, expected):
    assert enrol_member(api_client, **{field: value})[field] == expected


def test_document_number_is_normalized(api_client):
    response = post_enrolment_with_document(api_client, number=" ca 12345\u00a0ab")

    assert response.json()["documents"][0]["number"] == "CA12345AB"


@pytest.mark.parametrize(
    "overrides",
    [
        {"surname": "x" * 100},
        {"surname": "欧阳"},
        {"givenNames": ""},
        {"birthPlace": ""},
        {"sex": "X"},
        {"taxCode": "MALFORMED"},
        {"nationality": "XXA"},
        {"guardianName": "Paolo Rossi"},
    ],
)
def test_valid_person_value_is_stored(api_client, overrides):
    assert enrol_member(api_client, **overrides).items() >= overrides.items()


@pytest.mark.parametrize(
    "overrides",
    [
        {"type": "passport"},
        {"number": "X" * 32},
        {"issueDate": None},
        {"expiryDate": "9999-01-01"},
        {"checks": [build_check_payload(detail="x" * 200)] * 20},
    ],
)
def test_valid_document_value_is_stored(api_client, overrides):
    response = post_enrolment_with_document(api_client, **overrides)

    assert response.json()["documents"][0].items() >= overrides.items()


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "1"},
        {"surname": " "},
        {"surname": "x" * 101},
        {"surname": "Ros\x00si"},
        {"surname": "Ros\ud800si"},
        {"givenNames": "x" * 101},
        {"birthDate": None},
        {"birthDate": "14/03/1985"},
        {"birthDate": "1985-02-30"},
        {"birthDate": "2999-01-01"},
        {"birthPlace": "x" * 101},
        {"sex": "female"},
        {"sex": "\ud800"},
        {"taxCode": "X" * 33},
        {"taxCode": "ß" * 17},
        {"nationality": "IT"},
        {"nationality": "IT4"},
        {"guardianName": "x" * 101},
        {"document": None},
        {"document": "CA12345AB"},
        {"consent": None},
    ],
)
def test_invalid_person_value_is_refused_by_name(api_client, overrides):
    response = post_enrolment(api_client, **overrides)

    assert list(get_field_errors(response)) == list(overrides)


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"type": "licence"}, "document.type"),
        ({"number": " "}, "document.number"),
        ({"number": "X" * 33}, "document.number"),
        ({"issuingCountry": "Italia"}, "document.issuingCountry"),
        ({"expiryDate": None}, "document.expiryDate"),
        ({"checks": {}}, "document.checks"),
        ({"checks": [build_check_payload()] * 21}, "document.checks"),
        ({"checks": [None]}, "document.checks.0"),
        ({"checks": [build_check_payload(code="forged")]}, "document.checks.0.code"),
        ({"checks": [build_check_payload(result="ok")]}, "document.checks.0.result"),
        ({"checks": [build_check_payload(detail="x" * 201)]}, "document.checks.0.detail"),
        ({"checks": [build_check_payload(detail="a\x00")]}, "document.checks.0.detail"),
    ],
)
def test_invalid_document_value_is_refused_by_path(api_client, overrides, expected_path):
    response = post_enrolment_with_document(api_client, **overrides)

    assert list(get_field_errors(response)) == [expected_path]


@pytest.mark.parametrize("value", [None, "yesterday", "0001-01-01T00:00:00+14:00"])
def test_invalid_acknowledgement_time_is_refused(api_client, value):
    response = post_enrolment_with_consent(api_client, acknowledgedAt=value)

    assert list(get_field_errors(response)) == ["consent.acknowledgedAt"]
