from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from winchline.accounts.dependencies import ActiveUser, DriverUser, OfficeUser
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery
from winchline.core.photos import PHOTO_FILES_SCHEMA, read_photo_files
from winchline.core.rules import MAX_MULTIPART_BODY_BYTES
from winchline.core.storage import Storage
from winchline.core.uploads import describe_form, open_form, parse_form_fields
from winchline.safety.queries import list_reports, load_report
from winchline.safety.rules import MAX_SAFETY_PHOTO_COUNT
from winchline.safety.schemas import SafetyReportFields, SafetyReportPage, SafetyReportResponse
from winchline.safety.service import review_report, upload_report

router = APIRouter(prefix="/safety-reports", tags=["safety"])


@router.get("")
async def list_safety_reports(
    user: ActiveUser,
    session: DatabaseSession,
    page: PageQuery,
    is_reviewed: Annotated[bool | None, Query(alias="isReviewed")] = None,
) -> SafetyReportPage:
    """List the company's reports, or a driver's own, latest arrival first."""
    return await list_reports(session, user, is_reviewed=is_reviewed, page=page)


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    openapi_extra=describe_form(SafetyReportFields, PHOTO_FILES_SCHEMA),
    max_body_size=MAX_MULTIPART_BODY_BYTES,
)
async def upload_safety_report(
    request: Request, driver: DriverUser, session: DatabaseSession, storage: Storage, now: Now
) -> SafetyReportResponse:
    """Create or resume a report. Repeat it with more photos until missingPhotoIds is empty."""
    async with open_form(request, session, max_files=MAX_SAFETY_PHOTO_COUNT) as form:
        fields = parse_form_fields(form, SafetyReportFields)
        files = await read_photo_files(form, fields.photo_ids)
        report = await upload_report(session, storage, driver, fields, files, now=now)
    return await load_report(session, driver, report.id)


@router.get("/{report_id}")
async def get_safety_report(
    report_id: UUID, user: ActiveUser, session: DatabaseSession
) -> SafetyReportResponse:
    return await load_report(session, user, report_id)


@router.post("/{report_id}/review")
async def review_safety_report(
    report_id: UUID, user: OfficeUser, session: DatabaseSession, now: Now
) -> SafetyReportResponse:
    """Mark the report reviewed. A repeat keeps the first reviewer."""
    await review_report(session, user, report_id, now=now)
    return await load_report(session, user, report_id)
