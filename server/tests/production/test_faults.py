from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from tempfile import TemporaryDirectory

import httpx
import psycopg
import pytest

from dev.api_client import set_up_business_over_http
from dev.databases import create_database_if_missing
from dev.payloads import (
    build_consent_payload,
    build_enrolment_payload,
    build_purchase_payload,
    build_renewal_payload,
)
from dev.production_server import migrate_database
from tests.production.scratch_cluster import ScratchCluster
from tests.support import dump_rows, encode_base64, get_error, render_image, wait_until

pytestmark = pytest.mark.faults

BUSINESS_COUNT = 10
# Two more than the trial allows.
ENROLMENTS_PER_BUSINESS = 12


@pytest.fixture
def cluster():
    with TemporaryDirectory() as directory:
        cluster = ScratchCluster(directory)
        cluster.start()
        yield cluster
        if cluster.is_running():
            cluster.kill()


@pytest.fixture
def database_url(cluster):
    database_url = cluster.get_url("iscrivo")
    create_database_if_missing(database_url)
    migrate_database(database_url)
    return database_url


class EnrolmentStream:
    """One business that enrols members in turn, and retries each until it gets a final answer."""

    def __init__(self, server):
        self.client = server.create_client()
        self.acknowledged_ids = []
        self.failure_counts = Counter()
        set_up_business_over_http(self.client)

    def enrol_members(self):
        for _ in range(ENROLMENTS_PER_BUSINESS):
            payload = build_enrolment_payload()
            wait_until(lambda payload=payload: self.try_enrolment(payload), timeout_seconds=120)

    def try_enrolment(self, payload):
        try:
            response = self.client.post("/members", json=payload)
        except httpx.TransportError:
            self.failure_counts["transport"] += 1
            return False
        if response.is_server_error:
            self.failure_counts[response.status_code] += 1
            return False
        if response.is_success:
            self.acknowledged_ids.append(payload["id"])
        return True


def wait_for_acknowledgements(streams, count):
    wait_until(lambda: sum(len(stream.acknowledged_ids) for stream in streams) >= count)


def dump_database(database_url):
    with psycopg.connect(database_url) as connection:
        return dump_rows(connection)


def test_acknowledged_members_exist_once_after_crashes(cluster, database_url, server):
    streams = [EnrolmentStream(server) for _ in range(BUSINESS_COUNT)]

    with ThreadPoolExecutor(BUSINESS_COUNT) as executor:
        results = executor.map(EnrolmentStream.enrol_members, streams)
        wait_for_acknowledgements(streams, 15)
        server.kill()
        server.start()
        wait_for_acknowledgements(streams, 40)
        cluster.kill()
        wait_until(lambda: any(stream.failure_counts[503] for stream in streams))
        cluster.start()
        list(results)

    assert {kind for stream in streams for kind in stream.failure_counts} == {"transport", 503}
    for stream in streams:
        stored_ids = [member["id"] for member in stream.client.get("/members").json()]
        assert sorted(stored_ids) == sorted(stream.acknowledged_ids)
        assert stream.client.get("/entitlement").json()["verificationsUsed"] == 10
    row_counts = Counter(row.split()[0] for row in dump_database(database_url))
    for table in ("member", "document", "consent", "verification"):
        assert row_counts[f"members_{table}"] == BUSINESS_COUNT * 10


def test_stopped_database_gives_503(cluster, http_client):
    set_up_business_over_http(http_client)

    cluster.kill()

    assert get_error(http_client.get("/members")) == (503, "service_unavailable")


def test_first_request_after_a_database_restart_succeeds(cluster, http_client):
    set_up_business_over_http(http_client)
    with ThreadPoolExecutor(24) as executor:
        # Parallel requests grow the pools, whose connections the restart then breaks.
        list(executor.map(http_client.get, ["/members"] * 200))

    cluster.kill()
    cluster.start()

    assert http_client.get("/members").status_code == 200


def test_abandoned_requests_return_their_connections(database_url, http_client):
    set_up_business_over_http(http_client)

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM businesses_business FOR UPDATE")
        for _ in range(16):
            with pytest.raises(httpx.ReadTimeout):
                http_client.post("/members", json=build_enrolment_payload(), timeout=0.2)

    assert http_client.get("/members").status_code == 200


def test_dump_restores_identical_rows(cluster, database_url, http_client):
    set_up_business_over_http(http_client)
    consent = build_consent_payload(signaturePng=encode_base64(render_image()))
    enrolment = build_enrolment_payload(surname="D’Angelò", consent=consent)
    for path, payload in [
        ("/members", enrolment),
        (f"/members/{enrolment['id']}/renew", build_renewal_payload(surname="Łukasik")),
        ("/entitlement/purchase", build_purchase_payload()),
    ]:
        http_client.post(path, json=payload).raise_for_status()
    restored_url = cluster.get_url("restored")
    create_database_if_missing(restored_url)

    cluster.run_program("pg_dump", "--format=custom", "--file=backup.dump", database_url)
    cluster.run_program("pg_restore", "--no-owner", f"--dbname={restored_url}", "backup.dump")

    assert dump_database(restored_url) == dump_database(database_url)
