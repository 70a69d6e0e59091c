"""What the office and a driver would enter for a sample job."""

import asyncio
from datetime import datetime
from zoneinfo import ZoneInfo

from dev.sample_company.catalog import ROUTES, Crew, Load, Route
from dev.sample_company.context import SampleContext
from dev.sample_company.drawings.paper_ticket import PaperTicket, draw_paper_ticket
from winchline.assets.measurements import format_weight
from winchline.core.images import create_thumbnail
from winchline.core.photos import PhotoFile
from winchline.jobs.models import Job
from winchline.jobs.schemas import JobAcceptRequest, JobCreate

SIGNER_NAMES_BY_CUSTOMER = {route.customer: route.signer_name for route in ROUTES}

COUPLING_OVERLAP_FT = 8


def build_job_request(
    context: SampleContext, load: Load, route: Route, scheduled_at: datetime, crew: Crew | None
) -> JobCreate:
    driver_id = context.members[crew.driver_name].id if crew else None
    return JobCreate.model_validate(
        {**load._asdict(), **route._asdict(), "scheduled_at": scheduled_at, "driver_id": driver_id}
    )


def build_accept_request(context: SampleContext, job: Job, crew: Crew) -> JobAcceptRequest:
    truck, trailer = context.assets[crew.truck], context.assets[crew.trailer]
    return JobAcceptRequest(
        truck_id=truck.id,
        trailer_id=trailer.id,
        measured_length_ft=truck.length_ft + trailer.length_ft - COUPLING_OVERLAP_FT,
        measured_width_ft=max(trailer.width_ft, job.load_width_ft),
        measured_height_ft=max(truck.height_ft, trailer.height_ft + job.load_height_ft),
        measured_weight_lb=truck.empty_weight_lb + trailer.empty_weight_lb + job.load_weight_lb,
        measured_axles=truck.axles + trailer.axles,
    )


async def photograph_waybill(
    context: SampleContext, job: Job, crew: Crew, copy_index: int = 0
) -> PhotoFile:
    ticket = PaperTicket(
        ticket_number=str(job.ticket_number),
        date=f"{job.scheduled_at.astimezone(ZoneInfo(context.company.time_zone)):%m/%d/%y}",
        po_number=job.po_number or "",
        customer=job.customer,
        pickup=job.pickup,
        dropoff=job.dropoff,
        load=job.load_desc,
        weight=format_weight(job.load_weight_lb),
        driver=crew.driver_name,
        units=f"{crew.truck} / {crew.trailer}",
        signer=SIGNER_NAMES_BY_CUSTOMER[job.customer],
    )
    content = await asyncio.to_thread(draw_paper_ticket, context.company.name, ticket, copy_index)
    return PhotoFile(content, await create_thumbnail(content))
