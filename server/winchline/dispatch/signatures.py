from http import HTTPStatus

from fastapi import APIRouter

from winchline.accounts.dependencies import DriverUser
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.storage import Storage
from winchline.dispatch.review import submit_job_for_approval
from winchline.jobs.queries import check_job_takes_waybill
from winchline.waybills.schemas import SignatureRequest, WaybillResponse
from winchline.waybills.service import lock_own_waybill, store_signature

router = APIRouter(prefix="/signatures", tags=["waybills"])


@router.post("", status_code=HTTPStatus.CREATED)
async def sign_waybill(
    body: SignatureRequest, driver: DriverUser, session: DatabaseSession, storage: Storage, now: Now
) -> WaybillResponse:
    """Sign a waybill that has all its photos, which submits its job for approval."""
    job, waybill = await lock_own_waybill(session, driver, body.waybill_client_id)
    # Check client_id before job.status: a retry can arrive after the first request changed it.
    if waybill.signature_client_id != body.client_id:
        await check_job_takes_waybill(session, job, driver)
        await store_signature(storage, waybill, body)
        await submit_job_for_approval(session, job, driver, now=now)
    return WaybillResponse.model_validate(waybill)
