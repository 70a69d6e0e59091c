from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from winchline.accounts.dependencies import ActiveUser, OfficeUser
from winchline.assets import service
from winchline.assets.rules import AssetStatus, AssetType
from winchline.assets.schemas import AssetCreate, AssetUpdate
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery
from winchline.core.search import SearchWords
from winchline.dispatch import fleet
from winchline.dispatch.fleet_schemas import AssetAssignmentPage, AssetPage, AssetResponse

router = APIRouter(prefix="/assets", tags=["assets"])


@router.get("")
async def list_assets(
    user: ActiveUser,
    session: DatabaseSession,
    page: PageQuery,
    search_words: SearchWords,
    types: Annotated[list[AssetType], Query(alias="type", default_factory=list)],
    statuses: Annotated[list[AssetStatus], Query(alias="status", default_factory=list)],
    is_out_of_service: Annotated[bool | None, Query(alias="isOutOfService")] = None,
) -> AssetPage:
    """List trucks, then trailers, then floats, each by unit number."""
    filters = fleet.AssetFilters(types, statuses, is_out_of_service, search_words)
    return await fleet.list_assets(session, user, filters, page)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_asset(
    body: AssetCreate, user: OfficeUser, session: DatabaseSession
) -> AssetResponse:
    asset = await service.create_asset(session, user, body)
    return await fleet.load_asset(session, user, asset.id)


@router.get("/{asset_id}")
async def get_asset(asset_id: UUID, user: ActiveUser, session: DatabaseSession) -> AssetResponse:
    return await fleet.load_asset(session, user, asset_id)


@router.patch("/{asset_id}")
async def update_asset(
    asset_id: UUID, body: AssetUpdate, user: OfficeUser, session: DatabaseSession
) -> AssetResponse:
    """Edit, retire or restore an asset. One in use cannot be retired or change its type."""
    asset = await service.lock_asset(session, user, asset_id)
    await fleet.edit_asset(session, asset, body)
    return await fleet.load_asset(session, user, asset_id)


@router.post("/{asset_id}/repair")
async def repair_asset(asset_id: UUID, user: OfficeUser, session: DatabaseSession) -> AssetResponse:
    """Record the repair that puts an asset back in service."""
    asset = await service.lock_asset(session, user, asset_id)
    await service.record_repair(session, asset)
    return await fleet.load_asset(session, user, asset_id)


@router.post("/{asset_id}/release")
async def release_asset(
    asset_id: UUID, user: OfficeUser, session: DatabaseSession, now: Now
) -> AssetResponse:
    """Take an asset off a job whose waybill is signed, ahead of the decision on that job."""
    asset = await service.lock_asset(session, user, asset_id)
    await fleet.release_asset(session, user, asset, now)
    return await fleet.load_asset(session, user, asset_id)


@router.get("/{asset_id}/assignments")
async def list_asset_assignments(
    asset_id: UUID, user: OfficeUser, session: DatabaseSession, page: PageQuery
) -> AssetAssignmentPage:
    """List an asset's assignments, latest first."""
    return await fleet.list_asset_assignments(session, user, asset_id, page)
