from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from winchline.accounts.company_schemas import CompanyCreate, CompanyJoinRequest
from winchline.accounts.dependencies import AdminUser, CurrentUser, JwtSecret, OfficeUser
from winchline.accounts.errors import InvalidCompanyCodeError
from winchline.accounts.models import UserStatus
from winchline.accounts.rate_limits import get_join_subjects
from winchline.accounts.schemas import SessionResponse, UserResponse
from winchline.accounts.session_service import issue_session
from winchline.accounts.user_service import load_user_response, lock_current_user
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.paging import PageQuery
from winchline.core.rate_limits import ClientAddress, limit_failures
from winchline.core.roles import UserRole
from winchline.user_management import membership, service
from winchline.user_management.schemas import UserPage, UserUpdate

router = APIRouter(tags=["users"])


@router.post("/companies", status_code=HTTPStatus.CREATED)
async def create_company(
    body: CompanyCreate, user: CurrentUser, session: DatabaseSession, secret: JwtSecret, now: Now
) -> SessionResponse:
    admin = await membership.create_company(session, user.id, body, now=now)
    return await issue_session(session, admin, secret=secret, now=now)


@router.post("/companies/join")
async def join_company(
    body: CompanyJoinRequest,
    user: CurrentUser,
    address: ClientAddress,
    session: DatabaseSession,
    secret: JwtSecret,
    now: Now,
) -> SessionResponse:
    subjects = get_join_subjects(user.id, address)
    async with limit_failures(session, subjects, failure_type=InvalidCompanyCodeError, now=now):
        pending_user = await membership.create_join_request(session, user.id, body.code, now=now)
    return await issue_session(session, pending_user, secret=secret, now=now)


@router.delete("/me/join-request")
async def withdraw_join_request(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    pending_user = await lock_current_user(session, user.id)
    await membership.remove_join_request(session, pending_user)
    return await load_user_response(session, user.id)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_me(user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await service.delete_account(session, user, now=now)


@router.get("/users")
async def list_users(
    user: OfficeUser,
    session: DatabaseSession,
    page: PageQuery,
    role: UserRole | None = None,
    status: UserStatus | None = None,
) -> UserPage:
    rows = await service.list_users(session, user.company_id, role=role, status=status, page=page)
    return UserPage.model_validate(rows)


@router.patch("/users/{user_id}")
async def update_user(
    user_id: UUID, body: UserUpdate, user: AdminUser, session: DatabaseSession, now: Now
) -> UserResponse:
    await service.update_user(session, user, user_id, body, now=now)
    return await load_user_response(session, user_id)


@router.post("/users/{user_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_join_request(user_id: UUID, user: AdminUser, session: DatabaseSession) -> None:
    pending_user = await service.lock_company_user(session, user.company_id, user_id)
    await membership.remove_join_request(session, pending_user)
