"""Caprock Hauling, the fictional Permian Basin company that the dev entry signs in to."""

from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_company import current_jobs, field_reports, history, organization
from dev.sample_company.catalog import TIME_ZONE
from dev.sample_company.context import SampleContext
from winchline.accounts.company_service import insert_company
from winchline.accounts.passwords import PasswordHasher
from winchline.core.storage import MediaStorage
from winchline.notifications.models import Notification

COMPANY_AGE = timedelta(days=100)
MAX_UNREAD_AGE = timedelta(hours=4)


async def _mark_old_notifications_read(context: SampleContext) -> None:
    await context.session.execute(
        update(Notification)
        .where(
            Notification.user_id.in_(member.id for member in context.members.values()),
            Notification.created_at < context.now - MAX_UNREAD_AGE,
        )
        .values(read_at=Notification.created_at)
    )


async def load_sample_company(
    session: AsyncSession, *, storage: MediaStorage, password_hasher: PasswordHasher, now: datetime
) -> None:
    """Add the company with all its records, at times relative to now. The caller commits."""
    name = organization.SAMPLE_LOGINS["companyName"]
    company = await insert_company(session, name=name, time_zone=TIME_ZONE, now=now - COMPANY_AGE)
    context = SampleContext(session, storage, company, now)

    await organization.add_members(context, password_hasher)
    await organization.add_join_request(context)
    await organization.add_fleet(context)
    await organization.enable_texas_blanket(context)
    await history.add_job_history(context)
    await current_jobs.add_delivered_jobs(context)
    await current_jobs.add_jobs_in_progress(context)
    await current_jobs.add_upcoming_jobs(context)
    await field_reports.add_reviewed_reports(context)
    await field_reports.add_unreviewed_reports(context)
    await field_reports.add_positions_and_hazards(context)
    await _mark_old_notifications_read(context)
