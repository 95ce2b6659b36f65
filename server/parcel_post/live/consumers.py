import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from djangorestframework_camel_case.util import camelize

from parcel_post.accounts.authentication import find_auth_token
from parcel_post.core.updates import Topic, get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 25.0
CLOSE_CODE_UNAUTHORIZED = 4401


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Serves /ws/updates. The client's only message is {"token": ...}."""

    token = ""
    timer_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        # React Native hides the status of a failed handshake, so refusals are close codes.
        await self.accept()
        self.group_names: set[str] = set()
        self.timer_task = asyncio.create_task(self._run_timers())

    async def disconnect(self, code: int) -> None:
        if self.timer_task:
            self.timer_task.cancel()
        await self._set_groups(set())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self.token:
            self.token = _read_token(text_data or "")
            if await self._authorize():
                await self._send_message("ready")

    async def send_update(self, event: dict[str, Any]) -> None:
        if self.group_names:
            await self._send_message("update", topics=event["topics"], message=event["message"])

    async def check_access(self, event: dict[str, Any]) -> None:
        if await self._authorize():
            await self._send_message("update", topics=[Topic.PROFILE])

    async def _run_timers(self) -> None:
        """Close a socket without a valid token, even if the revocation's event was lost."""
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        while await self._authorize():
            await self._send_message("heartbeat")
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)

    async def _authorize(self) -> bool:
        """Subscribe to the token's user and station, or close the socket."""
        auth_token = await database_sync_to_async(find_auth_token)(self.token)
        if auth_token is None:
            await self._set_groups(set())
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return False
        audience_ids = [auth_token.user_id, auth_token.user.station_id]
        await self._set_groups({get_group_name(id) for id in audience_ids if id})
        return True

    async def _set_groups(self, group_names: set[str]) -> None:
        previous_names, self.group_names = self.group_names, group_names
        for name in previous_names - group_names:
            await self.channel_layer.group_discard(name, self.channel_name)
        for name in group_names - previous_names:
            await self.channel_layer.group_add(name, self.channel_name)

    async def _send_message(self, message_type: str, **fields: object) -> None:
        await self.send(json.dumps(camelize({"type": message_type, **fields})))


def _read_token(text: str) -> str:
    """Return the token of a client message, or "" if the message is malformed."""
    try:
        token = json.loads(text)["token"]
    except (KeyError, RecursionError, TypeError, ValueError):
        return ""
    return token if isinstance(token, str) and token.isascii() else ""
