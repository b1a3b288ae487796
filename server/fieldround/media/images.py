"""Verifies that an upload is an image, by its content."""

from io import BytesIO

from PIL import Image

from fieldround.core.errors import InvalidInputError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 25_000_000
FORMATS = ("JPEG", "PNG", "WEBP")


def create_size_error() -> InvalidInputError:
    message = f"The limit is {MAX_IMAGE_BYTES} bytes and {MAX_IMAGE_PIXELS} pixels"
    return InvalidInputError.for_field("file", message, "image_too_large")


def verify_image(content: bytes) -> str:
    """Return the image's content type. The pixel count is checked before anything is decoded."""
    if len(content) > MAX_IMAGE_BYTES:
        raise create_size_error()
    try:
        with Image.open(BytesIO(content), formats=FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise create_size_error()
            image.load()
            # Pillow reports a JPEG with an embedded preview as MPO.
            return "image/jpeg" if image.format == "MPO" else Image.MIME[str(image.format)]
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise create_size_error() from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "Must be a complete JPEG, PNG or WebP image"
        raise InvalidInputError.for_field("file", message, "image_invalid") from error
