"""Who is calling. Role and status come from the database on every request, never from the token."""

from collections.abc import Awaitable, Callable, Collection
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.access_tokens import AccessClaims, decode_access_token
from winchline.accounts.errors import UserNotActiveError
from winchline.accounts.models import User, UserStatus
from winchline.core.clock import Now
from winchline.core.database import DatabaseSession
from winchline.core.errors import ForbiddenError, UnauthorizedError
from winchline.core.roles import ADMIN_ROLES, ALL_ROLES, DRIVER_ROLES, OFFICE_ROLES, UserRole
from winchline.core.settings import Settings


@dataclass(frozen=True)
class Principal:
    """A signed-in user of any status, with or without a company."""

    id: UUID
    company_id: UUID | None
    role: UserRole | None
    status: UserStatus
    name: str


@dataclass(frozen=True)
class Member:
    """An active user of a company."""

    id: UUID
    company_id: UUID
    role: UserRole
    name: str

    @property
    def is_driver(self) -> bool:
        return self.role is UserRole.DRIVER


# Built once and run without the ORM's row processing, because every request runs it.
_PRINCIPAL_QUERY = select(User.id, User.company_id, User.role, User.status, User.name).where(
    User.id == bindparam("user_id"), User.auth_subject == bindparam("auth_subject")
)

_bearer_scheme = HTTPBearer(auto_error=False)


async def load_principal(session: AsyncSession, claims: AccessClaims) -> Principal:
    parameters = {"user_id": claims.user_id, "auth_subject": claims.auth_subject}
    connection = await session.connection()
    row = (await connection.execute(_PRINCIPAL_QUERY, parameters)).one_or_none()
    if row is None:
        raise UnauthorizedError("access token was revoked")
    return Principal(*row)


async def get_jwt_secret(request: Request) -> str:
    settings: Settings = request.app.state.settings
    return settings.jwt_secret.get_secret_value()


JwtSecret = Annotated[str, Depends(get_jwt_secret)]


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
    session: DatabaseSession,
    secret: JwtSecret,
    now: Now,
) -> Principal:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    claims = decode_access_token(credentials.credentials, secret=secret, now=now)
    return await load_principal(session, claims)


CurrentUser = Annotated[Principal, Depends(authenticate_request)]


def _require_roles(roles: Collection[UserRole]) -> Callable[[Principal], Awaitable[Member]]:
    async def authorize_member(user: CurrentUser) -> Member:
        if user.status is not UserStatus.ACTIVE or user.company_id is None or user.role is None:
            raise UserNotActiveError(f"user has status={user.status}; expected active")
        if user.role not in roles:
            raise ForbiddenError(
                f"user has role={user.role}; expected {' or '.join(sorted(roles))}"
            )
        return Member(id=user.id, company_id=user.company_id, role=user.role, name=user.name)

    return authorize_member


ActiveUser = Annotated[Member, Depends(_require_roles(ALL_ROLES))]
OfficeUser = Annotated[Member, Depends(_require_roles(OFFICE_ROLES))]
AdminUser = Annotated[Member, Depends(_require_roles(ADMIN_ROLES))]
DriverUser = Annotated[Member, Depends(_require_roles(DRIVER_ROLES))]
