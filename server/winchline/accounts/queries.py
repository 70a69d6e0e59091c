"""Reads of companies and users that other domains share."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.models import BlanketPermit, Company, User, UserStatus
from winchline.core.roles import UserRole

IS_ACTIVE_DRIVER = and_(User.role == UserRole.DRIVER, User.status == UserStatus.ACTIVE)


async def load_company(session: AsyncSession, company_id: UUID) -> Company:
    return await session.get_one(Company, company_id)


async def load_blanket_permits(session: AsyncSession, company_id: UUID) -> dict[str, BlanketPermit]:
    """Return the company's TX and NM rows by state, enabled or not."""
    permits = await session.scalars(
        select(BlanketPermit).where(BlanketPermit.company_id == company_id)
    )
    return {permit.state: permit for permit in permits}


async def list_active_user_ids(
    session: AsyncSession, company_id: UUID, roles: Collection[UserRole]
) -> list[UUID]:
    user_ids = await session.scalars(
        select(User.id).where(
            User.company_id == company_id, User.status == UserStatus.ACTIVE, User.role.in_(roles)
        )
    )
    return list(user_ids)
