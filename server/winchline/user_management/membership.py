"""How a user with no company gets one: by creating it, or by a join request."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.company_schemas import CompanyCreate
from winchline.accounts.company_service import insert_company
from winchline.accounts.errors import AlreadyInCompanyError, InvalidCompanyCodeError
from winchline.accounts.models import Company, User, UserStatus
from winchline.accounts.queries import list_active_user_ids
from winchline.accounts.user_service import lock_current_user, publish_user_change
from winchline.core.roles import ADMIN_ROLES, UserRole
from winchline.notifications.models import NotificationType
from winchline.notifications.service import create_notifications
from winchline.user_management.errors import UserNotPendingError


def _check_has_no_company(user: User) -> None:
    if user.company_id is not None:
        raise AlreadyInCompanyError(f"user has company_id={user.company_id}; expected none")


async def create_company(
    session: AsyncSession, user_id: UUID, details: CompanyCreate, *, now: datetime
) -> User:
    user = await lock_current_user(session, user_id)
    _check_has_no_company(user)
    company = await insert_company(session, name=details.name, time_zone=details.time_zone, now=now)
    user.company_id = company.id
    user.role = UserRole.ADMIN
    user.status = UserStatus.ACTIVE
    await publish_user_change(session, user)
    return user


async def create_join_request(
    session: AsyncSession, user_id: UUID, code: str, *, now: datetime
) -> User:
    # The lock keeps a request from arriving just after the last admin has closed the company.
    company = await session.scalar(
        select(Company).where(Company.code == code).with_for_update(key_share=True)
    )
    if company is None:
        raise InvalidCompanyCodeError("code matches no company", fields={"code": "Unknown code"})
    user = await lock_current_user(session, user_id)
    is_repeated_request = user.company_id == company.id and user.status is UserStatus.PENDING
    if is_repeated_request:
        return user
    _check_has_no_company(user)

    user.company_id = company.id
    await publish_user_change(session, user)
    await create_notifications(
        session,
        user_ids=await list_active_user_ids(session, company.id, ADMIN_ROLES),
        notification_type=NotificationType.JOIN_REQUESTED,
        title="New request to join",
        body=f"{user.name} is waiting for your approval.",
        deep_link="/company",
        now=now,
    )
    return user


async def remove_join_request(session: AsyncSession, user: User) -> None:
    """Withdraw or decline the request, which leaves the user free to try another code."""
    if user.status is not UserStatus.PENDING:
        raise UserNotPendingError(f"user_id={user.id} has status={user.status}; expected pending")
    former_company_id = user.company_id
    user.company_id = None
    user.role = None
    await publish_user_change(session, user, former_company_id=former_company_id)
