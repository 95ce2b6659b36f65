import asyncio
import json
import logging
from contextlib import suppress
from typing import Any

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import InterfaceError, OperationalError
from djangorestframework_camel_case.util import camelize
from redis import RedisError

from parcel_post.accounts.authentication import find_auth_token
from parcel_post.core.updates import Topic, get_group_name
from parcel_post.live.event_loss import event_loss_monitor

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 25.0
CLOSE_CODE_TRY_AGAIN_LATER = 1013
CLOSE_CODE_UNAUTHORIZED = 4401
# Distinct from CLOSE_CODE_UNAUTHORIZED, so that a stalled network does not sign the user out.
CLOSE_CODE_TIMEOUT = 4408


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Serves /ws/updates. The client's only message is {"token": ...}.

    `ready` tells the client to refetch everything. It follows authentication and any event loss.
    """

    token: str | None = None
    timer_task: asyncio.Task[None] | None = None
    group_names: frozenset[str] = frozenset()
    is_closed = False

    async def __call__(
        self, scope: Any, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            # Channels subscribes to Redis before it calls `connect`.
            logger.warning("Socket refused: %s", error)
            await send(
                {"type": "websocket.close", "code": CLOSE_CODE_TRY_AGAIN_LATER, "reason": None}
            )

    async def connect(self) -> None:
        # React Native hides the status of a failed handshake, so refusals are close codes.
        await self.accept()
        event_loss_monitor.add_channel(self.channel_name)
        self.timer_task = asyncio.create_task(self._close_after_authentication_timeout())

    async def disconnect(self, code: int) -> None:
        self._cancel_timer()
        event_loss_monitor.remove_channel(self.channel_name)
        await self._set_groups(frozenset())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token is None:
            self.token = _read_token(text_data or "")
            self._cancel_timer()
            await self._authorize()
            await self._send_message("ready")
            self.timer_task = asyncio.create_task(self._send_heartbeats())

    async def send_update(self, event: dict[str, Any]) -> None:
        await self._send_message("update", topics=event["topics"], message=event["message"])

    async def check_access(self, event: dict[str, Any]) -> None:
        await self._authorize()
        await self._send_message("update", topics=[Topic.PROFILE])

    async def handle_event_loss(self, event: dict[str, Any]) -> None:
        if self.token is not None:
            await self._authorize()
            await self._send_message("ready")

    async def _close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self._close_once(CLOSE_CODE_TIMEOUT)

    async def _send_heartbeats(self) -> None:
        """Each heartbeat checks the token again, in case the revocation's event was lost."""
        while not self.is_closed:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await self._authorize()
            await self._send_message("heartbeat")

    def _cancel_timer(self) -> None:
        if self.timer_task:
            self.timer_task.cancel()

    async def _authorize(self) -> None:
        """Subscribe to the token's user and station, or close the socket."""
        try:
            if auth_token := await database_sync_to_async(find_auth_token)(self.token or ""):
                audience_ids = [auth_token.user_id, auth_token.user.station_id]
                await self._set_groups(frozenset(get_group_name(id) for id in audience_ids if id))
            else:
                await self._close_once(CLOSE_CODE_UNAUTHORIZED)
        except (InterfaceError, OperationalError, RedisError) as error:
            logger.warning("Socket closed: %s", error)
            await self._close_once(CLOSE_CODE_TRY_AGAIN_LATER)

    async def _set_groups(self, group_names: frozenset[str]) -> None:
        previous_names, self.group_names = self.group_names, group_names
        for name in previous_names - group_names:
            # The layer stops delivering before it contacts Redis, so a failure is harmless.
            with suppress(RedisError):
                await self.channel_layer.group_discard(name, self.channel_name)
        for name in group_names - previous_names:
            await self.channel_layer.group_add(name, self.channel_name)

    async def _send_message(self, message_type: str, **fields: object) -> None:
        if not self.is_closed:
            await self.send(json.dumps(camelize({"type": message_type, **fields})))

    async def _close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)


def _read_token(text: str) -> str:
    """Return the token of a client message, or "" if the message is malformed."""
    try:
        token = json.loads(text)["token"]
    except (KeyError, RecursionError, TypeError, ValueError):
        return ""
    return token if isinstance(token, str) and token.isascii() else ""
