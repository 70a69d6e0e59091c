from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts import company_service
from winchline.accounts.company_schemas import BlanketPermitResponse, CompanyResponse, CompanyUpdate
from winchline.accounts.dependencies import ActiveUser, AdminUser, OfficeUser
from winchline.accounts.models import BlanketState
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.documents import check_pdf
from winchline.core.paging import PageQuery
from winchline.core.rules import MAX_MULTIPART_BODY_BYTES
from winchline.core.search import SearchWords
from winchline.core.storage import MediaStorage, Storage, generate_media_key
from winchline.core.uploads import SINGLE_FILE_BODY, read_single_file
from winchline.jobs.rules import PermitStatus
from winchline.permits import queries, service, updates
from winchline.permits.announcements import notify_coverage_losses
from winchline.permits.rules import MAX_PDF_BYTES, PermitScope
from winchline.permits.schemas import PermitCreate, PermitPage, PermitResponse, PermitUpdate

router = APIRouter(tags=["permits"])


async def _store_uploaded_pdf(
    request: Request, session: AsyncSession, storage: MediaStorage
) -> str:
    file = await read_single_file(request, session, max_bytes=MAX_PDF_BYTES)
    check_pdf(file.content)
    pdf_key = generate_media_key("pdf")
    await storage.write_file(pdf_key, file.content)
    return pdf_key


@router.get("/permits")
async def list_permits(
    user: ActiveUser,
    session: DatabaseSession,
    page: PageQuery,
    search_words: SearchWords,
    now: Now,
    scope: PermitScope = PermitScope.CURRENT,
    status: PermitStatus | None = None,
) -> PermitPage:
    """List permits, soonest job first. Those of finished jobs are listed latest first."""
    return await queries.list_permits(
        session, user, scope=scope, status=status, search_words=search_words, page=page, now=now
    )


@router.post("/permits", status_code=HTTPStatus.CREATED)
async def create_permit(
    body: PermitCreate, user: OfficeUser, session: DatabaseSession, now: Now
) -> PermitResponse:
    """Add a permit to a job. A job has one permit per state, so a repeat returns the first."""
    permit_id = await service.add_permit(session, user, body.job_id, body.state, now=now)
    return await queries.load_permit(session, user, permit_id, now)


@router.get("/permits/{permit_id}")
async def get_permit(
    permit_id: UUID, user: ActiveUser, session: DatabaseSession, now: Now
) -> PermitResponse:
    return await queries.load_permit(session, user, permit_id, now)


@router.patch("/permits/{permit_id}")
async def update_permit(
    permit_id: UUID, body: PermitUpdate, user: OfficeUser, session: DatabaseSession, now: Now
) -> PermitResponse:
    """The status moves one step forward, to blocked, or from blocked to pending."""
    return await updates.update_permit(session, user, permit_id, body, now=now)


@router.delete("/permits/{permit_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_permit(
    permit_id: UUID, user: OfficeUser, session: DatabaseSession, now: Now
) -> None:
    """Delete a permit that the job no longer needs."""
    await service.delete_permit(session, user, permit_id, now=now)


@router.put(
    "/permits/{permit_id}/pdf",
    openapi_extra=SINGLE_FILE_BODY,
    max_body_size=MAX_MULTIPART_BODY_BYTES,
)
async def upload_permit_pdf(
    permit_id: UUID,
    request: Request,
    user: OfficeUser,
    session: DatabaseSession,
    storage: Storage,
    now: Now,
) -> PermitResponse:
    # Answer 404 before the body is read.
    await queries.load_permit(session, user, permit_id, now)
    pdf_key = await _store_uploaded_pdf(request, session, storage)
    await service.attach_permit_pdf(session, user, permit_id, pdf_key, now=now)
    return await queries.load_permit(session, user, permit_id, now)


@router.patch("/company")
async def update_company(
    body: CompanyUpdate, admin: AdminUser, session: DatabaseSession, now: Now
) -> CompanyResponse:
    """Edit the company. A driver is notified if a blanket permit stops covering their load."""
    async with notify_coverage_losses(session, admin, now=now):
        await company_service.update_company(session, admin.company_id, body)
    return await company_service.load_company_response(session, admin)


@router.put(
    "/company/blanket-permits/{state}/pdf",
    openapi_extra=SINGLE_FILE_BODY,
    max_body_size=MAX_MULTIPART_BODY_BYTES,
)
async def upload_blanket_pdf(
    state: BlanketState,
    request: Request,
    admin: AdminUser,
    session: DatabaseSession,
    storage: Storage,
) -> BlanketPermitResponse:
    pdf_key = await _store_uploaded_pdf(request, session, storage)
    blanket = await service.set_blanket_pdf(session, admin, state, pdf_key)
    return BlanketPermitResponse.model_validate(blanket)


@router.delete("/company/blanket-permits/{state}/pdf", status_code=HTTPStatus.NO_CONTENT)
async def delete_blanket_pdf(
    state: BlanketState, admin: AdminUser, session: DatabaseSession
) -> None:
    await service.set_blanket_pdf(session, admin, state, None)
