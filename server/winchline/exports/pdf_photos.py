from collections.abc import Sequence
from pathlib import Path

from PIL import Image, ImageOps

from winchline.core.rules import MEGABYTE

# 200 and 100 dots per inch on a full page.
FULL_EDGE_PX = 2000
REDUCED_EDGE_PX = 1000
# More photos at full size make a PDF too large to email or to build in memory.
MAX_FULL_SIZE_PHOTO_COUNT = 40
MAX_UNCHANGED_PHOTO_BYTES = MEGABYTE


def _prepare_photo(path: Path, max_edge_px: int, output_directory: Path) -> Path:
    with Image.open(path) as photo:
        scale = max_edge_px / max(photo.size)
        if scale >= 1 and path.stat().st_size <= MAX_UNCHANGED_PHOTO_BYTES and not photo.getexif():
            return path
        # Draft mode decodes at a reduced scale only if both edges still reach the given size.
        photo.draft(None, (int(photo.width * scale), int(photo.height * scale)))
        photo.thumbnail((max_edge_px, max_edge_px))
        output_path = output_directory / path.name
        ImageOps.exif_transpose(photo).convert("RGB").save(output_path, "JPEG")
        return output_path


def prepare_photos(paths: Sequence[Path], output_directory: Path) -> list[Path]:
    """Return the paths of upright JPEG files of printable size, without the camera's metadata.

    The app's photos already are, and are embedded without being decoded.
    """
    max_edge_px = FULL_EDGE_PX if len(paths) <= MAX_FULL_SIZE_PHOTO_COUNT else REDUCED_EDGE_PX
    return [_prepare_photo(path, max_edge_px, output_directory) for path in paths]
