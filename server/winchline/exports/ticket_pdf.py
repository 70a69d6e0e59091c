"""Lays a ticket out on US Letter pages: the summary, then one waybill photo a page."""

from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from reportlab import rl_config
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.units import inch
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    HRFlowable,
    Image,
    PageBreak,
    PageTemplate,
    Spacer,
    Table,
)

from winchline.core.storage import MediaStorage, StorageUnavailableError
from winchline.exports import pdf_styles as styles
from winchline.exports.pdf_photos import prepare_photos
from winchline.exports.pdf_styles import build_paragraph
from winchline.exports.ticket import Ticket

MARGIN = 0.75 * inch
CONTENT_WIDTH = LETTER[0] - 2 * MARGIN
CONTENT_HEIGHT = LETTER[1] - 2 * MARGIN
LABEL_WIDTH = 1.15 * inch
RIGHT_COLUMN_WIDTH = 3 * inch
GAP = 12

# ASCII85 encoding makes photos a quarter larger, and ReportLab computes it in Python.
rl_config.useA85 = 0


def _build_header(ticket: Ticket) -> Table:
    company = [
        build_paragraph(ticket.company_name, styles.TITLE),
        build_paragraph("Delivery ticket", styles.LABEL),
    ]
    number = [
        build_paragraph(f"Ticket #{ticket.number}", styles.RIGHT_TITLE),
        build_paragraph(ticket.status, styles.RIGHT_LABEL),
    ]
    return _build_columns(
        [[company, number]], [CONTENT_WIDTH - RIGHT_COLUMN_WIDTH, RIGHT_COLUMN_WIDTH]
    )


def _build_columns(rows: list[list[object]], column_widths: list[float]) -> Table:
    return Table(
        rows,
        colWidths=column_widths,
        # A value of 4,000 characters can be taller than a page.
        splitInRow=1,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 1),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
        ],
    )


def _build_section(title: str, values_by_label: dict[str, str | None]) -> Table:
    rows: list[list[object]] = [
        ["", build_paragraph(label, styles.LABEL), build_paragraph(value)]
        for label, value in values_by_label.items()
        if value
    ]
    rows[0][0] = build_paragraph(title, styles.HEADING)
    return _build_columns(rows, [LABEL_WIDTH, LABEL_WIDTH, CONTENT_WIDTH - 2 * LABEL_WIDTH])


def _build_signature(ticket: Ticket, storage: MediaStorage) -> list[Flowable]:
    proof = ticket.proof_of_delivery
    if proof is None:
        return [build_paragraph("No signed waybill", styles.LABEL)]
    signature_path = str(storage.get_path(proof.signature_key))
    return [
        Image(signature_path, 2.4 * inch, 0.75 * inch, kind="proportional", hAlign="LEFT"),
        Spacer(0, GAP / 2),
        build_paragraph(f"Received by {' '.join(proof.signer_name.split())}", styles.HEADING),
        build_paragraph(proof.signed_at, styles.LABEL),
    ]


def _build_receipt(ticket: Ticket, storage: MediaStorage) -> Table:
    rate = [
        build_paragraph("Rate", styles.RIGHT_LABEL),
        build_paragraph(ticket.rate, styles.RIGHT_TITLE),
    ]
    return Table(
        [[_build_signature(ticket, storage), rate]],
        colWidths=[CONTENT_WIDTH / 2] * 2,
        spaceBefore=2 * GAP,
        cornerRadii=[8] * 4,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), styles.RECEIPT_COLOR),
            ("BOX", (0, 0), (-1, -1), 1, styles.RECEIPT_BORDER_COLOR),
            ("TOPPADDING", (0, 0), (-1, -1), GAP),
            ("BOTTOMPADDING", (0, 0), (-1, -1), GAP),
            ("LEFTPADDING", (0, 0), (-1, -1), GAP),
            ("RIGHTPADDING", (0, 0), (-1, -1), GAP),
        ],
    )


def _build_summary(ticket: Ticket, storage: MediaStorage) -> list[Flowable]:
    flowables: list[Flowable] = [_build_header(ticket)]
    for index, (title, values_by_label) in enumerate(ticket.sections.items()):
        if any(values_by_label.values()):
            color = styles.NAVY if index == 0 else styles.BORDER_COLOR
            flowables += [
                HRFlowable(width="100%", color=color, spaceBefore=GAP, spaceAfter=GAP),
                _build_section(title, values_by_label),
            ]
    return [*flowables, _build_receipt(ticket, storage)]


def _build_photo_pages(photo_paths: list[Path]) -> list[Flowable]:
    flowables: list[Flowable] = []
    for number, path in enumerate(photo_paths, start=1):
        flowables += [
            PageBreak(),
            build_paragraph(f"Waybill photo {number} of {len(photo_paths)}", styles.HEADING),
            Spacer(0, GAP),
            Image(str(path), CONTENT_WIDTH, CONTENT_HEIGHT - 3 * GAP, kind="proportional"),
        ]
    return flowables


def _draw_footer(canvas: Canvas, document: BaseDocTemplate) -> None:
    canvas.setFont(styles.REGULAR_FONT, 8)
    canvas.setFillColor(styles.MUTED_COLOR)
    canvas.drawString(MARGIN, MARGIN / 2, str(document.title))
    canvas.drawRightString(MARGIN + CONTENT_WIDTH, MARGIN / 2, f"Page {canvas.getPageNumber()}")


def render_ticket_pdf(ticket: Ticket, storage: MediaStorage) -> bytes:
    output = BytesIO()
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, CONTENT_HEIGHT, 0, 0, 0, 0)
    document = BaseDocTemplate(
        output,
        pagesize=LETTER,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=_draw_footer)],
        title=f"Ticket #{ticket.number}",
        author=ticket.company_name,
        creator="Winchline",
    )
    photo_keys = ticket.proof_of_delivery.photo_keys if ticket.proof_of_delivery else []
    try:
        with TemporaryDirectory() as directory:
            paths = prepare_photos([storage.get_path(key) for key in photo_keys], Path(directory))
            document.build(_build_summary(ticket, storage) + _build_photo_pages(paths))
    except OSError as error:
        raise StorageUnavailableError(
            f"cannot read the media of ticket_number={ticket.number}"
        ) from error
    return output.getvalue()
