"""A photo of a filled-in paper waybill on a clipboard."""

from dataclasses import astuple, dataclass
from functools import cache

from PIL import Image, ImageChops, ImageDraw, ImageFilter

from dev.sample_company.drawings.canvas import (
    BOLD_FONT,
    ITALIC_FONT,
    REGULAR_FONT,
    draw_gradient,
    encode_jpeg,
    load_font,
)

PHOTO_SIZE = (720, 960)
PAPER_BOX = (70, 90, 650, 880)
PRINT_COLOR = "#33383D"
PEN_COLOR = "#1C3A8F"
ROW_HEIGHT = 62

# Label, left edge, right edge and row of each box, in the order of PaperTicket's fields.
BOXES = (
    ("TICKET NO.", 100, 280, 0),
    ("DATE", 280, 450, 0),
    ("AFE / PO", 450, 620, 0),
    ("CHARGE TO", 100, 620, 1),
    ("FROM", 100, 620, 2),
    ("TO (RIG / LEASE)", 100, 620, 3),
    ("DESCRIPTION OF LOAD", 100, 450, 4),
    ("WEIGHT", 450, 620, 4),
    ("DRIVER", 100, 380, 5),
    ("TRUCK / TRAILER", 380, 620, 5),
    ("RECEIVED IN GOOD ORDER BY", 100, 620, 8),
)

# Caption, paper color and tilt in degrees of each sheet of the three-part form.
COPIES = (
    ("WHITE - OFFICE", "#FBF8EE", 2.5),
    ("CANARY - CUSTOMER", "#F8EEB4", -2.0),
    ("PINK - DRIVER", "#F7DCDC", 1.2),
)


@dataclass(frozen=True)
class PaperTicket:
    ticket_number: str
    date: str
    po_number: str
    customer: str
    pickup: str
    dropoff: str
    load: str
    weight: str
    driver: str
    units: str
    signer: str


def _get_row_top(row: int) -> int:
    return 250 + row * ROW_HEIGHT


def _print_form(draw: ImageDraw.ImageDraw, company_name: str, caption: str) -> None:
    centered_lines = (
        (company_name.upper(), 160, load_font(BOLD_FONT, 32)),
        ("Rig moves · Heavy haul · Odessa, Texas", 192, load_font(REGULAR_FONT, 14)),
        ("WAYBILL AND DELIVERY TICKET", 228, load_font(BOLD_FONT, 17)),
        (caption, 845, load_font(REGULAR_FONT, 12)),
    )
    for text, y, font in centered_lines:
        draw.text((PHOTO_SIZE[0] / 2, y), text, PRINT_COLOR, font, anchor="mm")
    label_font = load_font(BOLD_FONT, 11)
    for label, left, right, row in BOXES:
        top = _get_row_top(row)
        draw.rectangle((left, top, right, top + ROW_HEIGHT), outline=PRINT_COLOR)
        draw.text((left + 7, top + 5), label, PRINT_COLOR, label_font)
    draw.rectangle((100, _get_row_top(0), 620, _get_row_top(9)), outline=PRINT_COLOR, width=2)
    draw.text((107, _get_row_top(6) + 5), "REMARKS / STANDBY TIME", PRINT_COLOR, label_font)
    for y in range(_get_row_top(6) + 50, _get_row_top(8), 28):
        draw.line((112, y, 608, y), fill="#A9A79C")


@cache
def _draw_blank_photo(company_name: str, copy_index: int) -> Image.Image:
    caption, paper_color, tilt = COPIES[copy_index]
    photo = draw_gradient(PHOTO_SIZE, "#3B3F45", "#1F2226")
    ImageDraw.Draw(photo).rounded_rectangle((52, 62, 690, 925), 22, fill="black")
    photo = photo.filter(ImageFilter.BoxBlur(9))
    draw = ImageDraw.Draw(photo)
    draw.rounded_rectangle((42, 48, 678, 908), 22, fill="#8A6742")
    draw.rectangle(PAPER_BOX, fill=paper_color)
    _print_form(draw, company_name, caption)
    draw.rounded_rectangle((250, 58, 470, 116), 12, fill="#B9BEC4", outline="#70767D", width=3)
    for x in (280, 440):
        draw.circle((x, 80), 6, fill="#70767D")
    photo = photo.rotate(tilt, Image.Resampling.BICUBIC, fillcolor="#2C3035")
    return ImageChops.multiply(photo, draw_gradient(PHOTO_SIZE, "white", "#D8D2C6"))


def draw_paper_ticket(company_name: str, ticket: PaperTicket, copy_index: int = 0) -> bytes:
    handwriting = Image.new("L", PHOTO_SIZE)
    draw = ImageDraw.Draw(handwriting)
    for (_, left, _, row), text in zip(BOXES, astuple(ticket), strict=True):
        draw.text((left + 14, _get_row_top(row) + 26), text, "white", load_font(ITALIC_FONT, 23))
    _, _, tilt = COPIES[copy_index]
    photo = _draw_blank_photo(company_name, copy_index).copy()
    photo.paste(PEN_COLOR, mask=handwriting.rotate(tilt, Image.Resampling.BILINEAR))
    return encode_jpeg(photo)
