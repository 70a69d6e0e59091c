from datetime import datetime
from typing import TypedDict, Unpack
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.models import User
from winchline.jobs.models import Job, TimelineEntry
from winchline.jobs.queries import Driver
from winchline.jobs.rules import PermitStatus, RouteState, TimelineAction
from winchline.jobs.schemas import TimelineEntryResponse


class TimelineDetails(TypedDict, total=False):
    driver_id: UUID | None
    reason: str | None
    unit_number: str
    permit_state: RouteState
    permit_status: PermitStatus


def add_timeline_entry(
    session: AsyncSession,
    job: Job,
    action: TimelineAction,
    author_id: UUID,
    created_at: datetime,
    **details: Unpack[TimelineDetails],
) -> None:
    session.add(
        TimelineEntry(
            company_id=job.company_id,
            job_id=job.id,
            action=action,
            author_id=author_id,
            created_at=created_at,
            **details,
        )
    )


async def list_timeline_entries(session: AsyncSession, job_id: UUID) -> list[TimelineEntryResponse]:
    rows = await session.execute(
        select(
            *TimelineEntry.__table__.columns,
            User.name.label("author_name"),
            Driver.name.label("driver_name"),
        )
        .join(User, User.id == TimelineEntry.author_id)
        .outerjoin(Driver, Driver.id == TimelineEntry.driver_id)
        .where(TimelineEntry.job_id == job_id)
        .order_by(TimelineEntry.sequence_number)
    )
    return [TimelineEntryResponse.model_validate(row) for row in rows]
