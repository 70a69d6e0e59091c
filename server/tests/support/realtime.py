import asyncio
import json
from uuid import uuid4

from websockets.asyncio.client import ClientConnection

from tests.support.accounts import UserClient
from tests.support.live_server import TIMEOUT_SECONDS
from winchline.core.events import Audience, EventType, publish_event


class EventSocket:
    def __init__(self, connection: ClientConnection, user: UserClient | None) -> None:
        self.connection = connection
        self._user = user

    async def send_message(self, message: dict) -> None:
        await self.connection.send(json.dumps(message))

    async def receive_message(self) -> dict:
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_close_code(self) -> int:
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code

    async def collect_events(self, event_type: str | None = None) -> list[dict]:
        """Return the events committed so far, for an active user.

        Events arrive in commit order, so a sentinel event proves that no earlier one is in flight.
        """
        sentinel_id = uuid4()
        audience = Audience(user_ids=[self._user.user.id])
        async with self._user.app.state.session_factory.begin() as session:
            await publish_event(session, EventType.COMPANY, sentinel_id, audience)
        events = []
        while (message := await self.receive_message()).get("id") != str(sentinel_id):
            if "id" in message and event_type in (None, message["type"]):
                events.append(message)
        return events
