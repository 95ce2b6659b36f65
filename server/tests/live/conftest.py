import socket
from contextlib import ExitStack
from threading import Thread

import pytest
import uvicorn

from parcel_post.accounts.services import create_session
from parcel_post.live import consumers
from parcel_post.live.routing import websocket_router
from tests.clients import connect_socket_client
from tests.concurrency import wait_for_after_commit_callbacks


@pytest.fixture(scope="module")
def socket_port():
    """Serve the socket route from a thread of this process, so that tests can patch it."""
    server = uvicorn.Server(uvicorn.Config(websocket_router, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, kwargs={"sockets": [listener]})
        thread.start()
        yield listener.getsockname()[1]
        server.should_exit = True
        thread.join()


@pytest.fixture(autouse=True)
def _disable_heartbeats(monkeypatch):
    """A heartbeat's token check would otherwise hide a missing access event."""
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 3600)


@pytest.fixture
def open_socket(transactional_db, socket_port):
    def open_anonymous_socket():
        # Events of the test's setup must not reach the new socket.
        wait_for_after_commit_callbacks()
        return stack.enter_context(connect_socket_client(socket_port))

    with ExitStack() as stack:
        yield open_anonymous_socket


@pytest.fixture
def open_socket_as(open_socket):
    def open_authenticated_socket(user):
        token = create_session(user=user).token
        client = open_socket()
        client.authenticate(token)
        return client

    return open_authenticated_socket
