"""The messages of the WebSocket /events."""

from typing import Literal

from pydantic import RootModel

from winchline.core.events import NotificationEvent, RecordEvent
from winchline.core.schemas import Schema


class AuthenticationMessage(Schema):
    access_token: str


class ReadyMessage(Schema):
    """Every later change reaches this socket, so the client refetches now."""

    type: Literal["ready"] = "ready"


class HeartbeatMessage(Schema):
    """Either side sends a ping, and the other answers with a pong."""

    type: Literal["ping", "pong"]


class ServerMessage(RootModel[ReadyMessage | HeartbeatMessage | RecordEvent | NotificationEvent]):
    pass


class ClientMessage(RootModel[AuthenticationMessage | HeartbeatMessage]):
    pass
