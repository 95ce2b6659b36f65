"""Generates real image and video files."""

import functools
import io
import tempfile

from PIL import Image

from dev.sample_video import write_video


def create_image(*, size=(64, 48), image_format="JPEG", mode="RGB", color="green", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


@functools.cache
def create_video(*, duration_seconds=2, **options):
    with tempfile.NamedTemporaryFile(suffix=".mp4") as file:
        write_video(path=file.name, duration_seconds=duration_seconds, **options)
        return file.read()
