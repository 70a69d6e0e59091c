from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.accounts.queries import list_active_user_ids
from winchline.core.errors import NotFoundError
from winchline.core.events import Audience, EventType, publish_event
from winchline.core.paging import PageParams, fetch_page
from winchline.core.roles import ALL_ROLES, DRIVER_ROLES
from winchline.hazards.models import HazardAlert
from winchline.hazards.rules import HAZARD_LABELS, HAZARD_LIFETIMES, MILLISECOND
from winchline.hazards.schemas import HazardPage, HazardRequest, HazardResponse
from winchline.notifications.models import NotificationType
from winchline.notifications.service import (
    create_notifications,
    mark_source_read,
    revise_notifications,
)


def select_visible_hazards(user: Member) -> Select[HazardAlert]:
    return select(HazardAlert).where(
        HazardAlert.company_id == user.company_id, HazardAlert.cleared_at.is_(None)
    )


def _build_response(hazard: HazardAlert, driver_name: str, now: datetime) -> HazardResponse:
    ends_at = hazard.cleared_at or hazard.expires_at
    return HazardResponse(
        id=hazard.id,
        company_id=hazard.company_id,
        client_id=hazard.client_id,
        driver_id=hazard.driver_id,
        driver_name=driver_name,
        kind=hazard.kind,
        lat=hazard.lat,
        lng=hazard.lng,
        note=hazard.note,
        created_at=hazard.created_at,
        expires_at=hazard.expires_at,
        remaining_ms=max((ends_at - now) // MILLISECOND, 0),
    )


async def _publish_hazard(session: AsyncSession, hazard: HazardAlert) -> None:
    audience = Audience(company_id=hazard.company_id, roles=ALL_ROLES)
    await publish_event(session, EventType.HAZARD, hazard.id, audience)


def _format_title(hazard: HazardAlert) -> str:
    return f"{HAZARD_LABELS[hazard.kind]} {'cleared' if hazard.cleared_at else 'reported'}"


def _format_body(hazard: HazardAlert, author: Member) -> str:
    return f"{author.name}: {hazard.note}" if hazard.note else f"Posted by {author.name}."


async def _notify_other_drivers(
    session: AsyncSession, author: Member, hazard: HazardAlert, now: datetime
) -> None:
    driver_ids = await list_active_user_ids(session, author.company_id, DRIVER_ROLES)
    await create_notifications(
        session,
        user_ids=set(driver_ids) - {author.id},
        notification_type=NotificationType.HAZARD,
        title=_format_title(hazard),
        body=_format_body(hazard, author),
        deep_link="/hazards",
        now=now,
        source_id=hazard.id,
    )


async def _load_editable_hazard(
    session: AsyncSession, user: Member, hazard_id: UUID
) -> HazardAlert:
    statement = select_visible_hazards(user).where(HazardAlert.id == hazard_id)
    if user.is_driver:
        statement = statement.where(HazardAlert.driver_id == user.id)
    hazard = await session.scalar(statement.with_for_update())
    if hazard is None:
        raise NotFoundError(f"hazard_id={hazard_id} was not found")
    return hazard


async def list_hazards(
    session: AsyncSession, user: Member, *, is_active_only: bool, page: PageParams, now: datetime
) -> HazardPage:
    sort_columns = [HazardAlert.created_at, HazardAlert.id]
    statement = (
        select_visible_hazards(user)
        .add_columns(User.name, *sort_columns)
        .join(User, User.id == HazardAlert.driver_id)
    )
    if is_active_only:
        statement = statement.where(HazardAlert.expires_at > now)
    rows = await fetch_page(
        session, statement, sort_columns=sort_columns, page=page, descending=True
    )
    return HazardPage(
        items=[_build_response(row["HazardAlert"], row["name"], now) for row in rows.items],
        next_cursor=rows.next_cursor,
    )


async def create_hazard(
    session: AsyncSession, driver: Member, request: HazardRequest, *, now: datetime
) -> HazardResponse:
    client_id = request.client_id or uuid4()
    tapped_at = now - request.age_ms * MILLISECOND
    inserted_id = await session.scalar(
        insert(HazardAlert)
        .values(
            company_id=driver.company_id,
            driver_id=driver.id,
            client_id=client_id,
            kind=request.kind,
            lat=request.lat,
            lng=request.lng,
            note=request.note or None,
            created_at=tapped_at,
            expires_at=tapped_at + HAZARD_LIFETIMES[request.kind],
        )
        .on_conflict_do_nothing()
        .returning(HazardAlert.id)
    )
    hazards = await session.scalars(
        select(HazardAlert).filter_by(driver_id=driver.id, client_id=client_id)
    )
    hazard = hazards.one()
    if inserted_id is not None and hazard.expires_at > now:
        await _publish_hazard(session, hazard)
        await _notify_other_drivers(session, driver, hazard, now)
    return _build_response(hazard, driver.name, now)


async def update_hazard_note(
    session: AsyncSession, driver: Member, hazard_id: UUID, *, note: str | None, now: datetime
) -> HazardResponse:
    # The app offers the edit for 10 s. The server sets no deadline: a weak signal can delay it.
    hazard = await _load_editable_hazard(session, driver, hazard_id)
    hazard.note = note or None
    await revise_notifications(
        session, hazard.id, title=_format_title(hazard), body=_format_body(hazard, driver)
    )
    await _publish_hazard(session, hazard)
    return _build_response(hazard, driver.name, now)


async def clear_hazard(
    session: AsyncSession, user: Member, hazard_id: UUID, *, now: datetime
) -> None:
    hazard = await _load_editable_hazard(session, user, hazard_id)
    hazard.cleared_at = now
    # The entries stay, so that a driver who saw the push finds out what became of the alert.
    await revise_notifications(
        session, hazard.id, title=_format_title(hazard), body=f"Cleared by {user.name}."
    )
    await mark_source_read(session, hazard.id, now=now)
    await _publish_hazard(session, hazard)


async def purge_expired_hazards(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(HazardAlert).where(HazardAlert.expires_at <= now))
