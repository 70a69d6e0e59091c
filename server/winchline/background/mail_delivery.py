"""Empties the mail outbox. A row stays locked until it is sent, so a killed worker loses none."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.core.database import SessionFactory
from winchline.core.mail import MailMessage, MailSender, OutboxMail

logger = logging.getLogger(__name__)

RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (5, 15, 60, 180))


def get_retry_delay(failure_count: int) -> timedelta:
    return RETRY_DELAYS[min(failure_count, len(RETRY_DELAYS)) - 1]


async def _attempt_delivery(
    session: AsyncSession, mail: OutboxMail, mail_sender: MailSender, *, now: datetime
) -> None:
    try:
        await mail_sender.send(MailMessage(mail.recipient, mail.subject, mail.body))
    except Exception:
        # Whatever the cause, one undeliverable message must not hold back the others.
        mail.failure_count += 1
        mail.next_attempt_at = now + get_retry_delay(mail.failure_count)
        logger.exception("Sending mail_id=%s failed %d times", mail.id, mail.failure_count)
    else:
        await session.delete(mail)


async def send_due_mail(
    session_factory: SessionFactory, mail_sender: MailSender, *, now: datetime
) -> None:
    next_mail = (
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= now, OutboxMail.expires_at > now)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with session_factory.begin() as session:
            mail = await session.scalar(next_mail)
            if mail is None:
                return
            await _attempt_delivery(session, mail, mail_sender, now=now)
