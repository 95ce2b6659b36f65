"""Tells connected apps what changed. parcel_post.live delivers these events to the sockets."""

import asyncio
from collections.abc import Iterable
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

import redis
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import models

from parcel_post.core.transactions import run_after_commit

# The channel layer keeps one Redis connection per event loop, so all sends share this loop.
_event_loop_runner = asyncio.Runner()


class Topic(models.TextChoices):
    """A set of data that the app refetches; the first element of its query keys."""

    APPLICATION = "application"
    INBOUND = "inbound"
    PARCELS = "parcels"
    PICKUP = "pickup"
    PROFILE = "profile"
    SHELVES = "shelves"
    STAFF = "staff"
    WALLET = "wallet"


@dataclass(frozen=True)
class PushMessage:
    """A notification. Tapping it opens the screen of `topic`, or the parcel `parcel_id`."""

    title: str
    body: str
    topic: Topic
    parcel_id: str | None = None


def get_group_name(audience_id: UUID) -> str:
    return f"updates.{audience_id}"


def publish_update(
    *, audience_id: UUID, topics: Iterable[Topic], message: PushMessage | None = None
) -> None:
    """After commit, notify the sockets of `audience_id`, which is a station's or a user's id."""
    _publish_event(
        audience_id,
        {
            "type": "send.update",
            "topics": list(topics),
            "message": asdict(message) if message else None,
        },
    )


def publish_access_change(*, user_id: UUID) -> None:
    """After commit, make the user's sockets check their token and station again."""
    _publish_event(user_id, {"type": "check.access"})


def _publish_event(audience_id: UUID, event: dict[str, Any]) -> None:
    group_name = get_group_name(audience_id)
    run_after_commit(lambda: _event_loop_runner.run(_send_to_group(group_name, event)))


async def _send_to_group(group_name: str, event: dict[str, Any]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        await channel_layer.group_send(group_name, event)
    except redis.ConnectionError:
        # After a Redis restart the pooled connection fails once, and the next send reconnects.
        await channel_layer.group_send(group_name, event)
