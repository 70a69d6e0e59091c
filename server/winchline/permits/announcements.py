"""What a driver is told about the permits of their jobs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.jobs.models import Job
from winchline.jobs.transitions import UNSIGNED_STATUSES
from winchline.jobs.viewers import bind_time
from winchline.notifications.models import NotificationType
from winchline.notifications.service import create_notifications
from winchline.permits.coverage import COVERAGE, IS_REQUIRED, Coverage
from winchline.permits.models import Permit
from winchline.permits.queries import select_visible_permits
from winchline.permits.rules import describe_state


async def notify_driver(
    session: AsyncSession, permit: Permit, job: Job, *, change: str, body: str, now: datetime
) -> None:
    if job.driver_id is None:
        return
    await create_notifications(
        session,
        user_ids=[job.driver_id],
        notification_type=NotificationType.PERMIT_STATUS,
        title=f"#{job.ticket_number}: {describe_state(permit.state)} permit {change}",
        body=body,
        deep_link=f"/permits/{permit.id}",
        now=now,
    )


@asynccontextmanager
async def notify_coverage_losses(
    session: AsyncSession, user: Member, *job_conditions: ColumnElement[bool], now: datetime
) -> AsyncIterator[None]:
    """Notify the driver of each undelivered load that the block leaves without coverage."""
    uncovered_permits = select_visible_permits(user).where(
        *job_conditions,
        Job.status.in_(UNSIGNED_STATUSES),
        IS_REQUIRED,
        COVERAGE.is_distinct_from(Coverage.COVERED.value),
    )
    already_uncovered_ids = set(
        await session.scalars(uncovered_permits.with_only_columns(Permit.id), bind_time(now))
    )
    yield
    for permit, job in await session.execute(uncovered_permits.add_columns(Job), bind_time(now)):
        if permit.id not in already_uncovered_ids:
            await notify_driver(
                session,
                permit,
                job,
                change="does not cover this load",
                body="Check with the office before you move it.",
                now=now,
            )
