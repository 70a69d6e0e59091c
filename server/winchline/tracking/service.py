from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.accounts.queries import IS_ACTIVE_DRIVER
from winchline.assets.service import Trailer, Truck
from winchline.core.errors import ConflictError
from winchline.core.events import Audience, EventType, publish_events
from winchline.core.paging import PageParams, fetch_page
from winchline.core.roles import OFFICE_ROLES
from winchline.jobs.models import Job
from winchline.jobs.rules import JobStatus
from winchline.tracking.models import DriverPosition
from winchline.tracking.schemas import DriverJob, DriverPage, PositionRequest


class NoJobInProgressError(ConflictError):
    code = "no_job_in_progress"


def _select_job_ids_in_progress(driver_ids: Collection[UUID]) -> Select[UUID]:
    # The closed_at condition lets PostgreSQL use the small index of unfinished jobs.
    return select(Job.id).where(
        Job.driver_id.in_(driver_ids), Job.status == JobStatus.IN_PROGRESS, Job.closed_at.is_(None)
    )


async def _publish_drivers(
    session: AsyncSession, company_id: UUID, driver_ids: Collection[UUID]
) -> None:
    await publish_events(session, EventType.DRIVER, driver_ids, Audience(company_id, OFFICE_ROLES))


async def update_position(
    session: AsyncSession, driver: Member, request: PositionRequest, *, now: datetime
) -> None:
    # The lock waits for a request that is ending the job or removing the driver, so that no
    # position follows its deletion. With FOR SHARE, overlapping updates could starve that request.
    jobs = (
        _select_job_ids_in_progress([driver.id])
        .join(User, User.id == Job.driver_id)
        .where(IS_ACTIVE_DRIVER)
        .order_by(Job.id)
        .with_for_update(key_share=True)
    )
    if await session.scalar(jobs) is None:
        raise NoJobInProgressError(f"driver_id={driver.id} has no job with status=in_progress")
    position = {"lat": request.lat, "lng": request.lng, "recorded_at": now}
    await session.execute(
        insert(DriverPosition)
        .values(driver_id=driver.id, company_id=driver.company_id, **position)
        .on_conflict_do_update(index_elements=[DriverPosition.driver_id], set_=position)
    )
    await _publish_drivers(session, driver.company_id, [driver.id])


async def delete_position(session: AsyncSession, company_id: UUID, driver_id: UUID) -> None:
    deleted_ids = await session.scalars(
        delete(DriverPosition).filter_by(driver_id=driver_id).returning(DriverPosition.driver_id)
    )
    await _publish_drivers(session, company_id, deleted_ids.all())


async def delete_idle_position(session: AsyncSession, company_id: UUID, driver_id: UUID) -> None:
    """Delete the driver's position unless another job of theirs is still in progress."""
    # The lock makes the later of two requests that each end one job see both ended.
    await session.execute(select(DriverPosition).filter_by(driver_id=driver_id).with_for_update())
    if await session.scalar(_select_job_ids_in_progress([driver_id])) is None:
        await delete_position(session, company_id, driver_id)


async def _load_current_jobs(
    session: AsyncSession, driver_ids: Collection[UUID]
) -> dict[UUID, DriverJob]:
    rows = await session.execute(
        _select_job_ids_in_progress(driver_ids)
        .add_columns(
            Job.driver_id,
            Job.ticket_number,
            Job.load_desc,
            Job.dropoff,
            Truck.unit_number.label("truck_unit_number"),
            Trailer.unit_number.label("trailer_unit_number"),
        )
        .join(Truck, Truck.id == Job.truck_id)
        .outerjoin(Trailer, Trailer.id == Job.trailer_id)
        .order_by(Job.accepted_at)
    )
    return {row.driver_id: DriverJob.model_validate(row) for row in rows}


async def list_drivers(session: AsyncSession, user: Member, page: PageParams) -> DriverPage:
    assigned_job_count = (
        select(func.count())
        .where(Job.driver_id == User.id, Job.status == JobStatus.ASSIGNED, Job.closed_at.is_(None))
        .label("assigned_job_count")
    )
    statement = (
        select(User.id, User.name, User.phone, assigned_job_count, DriverPosition)
        .outerjoin(DriverPosition, DriverPosition.driver_id == User.id)
        .where(User.company_id == user.company_id, IS_ACTIVE_DRIVER)
    )
    rows = await fetch_page(session, statement, sort_columns=[User.name, User.id], page=page)
    jobs = await _load_current_jobs(session, [row["id"] for row in rows.items])
    items = [
        row | {"job": jobs.get(row["id"]), "position": row["DriverPosition"]} for row in rows.items
    ]
    return DriverPage.model_validate({"items": items, "next_cursor": rows.next_cursor})
