from http import HTTPStatus

from fastapi import APIRouter, Request

from winchline.accounts.dependencies import DriverUser
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.photos import PHOTO_FILES_SCHEMA, read_photo_files
from winchline.core.rules import MAX_MULTIPART_BODY_BYTES
from winchline.core.storage import Storage
from winchline.core.uploads import describe_form, open_form, parse_form_fields
from winchline.waybills import service
from winchline.waybills.rules import MAX_WAYBILL_PHOTO_COUNT
from winchline.waybills.schemas import WaybillFields, WaybillResponse

router = APIRouter(prefix="/waybills", tags=["waybills"])


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    openapi_extra=describe_form(WaybillFields, PHOTO_FILES_SCHEMA),
    max_body_size=MAX_MULTIPART_BODY_BYTES,
)
async def upload_waybill(
    request: Request, driver: DriverUser, session: DatabaseSession, storage: Storage, now: Now
) -> WaybillResponse:
    """Create or resume a waybill. Repeat it with more photos until missingPhotoIds is empty."""
    async with open_form(request, session, max_files=MAX_WAYBILL_PHOTO_COUNT) as form:
        fields = parse_form_fields(form, WaybillFields)
        files = await read_photo_files(form, fields.photo_ids)
        waybill = await service.upload_waybill(session, storage, driver, fields, files, now=now)
    return WaybillResponse.model_validate(waybill)
