"""Assets together with the jobs that hold them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.assets.models import Asset
from winchline.assets.rules import AssetStatus, AssetType
from winchline.assets.schemas import AssetUpdate
from winchline.assets.service import (
    AssetInUseError,
    AssetNotFoundError,
    publish_asset_events,
    select_visible_assets,
    update_asset,
)
from winchline.core.paging import PageParams, fetch_page
from winchline.core.sorting import build_enum_index
from winchline.dispatch.fleet_schemas import (
    AssetAssignmentPage,
    AssetCounts,
    AssetPage,
    AssetResponse,
)
from winchline.jobs.asset_assignments import (
    end_assignment_early,
    load_open_assignments,
    return_to_job_in_progress,
)
from winchline.jobs.models import AssetAssignment, Job
from winchline.jobs.queries import Driver, is_job_visible
from winchline.jobs.transitions import SIGNED_STATUSES

_PUNCTUATION_PATTERN = "[ #.-]"

_IS_OPEN = AssetAssignment.end_at.is_(None)
_IS_OUT_OF_SERVICE = Asset.out_of_service_at.is_not(None)
_STATUS = case(
    (Asset.is_retired, AssetStatus.RETIRED.value),
    (AssetAssignment.asset_id.is_not(None), AssetStatus.IN_USE.value),
    else_=AssetStatus.AVAILABLE.value,
)
_SORT_COLUMNS = (
    build_enum_index(Asset.type, AssetType).label("type_index"),
    Asset.sort_text,
    func.lower(Asset.unit_number, type_=Asset.unit_number.type).label("unit_key"),
)


@dataclass(frozen=True)
class AssetFilters:
    types: Sequence[AssetType]
    statuses: Sequence[AssetStatus]
    is_out_of_service: bool | None
    search_words: Sequence[str]


def _has_status(*statuses: AssetStatus) -> ColumnElement[bool]:
    return _STATUS.in_(statuses)


def _matches_unit_number(word: str) -> ColumnElement[bool]:
    """Ignore punctuation, so that "t410" finds T-410."""
    unit_number = Asset.unit_number.regexp_replace(_PUNCTUATION_PATTERN, "", flags="g")
    return unit_number.icontains(re.sub(_PUNCTUATION_PATTERN, "", word), autoescape=True)


def _select_fleet(user: Member) -> Select[Asset]:
    return select_visible_assets(user).outerjoin_from(
        Asset, AssetAssignment, and_(AssetAssignment.asset_id == Asset.id, _IS_OPEN)
    )


def _select_asset_rows(user: Member) -> Select[*tuple[Any, ...]]:
    return _select_fleet(user).with_only_columns(
        *Asset.__table__.columns,
        *_SORT_COLUMNS,
        _STATUS.label("status"),
        _IS_OUT_OF_SERVICE.label("is_out_of_service"),
    )


def _select_assignment_rows(user: Member) -> Select[*tuple[Any, ...]]:
    return (
        select(
            *AssetAssignment.__table__.columns,
            Job.ticket_number,
            Job.status.label("job_status"),
            Job.load_desc,
            Driver.name.label("driver_name"),
            and_(_IS_OPEN, Job.status.in_(SIGNED_STATUSES)).label("can_release"),
        )
        .join(Job, Job.id == AssetAssignment.job_id)
        .join(Driver, Driver.id == AssetAssignment.driver_id)
        .where(is_job_visible(user))
    )


async def _build_responses(
    session: AsyncSession, user: Member, rows: Sequence[dict[str, Any]]
) -> list[AssetResponse]:
    asset_ids = [row["id"] for row in rows]
    result = await session.execute(
        _select_assignment_rows(user).where(AssetAssignment.asset_id.in_(asset_ids), _IS_OPEN)
    )
    assignments = {assignment.asset_id: assignment for assignment in result}
    return [
        AssetResponse.model_validate(row | {"current_assignment": assignments.get(row["id"])})
        for row in rows
    ]


async def _count_assets(session: AsyncSession, user: Member) -> AssetCounts:
    conditions: dict[str, ColumnElement[bool]] = {
        "available": and_(_has_status(AssetStatus.AVAILABLE), ~_IS_OUT_OF_SERVICE),
        "in_use": _has_status(AssetStatus.IN_USE),
        "out_of_service": and_(_IS_OUT_OF_SERVICE, ~Asset.is_retired),
        "retired": _has_status(AssetStatus.RETIRED),
    }
    counts = [func.count().filter(condition).label(name) for name, condition in conditions.items()]
    result = await session.execute(_select_fleet(user).with_only_columns(*counts))
    return AssetCounts.model_validate(result.one())


async def list_assets(
    session: AsyncSession, user: Member, filters: AssetFilters, page: PageParams
) -> AssetPage:
    conditions = [_matches_unit_number(word) for word in filters.search_words]
    if filters.types:
        conditions.append(Asset.type.in_(filters.types))
    if filters.statuses:
        conditions.append(_has_status(*filters.statuses))
    if filters.is_out_of_service is not None:
        conditions.append(_IS_OUT_OF_SERVICE.is_(filters.is_out_of_service))
    statement = _select_asset_rows(user).where(*conditions)
    rows = await fetch_page(session, statement, sort_columns=_SORT_COLUMNS, page=page)
    return AssetPage(
        items=await _build_responses(session, user, rows.items),
        next_cursor=rows.next_cursor,
        counts=await _count_assets(session, user),
    )


async def load_asset(session: AsyncSession, user: Member, asset_id: UUID) -> AssetResponse:
    result = await session.execute(_select_asset_rows(user).where(Asset.id == asset_id))
    row = result.one_or_none()
    if row is None:
        raise AssetNotFoundError(asset_id)
    [asset] = await _build_responses(session, user, [row._asdict()])
    return asset


async def list_asset_assignments(
    session: AsyncSession, user: Member, asset_id: UUID, page: PageParams
) -> AssetAssignmentPage:
    if await session.scalar(select_visible_assets(user).where(Asset.id == asset_id)) is None:
        raise AssetNotFoundError(asset_id)
    rows = await fetch_page(
        session,
        _select_assignment_rows(user).where(AssetAssignment.asset_id == asset_id),
        sort_columns=[AssetAssignment.start_at, AssetAssignment.sequence_number],
        page=page,
        descending=True,
    )
    return AssetAssignmentPage.model_validate(rows)


async def edit_asset(session: AsyncSession, asset: Asset, request: AssetUpdate) -> None:
    open_assignments = await load_open_assignments(session, [asset])
    await update_asset(session, asset, request, is_in_use=bool(open_assignments))


async def release_asset(session: AsyncSession, user: Member, asset: Asset, now: datetime) -> None:
    open_assignment = (await load_open_assignments(session, [asset])).get(asset.id)
    if open_assignment is None:
        return
    job = open_assignment.job
    if job.status not in SIGNED_STATUSES:
        raise AssetInUseError(f"asset_id={asset.id} is on job_id={job.id} with status={job.status}")
    await end_assignment_early(session, user, open_assignment, now)
    await return_to_job_in_progress(session, open_assignment, now)
    await publish_asset_events(session, user.company_id, [asset.id])
