from typing import IO

import av
from av.container import InputContainer

from parcel_post.applications.errors import InvalidFileError, VideoTooLongError

# A recording that the camera stops at 60 s can be a few frames longer.
DURATION_LIMIT_SECONDS = 60.5
UNREADABLE_MESSAGE = "This video cannot be read. Record it again, or pick an MP4 video."


def measure_video(source: IO[bytes]) -> int:
    """Return the duration of a complete MP4 video within the limit, in whole seconds."""
    try:
        with av.open(source, "r", format="mp4", metadata_errors="ignore") as container:
            if not container.streams.video or container.duration is None:
                raise InvalidFileError(UNREADABLE_MESSAGE)
            duration_seconds = container.duration / av.time_base
            if duration_seconds >= DURATION_LIMIT_SECONDS:
                raise VideoTooLongError
            if _is_truncated(container):
                raise InvalidFileError(UNREADABLE_MESSAGE)
    except av.FFmpegError:
        raise InvalidFileError(UNREADABLE_MESSAGE) from None
    return round(duration_seconds)


def _is_truncated(container: InputContainer) -> bool:
    stream = container.streams.video[0]
    packets = container.demux(stream)
    intact_packet_count = sum(packet.size > 0 and not packet.is_corrupt for packet in packets)
    # The index omits frames that a trimmed video's edit list skips; `stream.frames` counts them.
    return intact_packet_count < max(len(stream.index_entries), 1)
