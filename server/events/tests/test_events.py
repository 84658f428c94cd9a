import asyncio
from contextlib import asynccontextmanager
from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer, get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from dev.payloads import (
    build_business_payload,
    build_enrolment_payload,
    build_purchase_payload,
    build_renewal_payload,
)
from events import consumers
from tests.support import post_enrolment, run_command, set_verifications_used, sign_in

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
REGISTER_EVENTS = ["members_changed", "entitlement_changed"]


@asynccontextmanager
async def open_socket():
    socket = WebsocketCommunicator(application, "/events")
    await socket.connect(TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


@asynccontextmanager
async def subscribe_client(client):
    async with open_socket() as socket:
        await socket.send_json_to({"accessToken": client.access_token})
        assert await receive_event(socket) == {"type": "ready"}
        yield socket


async def receive_event(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def call_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


@pytest.mark.parametrize(
    ("method", "path", "payload", "expected_types"),
    [
        ("post", "/members", build_enrolment_payload(), REGISTER_EVENTS),
        ("post", "/members/{id}/renew", build_renewal_payload(), REGISTER_EVENTS),
        ("patch", "/members/{id}", {"surname": "Verdi"}, ["members_changed"]),
        ("delete", "/members/{id}", None, REGISTER_EVENTS),
        ("put", "/business", build_business_payload(warnDays=7), ["business_changed"]),
        ("post", "/entitlement/purchase", build_purchase_payload(), ["entitlement_changed"]),
        ("post", "/entitlement/claim-device", None, ["entitlement_changed"]),
    ],
)
async def test_write_notifies_the_other_device(
    api_client, second_device_client, member, active_plan, method, path, payload, expected_types
):
    async with subscribe_client(api_client) as socket:
        await call_sync(getattr(second_device_client, method), path.format(**member), payload)

        events = [await receive_event(socket) for _ in expected_types]

    assert events == [{"type": event_type} for event_type in expected_types]


async def test_granted_plan_notifies_the_devices(api_client, business):
    async with subscribe_client(api_client) as socket:
        await call_sync(run_command, "grant_plan", business.pk, "starter_yearly", "2090-12-31")

        assert await receive_event(socket) == {"type": "entitlement_changed"}


async def test_write_does_not_notify_its_own_session(api_client):
    async with subscribe_client(api_client) as socket:
        await call_sync(post_enrolment, api_client)

        assert await socket.receive_nothing()


async def test_write_does_not_notify_another_business(api_client, other_business_client):
    async with subscribe_client(other_business_client) as socket:
        await call_sync(post_enrolment, api_client)

        assert await socket.receive_nothing()


async def test_refused_write_notifies_nobody(api_client, second_device_client, business):
    await call_sync(set_verifications_used, business, 10)
    async with subscribe_client(second_device_client) as socket:
        await call_sync(post_enrolment, api_client)

        assert await socket.receive_nothing()


async def test_code_replacement_ends_the_other_devices_socket(api_client, second_device_client):
    response = await call_sync(api_client.post, "/auth/sign-in-code")
    async with subscribe_client(second_device_client) as socket:
        await call_sync(sign_in, **response.json())

        assert await receive_event(socket) == {"type": "session_ended"}
        assert await receive_close_code(socket) == 4401


async def test_business_deletion_ends_the_other_devices_socket(api_client, second_device_client):
    async with subscribe_client(second_device_client) as socket:
        await call_sync(api_client.delete, "/business")

        assert await receive_event(socket) == {"type": "session_ended"}
        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_its_own_socket_without_an_event(api_client):
    async with subscribe_client(api_client) as socket:
        await call_sync(api_client.post, "/auth/sign-out")

        assert await receive_close_code(socket) == 4401


async def test_sign_out_leaves_the_other_devices_socket_open(api_client, second_device_client):
    async with subscribe_client(second_device_client) as socket:
        await call_sync(api_client.post, "/auth/sign-out")

        assert await socket.receive_nothing()


async def test_revoked_token_is_refused(api_client):
    await call_sync(api_client.post, "/auth/sign-out")
    async with open_socket() as socket:
        await socket.send_json_to({"accessToken": api_client.access_token})

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": '{"accessToken": "forged"}'},
        {"text_data": '{"accessToken": null}'},
        {"text_data": '{"accessToken": "\\ud800"}'},
        {"text_data": "{}"},
        {"text_data": "[]"},
        {"text_data": "not JSON"},
        {"text_data": "[" * 100_000},
        {"bytes_data": b"\x00"},
    ],
)
async def test_malformed_first_message_is_refused(frame):
    async with open_socket() as socket:
        await socket.send_to(**frame)

        assert await receive_close_code(socket) == 4401


async def test_later_messages_are_ignored(api_client, other_business_client):
    async with subscribe_client(api_client) as socket:
        await socket.send_json_to({"accessToken": other_business_client.access_token})

        assert await socket.receive_nothing()


async def test_socket_that_sends_no_token_times_out(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with open_socket() as socket:
        assert await receive_close_code(socket) == 4401


async def test_socket_closes_normally_at_the_end_of_its_lifetime(api_client, monkeypatch):
    monkeypatch.setattr(consumers, "CONNECTION_LIFETIME_SECONDS", 0.01)

    async with subscribe_client(api_client) as socket:
        assert await receive_close_code(socket) == 1000


async def test_disconnected_socket_leaves_its_group(api_client):
    async with subscribe_client(api_client):
        assert len(get_channel_layer().groups) == 1

    assert get_channel_layer().groups == {}


async def test_unknown_path_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/members").connect(TIMEOUT_SECONDS)

    assert is_connected is False


async def wait_forever(*args):
    await asyncio.Event().wait()


@pytest.mark.parametrize("failure", [ConnectionError, wait_forever])
def test_channel_layer_failure_does_not_fail_the_write(api_client, failure):
    with patch.object(InMemoryChannelLayer, "group_send", side_effect=failure) as group_send:
        response = post_enrolment(api_client)

    group_send.assert_called_once()
    assert response.status_code == 201
