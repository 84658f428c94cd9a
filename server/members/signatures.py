from io import BytesIO

from PIL.PngImagePlugin import PngImageFile
from rest_framework.exceptions import ValidationError

MAX_SIGNATURE_BYTES = 512 * 1024
MAX_SIGNATURE_WIDTH = 4096
MAX_SIGNATURE_HEIGHT = 2048
PNG_END_CHUNK = b"\x00\x00\x00\x00IEND\xaeB`\x82"


def validate_signature_png(content: bytes) -> None:
    if len(content) > MAX_SIGNATURE_BYTES:
        raise ValidationError(
            f"signaturePng is {len(content)} bytes; the limit is {MAX_SIGNATURE_BYTES}."
        )
    try:
        # The constructor reads only the header, so no oversized image is ever decoded.
        image = PngImageFile(BytesIO(content))
        validate_dimensions(*image.size)
        # verify() checks the chunk checksums and consumes the file; load() decodes the pixels.
        image.verify()
        PngImageFile(BytesIO(content)).load()
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise ValidationError("signaturePng is not a valid PNG image.") from error
    if not content.endswith(PNG_END_CHUNK):
        raise ValidationError("signaturePng does not end with the IEND chunk.")


def validate_dimensions(width: int, height: int) -> None:
    if width > MAX_SIGNATURE_WIDTH or height > MAX_SIGNATURE_HEIGHT:
        raise ValidationError(
            f"signaturePng is {width}x{height} pixels; "
            f"the limit is {MAX_SIGNATURE_WIDTH}x{MAX_SIGNATURE_HEIGHT}."
        )
