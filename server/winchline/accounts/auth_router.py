"""The operations that need no access token."""

from http import HTTPStatus

from fastapi import APIRouter

from winchline.accounts import password_service, rate_limits, session_service, user_service
from winchline.accounts.dependencies import JwtSecret
from winchline.accounts.errors import InvalidCredentialsError, InvalidResetCodeError
from winchline.accounts.passwords import Hasher
from winchline.accounts.schemas import (
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.rate_limits import ClientAddress, count_attempt, limit_failures

router = APIRouter(prefix="/auth")


@router.post("/signup", status_code=HTTPStatus.CREATED)
async def sign_up(
    body: SignUpRequest, session: DatabaseSession, hasher: Hasher, secret: JwtSecret, now: Now
) -> SessionResponse:
    password_hash = await hasher.hash_password(body.password)
    user = await user_service.insert_user(
        session, name=body.name, email=body.email, password_hash=password_hash, now=now
    )
    return await session_service.issue_session(session, user, secret=secret, now=now)


@router.post("/login")
async def sign_in(
    body: SignInRequest,
    address: ClientAddress,
    session: DatabaseSession,
    hasher: Hasher,
    secret: JwtSecret,
    now: Now,
) -> SessionResponse:
    subjects = rate_limits.get_login_subjects(body.email, address)
    async with limit_failures(session, subjects, failure_type=InvalidCredentialsError, now=now):
        user = await password_service.verify_credentials(session, body, hasher=hasher)
    return await session_service.issue_session(session, user, secret=secret, now=now)


@router.post("/refresh")
async def refresh_session(
    body: RefreshTokenRequest, session: DatabaseSession, secret: JwtSecret, now: Now
) -> SessionResponse:
    return await session_service.rotate_session(session, body.refresh_token, secret=secret, now=now)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    await session_service.revoke_session(session, body.refresh_token)


@router.post("/password-reset", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: PasswordResetRequest,
    address: ClientAddress,
    session: DatabaseSession,
    secret: JwtSecret,
    now: Now,
) -> None:
    """Email a reset code. The response is the same whether or not the email is registered."""
    subjects = rate_limits.get_reset_request_subjects(body.email, address)
    await count_attempt(session, subjects, now=now)
    await password_service.send_reset_code(session, body.email, secret=secret, now=now)


@router.post("/password-reset/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation,
    address: ClientAddress,
    session: DatabaseSession,
    hasher: Hasher,
    secret: JwtSecret,
    now: Now,
) -> SessionResponse:
    """Set the password, end every session of the user and start a new one."""
    subjects = rate_limits.get_reset_code_subjects(body.email, address)
    async with limit_failures(session, subjects, failure_type=InvalidResetCodeError, now=now):
        user = await password_service.reset_password(
            session, body, hasher=hasher, secret=secret, now=now
        )
    return await session_service.issue_session(session, user, secret=secret, now=now)
