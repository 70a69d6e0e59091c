from functools import cache
from importlib.resources import files
from io import BytesIO

from PIL import Image, ImageFont, ImageOps

REGULAR_FONT = "Vera.ttf"
BOLD_FONT = "VeraBd.ttf"
ITALIC_FONT = "VeraIt.ttf"


@cache
def load_font(filename: str, size: int) -> ImageFont.FreeTypeFont:
    """Load one of the fonts that ReportLab ships."""
    return ImageFont.truetype(str(files("reportlab") / "fonts" / filename), size)


def draw_gradient(size: tuple[int, int], top_color: str, bottom_color: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize(size), top_color, bottom_color)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=80)
    return output.getvalue()
