"""The end of a job: the signed waybill, the office's decision, or a cancellation."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.assets.service import publish_asset_events
from winchline.jobs.announcements import (
    describe_load,
    notify_office,
    notify_users,
    publish_new_version,
)
from winchline.jobs.asset_assignments import release_job_assets
from winchline.jobs.models import Job
from winchline.jobs.queries import find_resumable_acceptance
from winchline.jobs.rules import JobStatus, TimelineAction
from winchline.jobs.timeline import add_timeline_entry
from winchline.jobs.transitions import JobAction, check_job_action
from winchline.notifications.models import NotificationType
from winchline.tracking.service import delete_idle_position


async def submit_job_for_approval(
    session: AsyncSession, job: Job, driver: Member, *, now: datetime
) -> None:
    """Call with a job that has passed check_job_takes_waybill, once its waybill is signed."""
    if acceptance := await find_resumable_acceptance(session, job):
        job.set_acceptance(acceptance)
    job.status = JobStatus.AWAITING_APPROVAL
    job.first_viewed_at = job.first_viewed_at or now
    job.reject_reason = None
    add_timeline_entry(session, job, TimelineAction.SIGNED, driver.id, now)
    await publish_new_version(session, job, now)
    # The job's assets can now be released early.
    await publish_asset_events(
        session, job.company_id, filter(None, [job.truck_id, job.trailer_id])
    )
    await delete_idle_position(session, job.company_id, driver.id)
    await notify_office(
        session,
        job,
        NotificationType.WAYBILL_SUBMITTED,
        title=f"#{job.ticket_number} is ready for approval",
        body=f"{driver.name} delivered {job.load_desc} to {job.dropoff}.",
        now=now,
    )


async def _close_job(
    session: AsyncSession, user: Member, job: Job, status: JobStatus, now: datetime
) -> None:
    job.status = status
    job.closed_at = now
    await publish_new_version(session, job, now)
    await release_job_assets(session, user, job, now)


async def _notify_decision(
    session: AsyncSession, job: Job, *, decision: str, body: str, now: datetime
) -> None:
    await notify_users(
        session,
        job,
        [job.driver_id],
        NotificationType.WAYBILL_REVIEWED,
        title=f"#{job.ticket_number} was {decision}",
        body=body,
        now=now,
    )


async def approve_job(session: AsyncSession, user: Member, job: Job, *, now: datetime) -> None:
    check_job_action(job, JobAction.APPROVE)
    add_timeline_entry(session, job, TimelineAction.APPROVED, user.id, now)
    await _close_job(session, user, job, JobStatus.APPROVED, now)
    await _notify_decision(session, job, decision="approved", body=describe_load(job), now=now)


async def return_job_for_correction(
    session: AsyncSession, user: Member, job: Job, reason: str, *, now: datetime
) -> None:
    check_job_action(job, JobAction.RETURN_FOR_CORRECTION)
    job.status = JobStatus.REJECTED
    job.reject_reason = reason
    job.return_count += 1
    add_timeline_entry(session, job, TimelineAction.RETURNED, user.id, now, reason=reason)
    await publish_new_version(session, job, now)
    await _notify_decision(session, job, decision="returned for correction", body=reason, now=now)


async def reject_and_close_job(
    session: AsyncSession, user: Member, job: Job, reason: str, *, now: datetime
) -> None:
    check_job_action(job, JobAction.REJECT_AND_CLOSE)
    job.reject_reason = reason
    add_timeline_entry(session, job, TimelineAction.REJECTED, user.id, now, reason=reason)
    await _close_job(session, user, job, JobStatus.REJECTED, now)
    await _notify_decision(session, job, decision="rejected and closed", body=reason, now=now)


async def cancel_job(session: AsyncSession, user: Member, job: Job, *, now: datetime) -> None:
    check_job_action(job, JobAction.CANCEL)
    job.reject_reason = None
    add_timeline_entry(session, job, TimelineAction.CANCELLED, user.id, now)
    await _close_job(session, user, job, JobStatus.CANCELLED, now)
    if job.driver_id is not None:
        await delete_idle_position(session, job.company_id, job.driver_id)
    title = f"#{job.ticket_number} was cancelled"
    await notify_users(session, job, [job.driver_id], title=title, body=describe_load(job), now=now)
