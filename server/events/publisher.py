import asyncio
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

PUBLISH_TIMEOUT_SECONDS = 1


class EventType(StrEnum):
    MEMBERS_CHANGED = "members_changed"
    ENTITLEMENT_CHANGED = "entitlement_changed"
    BUSINESS_CHANGED = "business_changed"
    SESSION_ENDED = "session_ended"


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_events(
    *event_types: EventType, user_id: UUID, origin_session_id: UUID | None = None
) -> None:
    """After the commit, notify the sockets of `user_id`, except those of `origin_session_id`."""
    message = {
        "type": "forward_events",
        "event_types": [event_type.value for event_type in event_types],
        "origin_session_id": str(origin_session_id) if origin_session_id else None,
    }

    async def send_message() -> None:
        # The first lookup imports the backend, which must not count towards the timeout.
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(get_group_name(user_id), message)

    # With robust=True, Django logs a channel layer failure and the committed write still succeeds.
    transaction.on_commit(lambda: async_to_sync(send_message)(), robust=True)
