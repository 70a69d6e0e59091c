"""The steps of a current sample job, through the services and at times around its schedule."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.sample_company.catalog import Crew, Load, Route
from dev.sample_company.context import SampleContext
from dev.sample_company.drawings.permit_pdf import draw_permit_pdf
from dev.sample_company.drawings.signatures import PAD_HEIGHT, PAD_WIDTH, draw_signature
from dev.sample_company.job_requests import (
    SIGNER_NAMES_BY_CUSTOMER,
    build_accept_request,
    build_job_request,
    photograph_waybill,
)
from winchline.dispatch.acceptance import accept_job
from winchline.dispatch.driver_assignment import mark_job_viewed
from winchline.dispatch.job_editing import create_jobs
from winchline.dispatch.review import submit_job_for_approval
from winchline.jobs.models import Job
from winchline.jobs.rules import PermitStatus, RouteState
from winchline.permits.models import Permit
from winchline.permits.schemas import PermitUpdate
from winchline.permits.updates import update_permit
from winchline.waybills.schemas import SignatureRequest, WaybillFields
from winchline.waybills.service import store_signature, upload_waybill

BOOKING_LEAD_TIME = timedelta(hours=14, minutes=40)
PERMIT_STEP_DURATION = timedelta(minutes=23)
ACCEPT_DELAY = timedelta(minutes=5)
HAUL_DURATION = timedelta(hours=3, minutes=12)


async def book_job(
    context: SampleContext,
    load: Load,
    route: Route,
    scheduled_at: datetime,
    crew: Crew | None = None,
    *,
    is_seen: bool = True,
) -> Job:
    booked_at = min(scheduled_at - BOOKING_LEAD_TIME, context.get_relative_time(hours=-2))
    request = build_job_request(context, load, route, scheduled_at, crew)
    [job_id] = await create_jobs(context.session, context.dispatcher, request, now=booked_at)
    job = await context.session.get_one(Job, job_id)
    if crew and is_seen:
        await mark_job_viewed(context.session, job, now=booked_at + ACCEPT_DELAY)
    return job


async def order_permit(
    context: SampleContext,
    job: Job,
    state: RouteState,
    status: PermitStatus,
    blocked_reason: str | None = None,
) -> None:
    """Make the job's permit a single-trip one and move it to status, one step at a time."""
    permits = await context.session.scalars(select(Permit).filter_by(job_id=job.id, state=state))
    permit = permits.one()
    request = PermitUpdate(blanket=False)
    while True:
        changed_at = permit.updated_at + PERMIT_STEP_DURATION
        response = await update_permit(
            context.session, context.dispatcher, permit.id, request, now=changed_at
        )
        if response.status is status:
            break
        next_status = status if blocked_reason else response.next_status
        request = PermitUpdate(status=next_status, blocked_reason=blocked_reason)

    if status in (PermitStatus.ISSUED, PermitStatus.DELIVERED):
        details = {
            "Permit number": f"{state}-27{job.ticket_number}",
            "Carrier": context.company.name,
            "Load": job.load_desc,
            "Width": f"{job.load_width_ft:g} ft",
            "Origin": job.pickup,
            "Destination": job.dropoff,
        }
        pdf = draw_permit_pdf(f"{state} Single-Trip Oversize Permit", details)
        permit.pdf_key = await context.store_file(pdf, "pdf")


async def start_job(
    context: SampleContext, job: Job, crew: Crew, *, is_queued: bool = False
) -> None:
    accepted_at = job.scheduled_at + ACCEPT_DELAY
    request = build_accept_request(context, job, crew)
    request.oversize_acknowledged = True
    request.queued_at = accepted_at if is_queued else None
    driver = context.members[crew.driver_name]
    await accept_job(context.session, driver, job, request, now=accepted_at)


async def deliver_job(context: SampleContext, job: Job, crew: Crew, *, photo_count: int) -> None:
    """Accept the job, then photograph and sign its waybill."""
    await start_job(context, job, crew)
    driver = context.members[crew.driver_name]
    signed_at = job.scheduled_at + HAUL_DURATION
    files = {
        uuid4(): await photograph_waybill(context, job, crew, index) for index in range(photo_count)
    }
    fields = WaybillFields(
        client_id=uuid4(), job_id=job.id, captured_at=signed_at, photo_ids=list(files)
    )
    waybill = await upload_waybill(
        context.session, context.storage, driver, fields, files, now=signed_at
    )
    signer_name = SIGNER_NAMES_BY_CUSTOMER[job.customer]
    signature = SignatureRequest(
        client_id=uuid4(),
        waybill_client_id=waybill.client_id,
        signer_name=signer_name,
        signed_at=signed_at,
        pad_width=PAD_WIDTH,
        pad_height=PAD_HEIGHT,
        strokes=draw_signature(signer_name),
    )
    await store_signature(context.storage, waybill, signature)
    await submit_job_for_approval(context.session, job, driver, now=signed_at)
