"""Validation and thumbnails of uploaded pages and photos."""

from io import BytesIO
from pathlib import Path

from PIL import Image, JpegImagePlugin

from tournelle.errors import ErrorCode, InvalidInputError, PayloadTooLargeError

MAX_JPEG_BYTES = 1_500_000
MAX_EDGE_LENGTH = 2000
THUMBNAIL_SIZE = (480, 480)
# The multipart framing and the text fields take far less than the margin.
MAX_UPLOAD_BYTES = MAX_JPEG_BYTES + 10_000


def validate_jpeg(content: bytes) -> None:
    """Raise unless `content` is a complete JPEG within the limits."""
    if len(content) >= MAX_JPEG_BYTES:
        message = f"file must be smaller than {MAX_JPEG_BYTES} bytes"
        raise PayloadTooLargeError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    try:
        # Reads the header alone, so that oversized dimensions are refused before decoding.
        image = JpegImagePlugin.JpegImageFile(BytesIO(content))
    except (SyntaxError, OSError):
        raise InvalidInputError(ErrorCode.IMAGE_NOT_JPEG, "file is not a JPEG") from None
    _check_dimensions(image)
    try:
        # Decoding at one eighth of the size is faster, and still reads all the data.
        image.draft(None, (1, 1))
        image.load()
    except OSError:
        raise InvalidInputError(ErrorCode.IMAGE_TRUNCATED, "file is truncated or corrupt") from None


def create_thumbnail(path: Path) -> bytes:
    output = BytesIO()
    with Image.open(path) as image:
        image.thumbnail(THUMBNAIL_SIZE, reducing_gap=1)
        image.save(output, "JPEG", quality=80)
    return output.getvalue()


def _check_dimensions(image: Image.Image) -> None:
    if max(image.size) > MAX_EDGE_LENGTH:
        message = f"file is {image.width}x{image.height} px; the limit is {MAX_EDGE_LENGTH} px"
        raise InvalidInputError(ErrorCode.IMAGE_TOO_LARGE, message)
