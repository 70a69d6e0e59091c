"""Presets. The asset routes are in dispatch, because an asset is shown with its current job."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from winchline.accounts.dependencies import DriverUser
from winchline.assets import presets
from winchline.assets.schemas import PresetCreate, PresetPage, PresetResponse
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery

router = APIRouter(prefix="/presets", tags=["presets"])


@router.get("")
async def list_presets(driver: DriverUser, session: DatabaseSession, page: PageQuery) -> PresetPage:
    return await presets.list_presets(session, driver, page)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_preset(
    body: PresetCreate, driver: DriverUser, session: DatabaseSession
) -> PresetResponse:
    return await presets.create_preset(session, driver, body)


@router.delete("/{preset_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_preset(preset_id: UUID, driver: DriverUser, session: DatabaseSession) -> None:
    await presets.delete_preset(session, driver, preset_id)
