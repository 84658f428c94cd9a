from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from events.consumers import EventConsumer

# Origin is not checked: a phone sends an arbitrary one, and no cookie authenticates the socket.
websocket_application = URLRouter(
    [
        path("events", EventConsumer.as_asgi()),
        re_path("", WebsocketDenier.as_asgi()),
    ]
)
