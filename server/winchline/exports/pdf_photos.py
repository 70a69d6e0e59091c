from pathlib import Path

from PIL import Image, ImageOps

from winchline.core.rules import MEGABYTE

# 200 dots per inch on a full page.
MAX_PHOTO_EDGE_PX = 2000
MAX_UNCHANGED_PHOTO_BYTES = MEGABYTE


def prepare_photo(path: Path, output_directory: Path) -> Path:
    """Return the path of an upright JPEG of printable size, without the camera's metadata.

    The app's photos already are, and are embedded without being decoded.
    """
    with Image.open(path) as photo:
        if (
            max(photo.size) <= MAX_PHOTO_EDGE_PX
            and path.stat().st_size <= MAX_UNCHANGED_PHOTO_BYTES
            and not photo.getexif()
        ):
            return path
        max_size = (MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX)
        photo.draft(None, max_size)
        photo.thumbnail(max_size)
        output_path = output_directory / path.name
        ImageOps.exif_transpose(photo).convert("RGB").save(output_path, "JPEG")
        return output_path
