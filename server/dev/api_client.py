"""Calls to a running server, for tests and benchmarks."""

import json
from collections.abc import Iterator
from contextlib import contextmanager

import httpx
from websockets.sync.client import ClientConnection, connect

from dev.payloads import build_business_payload
from dev.production_server import ProductionServer

EVENT_TIMEOUT_SECONDS = 30


def sign_in_over_http(client: httpx.Client, **overrides: str) -> dict[str, str]:
    """Authorize `client` with a new session, and return the sign-in result."""
    response = client.post("/auth/sign-in", json={"deviceId": "first-device", **overrides})
    result: dict[str, str] = response.raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {result['accessToken']}"
    return result


def set_up_business_over_http(client: httpx.Client) -> dict[str, str]:
    result = sign_in_over_http(client)
    client.put("/business", json=build_business_payload()).raise_for_status()
    return result


@contextmanager
def subscribe_to_events(
    server: ProductionServer, access_token: str, path: str = "/events"
) -> Iterator[ClientConnection]:
    with connect(f"ws://127.0.0.1:{server.port}{path}", proxy=None) as socket:
        socket.send(json.dumps({"accessToken": access_token}))
        # The first event is "ready"; a refused token closes the socket, which raises here.
        receive_event_type(socket)
        yield socket


def receive_event_type(socket: ClientConnection) -> str:
    return str(json.loads(socket.recv(EVENT_TIMEOUT_SECONDS))["type"])
