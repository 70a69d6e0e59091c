"""Push messages, held on the database session until its transaction has committed."""

import logging
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

logger = logging.getLogger(__name__)

_PENDING_MESSAGES_KEY = "pending_push_messages"


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str
    deep_link: str
    notification_id: UUID


class PushSender(Protocol):
    async def send(
        self, user_id: UUID, title: str, body: str, deep_link: str, *, notification_id: UUID
    ) -> None:
        """Deliver a message to the user's phones, which deduplicate by notification_id."""


def queue_push_messages(session: AsyncSession, messages: Iterable[PushMessage]) -> None:
    session.info.setdefault(_PENDING_MESSAGES_KEY, []).extend(messages)


async def send_queued_push_messages(session: AsyncSession, push_sender: PushSender) -> None:
    messages: list[PushMessage] = session.info.pop(_PENDING_MESSAGES_KEY, [])
    for message in messages:
        try:
            await push_sender.send(
                message.user_id,
                message.title,
                message.body,
                message.deep_link,
                notification_id=message.notification_id,
            )
        except Exception:
            # The notification is committed, so the request has succeeded and the Inbox shows it.
            logger.exception("Push failed for notification_id=%s", message.notification_id)
