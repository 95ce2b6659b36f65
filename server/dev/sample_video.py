"""Writes a small H.264 video: `python -m dev.sample_video PATH SECONDS`."""

import sys

import av
from PIL import Image

FRAME_SIZE = (64, 48)


def write_video(
    *, path: str, duration_seconds: float, frame_rate: int = 2, has_leading_index: bool = False
) -> None:
    """Cameras write an MP4's index after the frames, and editors before them."""
    options = {"movflags": "faststart"} if has_leading_index else {}
    image = Image.new("RGB", FRAME_SIZE, "green")
    with av.open(path, "w", options=options) as container:
        stream = container.add_stream("h264", rate=frame_rate)
        stream.width, stream.height = FRAME_SIZE
        for _ in range(round(duration_seconds * frame_rate)):
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())


if __name__ == "__main__":
    write_video(path=sys.argv[1], duration_seconds=int(sys.argv[2]))
