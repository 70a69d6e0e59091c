"""The last step of the driver's wizard: take the units, record the measurements, start the job."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.assets.models import Asset
from winchline.assets.rules import AssetType
from winchline.assets.service import lock_truck_and_trailer, publish_asset_events
from winchline.core.errors import ConflictError
from winchline.jobs.announcements import notify_office, publish_new_version
from winchline.jobs.asset_assignments import (
    OpenAssignment,
    end_assignment_early,
    load_open_assignments,
    start_assignment,
)
from winchline.jobs.models import Job, JobAcceptance, TimelineEntry
from winchline.jobs.queries import check_driver_has_job
from winchline.jobs.rules import JobStatus, TimelineAction
from winchline.jobs.schemas import JobAcceptRequest
from winchline.jobs.timeline import add_timeline_entry
from winchline.jobs.transitions import SIGNED_STATUSES, JobAction, check_job_action
from winchline.permits.coverage import Coverage
from winchline.permits.queries import list_job_permits
from winchline.permits.rules import describe_state
from winchline.permits.service import create_required_permits


class AssetUnavailableError(ConflictError):
    code = "asset_unavailable"

    def __init__(self, asset: Asset, problem: str) -> None:
        field = "truckId" if asset.type is AssetType.TRUCK else "trailerId"
        super().__init__(
            f"asset_id={asset.id} is {problem}",
            fields={field: f"{asset.unit_number} is {problem}"},
        )


class OversizeNotAcknowledgedError(ConflictError):
    code = "oversize_not_acknowledged"


def _is_transferable(open_assignment: OpenAssignment, driver: Member, *, is_queued: bool) -> bool:
    is_own_unit = open_assignment.assignment.driver_id == driver.id
    return is_own_unit and (is_queued or open_assignment.job.status in SIGNED_STATUSES)


def _find_asset_problem(asset: Asset, *, is_taken: bool) -> str | None:
    if asset.is_retired:
        return "retired"
    if asset.out_of_service_at is not None:
        return "out of service"
    return "on another job" if is_taken else None


async def _take_assets(
    session: AsyncSession,
    driver: Member,
    job: Job,
    assets: list[Asset],
    *,
    is_queued: bool,
    accepted_at: datetime,
) -> dict[Asset, str]:
    """Assign the assets to the job, and return the problem of each that was unavailable."""
    open_assignments = await load_open_assignments(session, assets)
    problems = {}
    for asset in assets:
        open_assignment = open_assignments.get(asset.id)
        if open_assignment and _is_transferable(open_assignment, driver, is_queued=is_queued):
            await end_assignment_early(session, driver, open_assignment, accepted_at)
            open_assignment = None
        if open_assignment is None:
            start_assignment(session, asset, job, accepted_at)
        if problem := _find_asset_problem(asset, is_taken=open_assignment is not None):
            problems[asset] = problem
    await publish_asset_events(session, job.company_id, [asset.id for asset in assets])
    return problems


async def _report_asset_conflict(
    session: AsyncSession, driver: Member, job: Job, asset: Asset, problem: str, now: datetime
) -> None:
    job.has_asset_conflict = True
    add_timeline_entry(
        session, job, TimelineAction.ASSET_CONFLICT, driver.id, now, unit_number=asset.unit_number
    )
    title = f"Unit conflict on #{job.ticket_number}"
    body = f"{driver.name} took {asset.unit_number} with no signal, but it is {problem}."
    await notify_office(session, job, title=title, body=body, now=now)


async def _check_permit_coverage(
    session: AsyncSession, driver: Member, job: Job, request: JobAcceptRequest, now: datetime
) -> None:
    uncovered_states = [
        permit.state
        for permit in await list_job_permits(session, driver, job.id, now)
        if permit.is_required and permit.coverage is not Coverage.COVERED
    ]
    if not uncovered_states:
        return
    if request.oversize_acknowledged:
        add_timeline_entry(session, job, TimelineAction.OVERSIZE_ACKNOWLEDGED, driver.id, now)
    elif request.queued_at is None:
        raise OversizeNotAcknowledgedError(
            f"job_id={job.id} is not covered in states={','.join(uncovered_states)}; "
            "expected oversize_acknowledged=true"
        )
    state_names = " or ".join(map(describe_state, uncovered_states))
    title = f"#{job.ticket_number} is rolling oversize"
    body = f"{driver.name} accepted it with no {state_names} permit that covers the load."
    await notify_office(session, job, title=title, body=body, now=now)


async def _compute_accepted_at(
    session: AsyncSession, job: Job, queued_at: datetime | None, now: datetime
) -> datetime:
    """A phone's clock can be wrong, so keep queued_at between the first assignment and now."""
    if queued_at is None:
        return now
    first_assigned_at = await session.scalar(
        select(func.min(TimelineEntry.created_at)).filter_by(job_id=job.id, driver_id=job.driver_id)
    )
    return min(max(queued_at, first_assigned_at or job.created_at), now)


async def accept_job(
    session: AsyncSession, driver: Member, job: Job, request: JobAcceptRequest, *, now: datetime
) -> None:
    key = {"job_id": job.id, "driver_id": driver.id, "client_id": request.client_id or uuid4()}
    # Check client_id before job.status: a retry can arrive after the first request changed it.
    is_repeat = await session.get(JobAcceptance, key) is not None
    if is_repeat and job.driver_id == driver.id:
        return
    check_driver_has_job(job, driver)
    is_queued = request.queued_at is not None
    # The driver has accepted again since. A refusal would hold back the waybill queued after it.
    if is_queued and job.accepted_at is not None:
        return
    check_job_action(job, JobAction.ACCEPT)

    accepted_at = await _compute_accepted_at(session, job, request.queued_at, now)
    assets = await lock_truck_and_trailer(session, driver, request.truck_id, request.trailer_id)
    asset_problems = await _take_assets(
        session, driver, job, assets, is_queued=is_queued, accepted_at=accepted_at
    )

    values = request.model_dump(exclude={"client_id", "oversize_acknowledged", "queued_at"})
    acceptance = JobAcceptance(company_id=job.company_id, accepted_at=accepted_at, **key, **values)
    session.add(acceptance)
    job.set_acceptance(acceptance)
    job.status = JobStatus.IN_PROGRESS
    job.first_viewed_at = job.first_viewed_at or accepted_at
    add_timeline_entry(session, job, TimelineAction.ACCEPTED, driver.id, accepted_at)
    await publish_new_version(session, job, now)

    # An error from here on rolls back everything above.
    for asset, problem in asset_problems.items():
        if not is_queued:
            raise AssetUnavailableError(asset, problem)
        await _report_asset_conflict(session, driver, job, asset, problem, now)
    if job.oversize:
        await create_required_permits(session, driver, [job], now)
        await _check_permit_coverage(session, driver, job, request, now)
