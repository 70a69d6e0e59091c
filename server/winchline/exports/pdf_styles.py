"""Fonts, colors and text styles of the ticket PDF."""

import unicodedata
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

NAVY = HexColor("#0D3150")
TEXT_COLOR = HexColor("#1F2C34")
MUTED_COLOR = HexColor("#566772")
BORDER_COLOR = HexColor("#D9E1E5")
RECEIPT_COLOR = HexColor("#FFFDF7")
RECEIPT_BORDER_COLOR = HexColor("#E5E0D0")

# The fonts that every PDF reader has lack the prime marks and most accented letters.
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-Bold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=10, leading=14, textColor=TEXT_COLOR)
LABEL = ParagraphStyle("label", BODY, textColor=MUTED_COLOR)
HEADING = ParagraphStyle("heading", BODY, fontName=BOLD_FONT, textColor=NAVY)
TITLE = ParagraphStyle("title", HEADING, fontSize=20, leading=25)
RIGHT_LABEL = ParagraphStyle("right_label", LABEL, alignment=TA_RIGHT)
RIGHT_TITLE = ParagraphStyle("right_title", TITLE, alignment=TA_RIGHT)


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """ReportLab parses a paragraph as markup, and cannot position a combining accent."""
    markup = escape(unicodedata.normalize("NFC", text)).replace("\n", "<br/>")
    return Paragraph(markup, style)
