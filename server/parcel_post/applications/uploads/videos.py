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
            _check_packets(container)
    except av.FFmpegError:
        raise InvalidFileError(UNREADABLE_MESSAGE) from None
    return round(duration_seconds)


def _check_packets(container: InputContainer) -> None:
    """Refuse a video that is truncated, or whose frames run past the limit despite its header."""
    stream = container.streams.video[0]
    intact_packet_count = 0
    for packet in container.demux(stream):
        if packet.pts is None or packet.is_corrupt:
            continue
        elapsed_seconds = (packet.pts - (stream.start_time or 0)) * packet.time_base
        if not packet.is_discard and elapsed_seconds >= DURATION_LIMIT_SECONDS:
            raise VideoTooLongError
        intact_packet_count += 1
    # The index omits frames that a trimmed video's edit list skips; `stream.frames` counts them.
    if intact_packet_count < max(len(stream.index_entries), 1):
        raise InvalidFileError(UNREADABLE_MESSAGE)
