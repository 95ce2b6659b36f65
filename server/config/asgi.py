"""One port for both protocols.

HTTP goes through Django's WSGI handler on a thread pool, because its threads keep their database
connections. Django's ASGI handler opens a connection for each request.
"""

import gc
import os
from importlib import import_module

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application

HTTP_THREAD_COUNT = 8


def create_application() -> ProtocolTypeRouter:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    wsgi_application = get_wsgi_application()

    # These modules need the setup that get_wsgi_application performs.
    from parcel_post.live.routing import websocket_router
    from parcel_post.places.localities import get_localities

    # Load the views and the address index now, so that no request waits for them.
    import_module(settings.ROOT_URLCONF)
    get_localities()
    # Full garbage collections would otherwise pause a request to scan every module and locality.
    gc.freeze()

    return ProtocolTypeRouter(
        {
            # a2wsgi and django-stubs describe the WSGI environ with different types.
            "http": WSGIMiddleware(wsgi_application, workers=HTTP_THREAD_COUNT),  # type: ignore[arg-type]
            "websocket": websocket_router,
        }
    )


application = create_application()
