"""The Celery app. Every task finds its work in the database, so a lost message loses nothing."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager

from celery import Celery
from celery.schedules import crontab

import winchline.metadata  # noqa: F401 - a flush needs every table that a foreign key names.
from winchline.background import mail_delivery, purges, unseen_assignments
from winchline.background.broker import configure_broker
from winchline.background.smtp import SmtpMailSender
from winchline.core.clock import Clock, SystemClock
from winchline.core.database import SessionFactory, create_database_engine, create_session_factory
from winchline.core.mail import MailSender
from winchline.core.settings import Settings

logger = logging.getLogger(__name__)

MAIL_INTERVAL_SECONDS = 3
UNSEEN_ASSIGNMENT_INTERVAL_SECONDS = 20
ROW_PURGE_INTERVAL_SECONDS = 60
MEDIA_PURGE_SCHEDULE_UTC = crontab(hour=9, minute=0)

# Messages that piled up while no worker ran are discarded; the next one does the same work.
TASK_EXPIRY_SECONDS = 600


@asynccontextmanager
async def _open_database(settings: Settings) -> AsyncIterator[SessionFactory]:
    """Each task run has its own event loop, and an engine cannot move between loops."""
    engine = create_database_engine(settings)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


def _add_periodic_task(
    app: Celery, schedule: float | crontab, work: Callable[[], Coroutine[None, None, None]]
) -> None:
    @app.task(name=work.__name__, shared=False)
    def run_work() -> None:
        asyncio.run(work())

    app.add_periodic_task(schedule, run_work.s(), expires=TASK_EXPIRY_SECONDS)


def create_celery_app(
    settings: Settings, *, clock: Clock | None = None, mail_sender: MailSender | None = None
) -> Celery:
    """Build the worker. An omitted dependency gets its production implementation."""
    get_now = (clock or SystemClock()).now
    sender = mail_sender or (SmtpMailSender(settings) if settings.smtp_host else None)
    if sender is None:
        logger.warning("SMTP_HOST is not set: reset codes and assignment emails are not sent")

    async def send_due_mail() -> None:
        if sender is not None:
            async with _open_database(settings) as session_factory:
                await mail_delivery.send_due_mail(session_factory, sender, now=get_now())

    async def enqueue_unseen_assignment_mail() -> None:
        async with _open_database(settings) as session_factory, session_factory.begin() as session:
            await unseen_assignments.enqueue_unseen_assignment_mail(session, now=get_now())

    async def purge_expired_rows() -> None:
        async with _open_database(settings) as session_factory, session_factory.begin() as session:
            await purges.purge_expired_rows(session, now=get_now())

    async def purge_orphaned_media() -> None:
        async with _open_database(settings) as session_factory, session_factory.begin() as session:
            await purges.purge_orphaned_media(session, settings.media_directory, now=get_now())

    app = Celery("winchline")
    configure_broker(app, settings)
    app.conf.update(task_ignore_result=True, worker_concurrency=2)
    _add_periodic_task(app, MAIL_INTERVAL_SECONDS, send_due_mail)
    _add_periodic_task(app, UNSEEN_ASSIGNMENT_INTERVAL_SECONDS, enqueue_unseen_assignment_mail)
    _add_periodic_task(app, ROW_PURGE_INTERVAL_SECONDS, purge_expired_rows)
    _add_periodic_task(app, MEDIA_PURGE_SCHEDULE_UTC, purge_orphaned_media)
    return app
