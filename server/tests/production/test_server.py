"""The production settings and command, with several workers and a real Redis."""

import subprocess
import sys
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.utils import timezone

from accounts.models import Session
from dev.api_client import (
    receive_event_type,
    set_up_business_over_http,
    sign_in_over_http,
    subscribe_to_events,
)
from dev.demo.register import DEMO_SIGN_IN_CODE, load_demo_register
from dev.payloads import build_enrolment_payload
from dev.production_server import SERVER_DIRECTORY
from tests.support import get_error, run_python, wait_until

pytestmark = pytest.mark.redis

CELERY_ARGUMENTS = ["-m", "celery", "--app", "config"]


def start_replica(start_server, server, **overrides):
    """Start a server that shares the database, Redis keys and secret of `server`."""
    names = ["SECRET_KEY", "REDIS_KEY_PREFIX"]
    return start_server(**{name: server.environment[name] for name in names}, **overrides)


def post_sign_in_to(server, **overrides):
    with server.create_client() as client:
        return client.post("/auth/sign-in", json={"deviceId": "first-device", **overrides})


@pytest.fixture
def celery_worker(server):
    command = [sys.executable, *CELERY_ARGUMENTS, "worker", "--concurrency", "1"]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=server.environment) as worker:
        yield
        worker.terminate()


@pytest.mark.parametrize(
    ("variable", "overrides", "allowed_status"),
    [("ACCOUNT_CREATION_RATE", {}, 200), ("SIGN_IN_CODE_RATE", {"signInCode": "0" * 24}, 401)],
)
def test_throttle_holds_across_parallel_workers(start_server, variable, overrides, allowed_status):
    server = start_server(**{variable: "5/day"})
    servers = [server, start_replica(start_server, server, **{variable: "5/day"})]

    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(lambda target: post_sign_in_to(target, **overrides), servers * 20)

    assert Counter(response.status_code for response in responses) == {allowed_status: 5, 429: 35}


def test_throttle_counts_the_address_that_the_proxy_appended(start_server):
    server = start_server(ACCOUNT_CREATION_RATE="1/day")
    forwarded_values = ["127.0.0.2", "127.0.0.9, 127.0.0.2", "127.0.0.3"]

    with server.create_client() as client:
        responses = [
            client.post("/auth/sign-in", json={"deviceId": "a"}, headers={"X-Forwarded-For": value})
            for value in forwarded_values
        ]

    assert [response.status_code for response in responses] == [200, 429, 200]


@pytest.mark.parametrize("idle_seconds", [0, 12])
def test_event_reaches_a_socket_on_another_process(start_server, server, http_client, idle_seconds):
    replica = start_replica(start_server, server)
    account = set_up_business_over_http(http_client)
    sign_in_over_http(http_client, deviceId="second-device", signInCode=account["signInCode"])

    with subscribe_to_events(replica, account["accessToken"]) as socket:
        time.sleep(idle_seconds)
        http_client.post("/members", json=build_enrolment_payload())

        assert receive_event_type(socket) == "members_changed"


def test_celery_worker_runs_the_purge(server, celery_worker, second_device_client):
    Session.objects.filter(device_id="first-device").update(expires_at=timezone.now())
    task_name = "accounts.tasks.purge_expired_records"

    run_python(*CELERY_ARGUMENTS, "call", task_name, environment=server.environment)

    wait_until(lambda: Session.objects.count() < 2)
    assert Session.objects.get().device_id == "second-device"


def test_log_holds_no_personal_data_or_credential(server, http_client):
    account = set_up_business_over_http(http_client)
    payload = build_enrolment_payload(surname="Zaccagnini", taxCode="ZCCMRA85C54M082X")
    access_token = account["accessToken"]

    with subscribe_to_events(server, access_token, path=f"/events?token={access_token}"):
        http_client.post("/members", json=payload)
    http_client.post("/members", json=build_enrolment_payload(taxCode=payload["taxCode"]))
    http_client.post("/members", json={**payload, "sex": "Zaccagnini"})
    http_client.get("/members?q=Zaccagnini")
    http_client.get("/members/Zaccagnini")
    sign_in_over_http(http_client, signInCode=account["signInCode"])

    log = server.read_log()
    secrets = [*account.values(), "Zaccagnini", payload["taxCode"], payload["document"]["number"]]
    assert "POST /members 409" in log
    assert [secret for secret in secrets if secret in log] == []


def test_demo_code_is_refused_against_the_same_database(server):
    load_demo_register()

    response = post_sign_in_to(server, signInCode=DEMO_SIGN_IN_CODE)

    assert get_error(response) == (401, "invalid_sign_in_code")


def test_plain_http_is_redirected_to_https(http_client):
    response = http_client.get("/members", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"].startswith("https://")


def test_enrolment_succeeds_without_redis(start_server, server, http_client, tmp_path):
    set_up_business_over_http(http_client)
    replica = start_replica(start_server, server, REDIS_URL=f"unix://{tmp_path}/missing")

    response = http_client.post(
        f"http://127.0.0.1:{replica.port}/members", json=build_enrolment_payload()
    )

    assert response.status_code == 201


def test_sign_in_is_unavailable_without_redis(start_server, tmp_path):
    server = start_server(REDIS_URL=f"unix://{tmp_path}/missing")

    assert get_error(post_sign_in_to(server)) == (503, "service_unavailable")
