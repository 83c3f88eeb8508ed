"""Validates and re-encodes uploaded banner images."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP", "GIF")
OUTPUT_MEDIA_TYPE = "image/webp"
MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_OUTPUT_SIZE = (1280, 400)

TOO_MANY_BYTES_MESSAGE = "This file is over 5 MB. Choose a smaller one."
TOO_MANY_PIXELS_MESSAGE = "This image is over 25 megapixels. Choose a smaller one."
TOO_THIN_MESSAGE = "This image is too thin to show as a banner. Choose another."
UNREADABLE_MESSAGE = "This file isn't a readable image. Choose a PNG, JPEG, WebP or GIF."


class InvalidImageError(Exception):
    """The message is shown to the operator."""


def encode_banner_image(upload: IO[bytes]) -> bytes:
    """Return the first frame as WebP: upright, within `MAX_OUTPUT_SIZE`, without metadata."""
    data = upload.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise InvalidImageError(TOO_MANY_BYTES_MESSAGE)
    try:
        image = decode_image(data)
    except Image.DecompressionBombError:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE) from None
    # On a damaged file, Pillow also raises IndexError, TypeError and struct.error.
    except Exception:
        raise InvalidImageError(UNREADABLE_MESSAGE) from None
    image.thumbnail(MAX_OUTPUT_SIZE)
    if 0 in image.size:
        raise InvalidImageError(TOO_THIN_MESSAGE)
    image.info.clear()
    output = BytesIO()
    image.save(output, "WEBP", quality=90)
    return output.getvalue()


def decode_image(data: bytes) -> Image.Image:
    with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read so far.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"pixel count exceeds {MAX_PIXEL_COUNT}")
        return ImageOps.exif_transpose(image).convert("RGBA")
