import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session
from accounts.tokens import authenticate_token
from common.errors import ApiError
from events.publisher import EventType, get_group_name

NORMAL_CLOSE_CODE = 1000
UNAUTHORIZED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10
# The channel layer drops a group membership after 24 hours, so clients must reconnect sooner.
CONNECTION_LIFETIME_SECONDS = 12 * 60 * 60


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Authenticates with the first message, so that no token appears in a URL."""

    session: Session
    has_received_message = False
    close_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, UNAUTHORIZED_CLOSE_CODE)
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.has_received_message:
            return
        self.has_received_message = True
        self.close_task.cancel()

        raw_token = parse_access_token(text_data or "")
        try:
            self.session = await database_sync_to_async(authenticate_token)(AccessToken, raw_token)
        except ApiError:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return

        group_name = get_group_name(self.session.user_id)
        # The base class leaves self.groups on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        self.schedule_close(CONNECTION_LIFETIME_SECONDS, NORMAL_CLOSE_CODE)
        await self.send_json({"type": "ready"})

    async def forward_events(self, message: dict[str, Any]) -> None:
        # The database, not the message, says which sessions ended: a message can be lost.
        is_active = await database_sync_to_async(
            Session.objects.filter_active().filter(pk=self.session.pk).exists
        )()
        if message["origin_session_id"] != str(self.session.pk):
            changes = [name for name in message["event_types"] if name != EventType.SESSION_ENDED]
            for event_type in changes if is_active else [EventType.SESSION_ENDED]:
                await self.send_json({"type": event_type})
        if not is_active:
            await self.close(UNAUTHORIZED_CLOSE_CODE)

    def schedule_close(self, delay_seconds: float, code: int) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self.close_task = asyncio.create_task(close_after_delay())


def parse_access_token(message_text: str) -> str:
    """Return the message's `accessToken`, or an empty string if the message is malformed."""
    try:
        return str(json.loads(message_text)["accessToken"])
    except (ValueError, TypeError, KeyError, RecursionError):
        return ""
