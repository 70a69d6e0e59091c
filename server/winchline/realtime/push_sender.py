import asyncio
import logging
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError

from winchline.core.database import SessionFactory
from winchline.core.events import EventEnvelope, NotificationEvent, publish_envelopes

logger = logging.getLogger(__name__)


class WebSocketPushSender:
    """The production PushSender: delivers to the user's open sockets, on any worker.

    Messages are published in batches, so a hazard for 400 drivers costs one statement.
    """

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._pending_envelopes: list[EventEnvelope] = []
        self._publish_task: asyncio.Task[None] | None = None

    async def send(
        self, user_id: UUID, title: str, body: str, deep_link: str, *, notification_id: UUID
    ) -> None:
        event = NotificationEvent(id=notification_id, title=title, body=body, deep_link=deep_link)
        self._pending_envelopes.append(EventEnvelope(event=event, user_ids=frozenset({user_id})))
        if self._publish_task is None or self._publish_task.done():
            self._publish_task = asyncio.create_task(self._publish_pending_envelopes())

    async def flush(self) -> None:
        if self._publish_task is not None:
            await self._publish_task

    async def _publish_pending_envelopes(self) -> None:
        while self._pending_envelopes:
            envelopes, self._pending_envelopes = self._pending_envelopes, []
            try:
                async with self._session_factory.begin() as session:
                    await publish_envelopes(session, envelopes)
            except SQLAlchemyError:
                logger.exception("Push failed for message_count=%d", len(envelopes))
