"""Emails an assignment that its driver has not opened, since a closed app receives no push."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.models import Company, User
from winchline.core.mail import MailMessage, enqueue_mail
from winchline.jobs.models import Job
from winchline.jobs.rules import JobStatus

UNSEEN_ASSIGNMENT_DELAY = timedelta(minutes=10)
MAIL_LIFETIME = timedelta(days=1)


def _build_message(job: Job, company: Company, recipient: str) -> MailMessage:
    scheduled_at = job.scheduled_at.astimezone(ZoneInfo(company.time_zone))
    return MailMessage(
        recipient=recipient,
        subject=f"Job #{job.ticket_number} is waiting for you",
        body=(
            f"{company.name} assigned you job #{job.ticket_number}.\n\n"
            f"Customer: {job.customer}\n"
            f"When: {scheduled_at:%a, %b %d, %I:%M %p %Z}\n"
            f"Pickup: {job.pickup}\n"
            f"Drop-off: {job.dropoff}\n\n"
            "Open Winchline to accept or decline it.\n"
        ),
    )


async def enqueue_unseen_assignment_mail(session: AsyncSession, *, now: datetime) -> None:
    assignments = await session.execute(
        select(Job, Company, User.email)
        .join(Company, Company.id == Job.company_id)
        .join(User, User.id == Job.driver_id)
        .where(
            Job.status == JobStatus.ASSIGNED,
            Job.first_viewed_at.is_(None),
            Job.unseen_email_queued_at.is_(None),
            Job.assigned_at <= now - UNSEEN_ASSIGNMENT_DELAY,
        )
        .with_for_update(of=Job, key_share=True, skip_locked=True)
    )
    for job, company, email in assignments:
        job.unseen_email_queued_at = now
        if email is not None:
            message = _build_message(job, company, email)
            enqueue_mail(session, message, now=now, lifetime=MAIL_LIFETIME)
