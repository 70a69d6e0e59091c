"""JPEG validation and thumbnails, in bounded memory."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from io import BytesIO

from PIL import ImageOps
from PIL.Image import DecompressionBombError
from PIL.JpegImagePlugin import JpegImageFile

from winchline.core.errors import InvalidInputError

THUMBNAIL_SIZE_PX = (480, 480)
# The short edge of a 4:3 photo's thumbnail, below which decoding does not scale.
_DRAFT_SIZE_PX = (360, 360)

# 25 megapixels in color. A progressive JPEG takes 2 bytes per sample to decode at any scale.
MAX_SAMPLE_COUNT = 75_000_000

# The thumbnail of a much thinner image would be less than a pixel wide.
MAX_ASPECT_RATIO = 100

# Each scan is a pass over the whole image. Encoders write about ten; the rest of the allowance
# is for metadata that contains the marker's bytes by chance.
MAX_SCAN_COUNT = 200
_START_OF_SCAN_MARKER = b"\xff\xda"

# One thread, so that a worker's peak memory is that of one image however many phones upload.
_decoder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="jpeg-decoder")


class InvalidPhotoError(InvalidInputError):
    code = "invalid_photo"


def _check_limits(image: JpegImageFile, content: bytes) -> None:
    sample_count = image.width * image.height * len(image.getbands())
    if sample_count > MAX_SAMPLE_COUNT:
        raise InvalidPhotoError(
            f"photo of {image.width}x{image.height} px has {sample_count} samples; "
            f"expected at most {MAX_SAMPLE_COUNT}"
        )
    if max(image.size) > min(image.size) * MAX_ASPECT_RATIO:
        raise InvalidPhotoError(
            f"photo is {image.width}x{image.height} px; expected at most {MAX_ASPECT_RATIO}:1"
        )
    scan_count = content.count(_START_OF_SCAN_MARKER)
    if scan_count > MAX_SCAN_COUNT:
        raise InvalidPhotoError(f"photo has {scan_count} scans; expected at most {MAX_SCAN_COUNT}")


def _render_thumbnail(content: bytes) -> bytes:
    try:
        with JpegImageFile(BytesIO(content)) as image:
            _check_limits(image, content)
            # Draft mode decodes at down to 1/8 scale and still reads every block of the file.
            image.draft(None, _DRAFT_SIZE_PX)
            image.thumbnail(THUMBNAIL_SIZE_PX)
            thumbnail = image.convert("RGB")
    except (OSError, SyntaxError, ValueError, DecompressionBombError) as error:
        raise InvalidPhotoError(f"photo cannot be decoded as JPEG: {error}") from error
    # Pillow raises arbitrary exception types on damaged EXIF data, which leaves the photo usable.
    with suppress(Exception):
        ImageOps.exif_transpose(thumbnail, in_place=True)
    output = BytesIO()
    thumbnail.save(output, "JPEG")
    return output.getvalue()


async def create_thumbnail(content: bytes) -> bytes:
    """Return an upright JPEG thumbnail, or raise InvalidPhotoError unless content is a JPEG."""
    return await asyncio.get_running_loop().run_in_executor(_decoder, _render_thumbnail, content)
