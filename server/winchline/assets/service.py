from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from winchline.accounts.dependencies import Member
from winchline.assets.models import Asset
from winchline.assets.rules import AssetStatus, AssetType
from winchline.assets.schemas import AssetCreate, AssetUpdate
from winchline.core.errors import ConflictError, InvalidInputError, NotFoundError
from winchline.core.events import Audience, EventType, publish_events
from winchline.core.roles import ALL_ROLES

Truck = aliased(Asset, name="trucks")
Trailer = aliased(Asset, name="trailers")


class AssetNotFoundError(NotFoundError):
    def __init__(self, asset_id: UUID) -> None:
        super().__init__(f"asset_id={asset_id} was not found")


class UnitNumberTakenError(ConflictError):
    code = "unit_number_taken"

    def __init__(self, unit_number: str) -> None:
        super().__init__(
            f"unit_number={unit_number!r} belongs to another asset",
            fields={"unitNumber": "Another unit has this number"},
        )


class AssetInUseError(ConflictError):
    code = "asset_in_use"


def select_visible_assets(user: Member) -> Select[Asset]:
    return select(Asset).where(Asset.company_id == user.company_id)


async def publish_asset_events(
    session: AsyncSession, company_id: UUID, asset_ids: Iterable[UUID]
) -> None:
    await publish_events(session, EventType.ASSET, asset_ids, Audience(company_id, ALL_ROLES))


async def lock_assets(
    session: AsyncSession, user: Member, asset_ids: Collection[UUID | None]
) -> dict[UUID, Asset]:
    """Lock in id order, so that two requests for the same assets cannot deadlock."""
    assets = await session.scalars(
        select_visible_assets(user)
        .where(Asset.id.in_(asset_ids))
        .order_by(Asset.id)
        .with_for_update(key_share=True)
    )
    return {asset.id: asset for asset in assets}


async def lock_asset(session: AsyncSession, user: Member, asset_id: UUID) -> Asset:
    assets = await lock_assets(session, user, [asset_id])
    if asset_id not in assets:
        raise AssetNotFoundError(asset_id)
    return assets[asset_id]


async def lock_truck_and_trailer(
    session: AsyncSession, user: Member, truck_id: UUID, trailer_id: UUID | None
) -> list[Asset]:
    """Return the truck, followed by the trailer or float if trailer_id is given."""
    assets = await lock_assets(session, user, [truck_id, trailer_id])
    truck = assets.get(truck_id)
    if truck is None or truck.type is not AssetType.TRUCK:
        raise InvalidInputError(
            f"truck_id={truck_id} is not a truck of the company",
            fields={"truckId": "Choose a truck"},
        )
    if trailer_id is None:
        return [truck]
    trailer = assets.get(trailer_id)
    if trailer is None or trailer.type is AssetType.TRUCK:
        raise InvalidInputError(
            f"trailer_id={trailer_id} is not a trailer or float of the company",
            fields={"trailerId": "Choose a trailer or float"},
        )
    return [truck, trailer]


async def create_asset(session: AsyncSession, user: Member, request: AssetCreate) -> Asset:
    client_id = request.client_id or uuid4()
    values = request.model_dump() | {"company_id": user.company_id, "client_id": client_id}
    inserted_ids = await session.scalars(
        insert(Asset).values(values).on_conflict_do_nothing().returning(Asset.id)
    )
    await publish_asset_events(session, user.company_id, inserted_ids)
    asset = await session.scalar(select_visible_assets(user).where(Asset.client_id == client_id))
    if asset is None:
        raise UnitNumberTakenError(request.unit_number)
    return asset


async def update_asset(
    session: AsyncSession, asset: Asset, request: AssetUpdate, *, is_in_use: bool
) -> None:
    is_retiring = request.status is AssetStatus.RETIRED and not asset.is_retired
    is_changing_type = request.type not in (None, asset.type)
    if is_in_use and (is_retiring or is_changing_type):
        raise AssetInUseError(f"asset_id={asset.id} has an open assignment")

    for name, value in request.model_dump(exclude={"status"}, exclude_none=True).items():
        setattr(asset, name, value)
    if request.status is not None:
        asset.is_retired = request.status is AssetStatus.RETIRED
    # A failed flush expires the asset's attributes.
    unit_number = asset.unit_number
    try:
        await session.flush()
    except IntegrityError as error:
        raise UnitNumberTakenError(unit_number) from error
    await publish_asset_events(session, asset.company_id, [asset.id])


async def put_out_of_service(
    session: AsyncSession, asset: Asset, reason: str, now: datetime
) -> None:
    asset.out_of_service_at = now
    asset.out_of_service_reason = reason
    await publish_asset_events(session, asset.company_id, [asset.id])


async def record_repair(session: AsyncSession, asset: Asset) -> None:
    asset.out_of_service_at = None
    asset.out_of_service_reason = None
    await publish_asset_events(session, asset.company_id, [asset.id])
