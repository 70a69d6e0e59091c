from io import BytesIO

from PIL import Image
from reportlab.pdfgen.canvas import Canvas


def make_image(
    image_format: str, size: tuple[int, int] = (64, 48), color: str = "white", **options: object
) -> bytes:
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **options)
    return output.getvalue()


def make_jpeg(size: tuple[int, int] = (64, 48), color: str = "white", **options: object) -> bytes:
    return make_image("JPEG", size, color, **options)


def make_pdf(text: str = "Oversize permit") -> bytes:
    canvas = Canvas(BytesIO())
    canvas.drawString(72, 720, text)
    return canvas.getpdfdata()
