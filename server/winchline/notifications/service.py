from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.core.paging import PageParams, RowPage, fetch_page
from winchline.core.push import PushMessage, queue_push_messages
from winchline.notifications.models import Notification, NotificationType

# Even at 6 bytes for each escaped character, both fit the 8,000 bytes of a NOTIFY payload.
MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 1_000


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


async def create_notifications(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    notification_type: NotificationType,
    title: str,
    body: str,
    deep_link: str,
    now: datetime,
    source_id: UUID | None = None,
) -> None:
    """Add an Inbox entry for each user with one statement, and push it after the commit."""
    if not user_ids:
        return
    title = _truncate_text(title, MAX_TITLE_LENGTH)
    body = _truncate_text(body, MAX_BODY_LENGTH)
    rows = select(
        func.gen_random_uuid().label("id"),
        func.unnest(literal(list(set(user_ids)), ARRAY(Uuid))).label("user_id"),
        literal(notification_type.value).label("type"),
        literal(title).label("title"),
        literal(body).label("body"),
        literal(deep_link).label("deep_link"),
        literal(source_id, Uuid).label("source_id"),
        literal(now).label("created_at"),
    )
    inserted_rows = await session.execute(
        insert(Notification)
        .from_select(rows.selected_columns.keys(), rows)
        .returning(Notification.id, Notification.user_id)
    )
    queue_push_messages(
        session,
        (
            PushMessage(user_id, title, body, deep_link, notification_id)
            for notification_id, user_id in inserted_rows
        ),
    )


async def revise_notifications(
    session: AsyncSession, source_id: UUID, *, title: str, body: str
) -> None:
    """Reword the Inbox entries of a record, without another push."""
    await session.execute(
        update(Notification)
        .filter_by(source_id=source_id)
        .values(
            title=_truncate_text(title, MAX_TITLE_LENGTH),
            body=_truncate_text(body, MAX_BODY_LENGTH),
        )
    )


async def mark_source_read(session: AsyncSession, source_id: UUID, *, now: datetime) -> None:
    await session.execute(
        update(Notification).filter_by(source_id=source_id, read_at=None).values(read_at=now)
    )


async def list_notifications(
    session: AsyncSession, user_id: UUID, *, is_unread: bool, page: PageParams
) -> RowPage:
    statement = select(*Notification.__table__.columns).where(Notification.user_id == user_id)
    if is_unread:
        statement = statement.where(Notification.read_at.is_(None))
    sort_columns = [Notification.created_at, Notification.sequence_number]
    return await fetch_page(
        session, statement, sort_columns=sort_columns, page=page, descending=True
    )


async def count_unread(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_read(
    session: AsyncSession, user_id: UUID, notification_ids: list[UUID] | None, *, now: datetime
) -> None:
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    await session.execute(statement.values(read_at=now))
