"""Companies and signed-in clients, inserted directly so that a test's setup is quick."""

from collections.abc import Generator
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

import httpx
from fastapi import FastAPI

from winchline.accounts.access_tokens import encode_access_token
from winchline.accounts.company_service import insert_company
from winchline.accounts.models import User, UserStatus
from winchline.accounts.rules import DEFAULT_TIME_ZONE
from winchline.core.roles import UserRole

BASE_URL = "http://testserver"
PASSWORD = "correct horse battery"
NEW_PASSWORD = "a different password"


def generate_email() -> str:
    return f"user-{uuid4().hex}@example.com"


def create_client(app: FastAPI, *, address: str = "127.0.0.1") -> httpx.AsyncClient:
    transport = httpx.ASGITransport(app, client=(address, 50_000))
    return httpx.AsyncClient(transport=transport, base_url=BASE_URL)


class _FreshTokenAuth(httpx.Auth):
    def __init__(self, client: "UserClient") -> None:
        self._client = client

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        request.headers["Authorization"] = f"Bearer {self._client.access_token}"
        yield request


class UserClient(httpx.AsyncClient):
    """Signs each request with a new access token, so that advancing the clock signs nobody out."""

    def __init__(self, app: FastAPI, user: User) -> None:
        super().__init__(
            transport=httpx.ASGITransport(app), base_url=BASE_URL, auth=_FreshTokenAuth(self)
        )
        self.app = app
        self.user = user
        self.user_id = str(user.id)
        self.name = user.name
        self.email = user.email

    @property
    def access_token(self) -> str:
        secret = self.app.state.settings.jwt_secret.get_secret_value()
        return encode_access_token(self.user, secret=secret, now=self.app.state.clock.now())


async def create_user(
    app: FastAPI,
    *,
    company_id: str | None = None,
    role: str | None = None,
    status: str = "pending",
    name: str = "Pat Quinn",
    phone: str | None = None,
) -> UserClient:
    user = User(
        company_id=UUID(company_id) if company_id else None,
        name=name,
        email=generate_email(),
        phone=phone,
        password_hash=await app.state.password_hasher.hash_password(PASSWORD),
        role=UserRole(role) if role else None,
        status=UserStatus(status),
        created_at=app.state.clock.now(),
    )
    async with app.state.session_factory.begin() as session:
        session.add(user)
    return UserClient(app, user)


@dataclass(frozen=True)
class CompanyFixture:
    app: FastAPI
    id: str
    code: str
    admin: UserClient
    office: UserClient
    driver: UserClient

    async def add_user(
        self, role: str | None, *, status: str = "active", **fields: Any
    ) -> UserClient:
        return await create_user(self.app, company_id=self.id, role=role, status=status, **fields)

    async def add_pending_user(self) -> UserClient:
        return await self.add_user(None, status="pending")


async def create_company(app: FastAPI, *, name: str = "Caprock Hauling") -> CompanyFixture:
    async with app.state.session_factory.begin() as session:
        company = await insert_company(
            session, name=name, time_zone=DEFAULT_TIME_ZONE, now=app.state.clock.now()
        )
    names_by_role = {"admin": "Alma Reyes", "office": "Owen Price", "driver": "Dale Boone"}
    clients = {
        role: await create_user(
            app, company_id=str(company.id), role=role, status="active", name=user_name
        )
        for role, user_name in names_by_role.items()
    }
    return CompanyFixture(app=app, id=str(company.id), code=company.code, **clients)


def build_bearer_headers(session: dict[str, Any]) -> dict[str, str]:
    return {"Authorization": f"Bearer {session['accessToken']}"}


async def sign_in(
    client: httpx.AsyncClient, email: str, password: str = PASSWORD
) -> httpx.Response:
    return await client.post("/auth/login", json={"email": email, "password": password})


async def refresh_session(client: httpx.AsyncClient, session: dict[str, Any]) -> httpx.Response:
    return await client.post("/auth/refresh", json={"refreshToken": session["refreshToken"]})


async def update_user(admin: UserClient, user: UserClient, **changes: str) -> httpx.Response:
    return await admin.patch(f"/users/{user.user_id}", json=changes)


async def change_password(user: UserClient, current_password: str = PASSWORD) -> httpx.Response:
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await user.post("/me/password", json=body)


async def confirm_reset(client: httpx.AsyncClient, email: str, code: str) -> httpx.Response:
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/password-reset/confirm", json=body)


async def join_company(user: UserClient, code: str) -> httpx.Response:
    return await user.post("/companies/join", json={"code": code})
