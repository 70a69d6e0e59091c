import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from winchline.accounts.access_tokens import AccessClaims, decode_access_token
from winchline.accounts.dependencies import load_principal
from winchline.accounts.models import UserStatus
from winchline.core.database import SessionFactory
from winchline.core.errors import ServiceUnavailableError, UnauthorizedError
from winchline.core.events import UserAccess
from winchline.realtime.hub import EventHub
from winchline.realtime.rules import (
    AUTHENTICATION_TIMEOUT_SECONDS,
    MAX_MISSED_HEARTBEATS,
    CloseCode,
)
from winchline.realtime.schemas import AuthenticationMessage, HeartbeatMessage, ReadyMessage
from winchline.realtime.subscriber import Subscriber

router = APIRouter()

_READY = ReadyMessage().model_dump_json()
_PING = HeartbeatMessage(type="ping").model_dump_json()
_PONG = HeartbeatMessage(type="pong").model_dump_json()


async def _receive_text(websocket: WebSocket, timeout_seconds: float) -> str:
    """Return the next message. A binary message becomes empty text, which no schema accepts."""
    async with asyncio.timeout(timeout_seconds):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _receive_claims(websocket: WebSocket) -> AccessClaims:
    text = await _receive_text(websocket, AUTHENTICATION_TIMEOUT_SECONDS)
    return decode_access_token(
        AuthenticationMessage.model_validate_json(text).access_token,
        secret=websocket.app.state.settings.jwt_secret.get_secret_value(),
        now=websocket.app.state.clock.now(),
    )


async def _load_access(session_factory: SessionFactory, claims: AccessClaims) -> UserAccess:
    async with session_factory() as session:
        user = await load_principal(session, claims)
    return UserAccess(
        auth_subject=claims.auth_subject,
        company_id=user.company_id,
        role=user.role if user.status is UserStatus.ACTIVE else None,
    )


async def _send_queued_messages(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    while isinstance(item := await subscriber.queue.get(), str):
        await websocket.send_text(item)
    return item


async def _exchange_heartbeats(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    interval_seconds: float = websocket.app.state.settings.heartbeat_interval_seconds
    missed_count = 0
    while missed_count < MAX_MISSED_HEARTBEATS:
        try:
            text = await _receive_text(websocket, interval_seconds)
        except TimeoutError:
            missed_count += 1
            subscriber.enqueue_message(_PING)
            continue
        missed_count = 0
        # Any message shows that the client is connected, and only a ping needs an answer.
        with suppress(ValidationError):
            if HeartbeatMessage.model_validate_json(text).type == "ping":
                subscriber.enqueue_message(_PONG)
    return CloseCode.TIMEOUT


async def _run_subscription(websocket: WebSocket) -> CloseCode:
    hub: EventHub = websocket.app.state.event_hub
    claims = await _receive_claims(websocket)
    # Subscribe first: a change of access that commits during the read then takes precedence.
    with hub.subscribe(claims) as subscriber:
        access = await _load_access(websocket.app.state.session_factory, claims)
        if subscriber.access is None:
            hub.set_access(subscriber, access)
        await websocket.send_text(_READY)

        tasks = [
            asyncio.create_task(_send_queued_messages(websocket, subscriber)),
            asyncio.create_task(_exchange_heartbeats(websocket, subscriber)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            return finished_tasks.pop().result()
        finally:
            for task in tasks:
                task.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            close_code = await _run_subscription(websocket)
        except ValidationError:
            close_code = CloseCode.INVALID_MESSAGE
        except UnauthorizedError:
            close_code = CloseCode.UNAUTHORIZED
        except TimeoutError:
            close_code = CloseCode.TIMEOUT
        except (ServiceUnavailableError, SQLAlchemyError):
            close_code = CloseCode.TRY_AGAIN
        await websocket.close(close_code)
