"""Changes to permits. A permit is changed only while its job is locked."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import BlanketPermit, BlanketState
from winchline.accounts.queries import load_blanket_permits
from winchline.core.errors import ConflictError
from winchline.core.events import Audience, EventType, publish_events
from winchline.core.roles import ALL_ROLES
from winchline.jobs.announcements import (
    describe_load,
    get_job_audience,
    notify_users,
    publish_job_event,
)
from winchline.jobs.models import Job
from winchline.jobs.queries import lock_job
from winchline.jobs.rules import RouteState, TimelineAction
from winchline.jobs.timeline import add_timeline_entry
from winchline.jobs.transitions import JobAction, check_job_action
from winchline.permits.models import Permit
from winchline.permits.queries import PermitNotFoundError, load_permit, select_visible_permits
from winchline.permits.rules import PermitAction, describe_state, get_initial_status


class PermitRequiredError(ConflictError):
    code = "permit_required"


async def lock_permit(session: AsyncSession, user: Member, permit_id: UUID) -> tuple[Permit, Job]:
    statement = select_visible_permits(user).where(Permit.id == permit_id)
    job_id = await session.scalar(statement.with_only_columns(Permit.job_id))
    if job_id is None:
        raise PermitNotFoundError(permit_id)
    job = await lock_job(session, user, job_id)
    # Read after the lock: the request that held it may have changed or deleted the permit.
    permit = await session.scalar(statement)
    if permit is None:
        raise PermitNotFoundError(permit_id)
    return permit, job


def _add_permit_entry(
    session: AsyncSession,
    user: Member,
    permit: Permit,
    job: Job,
    action: TimelineAction,
    now: datetime,
) -> None:
    add_timeline_entry(
        session,
        job,
        action,
        user.id,
        now,
        permit_state=permit.state,
        permit_status=permit.status,
        reason=permit.blocked_reason,
    )


async def record_permit_change(
    session: AsyncSession,
    user: Member,
    permit: Permit,
    job: Job,
    action: TimelineAction,
    now: datetime,
) -> None:
    permit.updated_at = now
    _add_permit_entry(session, user, permit, job, action, now)
    await publish_events(session, EventType.PERMIT, [permit.id], get_job_audience(job))
    await publish_job_event(session, job)


async def _insert_missing_permits(
    session: AsyncSession, user: Member, jobs: Sequence[Job], states: Sequence[str], now: datetime
) -> None:
    blankets = await load_blanket_permits(session, user.company_id)
    rows = []
    for state in states:
        is_blanket = state in blankets and blankets[state].is_enabled
        rows += [
            {
                "id": uuid4(),
                "company_id": job.company_id,
                "job_id": job.id,
                "state": state,
                "status": get_initial_status(is_blanket=is_blanket),
                "blanket": is_blanket,
                "updated_at": now,
            }
            for job in jobs
        ]
    result = await session.scalars(
        insert(Permit).values(rows).on_conflict_do_nothing().returning(Permit)
    )
    permits = result.all()
    jobs_by_id = {job.id: job for job in jobs}
    for permit in permits:
        job = jobs_by_id[permit.job_id]
        _add_permit_entry(session, user, permit, job, TimelineAction.PERMIT_ADDED, now)
    permit_ids = [permit.id for permit in permits]
    await publish_events(session, EventType.PERMIT, permit_ids, get_job_audience(jobs[0]))


async def create_required_permits(
    session: AsyncSession, user: Member, jobs: Sequence[Job], now: datetime
) -> None:
    """Give oversize jobs a permit per route state. `jobs` is one job, or the jobs of a rig move."""
    if jobs[0].oversize:
        await _insert_missing_permits(session, user, jobs, jobs[0].route_states, now)


async def add_permit(
    session: AsyncSession, user: Member, job_id: UUID, state: RouteState, *, now: datetime
) -> UUID:
    """Return the id of the job's permit for the state, which is created unless it exists."""
    job = await lock_job(session, user, job_id)
    check_job_action(job, JobAction.EDIT)
    await _insert_missing_permits(session, user, [job], [state], now)
    await publish_job_event(session, job)
    permit_ids = await session.scalars(select(Permit.id).filter_by(job_id=job.id, state=state))
    return permit_ids.one()


async def attach_permit_pdf(
    session: AsyncSession, user: Member, permit_id: UUID, pdf_key: str, *, now: datetime
) -> None:
    permit, job = await lock_permit(session, user, permit_id)
    permit.pdf_key = pdf_key
    await record_permit_change(session, user, permit, job, TimelineAction.PERMIT_EDITED, now)


async def delete_permit(
    session: AsyncSession, user: Member, permit_id: UUID, *, now: datetime
) -> None:
    permit, job = await lock_permit(session, user, permit_id)
    check_job_action(job, JobAction.EDIT)
    allowed_actions = (await load_permit(session, user, permit_id, now)).allowed_actions
    if PermitAction.DELETE not in allowed_actions:
        raise PermitRequiredError(
            f"job_id={job.id} is oversize and its route includes state={permit.state}"
        )
    await record_permit_change(session, user, permit, job, TimelineAction.PERMIT_DELETED, now)
    await session.delete(permit)
    title = f"#{job.ticket_number}: {describe_state(permit.state)} permit removed"
    await notify_users(session, job, [job.driver_id], title=title, body=describe_load(job), now=now)


async def set_blanket_pdf(
    session: AsyncSession, admin: Member, state: BlanketState, pdf_key: str | None
) -> BlanketPermit:
    blanket = await session.get_one(BlanketPermit, (admin.company_id, state))
    blanket.pdf_key = pdf_key
    audience = Audience(admin.company_id, ALL_ROLES)
    await publish_events(session, EventType.COMPANY, [admin.company_id], audience)
    return blanket
