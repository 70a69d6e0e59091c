import re

from fastapi import FastAPI
from sqlalchemy import select

from tests.support.accounts import UserClient, create_client
from winchline.core.mail import OutboxMail


async def list_outbox_mail(app: FastAPI) -> list[OutboxMail]:
    async with app.state.session_factory() as session:
        return list(await session.scalars(select(OutboxMail).order_by(OutboxMail.expires_at)))


def extract_reset_code(body: str) -> str:
    return re.search(r"\b\d{6}\b", body).group()


async def request_reset_code(user: UserClient) -> str:
    await create_client(user.app).post("/auth/password-reset", json={"email": user.email})
    outbox = await list_outbox_mail(user.app)
    return extract_reset_code(outbox[-1].body)
