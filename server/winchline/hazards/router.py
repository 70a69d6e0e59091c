from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from winchline.accounts.dependencies import ActiveUser, DriverUser
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery
from winchline.hazards import service
from winchline.hazards.schemas import HazardNoteRequest, HazardPage, HazardRequest, HazardResponse

router = APIRouter(prefix="/hazards", tags=["hazards"])


@router.get("")
async def list_hazards(
    user: ActiveUser,
    session: DatabaseSession,
    page: PageQuery,
    now: Now,
    active: Annotated[bool, Query(description="Leave out expired alerts")] = True,
) -> HazardPage:
    return await service.list_hazards(session, user, is_active_only=active, page=page, now=now)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_hazard(
    body: HazardRequest, driver: DriverUser, session: DatabaseSession, now: Now
) -> HazardResponse:
    """Post an alert and notify the company's other active drivers, unless it has expired."""
    return await service.create_hazard(session, driver, body, now=now)


@router.patch("/{hazard_id}")
async def update_hazard(
    hazard_id: UUID, body: HazardNoteRequest, driver: DriverUser, session: DatabaseSession, now: Now
) -> HazardResponse:
    """Replace the note of the caller's own alert."""
    return await service.update_hazard_note(session, driver, hazard_id, note=body.note, now=now)


@router.delete("/{hazard_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_hazard(
    hazard_id: UUID, user: ActiveUser, session: DatabaseSession, now: Now
) -> None:
    """Clear an alert, as its author or the office."""
    await service.clear_hazard(session, user, hazard_id, now=now)
