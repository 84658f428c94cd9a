import asyncio
import json
from typing import Any, NoReturn

from channels.db import database_sync_to_async
from channels.exceptions import StopConsumer
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session
from accounts.services import is_session_active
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
    is_authenticated = False
    deadline: asyncio.Timeout

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS) as self.deadline:
                await super().__call__(*args, **kwargs)
        except TimeoutError:
            await self.close(
                NORMAL_CLOSE_CODE if self.is_authenticated else UNAUTHORIZED_CLOSE_CODE
            )
        finally:
            if self.is_authenticated:
                group_name = get_group_name(self.session.user_id)
                await self.channel_layer.group_discard(group_name, self.channel_name)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.is_authenticated:
            return
        raw_token = parse_access_token(text_data or "")
        try:
            self.session = await database_sync_to_async(authenticate_token)(AccessToken, raw_token)
        except ApiError:
            await self.refuse_connection()

        self.is_authenticated = True
        await self.channel_layer.group_add(get_group_name(self.session.user_id), self.channel_name)
        await self.send_json({"type": "ready"})
        self.deadline.reschedule(asyncio.get_running_loop().time() + CONNECTION_LIFETIME_SECONDS)

    async def forward_events(self, message: dict[str, Any]) -> None:
        is_own_change = message["origin_session_id"] == str(self.session.pk)
        # Checked on every event, so that a lost session_ended message leaves no socket open.
        if not await database_sync_to_async(is_session_active)(self.session):
            if not is_own_change:
                await self.send_json({"type": EventType.SESSION_ENDED})
            await self.refuse_connection()

        for event_type in message["event_types"]:
            if event_type != EventType.SESSION_ENDED and not is_own_change:
                await self.send_json({"type": event_type})

    async def refuse_connection(self) -> NoReturn:
        await self.close(UNAUTHORIZED_CLOSE_CODE)
        raise StopConsumer


def parse_access_token(message_text: str) -> str:
    """Return the message's `accessToken`, or an empty string if the message is malformed."""
    try:
        return str(json.loads(message_text)["accessToken"])
    except (ValueError, TypeError, KeyError, RecursionError):
        return ""
