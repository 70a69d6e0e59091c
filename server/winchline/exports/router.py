import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from fastapi import APIRouter, Response

from winchline.accounts.dependencies import OfficeUser
from winchline.accounts.queries import load_company
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.storage import Storage
from winchline.dispatch.job_detail import load_job_detail
from winchline.exports.ticket import build_ticket
from winchline.exports.ticket_pdf import render_ticket_pdf
from winchline.exports.tickets_csv import build_tickets_csv
from winchline.jobs.date_range import DateRangeQuery

router = APIRouter(tags=["exports"])

# One thread, because ReportLab's documents share the state of a registered font.
_pdf_renderer = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf-renderer")


class PdfResponse(Response):
    media_type = "application/pdf"


class CsvResponse(Response):
    media_type = "text/csv"


def _build_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


@router.get("/jobs/{job_id}/ticket.pdf", response_class=PdfResponse)
async def get_ticket_pdf(
    job_id: UUID, user: OfficeUser, session: DatabaseSession, storage: Storage, now: Now
) -> PdfResponse:
    job = await load_job_detail(session, user, job_id, now)
    ticket = build_ticket(job, await load_company(session, user.company_id))
    # Return the connection to the pool before waiting for the renderer.
    await session.reset()
    content = await asyncio.wrap_future(_pdf_renderer.submit(render_ticket_pdf, ticket, storage))
    return PdfResponse(content, headers=_build_download_headers(f"ticket-{ticket.number}.pdf"))


@router.get("/exports/tickets.csv", response_class=CsvResponse)
async def export_tickets(
    user: OfficeUser, session: DatabaseSession, date_range: DateRangeQuery
) -> CsvResponse:
    content = await build_tickets_csv(session, user, date_range)
    file_name = f"tickets-{date_range.first_date}-to-{date_range.last_date}.csv"
    return CsvResponse(content, headers=_build_download_headers(file_name))
