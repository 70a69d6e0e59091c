"""Changes to the role or status of a company's users, and account deletion."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member, Principal
from winchline.accounts.models import Company, User, UserStatus
from winchline.accounts.queries import list_active_user_ids, load_company
from winchline.accounts.session_service import revoke_credentials
from winchline.accounts.user_service import (
    lock_current_user,
    publish_user_change,
    select_locked_users,
    select_user_responses,
)
from winchline.assets.models import Preset
from winchline.core.errors import InvalidInputError, NotFoundError
from winchline.core.events import Audience, EventType, publish_event
from winchline.core.mail import OutboxMail
from winchline.core.paging import PageParams, RowPage, fetch_page
from winchline.core.roles import ADMIN_ROLES, ALL_ROLES, OFFICE_ROLES, UserRole
from winchline.dispatch.driver_assignment import publish_driver_job_events, release_driver_jobs
from winchline.notifications.models import Notification
from winchline.tracking.service import delete_position
from winchline.user_management.errors import LastAdminError
from winchline.user_management.membership import remove_join_request
from winchline.user_management.schemas import UserUpdate

DELETED_USER_NAME = "Deleted user"


async def list_users(
    session: AsyncSession,
    company_id: UUID,
    *,
    role: UserRole | None,
    status: UserStatus | None,
    page: PageParams,
) -> RowPage:
    statement = select_user_responses().where(User.company_id == company_id)
    if role is not None:
        statement = statement.where(User.role == role)
    if status is not None:
        statement = statement.where(User.status == status)
    return await fetch_page(session, statement, sort_columns=[User.name, User.id], page=page)


async def _lock_company(session: AsyncSession, company_id: UUID) -> None:
    """Serialize membership changes, so that two admins cannot remove each other at once."""
    await session.execute(
        select(Company.id).where(Company.id == company_id).with_for_update(key_share=True)
    )


async def lock_company_user(session: AsyncSession, company_id: UUID, user_id: UUID) -> User:
    await _lock_company(session, company_id)
    user = await session.scalar(
        select_locked_users().where(User.company_id == company_id, User.id == user_id)
    )
    if user is None:
        raise NotFoundError("user was not found")
    return user


async def _is_last_admin(session: AsyncSession, company_id: UUID, user_id: UUID) -> bool:
    return await list_active_user_ids(session, company_id, ADMIN_ROLES) == [user_id]


def _is_active_driver(user: User) -> bool:
    return user.role is UserRole.DRIVER and user.status is UserStatus.ACTIVE


async def _set_role_and_status(
    session: AsyncSession,
    user: User,
    *,
    company_id: UUID,
    role: UserRole | None,
    status: UserStatus,
    author_id: UUID,
    now: datetime,
) -> None:
    was_active_driver = _is_active_driver(user)
    user.role = role
    user.status = status
    await publish_user_change(session, user)
    if _is_active_driver(user) == was_active_driver:
        return

    await publish_event(session, EventType.DRIVER, user.id, Audience(company_id, OFFICE_ROLES))
    if was_active_driver:
        await release_driver_jobs(
            session, company_id=company_id, driver_id=user.id, author_id=author_id, now=now
        )
        await delete_position(session, company_id, user.id)
    else:
        await publish_driver_job_events(session, company_id=company_id, driver_id=user.id)


async def update_user(
    session: AsyncSession, admin: Member, user_id: UUID, changes: UserUpdate, *, now: datetime
) -> None:
    user = await lock_company_user(session, admin.company_id, user_id)
    role = changes.role or user.role
    status = changes.status or user.status
    if status is UserStatus.PENDING and user.status is not UserStatus.PENDING:
        raise InvalidInputError(
            "status=pending; expected active or inactive",
            fields={"status": "Expected active or inactive"},
        )
    if status is UserStatus.ACTIVE and role is None:
        raise InvalidInputError(
            "role is required to approve a pending user", fields={"role": "Field required"}
        )
    remains_admin = role is UserRole.ADMIN and status is UserStatus.ACTIVE
    if not remains_admin and await _is_last_admin(session, admin.company_id, user.id):
        raise LastAdminError(f"user_id={user.id} is the last active admin")
    await _set_role_and_status(
        session,
        user,
        company_id=admin.company_id,
        role=role,
        status=status,
        author_id=admin.id,
        now=now,
    )


async def _close_company(session: AsyncSession, company_id: UUID, last_admin_id: UUID) -> None:
    if await list_active_user_ids(session, company_id, ALL_ROLES) != [last_admin_id]:
        raise LastAdminError(f"user_id={last_admin_id} is the last admin of other active users")
    company = await load_company(session, company_id)
    company.code = None
    pending_users = await session.scalars(
        select_locked_users().filter_by(company_id=company_id, status=UserStatus.PENDING)
    )
    for pending_user in pending_users.all():
        await remove_join_request(session, pending_user)


async def _erase_personal_data(session: AsyncSession, user: User, *, now: datetime) -> None:
    await session.execute(delete(OutboxMail).where(OutboxMail.recipient == user.email))
    await session.execute(delete(Notification).where(Notification.user_id == user.id))
    await session.execute(delete(Preset).where(Preset.driver_id == user.id))
    user.email = None
    user.phone = None
    user.password_hash = None
    user.deleted_at = now


async def _leave_company(session: AsyncSession, user: User, *, now: datetime) -> None:
    if user.company_id is None or user.status is UserStatus.PENDING:
        user.name = DELETED_USER_NAME
        await remove_join_request(session, user)
        return
    if await _is_last_admin(session, user.company_id, user.id):
        await _close_company(session, user.company_id, user.id)
    await _set_role_and_status(
        session,
        user,
        company_id=user.company_id,
        role=user.role,
        status=UserStatus.INACTIVE,
        author_id=user.id,
        now=now,
    )


async def delete_account(session: AsyncSession, principal: Principal, *, now: datetime) -> None:
    """Erase the account. A member's name remains on the company's tickets and safety reports."""
    if principal.company_id is not None:
        await _lock_company(session, principal.company_id)
    user = await lock_current_user(session, principal.id)
    await revoke_credentials(session, user)
    await _leave_company(session, user, now=now)
    await _erase_personal_data(session, user, now=now)
