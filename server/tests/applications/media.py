"""Generates real image and video files."""

import functools
import io
import tempfile

import av
from PIL import Image


def create_image(*, size=(64, 48), image_format="JPEG", mode="RGB", color="green", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


@functools.cache
def create_video(*, duration_seconds=2, frame_rate=2, has_leading_index=False):
    """Return an H.264 MP4. Cameras write its index after the frames, and editors before them."""
    options = {"movflags": "faststart"} if has_leading_index else {}
    image = Image.new("RGB", (32, 32), "green")
    with tempfile.NamedTemporaryFile(suffix=".mp4") as file:
        with av.open(file.name, "w", options=options) as container:
            stream = container.add_stream("h264", rate=frame_rate, width=32, height=32)
            for _ in range(round(duration_seconds * frame_rate)):
                container.mux(stream.encode(av.VideoFrame.from_image(image)))
            container.mux(stream.encode())
        return file.read()
