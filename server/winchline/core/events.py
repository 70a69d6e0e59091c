"""Live events. PostgreSQL delivers a NOTIFY to every worker, if its transaction commits."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from enum import StrEnum
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.core.roles import UserRole
from winchline.core.schemas import Schema

EVENT_CHANNEL = "winchline_events"


class EventType(StrEnum):
    JOB = "job"
    PERMIT = "permit"
    ASSET = "asset"
    HAZARD = "hazard"
    SAFETY_REPORT = "safety_report"
    DRIVER = "driver"
    USER = "user"
    COMPANY = "company"


class RecordEvent(Schema):
    """The record was created, changed or removed; the client refetches what shows it."""

    type: EventType
    id: UUID


class NotificationEvent(Schema):
    """A new Inbox entry, with what the phone needs to show it as a push notification."""

    type: Literal["notification"] = "notification"
    id: UUID
    title: str
    body: str
    deep_link: str


@dataclass(frozen=True)
class Audience:
    """The active users of company_id who have one of roles, plus the users in user_ids.

    None in user_ids is ignored, so that an optional driver_id can be passed as it is.
    """

    company_id: UUID | None = None
    roles: Collection[UserRole] = ()
    user_ids: Collection[UUID | None] = ()


class UserAccess(Schema):
    """What a user's sockets may receive. role is None unless the user is active."""

    auth_subject: UUID
    company_id: UUID | None
    role: UserRole | None


class EventEnvelope(Schema):
    """The NOTIFY payload, which PostgreSQL limits to 8,000 bytes."""

    event: RecordEvent | NotificationEvent
    company_id: UUID | None = None
    roles: frozenset[UserRole] = frozenset()
    user_ids: frozenset[UUID] = frozenset()
    # Set on a user event. It travels in commit order, so no later event meets the earlier access.
    user_access: UserAccess | None = None


async def publish_envelopes(session: AsyncSession, envelopes: Iterable[EventEnvelope]) -> None:
    payloads = [envelope.model_dump_json() for envelope in envelopes]
    if payloads:
        payload = func.unnest(literal(payloads, ARRAY(Text)))
        await session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))


async def publish_events(
    session: AsyncSession, event_type: EventType, record_ids: Iterable[UUID], audience: Audience
) -> None:
    """Publish one event per record with a single statement."""
    envelopes = (
        EventEnvelope(
            event=RecordEvent(type=event_type, id=record_id),
            company_id=audience.company_id,
            roles=frozenset(audience.roles),
            user_ids=frozenset(user_id for user_id in audience.user_ids if user_id is not None),
        )
        for record_id in record_ids
    )
    await publish_envelopes(session, envelopes)


async def publish_event(
    session: AsyncSession, event_type: EventType, record_id: UUID, audience: Audience
) -> None:
    await publish_events(session, event_type, [record_id], audience)
