from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt

from winchline.accounts.models import User
from winchline.accounts.rules import ACCESS_TOKEN_LIFETIME
from winchline.core.errors import UnauthorizedError

JWT_ALGORITHM = "HS256"
_AUDIENCE = "access"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_subject: UUID


def build_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret, JWT_ALGORITHM)


def encode_access_token(user: User, *, secret: str, now: datetime) -> str:
    """role and companyId are for the app's routing; the server reads both from the database."""
    claims = {
        "aud": _AUDIENCE,
        "sub": str(user.id),
        "authSubject": str(user.auth_subject),
        "role": user.role,
        "companyId": str(user.company_id) if user.company_id else None,
        "iat": now,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, build_signing_key(secret))


def decode_access_token(token: str, *, secret: str, now: datetime) -> AccessClaims:
    try:
        # PyJWT would compare exp and iat with the system time instead of the injected clock.
        claims = jwt.decode(
            token,
            build_signing_key(secret),
            algorithms=[JWT_ALGORITHM],
            audience=_AUDIENCE,
            options={
                "verify_exp": False,
                "verify_iat": False,
                "require": ["exp", "sub", "authSubject"],
            },
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is malformed or has a wrong signature") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError("access token has expired")
    return AccessClaims(user_id=UUID(claims["sub"]), auth_subject=UUID(claims["authSubject"]))
