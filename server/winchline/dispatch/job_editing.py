"""What the job form saves: a new job, a rig move, or an edit."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.core.errors import InvalidInputError
from winchline.core.events import EventType, publish_events
from winchline.dispatch.driver_assignment import (
    assign_job,
    lock_active_driver,
    notify_assigned_driver,
    set_job_driver,
)
from winchline.jobs.announcements import get_job_audience, notify_users, publish_new_version
from winchline.jobs.models import Job, TicketCounter
from winchline.jobs.queries import select_visible_jobs
from winchline.jobs.rules import FIRST_TICKET_NUMBER, TimelineAction
from winchline.jobs.schemas import JobCreate, JobOptionalFields, JobUpdate
from winchline.jobs.timeline import add_timeline_entry
from winchline.jobs.transitions import JobAction, check_job_action, check_job_version
from winchline.permits.service import create_required_permits

# What the driver is told has changed, by field. A change of rate is kept from them.
_DRIVER_FIELD_LABELS = {
    "scheduled_at": "time",
    "pickup": "pickup",
    "pickup_lat": "pickup",
    "pickup_lng": "pickup",
    "dropoff": "drop-off",
    "route_states": "route",
    "load_desc": "load",
    "load_length_ft": "load size",
    "load_width_ft": "load size",
    "load_height_ft": "load size",
    "is_flagged_oversize": "load size",
    "load_weight_lb": "load weight",
    "customer": "customer",
    "po_number": "AFE / PO",
    "notes": "notes",
}


def _check_pickup_coordinates(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        raise InvalidInputError(
            "pickup_lat and pickup_lng must be both set or both null",
            fields={"pickupLat" if lat is None else "pickupLng": "Enter both coordinates"},
        )


async def _lock_ticket_counter(session: AsyncSession, company_id: UUID) -> TicketCounter:
    """The lock lasts until the commit, so a request that fails leaves no gap in the numbers."""
    counters = await session.scalars(
        insert(TicketCounter)
        .values(company_id=company_id, next_ticket_number=FIRST_TICKET_NUMBER)
        .on_conflict_do_update(
            index_elements=[TicketCounter.company_id],
            set_={TicketCounter.next_ticket_number: TicketCounter.next_ticket_number},
        )
        .returning(TicketCounter)
    )
    return counters.one()


async def _insert_jobs(
    session: AsyncSession, counter: TicketCounter, request: JobCreate, now: datetime
) -> list[Job]:
    values = request.model_dump(exclude={"client_id", "count", "driver_id"})
    jobs = []
    for index in range(request.count):
        job = Job(
            company_id=counter.company_id,
            ticket_number=counter.next_ticket_number + index,
            created_at=now,
            updated_at=now,
            **values,
        )
        set_job_driver(job, request.driver_id, now)
        jobs.append(job)
    jobs[0].client_id = request.client_id
    jobs[0].created_job_count = request.count
    counter.next_ticket_number += request.count
    session.add_all(jobs)
    await session.flush()
    return jobs


async def _list_created_job_ids(session: AsyncSession, user: Member, first_job: Job) -> list[UUID]:
    job_ids = await session.scalars(
        select_visible_jobs(user)
        .with_only_columns(Job.id)
        .where(Job.ticket_number >= first_job.ticket_number)
        .order_by(Job.ticket_number)
        .limit(first_job.created_job_count or 1)
    )
    return list(job_ids)


async def create_jobs(
    session: AsyncSession, user: Member, request: JobCreate, *, now: datetime
) -> list[UUID]:
    """Create request.count identical jobs, and return their ids in ticket order."""
    _check_pickup_coordinates(request.pickup_lat, request.pickup_lng)
    # Lock first: a parallel repeat of client_id then waits here, and finds the first request's job.
    counter = await _lock_ticket_counter(session, user.company_id)
    if request.client_id is not None:
        statement = select_visible_jobs(user).where(Job.client_id == request.client_id)
        if existing_job := await session.scalar(statement):
            return await _list_created_job_ids(session, user, existing_job)
    if request.driver_id is not None:
        await lock_active_driver(session, user, request.driver_id)

    jobs = await _insert_jobs(session, counter, request, now)
    for job in jobs:
        add_timeline_entry(session, job, TimelineAction.CREATED, user.id, now)
        if job.driver_id is not None:
            add_timeline_entry(
                session, job, TimelineAction.ASSIGNED, user.id, now, driver_id=job.driver_id
            )
    await create_required_permits(session, user, jobs, now)
    job_ids = [job.id for job in jobs]
    await publish_events(session, EventType.JOB, job_ids, get_job_audience(jobs[0]))
    await notify_assigned_driver(session, jobs, now)
    return job_ids


def _find_changes(job: Job, request: JobUpdate) -> dict[str, object]:
    values = request.model_dump(exclude={"version", "driver_id"}, exclude_unset=True)
    return {
        name: value
        for name, value in values.items()
        if value != getattr(job, name)
        and (value is not None or name in JobOptionalFields.model_fields)
    }


async def update_job(
    session: AsyncSession, user: Member, job: Job, request: JobUpdate, *, now: datetime
) -> None:
    check_job_action(job, JobAction.EDIT)
    check_job_version(job, request.version)

    changes = _find_changes(job, request)
    if changes:
        for name, value in changes.items():
            setattr(job, name, value)
        _check_pickup_coordinates(job.pickup_lat, job.pickup_lng)
        job.recompute_oversize()
        add_timeline_entry(session, job, TimelineAction.EDITED, user.id, now)
        await create_required_permits(session, user, [job], now)
        await publish_new_version(session, job, now)

    labels = dict.fromkeys(label for name, label in _DRIVER_FIELD_LABELS.items() if name in changes)
    if "driver_id" in request.model_fields_set and request.driver_id != job.driver_id:
        await assign_job(session, user, job, request.driver_id, now=now)
    elif labels:
        title = f"#{job.ticket_number} was changed"
        body = f"Changed: {', '.join(labels)}."
        await notify_users(session, job, [job.driver_id], title=title, body=body, now=now)
