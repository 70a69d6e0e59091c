from typing import Annotated

from fastapi import APIRouter, Query

from winchline.accounts.dependencies import ActiveUser
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery
from winchline.notifications import service
from winchline.notifications.schemas import (
    NotificationPage,
    NotificationReadRequest,
    UnreadCountResponse,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    user: ActiveUser,
    session: DatabaseSession,
    page: PageQuery,
    is_unread: Annotated[bool, Query(alias="isUnread")] = False,
) -> NotificationPage:
    """List the caller's notifications, newest first."""
    rows = await service.list_notifications(session, user.id, is_unread=is_unread, page=page)
    return NotificationPage(
        items=rows.items,
        next_cursor=rows.next_cursor,
        unread_count=await service.count_unread(session, user.id),
    )


@router.post("/notifications/read")
async def mark_notifications_read(
    user: ActiveUser,
    session: DatabaseSession,
    now: Now,
    body: NotificationReadRequest | None = None,
) -> UnreadCountResponse:
    await service.mark_read(session, user.id, body.ids if body else None, now=now)
    return UnreadCountResponse(unread_count=await service.count_unread(session, user.id))
