"""The mail outbox. A request records a message in its transaction, and the worker sends it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from winchline.core.database import Base, UuidPrimaryKey


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    async def send(self, message: MailMessage) -> None: ...


class OutboxMail(Base):
    __tablename__ = "mail_outbox"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]


def enqueue_mail(
    session: AsyncSession, message: MailMessage, *, now: datetime, lifetime: timedelta
) -> None:
    """Record a plain-text message. It is dropped if it cannot be sent within lifetime."""
    session.add(
        OutboxMail(
            recipient=message.recipient,
            # A line break in users' text must not start a new header.
            subject=" ".join(message.subject.split()),
            body=message.body,
            next_attempt_at=now,
            expires_at=now + lifetime,
        )
    )
