"""Deletes expired rows and unreferenced files. The rows and photos of a partial upload are kept."""

import asyncio
import logging
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import Boolean, column, delete, func, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.models import BlanketPermit, PasswordResetCode, RefreshToken
from winchline.core.mail import OutboxMail
from winchline.core.rate_limits import RateLimitCounter
from winchline.core.storage import FileMediaStorage, get_key_stem
from winchline.hazards.service import purge_expired_hazards
from winchline.permits.models import Permit
from winchline.safety.models import SafetyPhoto
from winchline.waybills.models import Waybill, WaybillPhoto

logger = logging.getLogger(__name__)

# A file is written before its row commits, so a new file without a row is not yet an orphan.
MIN_ORPHAN_AGE = timedelta(days=7)

MEDIA_KEY_COLUMNS = (
    BlanketPermit.pdf_key,
    Permit.pdf_key,
    SafetyPhoto.key,
    Waybill.signature_key,
    WaybillPhoto.key,
)

_BROKER_MESSAGES = table("kombu_message", column("visible", Boolean))


async def _purge_consumed_broker_messages(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport only hides a consumed message. Redis creates no such table."""
    if await session.scalar(select(func.to_regclass(_BROKER_MESSAGES.name))):
        await session.execute(delete(_BROKER_MESSAGES).where(~_BROKER_MESSAGES.c.visible))


async def purge_expired_rows(session: AsyncSession, *, now: datetime) -> None:
    await purge_expired_hazards(session, now=now)
    for model in (OutboxMail, PasswordResetCode, RateLimitCounter, RefreshToken):
        await session.execute(delete(model).where(model.expires_at <= now))
    await _purge_consumed_broker_messages(session)


def _delete_orphans(media_directory: Path, referenced_stems: set[str], cutoff: datetime) -> int:
    orphan_paths = [
        path
        for path in FileMediaStorage(media_directory).iterate_paths()
        if get_key_stem(path.name) not in referenced_stems
        and path.stat().st_mtime < cutoff.timestamp()
    ]
    for path in orphan_paths:
        path.unlink(missing_ok=True)
    return len(orphan_paths)


async def purge_orphaned_media(
    session: AsyncSession, media_directory: Path, *, now: datetime
) -> None:
    referenced_stems: set[str] = set()
    for key_column in MEDIA_KEY_COLUMNS:
        keys = await session.scalars(select(key_column).where(key_column.is_not(None)))
        referenced_stems.update(get_key_stem(key) for key in keys if key)
    if not referenced_stems:
        # An empty database beside existing files is a restore in progress or a wrong DATABASE_URL.
        return
    deleted_count = await asyncio.to_thread(
        _delete_orphans, media_directory, referenced_stems, now - MIN_ORPHAN_AGE
    )
    logger.info("Deleted orphaned media: file_count=%d", deleted_count)
