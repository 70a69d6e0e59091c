"""Three months of finished jobs. They are inserted as rows: the services would take too long."""

import asyncio
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from dev.sample_company import catalog
from dev.sample_company.catalog import Crew
from dev.sample_company.context import SampleContext
from dev.sample_company.drawings.signatures import draw_signature
from dev.sample_company.job_requests import (
    SIGNER_NAMES_BY_CUSTOMER,
    build_accept_request,
    build_job_request,
    photograph_waybill,
)
from dev.sample_company.job_steps import HAUL_DURATION
from winchline.core.photos import store_photo_files
from winchline.jobs.models import AssetAssignment, Job, TicketCounter
from winchline.jobs.rules import (
    FIRST_TICKET_NUMBER,
    JobStatus,
    PermitStatus,
    RouteState,
    TimelineAction,
)
from winchline.jobs.timeline import add_timeline_entry
from winchline.permits.models import Permit
from winchline.waybills.models import Waybill, WaybillPhoto
from winchline.waybills.signature_image import render_signature

HISTORY_DAYS = range(-91, -2)
RANDOM_SEED = 214
SHIFT_HOURS = (6, 8, 10, 13)
REVIEW_DELAY = timedelta(hours=1, minutes=25)
CORRECTION_DURATION = timedelta(minutes=50)
RETURN_PROBABILITY = 1 / 12
RETURN_REASON = "Please send the customer's copy as well."
REJECT_REASON = "The customer was billed for this load on another ticket."

LOADS = (
    catalog.DOGHOUSE,
    catalog.DRILL_PIPE,
    catalog.CASING,
    catalog.CATWALK,
    catalog.BOP_STACK,
    catalog.RIG_MATS,
    catalog.MUD_PUMP,
    catalog.SHAKER_TANK,
    catalog.FRAC_TANK,
)
STATUS_WEIGHTS = {JobStatus.APPROVED: 92, JobStatus.REJECTED: 4, JobStatus.CANCELLED: 4}


def _build_job(
    context: SampleContext, random: Random, crew: Crew, scheduled_at: datetime, ticket_number: int
) -> Job:
    load, route = random.choice(LOADS), random.choice(catalog.ROUTES)
    request = build_job_request(context, load, route, scheduled_at, crew)
    request.rate += 50 * random.randrange(12)
    [status] = random.choices(list(STATUS_WEIGHTS), list(STATUS_WEIGHTS.values()))
    created_at = scheduled_at - timedelta(hours=20, minutes=random.randrange(120))
    closed_at = scheduled_at + HAUL_DURATION + REVIEW_DELAY
    if status is JobStatus.CANCELLED:
        closed_at = created_at + REVIEW_DELAY
    return Job(
        **request.model_dump(exclude={"count"}),
        id=uuid4(),
        company_id=context.company.id,
        ticket_number=ticket_number,
        status=status,
        return_count=int(status is JobStatus.APPROVED and random.random() < RETURN_PROBABILITY),
        created_at=created_at,
        assigned_at=created_at,
        first_viewed_at=created_at,
        updated_at=closed_at,
        closed_at=closed_at,
    )


def _build_jobs(context: SampleContext) -> dict[Job, Crew]:
    random = Random(RANDOM_SEED)
    crews_by_job: dict[Job, Crew] = {}
    for days in HISTORY_DAYS:
        # The company grows, and drivers earlier in CREWS haul more. Each hauls once a day at most.
        job_count = random.randint(1, 4) if days > -45 else random.randint(0, 3)
        crews = random.choices(catalog.CREWS, range(len(catalog.CREWS), 0, -1), k=job_count)
        for crew, hour in zip(dict.fromkeys(crews), SHIFT_HOURS, strict=False):
            scheduled_at = context.get_local_time(days=days, hour=hour)
            ticket_number = FIRST_TICKET_NUMBER + len(crews_by_job)
            crews_by_job[_build_job(context, random, crew, scheduled_at, ticket_number)] = crew
    return crews_by_job


def _set_haul_columns(context: SampleContext, job: Job, crew: Crew) -> None:
    request = build_accept_request(context, job, crew)
    for name, value in request.model_dump(exclude_unset=True).items():
        setattr(job, name, value)
    job.accepted_at = job.scheduled_at
    job.reject_reason = REJECT_REASON if job.status is JobStatus.REJECTED else None


def _add_timeline(context: SampleContext, job: Job, crew: Crew) -> None:
    session, office_id = context.session, context.dispatcher.id
    driver_id = context.members[crew.driver_name].id
    add_timeline_entry(session, job, TimelineAction.CREATED, office_id, job.created_at)
    add_timeline_entry(
        session, job, TimelineAction.ASSIGNED, office_id, job.created_at, driver_id=driver_id
    )
    if job.accepted_at:
        signed_at = job.accepted_at + HAUL_DURATION
        add_timeline_entry(session, job, TimelineAction.ACCEPTED, driver_id, job.accepted_at)
        add_timeline_entry(session, job, TimelineAction.SIGNED, driver_id, signed_at)
    if job.return_count:
        returned_at = signed_at + CORRECTION_DURATION / 2
        corrected_at = signed_at + CORRECTION_DURATION
        add_timeline_entry(
            session, job, TimelineAction.RETURNED, office_id, returned_at, reason=RETURN_REASON
        )
        add_timeline_entry(session, job, TimelineAction.SIGNED, driver_id, corrected_at)
    decision = TimelineAction(job.status)
    add_timeline_entry(session, job, decision, office_id, job.updated_at, reason=job.reject_reason)


def _add_assignments_and_permits(context: SampleContext, job: Job, crew: Crew) -> None:
    owner = {"company_id": job.company_id, "job_id": job.id}
    for asset in (context.assets[crew.truck], context.assets[crew.trailer]):
        asset.last_used_at = job.closed_at
        context.session.add(
            AssetAssignment(
                **owner,
                asset_id=asset.id,
                driver_id=job.driver_id,
                start_at=job.accepted_at,
                end_at=job.closed_at,
            )
        )
    if job.oversize:
        context.session.add_all(
            Permit(
                **owner,
                state=RouteState(state),
                blanket=state == RouteState.TX,
                status=PermitStatus.DELIVERED,
                updated_at=job.created_at,
            )
            for state in job.route_states
        )


async def _build_waybill(
    context: SampleContext, job: Job, crew: Crew, copy_index: int, signature_keys: dict[str, str]
) -> Waybill:
    photo = WaybillPhoto(id=uuid4(), sort_index=0)
    files = {photo.id: await photograph_waybill(context, job, crew, copy_index)}
    await store_photo_files(context.storage, [photo], declared_ids=[photo.id], files=files)
    signed_at = job.scheduled_at + HAUL_DURATION + copy_index * CORRECTION_DURATION
    return Waybill(
        company_id=job.company_id,
        job_id=job.id,
        driver_id=job.driver_id,
        client_id=uuid4(),
        captured_at=signed_at,
        created_at=signed_at,
        photos=[photo],
        signature_client_id=uuid4(),
        signer_name=SIGNER_NAMES_BY_CUSTOMER[job.customer],
        signature_key=signature_keys[job.customer],
        signed_at=signed_at,
    )


async def add_job_history(context: SampleContext) -> None:
    session = context.session
    crews_by_job = _build_jobs(context)
    hauls = [haul for haul in crews_by_job.items() if haul[0].status is not JobStatus.CANCELLED]
    for job, crew in hauls:
        _set_haul_columns(context, job, crew)
    for job in crews_by_job:
        job.recompute_oversize()
    next_ticket_number = FIRST_TICKET_NUMBER + len(crews_by_job)
    session.add(TicketCounter(company_id=context.company.id, next_ticket_number=next_ticket_number))
    session.add_all(crews_by_job)
    await session.flush()

    for job, crew in crews_by_job.items():
        _add_timeline(context, job, crew)
    for job, crew in hauls:
        _add_assignments_and_permits(context, job, crew)
    signature_keys = {
        customer: await context.store_file(render_signature(draw_signature(signer_name)), "png")
        for customer, signer_name in SIGNER_NAMES_BY_CUSTOMER.items()
    }
    waybills = (
        _build_waybill(context, job, crew, copy_index, signature_keys)
        for job, crew in hauls
        for copy_index in range(job.return_count + 1)
    )
    session.add_all(await asyncio.gather(*waybills))
    await session.flush()
