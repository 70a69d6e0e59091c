from io import BytesIO

from PIL import Image, ImageDraw

from winchline.waybills.rules import Strokes

INK_COLOR = "#0D3150"
LONG_EDGE_PX = 600
PEN_WIDTH_PX = 6
MARGIN_PX = 8

# Pillow draws lines without antialiasing, so they are drawn larger and then reduced.
_SUPERSAMPLING = 2


def render_signature(strokes: Strokes) -> bytes:
    """Draw valid strokes as a transparent PNG, cropped to their bounding box."""
    x_values = [point.x for stroke in strokes for point in stroke]
    y_values = [point.y for stroke in strokes for point in stroke]
    left, top = min(x_values), min(y_values)
    width, height = max(x_values) - left, max(y_values) - top
    scale = LONG_EDGE_PX * _SUPERSAMPLING / max(width, height)
    margin = MARGIN_PX * _SUPERSAMPLING
    pen_width = PEN_WIDTH_PX * _SUPERSAMPLING

    mask = Image.new("L", (round(width * scale) + 2 * margin, round(height * scale) + 2 * margin))
    draw = ImageDraw.Draw(mask)
    for stroke in filter(None, strokes):
        pixels = [
            (margin + (point.x - left) * scale, margin + (point.y - top) * scale)
            for point in stroke
        ]
        draw.line(pixels, fill="white", width=pen_width, joint="curve")
        for end in (pixels[0], pixels[-1]):
            draw.circle(end, pen_width / 2, fill="white")

    alpha = mask.reduce(_SUPERSAMPLING)
    image = Image.new("RGB", alpha.size, INK_COLOR)
    image.putalpha(alpha)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
