import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP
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


class SmtpInbox:
    """An aiosmtpd handler that keeps what it receives."""

    def __init__(self) -> None:
        self.port = 0
        self.refused_recipients: set[str] = set()
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, _server, _session, envelope) -> str:  # noqa: N802 - aiosmtpd's hook.
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def serve_smtp(inbox: SmtpInbox, *, port: int = 0) -> AsyncIterator[SmtpInbox]:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
    async with server:
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox


def get_mail_text(message: EmailMessage) -> str:
    return message.get_body(["plain"]).get_content()
