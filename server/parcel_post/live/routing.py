from channels.routing import URLRouter
from django.urls import path

from parcel_post.live.consumers import UpdatesConsumer

# types-channels expects its own URLPattern subclass, which exists only in the stubs.
websocket_router = URLRouter([path("ws/updates", UpdatesConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
