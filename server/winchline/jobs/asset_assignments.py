"""Which job holds an asset. An asset is locked before its assignments are read or changed."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.assets.models import Asset
from winchline.assets.service import lock_assets, publish_asset_events
from winchline.jobs.announcements import publish_job_event
from winchline.jobs.models import AssetAssignment, Job
from winchline.jobs.rules import JobStatus, TimelineAction
from winchline.jobs.timeline import add_timeline_entry


class OpenAssignment(NamedTuple):
    assignment: AssetAssignment
    asset: Asset
    job: Job


async def load_open_assignments(
    session: AsyncSession, assets: Iterable[Asset]
) -> dict[UUID, OpenAssignment]:
    """Return the open assignment of each asset that has one, by asset id."""
    assets_by_id = {asset.id: asset for asset in assets}
    rows = await session.execute(
        select(AssetAssignment, Job)
        .join(Job, Job.id == AssetAssignment.job_id)
        .where(AssetAssignment.asset_id.in_(assets_by_id), AssetAssignment.end_at.is_(None))
    )
    return {
        assignment.asset_id: OpenAssignment(assignment, assets_by_id[assignment.asset_id], job)
        for assignment, job in rows
    }


def start_assignment(session: AsyncSession, asset: Asset, job: Job, start_at: datetime) -> None:
    session.add(
        AssetAssignment(
            company_id=job.company_id,
            asset_id=asset.id,
            job_id=job.id,
            driver_id=job.driver_id,
            start_at=start_at,
        )
    )


def _end_assignment(open_assignment: OpenAssignment, end_at: datetime) -> None:
    assignment, asset, _job = open_assignment
    # The time of a queued accept comes from a phone's clock.
    assignment.end_at = asset.last_used_at = max(end_at, assignment.start_at)


async def end_assignment_early(
    session: AsyncSession, user: Member, open_assignment: OpenAssignment, end_at: datetime
) -> None:
    """Take one asset off a job that the office has not decided yet."""
    _assignment, asset, job = open_assignment
    _end_assignment(open_assignment, end_at)
    add_timeline_entry(
        session, job, TimelineAction.ASSET_RELEASED, user.id, end_at, unit_number=asset.unit_number
    )
    await publish_job_event(session, job)


async def return_to_job_in_progress(
    session: AsyncSession, ended: OpenAssignment, now: datetime
) -> None:
    """Keep a released asset in use if its driver is still hauling another job with it.

    Queued accepts can arrive out of order, and the last to arrive takes the asset.
    """
    assignment, asset, released_job = ended
    job = await session.scalar(
        select(Job)
        .filter_by(driver_id=assignment.driver_id, status=JobStatus.IN_PROGRESS, closed_at=None)
        .where(Job.id != released_job.id, or_(Job.truck_id == asset.id, Job.trailer_id == asset.id))
        .order_by(Job.accepted_at.desc())
    )
    if job is not None:
        start_assignment(session, asset, job, now)


async def release_job_assets(session: AsyncSession, user: Member, job: Job, now: datetime) -> None:
    """End the job's open assignments. An asset that has moved to another job stays on it."""
    assets = await lock_assets(session, user, [job.truck_id, job.trailer_id])
    open_assignments = await load_open_assignments(session, assets.values())
    for open_assignment in open_assignments.values():
        if open_assignment.job is job:
            _end_assignment(open_assignment, now)
            await return_to_job_in_progress(session, open_assignment, now)
    await publish_asset_events(session, job.company_id, assets)
