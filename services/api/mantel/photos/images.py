"""Re-encodes uploads, so that no byte of the original, such as its location, is stored."""

from io import BytesIO
from threading import BoundedSemaphore

from PIL import Image, ImageOps

from mantel.errors import PayloadTooLargeError, UnprocessableError
from mantel.threads import run_in_thread

MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Decoding the largest image takes several hundred megabytes.
DECODER_SEMAPHORE = BoundedSemaphore(2)


def reencode_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG without metadata."""
    with DECODER_SEMAPHORE:
        return run_in_thread(lambda: convert_to_jpeg(content))


def convert_to_jpeg(content: bytes) -> bytes:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(
            "photo_too_large", f"The image exceeds {MAX_PIXEL_COUNT} pixels"
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnprocessableError("not_an_image", "The body is not a JPEG, PNG or WebP image") from error
    # A new image has none of the original's metadata, and puts transparent areas on white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(MAX_STORED_SIZE)
        return ImageOps.exif_transpose(image).convert("RGBA")
