"""Valid request bodies for tests and benchmarks. Each call has new ids and numbers."""

from typing import Any
from uuid import uuid4

Payload = dict[str, Any]

PRIVACY_NOTICE_TEXT = "Palestra Aurora tratta i tuoi dati per tenere il registro degli iscritti."


def build_business_payload(**overrides: Any) -> Payload:
    return {
        "name": "Palestra Aurora",
        "type": "gym",
        "privacyNoticeText": PRIVACY_NOTICE_TEXT,
        **overrides,
    }


def build_purchase_payload(**overrides: Any) -> Payload:
    return {"productId": "starter_monthly", "receipt": f"dev-{uuid4()}", **overrides}


def build_check_payload(**overrides: Any) -> Payload:
    return {"code": "expired", "result": "pass", "detail": "", **overrides}


def build_document_payload(**overrides: Any) -> Payload:
    return {
        "id": str(uuid4()),
        "type": "id_card",
        "number": uuid4().hex[:12].upper(),
        "issuingCountry": "ITA",
        "issueDate": "2024-03-14",
        "expiryDate": "2094-03-14",
        "checks": [build_check_payload()],
        "overriddenFlags": False,
        **overrides,
    }


def build_consent_payload(**overrides: Any) -> Payload:
    return {
        "noticeVersion": 1,
        "acknowledgedAt": "2025-01-09T10:30:00Z",
        "signaturePng": None,
        **overrides,
    }


def build_renewal_payload(**overrides: Any) -> Payload:
    return {
        "surname": "Rossi",
        "givenNames": "Maria",
        "birthDate": "1985-03-14",
        "birthPlace": "Viterbo",
        "sex": "F",
        "taxCode": None,
        "nationality": "ITA",
        "document": build_document_payload(),
        **overrides,
    }


def build_enrolment_payload(**overrides: Any) -> Payload:
    return {
        "id": str(uuid4()),
        "consent": build_consent_payload(),
        **build_renewal_payload(**overrides),
    }
