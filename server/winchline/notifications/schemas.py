from datetime import datetime
from uuid import UUID

from pydantic import Field

from winchline.core.paging import Page
from winchline.core.rules import MAX_PAGE_SIZE
from winchline.core.schemas import Schema
from winchline.notifications.models import NotificationType


class NotificationResponse(Schema):
    id: UUID
    user_id: UUID
    type: NotificationType
    title: str
    body: str
    deep_link: str
    read_at: datetime | None
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class NotificationReadRequest(Schema):
    ids: list[UUID] | None = Field(
        default=None, max_length=MAX_PAGE_SIZE, description="Omit to mark every notification read"
    )


class UnreadCountResponse(Schema):
    unread_count: int
