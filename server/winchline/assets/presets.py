from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.assets.models import Preset
from winchline.assets.schemas import PresetCreate, PresetPage, PresetResponse
from winchline.assets.service import Trailer, Truck, lock_truck_and_trailer
from winchline.core.errors import NotFoundError
from winchline.core.paging import PageParams, fetch_page


def select_visible_presets(driver: Member) -> Select[Preset]:
    return select(Preset).where(
        Preset.company_id == driver.company_id, Preset.driver_id == driver.id
    )


def _select_preset_rows(driver: Member) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_presets(driver)
        .with_only_columns(
            *Preset.__table__.columns,
            Truck.unit_number.label("truck_unit_number"),
            Trailer.unit_number.label("trailer_unit_number"),
        )
        .join(Truck, Truck.id == Preset.truck_id)
        .outerjoin(Trailer, Trailer.id == Preset.trailer_id)
    )


async def list_presets(session: AsyncSession, driver: Member, page: PageParams) -> PresetPage:
    rows = await fetch_page(
        session, _select_preset_rows(driver), sort_columns=[Preset.name, Preset.id], page=page
    )
    return PresetPage.model_validate(rows)


async def create_preset(
    session: AsyncSession, driver: Member, request: PresetCreate
) -> PresetResponse:
    await lock_truck_and_trailer(session, driver, request.truck_id, request.trailer_id)
    client_id = request.client_id or uuid4()
    owner = {"company_id": driver.company_id, "driver_id": driver.id, "client_id": client_id}
    await session.execute(
        insert(Preset).values(request.model_dump() | owner).on_conflict_do_nothing()
    )
    rows = await session.execute(_select_preset_rows(driver).where(Preset.client_id == client_id))
    return PresetResponse.model_validate(rows.one())


async def delete_preset(session: AsyncSession, driver: Member, preset_id: UUID) -> None:
    preset = await session.scalar(
        select_visible_presets(driver).where(Preset.id == preset_id).with_for_update()
    )
    if preset is None:
        raise NotFoundError(f"preset_id={preset_id} was not found")
    await session.delete(preset)
