"""The live events and notifications that follow a change to a job."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.queries import list_active_user_ids
from winchline.core.events import Audience, EventType, publish_events
from winchline.core.roles import OFFICE_ROLES
from winchline.jobs.models import Job
from winchline.notifications.models import NotificationType
from winchline.notifications.service import create_notifications


def describe_load(job: Job) -> str:
    return f"{job.load_desc}, {job.pickup} to {job.dropoff}"


def get_job_audience(job: Job, previous_driver_id: UUID | None = None) -> Audience:
    return Audience(job.company_id, OFFICE_ROLES, [job.driver_id, previous_driver_id])


async def publish_job_event(
    session: AsyncSession, job: Job, previous_driver_id: UUID | None = None
) -> None:
    audience = get_job_audience(job, previous_driver_id)
    await publish_events(session, EventType.JOB, [job.id], audience)


async def publish_new_version(
    session: AsyncSession, job: Job, now: datetime, *, previous_driver_id: UUID | None = None
) -> None:
    """Call after any change to the job's fields or status, which makes open edits stale."""
    job.version += 1
    job.updated_at = now
    await publish_job_event(session, job, previous_driver_id)


async def notify_users(
    session: AsyncSession,
    job: Job,
    user_ids: Sequence[UUID | None],
    notification_type: NotificationType = NotificationType.JOB_UPDATED,
    *,
    title: str,
    body: str,
    now: datetime,
) -> None:
    """None in user_ids is ignored, so that an optional driver_id can be passed as it is."""
    await create_notifications(
        session,
        user_ids=[user_id for user_id in user_ids if user_id is not None],
        notification_type=notification_type,
        title=title,
        body=body,
        deep_link=f"/jobs/{job.id}",
        now=now,
    )


async def notify_office(
    session: AsyncSession,
    job: Job,
    notification_type: NotificationType = NotificationType.JOB_UPDATED,
    *,
    title: str,
    body: str,
    now: datetime,
) -> None:
    user_ids = await list_active_user_ids(session, job.company_id, OFFICE_ROLES)
    await notify_users(session, job, user_ids, notification_type, title=title, body=body, now=now)
