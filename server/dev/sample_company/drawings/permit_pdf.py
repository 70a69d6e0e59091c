from collections.abc import Mapping
from io import BytesIO

from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate, Spacer, Table

CONDITIONS = (
    "Carry this permit in the cab and show it to any officer on request. Travel only on the "
    "listed route, from 30 minutes before sunrise to 30 minutes after sunset. Display OVERSIZE "
    "LOAD signs at the front and rear, and flags at the widest points."
)


def draw_permit_pdf(title: str, details: Mapping[str, str]) -> bytes:
    styles = getSampleStyleSheet()
    table = Table(
        list(details.items()),
        colWidths=[130, 326],
        rowHeights=28,
        style=[
            ("GRID", (0, 0), (-1, -1), 0.5, "grey"),
            ("FONTNAME", (0, 0), (0, -1), "Helvetica-Bold"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ],
    )
    output = BytesIO()
    SimpleDocTemplate(output, pagesize=LETTER, title=title).build(
        [
            Paragraph(title, styles["Title"]),
            Paragraph("Sample document. Not valid for travel.", styles["Heading4"]),
            Spacer(0, 12),
            table,
            Paragraph("Conditions", styles["Heading3"]),
            Paragraph(CONDITIONS, styles["BodyText"]),
        ]
    )
    return output.getvalue()
