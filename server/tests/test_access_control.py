import re
from uuid import UUID

import pytest

from config.urls import urlpatterns
from dev.payloads import (
    build_business_payload,
    build_document_payload,
    build_enrolment_payload,
    build_purchase_payload,
    build_renewal_payload,
)
from tests.support import (
    dump_rows,
    enrol_member,
    get_entitlement,
    get_error,
    post_enrolment,
    post_renewal,
)

PUBLIC_PATHS = {"/health", "/auth/sign-in", "/auth/refresh"}
PLACEHOLDER_ID = str(UUID(int=1))


def list_operations():
    """Return the method and an example path of everything in the URL table."""
    examples = {"uuid": PLACEHOLDER_ID, "int": "1"}
    return [
        (method, "/" + re.sub(r"<(\w+):\w+>", lambda match: examples[match[1]], str(url.pattern)))
        for url in urlpatterns
        for method in ("get", "post", "put", "patch", "delete")
        if hasattr(url.callback.view_class, method)
    ]


PRIVATE_OPERATIONS = [
    (method, path) for method, path in list_operations() if path not in PUBLIC_PATHS
]
BUSINESS_OPERATIONS = [
    (method, path)
    for method, path in PRIVATE_OPERATIONS
    if not path.startswith("/auth/") and (method, path) != ("put", "/business")
]
MEMBER_OPERATIONS = [
    (method, path) for method, path in PRIVATE_OPERATIONS if PLACEHOLDER_ID in path
]


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_needs_a_session(anonymous_client, method, path):
    assert get_error(getattr(anonymous_client, method)(path)) == (401, "invalid_session")


@pytest.mark.parametrize(("method", "path"), BUSINESS_OPERATIONS)
def test_route_needs_a_business(api_client, new_account_client, method, path):
    payload = None if method == "get" else build_enrolment_payload() | build_purchase_payload()

    response = getattr(new_account_client, method)(path, payload)

    assert get_error(response) == (404, "business_not_found")


@pytest.mark.parametrize(("method", "path"), MEMBER_OPERATIONS)
def test_member_of_another_business_is_not_found(other_business_client, member, method, path):
    payload = None if method == "get" else build_renewal_payload(surname="Verdi")
    original_rows = dump_rows()

    response = getattr(other_business_client, method)(
        path.replace(PLACEHOLDER_ID, member["id"]), payload
    )

    assert get_error(response) == (404, "not_found")
    assert dump_rows() == original_rows


@pytest.mark.parametrize(
    "path", ["/members", "/members?q=ros", "/members?q=CA12345AB", "/members?q=RSSMRA", "/expiry"]
)
def test_list_excludes_members_of_another_business(api_client, other_business_client, path):
    document = build_document_payload(number="CA12345AB", expiryDate="2020-01-01")
    member = enrol_member(api_client, taxCode="RSSMRA", document=document)

    assert member["id"] in api_client.get(path).text
    assert member["id"] not in other_business_client.get(path).text


def test_notice_of_another_business_is_not_found(api_client, other_business_client):
    api_client.put("/business", build_business_payload(privacyNoticeText="x" * 50))

    assert get_error(other_business_client.get("/privacy-notices/2")) == (404, "not_found")


def test_entitlement_ignores_another_business(other_business_client, member, active_plan):
    expected = {"plan": "none", "isActiveDevice": False, "memberCount": 0, "verificationsUsed": 0}

    assert get_entitlement(other_business_client).items() >= expected.items()


@pytest.mark.parametrize("reused_keys", [["id"], ["document"], ["id", "document"]])
def test_enrolment_cannot_reuse_ids_of_another_business(
    api_client, other_business_client, reused_keys
):
    payload = build_enrolment_payload()
    enrol_member(api_client, **payload)
    original_rows = dump_rows()

    response = post_enrolment(other_business_client, **{key: payload[key] for key in reused_keys})

    assert response.json() == {
        "code": "id_conflict",
        "detail": "id or document.id is already in use.",
    }
    assert dump_rows() == original_rows


def test_renewal_cannot_reuse_a_document_id_of_another_business(other_business_client, member):
    other_member = enrol_member(other_business_client)
    document = build_document_payload(id=member["documents"][0]["id"])
    original_rows = dump_rows()

    response = post_renewal(other_business_client, other_member, document=document)

    assert get_error(response) == (409, "id_conflict")
    assert dump_rows() == original_rows


def test_edit_cannot_change_a_document_of_another_business(other_business_client, member):
    other_member = enrol_member(other_business_client)
    document = {"id": member["documents"][0]["id"], "number": "CA12345AB"}

    response = other_business_client.patch(f"/members/{other_member['id']}", {"document": document})

    assert get_error(response) == (409, "document_not_current")


def test_enrolment_cannot_choose_its_business(other_business_client, business):
    enrol_member(other_business_client, businessId=business.pk, business_id=business.pk)

    assert business.members.count() == 0


@pytest.mark.parametrize("method", ["post", "put", "patch", "delete"])
def test_entitlement_cannot_be_written(api_client, method):
    response = getattr(api_client, method)("/entitlement", {"plan": "starter_yearly"})

    assert get_error(response) == (405, "method_not_allowed")
