from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from winchline.accounts.dependencies import ActiveUser, DriverUser, OfficeUser
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery
from winchline.core.rules import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from winchline.core.search import SearchWords
from winchline.dispatch import acceptance, driver_assignment, job_editing, job_lists, review
from winchline.dispatch.board import load_board
from winchline.dispatch.job_detail import load_job_detail
from winchline.dispatch.schemas import Board, CreatedJobs, DeclinedJob, JobDetail, JobGroup, JobPage
from winchline.jobs.models import Job
from winchline.jobs.queries import lock_job, lock_job_ever_assigned
from winchline.jobs.rules import JobStatus
from winchline.jobs.schemas import (
    JobAcceptRequest,
    JobAssignRequest,
    JobCreate,
    JobDeclineRequest,
    JobRejectRequest,
    JobUpdate,
)
from winchline.jobs.transitions import check_job_version
from winchline.permits.announcements import notify_coverage_losses

router = APIRouter(tags=["jobs"])

ExpectedVersion = Annotated[
    int | None, Query(description="Refuse the action unless the job still has this version")
]


@router.get("/board")
async def get_board(
    user: OfficeUser,
    session: DatabaseSession,
    now: Now,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Board:
    """Return each group's first page, soonest first. Its nextCursor continues in GET /jobs."""
    return await load_board(session, user, limit=limit, now=now)


@router.get("/jobs")
async def list_jobs(
    user: ActiveUser,
    session: DatabaseSession,
    page: PageQuery,
    search_words: SearchWords,
    now: Now,
    status: Annotated[list[JobStatus] | None, Query()] = None,
    group: JobGroup | None = None,
    is_finished: Annotated[bool | None, Query(alias="isFinished")] = None,
) -> JobPage:
    """List jobs latest first, or soonest first with a group or with isFinished=false."""
    filters = job_lists.JobFilters(frozenset(status or ()), group, is_finished)
    return await job_lists.list_jobs(session, user, filters, search_words, page=page, now=now)


@router.post("/jobs", status_code=HTTPStatus.CREATED)
async def create_job(
    body: JobCreate, user: OfficeUser, session: DatabaseSession, now: Now
) -> CreatedJobs:
    """Create a job, or all the jobs of a rig move, and return the first."""
    job_ids = await job_editing.create_jobs(session, user, body, now=now)
    first_job = await load_job_detail(session, user, job_ids[0], now)
    return CreatedJobs(**dict(first_job), job_ids=job_ids)


@router.get("/jobs/{job_id}")
async def get_job(job_id: UUID, user: ActiveUser, session: DatabaseSession, now: Now) -> JobDetail:
    return await load_job_detail(session, user, job_id, now)


@router.patch("/jobs/{job_id}")
async def update_job(
    job_id: UUID, body: JobUpdate, user: OfficeUser, session: DatabaseSession, now: Now
) -> JobDetail:
    job = await lock_job(session, user, job_id)
    async with notify_coverage_losses(session, user, Job.id == job_id, now=now):
        await job_editing.update_job(session, user, job, body, now=now)
    return await load_job_detail(session, user, job_id, now)


@router.post("/jobs/{job_id}/assign")
async def assign_job(
    job_id: UUID,
    body: JobAssignRequest,
    user: OfficeUser,
    session: DatabaseSession,
    now: Now,
    version: ExpectedVersion = None,
) -> JobDetail:
    job = await lock_job(session, user, job_id)
    check_job_version(job, version)
    await driver_assignment.assign_job(session, user, job, body.driver_id, now=now)
    return await load_job_detail(session, user, job_id, now)


@router.post("/jobs/{job_id}/view")
async def view_job(
    job_id: UUID, driver: DriverUser, session: DatabaseSession, now: Now
) -> JobDetail:
    """Record that the driver has opened the job."""
    job = await lock_job(session, driver, job_id)
    await driver_assignment.mark_job_viewed(session, job, now=now)
    return await load_job_detail(session, driver, job_id, now)


@router.post("/jobs/{job_id}/decline")
async def decline_job(
    job_id: UUID, body: JobDeclineRequest, driver: DriverUser, session: DatabaseSession, now: Now
) -> DeclinedJob:
    job = await lock_job(session, driver, job_id)
    await driver_assignment.decline_job(session, driver, job, body.reason, now=now)
    return DeclinedJob.model_validate(job)


@router.post("/jobs/{job_id}/accept")
async def accept_job(
    job_id: UUID, body: JobAcceptRequest, driver: DriverUser, session: DatabaseSession, now: Now
) -> JobDetail:
    job = await lock_job_ever_assigned(session, driver, job_id)
    await acceptance.accept_job(session, driver, job, body, now=now)
    return await load_job_detail(session, driver, job_id, now)


@router.post("/jobs/{job_id}/approve")
async def approve_job(
    job_id: UUID,
    user: OfficeUser,
    session: DatabaseSession,
    now: Now,
    version: ExpectedVersion = None,
) -> JobDetail:
    job = await lock_job(session, user, job_id)
    check_job_version(job, version)
    await review.approve_job(session, user, job, now=now)
    return await load_job_detail(session, user, job_id, now)


@router.post("/jobs/{job_id}/reject")
async def reject_job(
    job_id: UUID,
    body: JobRejectRequest,
    user: OfficeUser,
    session: DatabaseSession,
    now: Now,
    version: ExpectedVersion = None,
) -> JobDetail:
    """Return the waybill for correction, or with shouldCloseJob end the job."""
    job = await lock_job(session, user, job_id)
    check_job_version(job, version)
    if body.should_close_job:
        await review.reject_and_close_job(session, user, job, body.reason, now=now)
    else:
        await review.return_job_for_correction(session, user, job, body.reason, now=now)
    return await load_job_detail(session, user, job_id, now)


@router.post("/jobs/{job_id}/cancel")
async def cancel_job(
    job_id: UUID,
    user: OfficeUser,
    session: DatabaseSession,
    now: Now,
    version: ExpectedVersion = None,
) -> JobDetail:
    job = await lock_job(session, user, job_id)
    check_job_version(job, version)
    await review.cancel_job(session, user, job, now=now)
    return await load_job_detail(session, user, job_id, now)
