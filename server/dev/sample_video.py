"""Writes a small H.264 video: `python -m dev.sample_video PATH SECONDS`."""

import sys

import av
from PIL import Image

FRAME_RATE = 2
FRAME_SIZE = (320, 240)


def write_video(*, path: str, duration_seconds: int) -> None:
    with av.open(path, "w") as container:
        stream = container.add_stream("h264", rate=FRAME_RATE)
        stream.width, stream.height = FRAME_SIZE
        for index in range(duration_seconds * FRAME_RATE):
            image = Image.new("RGB", FRAME_SIZE, (10, 80 + index % 100, 60))
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())


if __name__ == "__main__":
    write_video(path=sys.argv[1], duration_seconds=int(sys.argv[2]))
