from io import BytesIO
from uuid import uuid4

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


def make_photos(count: int) -> dict[str, bytes]:
    """Return distinct JPEG files by photo id."""
    return {str(uuid4()): make_jpeg((64 + index, 48)) for index in range(count)}


def build_multipart_body(fields, photos, sent_ids=None):
    """Return httpx's `files` argument, which makes the body multipart even with no file in it."""
    parts = [
        (name, (None, value))
        for name, values in fields.items()
        for value in (values if isinstance(values, list) else [values])
    ]
    for photo_id in photos if sent_ids is None else sent_ids:
        parts.append(("photos", (f"{photo_id}.jpg", photos[photo_id], "image/jpeg")))
    return parts


async def download_media(client, key: str) -> bytes:
    return (await client.get(f"/media/{key}")).raise_for_status().content
