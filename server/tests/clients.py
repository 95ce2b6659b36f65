import json
import time
from contextlib import contextmanager

import pytest
from django.contrib.auth.models import Group
from django.test import Client
from rest_framework.test import APIClient
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from parcel_post.accounts.services import create_session
from tests.factories import UserFactory

SOCKET_TIMEOUT_SECONDS = 30


def create_api_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Token {create_session(user=user).token}")
    return client


def create_console_client(group_name):
    user = UserFactory(is_staff=True)
    user.groups.add(Group.objects.get(name=group_name))
    client = Client()
    client.force_login(user)
    return client


@contextmanager
def connect_socket_client(port):
    with connect(f"ws://127.0.0.1:{port}/ws/updates", proxy=None) as connection:
        yield SocketClient(connection)


class SocketClient:
    """The app's side of /ws/updates."""

    def __init__(self, connection):
        self.connection = connection

    def send_token(self, token):
        self.connection.send(json.dumps({"token": token}))

    def authenticate(self, token):
        self.send_token(token)
        self.receive_message("ready")

    def receive_message(self, message_type="update"):
        """Return the next message of `message_type`, and discard the messages before it."""
        deadline = time.monotonic() + SOCKET_TIMEOUT_SECONDS
        while True:
            message = json.loads(self.connection.recv(timeout=deadline - time.monotonic()))
            if message["type"] == message_type:
                return message

    def receive_close_code(self):
        """Fail if an update arrives before the server closes the socket."""
        with pytest.raises(ConnectionClosed) as closure:
            self.receive_message()
        return closure.value.rcvd.code
