import asyncio
import itertools
from contextlib import suppress

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import BaseChannelLayer, channel_layers
from redis import RedisError

# The channel layer waits 1 s before it reconnects, so every outage drops at least one probe.
PROBE_INTERVAL_SECONDS = 0.5


class EventLossMonitor:
    """Tells the consumers of this process when they may have missed events.

    The channel layer reconnects to Redis silently, and events published meanwhile are lost. While
    any socket is open, the monitor sends itself numbered probes, so a gap reveals such an outage.
    """

    def __init__(self) -> None:
        self._channel_names: set[str] = set()
        self._task: asyncio.Task[None] | None = None

    def add_channel(self, channel_name: str) -> None:
        self._channel_names.add(channel_name)
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._exchange_probes())

    def remove_channel(self, channel_name: str) -> None:
        self._channel_names.discard(channel_name)
        if self._task and not self._channel_names:
            self._task.cancel()
            self._task = None

    async def _exchange_probes(self) -> None:
        layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        probe_channel = await layer.new_channel()
        await asyncio.gather(
            self._send_probes(layer, probe_channel), self._receive_probes(layer, probe_channel)
        )

    async def _send_probes(self, layer: BaseChannelLayer, probe_channel: str) -> None:
        for index in itertools.count():
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            with suppress(RedisError):
                await layer.send(probe_channel, {"index": index})

    async def _receive_probes(self, layer: BaseChannelLayer, probe_channel: str) -> None:
        expected_index = 0
        while True:
            probe = await layer.receive(probe_channel)
            # After a failure expected_index is unchanged, so the next probe repeats the event.
            with suppress(RedisError):
                if probe["index"] != expected_index:
                    for channel_name in list(self._channel_names):
                        await layer.send(channel_name, {"type": "handle.event.loss"})
                expected_index = probe["index"] + 1


event_loss_monitor = EventLossMonitor()
