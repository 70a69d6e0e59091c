"""Giving a job to a driver and taking it away."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.accounts.queries import IS_ACTIVE_DRIVER
from winchline.core.errors import InvalidInputError
from winchline.core.events import Audience, EventType, publish_events
from winchline.core.roles import OFFICE_ROLES
from winchline.jobs.announcements import (
    describe_load,
    notify_office,
    notify_users,
    publish_job_event,
    publish_new_version,
)
from winchline.jobs.asset_assignments import release_job_assets
from winchline.jobs.models import Job
from winchline.jobs.rules import JobStatus, TimelineAction
from winchline.jobs.timeline import add_timeline_entry
from winchline.jobs.transitions import JobAction, check_job_action
from winchline.notifications.models import NotificationType
from winchline.tracking.service import delete_idle_position


class DriverUnavailableError(InvalidInputError):
    code = "driver_unavailable"


async def lock_active_driver(session: AsyncSession, user: Member, driver_id: UUID) -> None:
    """The lock makes a concurrent deactivation wait, and then return the new job to Open."""
    locked_id = await session.scalar(
        select(User.id)
        .filter_by(id=driver_id, company_id=user.company_id)
        .where(IS_ACTIVE_DRIVER)
        .with_for_update(read=True)
    )
    if locked_id is None:
        raise DriverUnavailableError(
            f"driver_id={driver_id} is not an active driver of the company",
            fields={"driverId": "Choose an active driver"},
        )


def set_job_driver(job: Job, driver_id: UUID | None, now: datetime) -> None:
    job.driver_id = driver_id
    job.status = JobStatus.OPEN if driver_id is None else JobStatus.ASSIGNED
    job.assigned_at = None if driver_id is None else now
    job.first_viewed_at = None
    job.unseen_email_queued_at = None
    job.has_asset_conflict = False
    job.set_acceptance(None)


async def notify_assigned_driver(session: AsyncSession, jobs: Sequence[Job], now: datetime) -> None:
    """Send one notification for one job, or for all the jobs of a rig move."""
    job = jobs[0]
    title = f"New job #{job.ticket_number}"
    if len(jobs) > 1:
        title = f"{len(jobs)} new jobs, #{job.ticket_number} to #{jobs[-1].ticket_number}"
    await notify_users(
        session,
        job,
        [job.driver_id],
        NotificationType.JOB_ASSIGNED,
        title=title,
        body=describe_load(job),
        now=now,
    )


async def _notify_previous_driver(
    session: AsyncSession, job: Job, driver_id: UUID | None, now: datetime
) -> None:
    title = f"#{job.ticket_number} is no longer your job"
    await notify_users(session, job, [driver_id], title=title, body=describe_load(job), now=now)


async def assign_job(
    session: AsyncSession, user: Member, job: Job, driver_id: UUID | None, *, now: datetime
) -> None:
    """Assign, reassign or unassign. After a breakdown the job can go to the same driver."""
    if driver_id == job.driver_id and job.status in (JobStatus.OPEN, JobStatus.ASSIGNED):
        return
    previous_driver_id = job.driver_id
    if driver_id is None:
        check_job_action(job, JobAction.UNASSIGN)
        add_timeline_entry(
            session, job, TimelineAction.UNASSIGNED, user.id, now, driver_id=previous_driver_id
        )
    else:
        check_job_action(job, JobAction.ASSIGN)
        await lock_active_driver(session, user, driver_id)
        await release_job_assets(session, user, job, now)
        add_timeline_entry(session, job, TimelineAction.ASSIGNED, user.id, now, driver_id=driver_id)
    set_job_driver(job, driver_id, now)
    await publish_new_version(session, job, now, previous_driver_id=previous_driver_id)

    if driver_id is not None:
        await notify_assigned_driver(session, [job], now)
    if previous_driver_id is not None:
        await delete_idle_position(session, job.company_id, previous_driver_id)
    if previous_driver_id != driver_id:
        await _notify_previous_driver(session, job, previous_driver_id, now)


async def decline_job(
    session: AsyncSession, driver: Member, job: Job, reason: str, *, now: datetime
) -> None:
    check_job_action(job, JobAction.DECLINE)
    set_job_driver(job, None, now)
    add_timeline_entry(session, job, TimelineAction.DECLINED, driver.id, now, reason=reason)
    await publish_new_version(session, job, now, previous_driver_id=driver.id)
    title = f"{driver.name} declined #{job.ticket_number}"
    await notify_office(session, job, title=title, body=reason, now=now)


async def mark_job_viewed(session: AsyncSession, job: Job, *, now: datetime) -> None:
    if job.first_viewed_at is None:
        job.first_viewed_at = now
        await publish_job_event(session, job)


async def publish_driver_job_events(
    session: AsyncSession, *, company_id: UUID, driver_id: UUID
) -> None:
    """Call when a driver's status or role changes, which sets or clears driver_inactive."""
    job_ids = await session.scalars(
        select(Job.id).filter_by(company_id=company_id, driver_id=driver_id, closed_at=None)
    )
    await publish_events(session, EventType.JOB, job_ids, Audience(company_id, OFFICE_ROLES))


async def release_driver_jobs(
    session: AsyncSession, *, company_id: UUID, driver_id: UUID, author_id: UUID, now: datetime
) -> None:
    """Return the assigned jobs of a user who is no longer an active driver to Open."""
    jobs = await session.scalars(
        select(Job)
        .filter_by(company_id=company_id, driver_id=driver_id, status=JobStatus.ASSIGNED)
        .order_by(Job.id)
        .with_for_update(key_share=True)
    )
    for job in jobs.all():
        set_job_driver(job, None, now)
        add_timeline_entry(
            session, job, TimelineAction.UNASSIGNED, author_id, now, driver_id=driver_id
        )
        await publish_new_version(session, job, now)
        await _notify_previous_driver(session, job, driver_id, now)
    await publish_driver_job_events(session, company_id=company_id, driver_id=driver_id)
