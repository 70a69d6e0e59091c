"""The scoped queries that every read and write of a job starts from."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.core.errors import ConflictError, NotFoundError
from winchline.jobs.models import Job, JobAcceptance, TimelineEntry
from winchline.jobs.rules import JobStatus
from winchline.jobs.transitions import JobAction, check_job_action
from winchline.jobs.viewers import Viewer

Driver = aliased(User, name="drivers")


class JobNotFoundError(NotFoundError):
    def __init__(self, job_id: UUID) -> None:
        super().__init__(f"job_id={job_id} was not found")


class JobCancelledError(ConflictError):
    code = "job_cancelled"


class JobReassignedError(ConflictError):
    code = "job_reassigned"


def is_job_visible(user: Viewer) -> ColumnElement[bool]:
    is_in_company = Job.company_id == user.company_id
    return and_(is_in_company, Job.driver_id == user.id) if user.is_driver else is_in_company


def select_visible_jobs(user: Viewer) -> Select[Job]:
    return select(Job).where(is_job_visible(user))


async def build_job_search_conditions(
    session: AsyncSession, user: Member, words: Iterable[str]
) -> list[ColumnElement[bool]]:
    """Match each word in the job's text or in its driver's name."""
    conditions = []
    for word in words:
        # With a subquery, PostgreSQL could not tell a rare word from a common one.
        driver_ids = await session.scalars(
            select(User.id).where(
                User.company_id == user.company_id, User.name.icontains(word, autoescape=True)
            )
        )
        is_text_match = Job.search_text.icontains(word, autoescape=True)
        conditions.append(or_(is_text_match, Job.driver_id.in_(driver_ids.all())))
    return conditions


def select_jobs_ever_assigned(driver: Member) -> Select[Job]:
    """Select the driver's jobs and those they have lost, whose data they may no longer read."""
    was_assigned = exists().where(
        TimelineEntry.job_id == Job.id, TimelineEntry.driver_id == driver.id
    )
    return select(Job).where(
        Job.company_id == driver.company_id, or_(Job.driver_id == driver.id, was_assigned)
    )


async def _lock_selected_job(session: AsyncSession, jobs: Select[Job], job_id: UUID) -> Job:
    # FOR NO KEY UPDATE: FOR UPDATE would deadlock with inserts of rows that reference the job.
    job = await session.scalar(jobs.where(Job.id == job_id).with_for_update(key_share=True))
    if job is None:
        raise JobNotFoundError(job_id)
    return job


async def lock_job(session: AsyncSession, user: Member, job_id: UUID) -> Job:
    return await _lock_selected_job(session, select_visible_jobs(user), job_id)


async def lock_job_ever_assigned(session: AsyncSession, driver: Member, job_id: UUID) -> Job:
    return await _lock_selected_job(session, select_jobs_ever_assigned(driver), job_id)


def check_driver_has_job(job: Job, driver: Member) -> None:
    """Raise the reason why a write that the driver queued no longer applies."""
    if job.driver_id != driver.id:
        raise JobReassignedError(f"job_id={job.id} is no longer assigned to driver_id={driver.id}")
    if job.status is JobStatus.CANCELLED:
        raise JobCancelledError(f"job_id={job.id} has status={job.status}")


async def find_resumable_acceptance(session: AsyncSession, job: Job) -> JobAcceptance | None:
    """Return the driver's earlier acceptance of a job that was reassigned and assigned back."""
    if job.status is not JobStatus.ASSIGNED:
        return None
    acceptances = await session.scalars(
        select(JobAcceptance)
        .filter_by(job_id=job.id, driver_id=job.driver_id)
        .order_by(JobAcceptance.accepted_at.desc())
    )
    return acceptances.first()


async def check_job_takes_waybill(session: AsyncSession, job: Job, driver: Member) -> None:
    """Raise a 409 error unless the driver may upload or sign a waybill for the job.

    A job that was assigned back takes the waybill that the driver queued before they lost it.
    """
    check_driver_has_job(job, driver)
    if await find_resumable_acceptance(session, job) is None:
        check_job_action(job, JobAction.SIGN)
