"""Sessions: an access token, and a refresh token that rotates."""

import secrets
from datetime import datetime
from hashlib import sha256
from uuid import uuid4

import jwt
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.access_tokens import build_signing_key, encode_access_token
from winchline.accounts.errors import InvalidRefreshTokenError
from winchline.accounts.models import PasswordResetCode, RefreshToken, User
from winchline.accounts.rules import REFRESH_TOKEN_LIFETIME
from winchline.accounts.schemas import SessionResponse
from winchline.accounts.user_service import load_user_response, select_locked_users


def _hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


async def issue_session(
    session: AsyncSession,
    user: User,
    *,
    secret: str,
    now: datetime,
    predecessor: RefreshToken | None = None,
) -> SessionResponse:
    refresh_claims = {"aud": "refresh", "sub": str(user.id), "jti": secrets.token_urlsafe()}
    refresh_token = jwt.encode(refresh_claims, build_signing_key(secret))
    session.add(
        RefreshToken(
            token_hash=_hash_token(refresh_token),
            user_id=user.id,
            family_id=predecessor.family_id if predecessor else uuid4(),
            generation=predecessor.generation + 1 if predecessor else 0,
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    return SessionResponse(
        access_token=encode_access_token(user, secret=secret, now=now),
        refresh_token=refresh_token,
        user=await load_user_response(session, user.id),
    )


async def _lock_token_owner(session: AsyncSession, token_hash: str) -> User | None:
    """Serialize a rotation with a revocation, which would otherwise miss the new token."""
    owner_id = select(RefreshToken.user_id).where(RefreshToken.token_hash == token_hash)
    users = await session.scalars(select_locked_users().where(User.id.in_(owner_id)))
    return users.one_or_none()


async def rotate_session(
    session: AsyncSession, refresh_token: str, *, secret: str, now: datetime
) -> SessionResponse:
    token_hash = _hash_token(refresh_token)
    user = await _lock_token_owner(session, token_hash)
    token = await session.get(RefreshToken, token_hash)
    if user is None or token is None or token.expires_at <= now:
        raise InvalidRefreshTokenError("refreshToken is unknown, revoked or expired")

    # This token stays valid, because the response that carries its successor can be lost.
    token.expires_at = now + REFRESH_TOKEN_LIFETIME
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.family_id == token.family_id, RefreshToken.generation < token.generation
        )
    )
    return await issue_session(session, user, secret=secret, now=now, predecessor=token)


async def revoke_session(session: AsyncSession, refresh_token: str) -> None:
    token_hash = _hash_token(refresh_token)
    await _lock_token_owner(session, token_hash)
    if token := await session.get(RefreshToken, token_hash):
        await session.execute(delete(RefreshToken).where(RefreshToken.family_id == token.family_id))


async def revoke_credentials(session: AsyncSession, user: User) -> None:
    """Invalidate the user's access tokens, refresh tokens and reset code."""
    user.auth_subject = uuid4()
    await session.execute(delete(RefreshToken).where(RefreshToken.user_id == user.id))
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
