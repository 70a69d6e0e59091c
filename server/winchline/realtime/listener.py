"""The one connection per worker process that listens for events."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from psycopg import AsyncConnection, OperationalError, sql

from winchline.core.database import CONNECTION_PARAMETERS
from winchline.core.events import EVENT_CHANNEL, EventEnvelope
from winchline.realtime.hub import EventHub

logger = logging.getLogger(__name__)

APPLICATION_NAME = "winchline-listener"
RECONNECT_DELAY_SECONDS = 0.5


async def _forward_events(database_url: str, hub: EventHub, first_attempt: asyncio.Event) -> None:
    connection = await AsyncConnection.connect(
        database_url, autocommit=True, application_name=APPLICATION_NAME, **CONNECTION_PARAMETERS
    )
    try:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
        hub.open()
        first_attempt.set()
        async for notification in connection.notifies():
            hub.dispatch_event(EventEnvelope.model_validate_json(notification.payload))
    finally:
        hub.close()
        await connection.close()


async def _forward_events_forever(
    database_url: str, hub: EventHub, first_attempt: asyncio.Event
) -> None:
    while True:
        try:
            await _forward_events(database_url, hub, first_attempt)
        except OperationalError as error:
            logger.warning("Event listener has no connection: %s", error)
        except Exception:
            logger.exception("Event listener failed")
        first_attempt.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def listen_for_events(database_url: str, hub: EventHub) -> AsyncIterator[None]:
    """Feed hub while the block runs. It starts once the first connection has opened or failed."""
    first_attempt = asyncio.Event()
    task = asyncio.create_task(_forward_events_forever(database_url, hub, first_attempt))
    try:
        await first_attempt.wait()
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
