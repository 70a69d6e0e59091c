from fastapi import APIRouter

from winchline.accounts import company_service, password_service, rate_limits, user_service
from winchline.accounts.auth_router import router as auth_router
from winchline.accounts.company_schemas import CompanyResponse
from winchline.accounts.dependencies import ActiveUser, AdminUser, CurrentUser, JwtSecret
from winchline.accounts.errors import WrongPasswordError
from winchline.accounts.passwords import Hasher
from winchline.accounts.schemas import (
    PasswordChangeRequest,
    ProfileUpdate,
    SessionResponse,
    UserResponse,
)
from winchline.accounts.session_service import issue_session
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.rate_limits import limit_failures

router = APIRouter(tags=["accounts"])
router.include_router(auth_router)


@router.get("/me")
async def get_me(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return await user_service.load_user_response(session, user.id)


@router.patch("/me")
async def update_me(
    body: ProfileUpdate, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    await user_service.update_profile(session, user.id, body)
    return await user_service.load_user_response(session, user.id)


@router.post("/me/password")
async def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    hasher: Hasher,
    secret: JwtSecret,
    now: Now,
) -> SessionResponse:
    """Set the password, end every session of the user and start a new one."""
    subjects = rate_limits.get_password_change_subjects(user.id)
    async with limit_failures(session, subjects, failure_type=WrongPasswordError, now=now):
        changed_user = await password_service.change_password(session, user.id, body, hasher=hasher)
    return await issue_session(session, changed_user, secret=secret, now=now)


@router.get("/company")
async def get_company(user: ActiveUser, session: DatabaseSession) -> CompanyResponse:
    return await company_service.load_company_response(session, user)


@router.post("/company/code")
async def regenerate_company_code(user: AdminUser, session: DatabaseSession) -> CompanyResponse:
    await company_service.regenerate_code(session, user.company_id)
    return await company_service.load_company_response(session, user)
