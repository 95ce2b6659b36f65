import io
import struct
from typing import IO

from PIL import Image, ImageOps

from parcel_post.applications.errors import FileTooLargeError, InvalidFileError

MAX_WIDTH = 1600
MAX_HEIGHT = 6400
MAX_STORED_BYTES = 5 * 1024 * 1024
# Limits the memory of a decoded image to 64 MB. JPEG is measured after its decoder's downscaling.
MAX_DECODED_PIXELS = 16_000_000
JPEG_QUALITY = 85
# Pillow has no common exception class for a damaged image or damaged EXIF data.
DECODING_ERRORS = (
    Image.DecompressionBombError,
    IndexError,
    OSError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)


def convert_to_stored_image(source: IO[bytes]) -> bytes:
    """Return `source` as an upright JPEG of at most MAX_WIDTH pixels, without metadata."""
    try:
        image = _decode_image(source)
    except DECODING_ERRORS:
        raise InvalidFileError("This photo cannot be read. Use a JPEG or PNG photo.") from None

    image.thumbnail((MAX_WIDTH, MAX_HEIGHT))
    # A new image has none of the source's metadata, and gives transparent areas a white ground.
    transparent_image = image.convert("RGBA")
    stored_image = Image.new("RGB", image.size, "white")
    stored_image.paste(transparent_image, mask=transparent_image)

    output = io.BytesIO()
    stored_image.save(output, "JPEG", quality=JPEG_QUALITY)
    if output.tell() > MAX_STORED_BYTES:
        raise FileTooLargeError("Photo must be 5 MB or less")
    return output.getvalue()


def _decode_image(source: IO[bytes]) -> Image.Image:
    image = Image.open(source, formats=["JPEG", "PNG"])
    image.draft(None, (MAX_WIDTH, MAX_WIDTH))
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise InvalidFileError("This photo has too many pixels. Use a smaller one.")
    image.load()
    ImageOps.exif_transpose(image, in_place=True)
    return image
