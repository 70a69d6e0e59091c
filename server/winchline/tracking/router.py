from http import HTTPStatus

from fastapi import APIRouter

from winchline.accounts.dependencies import DriverUser, OfficeUser
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery
from winchline.tracking import service
from winchline.tracking.schemas import DriverPage, PositionRequest

router = APIRouter(tags=["tracking"])


@router.put("/me/position", status_code=HTTPStatus.NO_CONTENT)
async def update_position(
    body: PositionRequest, driver: DriverUser, session: DatabaseSession, now: Now
) -> None:
    """Replace the caller's position. Refused unless they have a job in progress."""
    await service.update_position(session, driver, body, now=now)


@router.get("/drivers")
async def list_drivers(user: OfficeUser, session: DatabaseSession, page: PageQuery) -> DriverPage:
    """List the active drivers by name, each with their current job and latest position."""
    return await service.list_drivers(session, user, page)
