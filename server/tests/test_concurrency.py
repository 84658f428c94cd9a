"""Each request runs in its own thread, on its own connection to PostgreSQL."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from threading import Barrier

import pytest
from django.db import connection
from django.utils import timezone

from accounts.models import User
from accounts.services import reset_sign_in_code
from accounts.tasks import purge_expired_records
from businesses.models import Business
from dev.payloads import (
    build_business_payload,
    build_document_payload,
    build_enrolment_payload,
    build_purchase_payload,
)
from members.models import Document, Member
from tests.support import (
    SessionClient,
    dump_rows,
    fill_register,
    get_entitlement,
    get_error,
    post_enrolment,
    post_enrolment_with_document,
    post_renewal,
    post_sign_in,
    set_up_business,
)

pytestmark = pytest.mark.django_db(transaction=True)

# A race between two or three requests has several orderings, so those tests run repeatedly.
repeat_race = pytest.mark.parametrize("iteration", range(5))


def run_in_parallel(requests):
    barrier = Barrier(len(requests))

    def run_request(send_request):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=60)
            return send_request()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(run_request, requests))


def count_statuses(requests):
    return Counter(response.status_code for response in run_in_parallel(requests))


def clone_client(client):
    return SessionClient(client.sign_in_result)


def build_requests(count, send_request, client, *args, **kwargs):
    return [partial(send_request, clone_client(client), *args, **kwargs) for _ in range(count)]


def test_30_enrolments_spend_exactly_10_verifications(api_client):
    statuses = count_statuses(build_requests(30, post_enrolment, api_client))

    entitlement = get_entitlement(api_client)
    assert statuses == {201: 10, 402: 20}
    assert (entitlement["verificationsUsed"], entitlement["memberCount"]) == (10, 10)


def test_30_enrolments_stop_at_150_members(api_client, business, active_plan):
    fill_register(business, 145)

    statuses = count_statuses(build_requests(30, post_enrolment, api_client))

    assert statuses == {201: 5, 409: 25}
    assert Member.objects.count() == 150


def test_same_document_gives_one_member(api_client):
    requests = build_requests(10, post_enrolment_with_document, api_client, number="CA12345AB")

    assert count_statuses(requests) == {201: 1, 409: 9}


def test_same_enrolment_spends_one_verification(api_client):
    requests = build_requests(10, post_enrolment, api_client, **build_enrolment_payload())

    assert count_statuses(requests) == {201: 1, 200: 9}
    assert get_entitlement(api_client)["verificationsUsed"] == 1


def test_same_ids_from_several_businesses_give_one_member():
    payload = build_enrolment_payload()
    requests = [partial(post_enrolment, set_up_business(), **payload) for _ in range(5)]

    assert count_statuses(requests) == {201: 1, 409: 4}


def test_renewals_leave_one_current_document(api_client, member, active_plan):
    statuses = count_statuses(build_requests(10, post_renewal, api_client, member))

    assert statuses == {200: 10}
    assert Counter(Document.objects.values_list("current", flat=True)) == {True: 1, False: 10}


def test_same_renewal_spends_one_verification(api_client, member):
    document = build_document_payload()
    requests = build_requests(10, post_renewal, api_client, member, document=document)

    assert count_statuses(requests) == {200: 10}
    assert get_entitlement(api_client)["verificationsUsed"] == 2


@repeat_race
def test_two_claims_leave_one_active_device(
    api_client, second_device_client, active_plan, iteration
):
    clients = [api_client, second_device_client]

    statuses = count_statuses(
        [partial(client.post, "/entitlement/claim-device") for client in clients]
    )

    assert statuses == {200: 2}
    assert sum(get_entitlement(client)["isActiveDevice"] for client in clients) == 1


def test_same_receipt_serves_one_business():
    payload = build_purchase_payload()
    requests = [partial(set_up_business().post, "/entitlement/purchase", payload) for _ in range(5)]

    assert count_statuses(requests) == {200: 1, 409: 4}


def test_repeated_setup_creates_one_business(new_account_client):
    payload = build_business_payload()
    requests = build_requests(10, SessionClient.put, new_account_client, "/business", payload)

    assert count_statuses(requests) == {200: 10}
    assert Business.objects.get().privacy_notice_version == 1


@repeat_race
def test_deletion_racing_renewals_leaves_no_personal_data(api_client, member, iteration):
    deletion = partial(api_client.delete, f"/members/{member['id']}")

    run_in_parallel([*build_requests(3, post_renewal, api_client, member), deletion])

    assert Document.objects.count() == 0
    assert "rossi" not in "\n".join(dump_rows()).lower()


@repeat_race
def test_business_deletion_racing_writes_leaves_no_row(api_client, iteration):
    run_in_parallel(
        [
            *build_requests(3, post_enrolment, api_client),
            partial(post_sign_in, signInCode=api_client.sign_in_code),
            partial(api_client.delete, "/business"),
        ]
    )

    assert dump_rows() == []


@repeat_race
def test_old_code_racing_its_replacement_keeps_no_session(api_client, business, iteration):
    new_code = api_client.post("/auth/sign-in-code").json()["signInCode"]
    old_sign_ins = [partial(post_sign_in, signInCode=api_client.sign_in_code)] * 10

    run_in_parallel([*old_sign_ins, partial(post_sign_in, signInCode=new_code, deviceId="owner")])

    assert business.owner.sessions.get().device_id == "owner"


@repeat_race
def test_purge_racing_setup_keeps_an_acknowledged_business(new_account_client, iteration):
    User.objects.update(created_at=timezone.now() - timedelta(days=31))
    setup = partial(new_account_client.put, "/business", build_business_payload())

    response, _ = run_in_parallel([setup, purge_expired_records])

    assert (response.status_code, Business.objects.count()) in [(200, 1), (401, 0)]


@pytest.mark.parametrize(
    ("method", "path"), [("post", "/auth/sign-in-code"), ("delete", "/business")]
)
def test_session_revoked_before_the_user_lock_is_refused(api_client, business, method, path):
    def revoke_before_lock(execute, sql, *args):
        if 'FROM "accounts_user"' in sql and "FOR UPDATE" in sql:
            run_in_parallel([partial(reset_sign_in_code, business.owner_id)])
        return execute(sql, *args)

    with connection.execute_wrapper(revoke_before_lock):
        response = getattr(api_client, method)(path)

    assert get_error(response) == (401, "invalid_session")


def test_list_omits_a_member_deleted_between_its_queries(api_client, second_device_client, member):
    def delete_before_document_query(execute, sql, *args):
        if 'FROM "members_document"' in sql:
            run_in_parallel([partial(second_device_client.delete, f"/members/{member['id']}")])
        return execute(sql, *args)

    with connection.execute_wrapper(delete_before_document_query):
        response = api_client.get("/members")

    assert response.json() == []
