from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.errors import EmailTakenError
from winchline.accounts.models import Company, User, UserStatus
from winchline.accounts.schemas import ProfileUpdate, UserResponse
from winchline.core.errors import UnauthorizedError
from winchline.core.events import (
    EventEnvelope,
    EventType,
    RecordEvent,
    UserAccess,
    publish_envelopes,
)
from winchline.core.roles import OFFICE_ROLES


def select_user_responses() -> Select[*tuple[Any, ...]]:
    return (
        select(
            User.id,
            User.company_id,
            Company.name.label("company_name"),
            User.name,
            User.email,
            User.phone,
            User.role,
            User.status,
            User.push_token,
            User.biometric_enabled,
            User.created_at,
        )
        .outerjoin_from(User, Company)
        .where(User.deleted_at.is_(None))
    )


async def load_user_response(session: AsyncSession, user_id: UUID) -> UserResponse:
    result = await session.execute(select_user_responses().where(User.id == user_id))
    return UserResponse.model_validate(result.one())


def select_locked_users() -> Select[User]:
    """Select FOR NO KEY UPDATE, which does not block inserts that reference the user."""
    return (
        select(User)
        .where(User.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def lock_current_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.scalar(select_locked_users().where(User.id == user_id))
    if user is None:
        raise UnauthorizedError(f"user_id={user_id} was deleted")
    return user


async def insert_user(
    session: AsyncSession, *, name: str, email: str, password_hash: str, now: datetime
) -> User:
    user = await session.scalar(
        insert(User)
        .values(name=name, email=email, password_hash=password_hash, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError(
            "email belongs to another account", fields={"email": "Email is already registered"}
        )
    return user


async def publish_user_change(
    session: AsyncSession, user: User, *, former_company_id: UUID | None = None
) -> None:
    """Tell the user and their company's office, and update what the user's sockets receive."""
    envelope = EventEnvelope(
        event=RecordEvent(type=EventType.USER, id=user.id),
        company_id=user.company_id or former_company_id,
        roles=OFFICE_ROLES,
        user_ids=frozenset({user.id}),
        user_access=UserAccess(
            auth_subject=user.auth_subject,
            company_id=user.company_id,
            role=user.role if user.status is UserStatus.ACTIVE else None,
        ),
    )
    await publish_envelopes(session, [envelope])


async def update_profile(session: AsyncSession, user_id: UUID, update: ProfileUpdate) -> None:
    user = await lock_current_user(session, user_id)
    if update.name is not None:
        user.name = update.name
    if "phone" in update.model_fields_set:
        user.phone = update.phone
    if update.biometric_enabled is not None:
        user.biometric_enabled = update.biometric_enabled
    await publish_user_change(session, user)
