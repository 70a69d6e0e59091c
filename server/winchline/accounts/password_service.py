"""Checking, changing and resetting a password."""

import hmac
import secrets
import string
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.errors import (
    InvalidCredentialsError,
    InvalidResetCodeError,
    WrongPasswordError,
)
from winchline.accounts.models import PasswordResetCode, User
from winchline.accounts.passwords import PasswordHasher
from winchline.accounts.rules import (
    MAX_RESET_CODE_ATTEMPTS,
    RESET_CODE_LENGTH,
    RESET_CODE_LIFETIME_MINUTES,
)
from winchline.accounts.schemas import (
    PasswordChangeRequest,
    PasswordResetConfirmation,
    SignInRequest,
)
from winchline.accounts.session_service import revoke_credentials
from winchline.accounts.user_service import (
    lock_current_user,
    publish_user_change,
    select_locked_users,
)
from winchline.core.mail import MailMessage, enqueue_mail

RESET_CODE_LIFETIME = timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)


async def verify_credentials(
    session: AsyncSession, credentials: SignInRequest, *, hasher: PasswordHasher
) -> User:
    has_email = User.email == credentials.email
    password_hash = await session.scalar(select(User.password_hash).where(has_email))
    # Return the connection to the pool, or a crew signing in together would hold all of them.
    await session.reset()
    if await hasher.verify_password(credentials.password, password_hash):
        # No row matches if the password changed during the verification.
        user = await session.scalar(
            select_locked_users().where(has_email, User.password_hash == password_hash)
        )
        if user is not None:
            return user
    raise InvalidCredentialsError("email and password match no account")


async def _replace_password(session: AsyncSession, user: User, password_hash: str) -> None:
    user.password_hash = password_hash
    await revoke_credentials(session, user)
    await publish_user_change(session, user)


async def change_password(
    session: AsyncSession, user_id: UUID, change: PasswordChangeRequest, *, hasher: PasswordHasher
) -> User:
    user = await lock_current_user(session, user_id)
    if not await hasher.verify_password(change.current_password, user.password_hash):
        raise WrongPasswordError(
            "currentPassword does not match", fields={"currentPassword": "Wrong password"}
        )
    await _replace_password(session, user, await hasher.hash_password(change.new_password))
    return user


def _hash_reset_code(code: str, *, secret: str) -> str:
    # Keyed, because a plain hash of six digits is reversed by trying them all.
    return hmac.new(secret.encode(), f"password-reset:{code}".encode(), "sha256").hexdigest()


async def send_reset_code(session: AsyncSession, email: str, *, secret: str, now: datetime) -> None:
    """Email a code that replaces any earlier one. Do nothing for an unknown email."""
    user = await session.scalar(select_locked_users().where(User.email == email))
    if user is None:
        return
    code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    await session.merge(
        PasswordResetCode(
            user_id=user.id,
            code_hash=_hash_reset_code(code, secret=secret),
            attempt_count=0,
            expires_at=now + RESET_CODE_LIFETIME,
        )
    )
    message = MailMessage(
        recipient=email,
        subject="Your Winchline password reset code",
        body=(
            f"Enter this code in Winchline to choose a new password:\n\n{code}\n\n"
            f"It works for {RESET_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, "
            "ignore this email and your password stays the same.\n"
        ),
    )
    enqueue_mail(session, message, now=now, lifetime=RESET_CODE_LIFETIME)


async def _attempt_reset_code(
    session: AsyncSession, user_id: UUID, code_hash: str, *, now: datetime
) -> bool:
    """Use up one attempt of the user's reset code, and return whether code_hash matches it."""
    reset_code = await session.get(PasswordResetCode, user_id)
    if reset_code is None or reset_code.expires_at <= now:
        return False
    reset_code.attempt_count += 1
    if reset_code.attempt_count > MAX_RESET_CODE_ATTEMPTS:
        return False
    return hmac.compare_digest(reset_code.code_hash, code_hash)


async def reset_password(
    session: AsyncSession,
    confirmation: PasswordResetConfirmation,
    *,
    hasher: PasswordHasher,
    secret: str,
    now: datetime,
) -> User:
    user = await session.scalar(select_locked_users().where(User.email == confirmation.email))
    code_hash = _hash_reset_code(confirmation.code, secret=secret)
    if user is None or not await _attempt_reset_code(session, user.id, code_hash, now=now):
        raise InvalidResetCodeError(
            "code is wrong, expired or out of attempts", fields={"code": "Wrong or expired code"}
        )
    await _replace_password(session, user, await hasher.hash_password(confirmation.password))
    return user
