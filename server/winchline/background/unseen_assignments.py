"""Emails an assignment that its driver has not opened, since a closed app receives no push."""

from collections.abc import Sequence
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


def _describe_job(job: Job, time_zone: str) -> str:
    scheduled_at = job.scheduled_at.astimezone(ZoneInfo(time_zone))
    return (
        f"Job #{job.ticket_number} for {job.customer}\n"
        f"When: {scheduled_at:%a, %b %d, %I:%M %p %Z}\n"
        f"Pickup: {job.pickup}\n"
        f"Drop-off: {job.dropoff}"
    )


def _build_message(jobs: Sequence[Job], company: Company, recipient: str) -> MailMessage:
    subject = f"Job #{jobs[0].ticket_number} is waiting for you"
    if len(jobs) > 1:
        subject = f"{len(jobs)} jobs are waiting for you"
    paragraphs = [
        f"{company.name} has assigned you:",
        *(_describe_job(job, company.time_zone) for job in jobs),
        "Open Winchline to accept or decline.\n",
    ]
    return MailMessage(recipient=recipient, subject=subject, body="\n\n".join(paragraphs))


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
        .order_by(Job.ticket_number)
        .with_for_update(of=Job, key_share=True, skip_locked=True)
    )
    # One email per driver, so that a 30-load rig move does not send 30.
    jobs_by_recipient: dict[tuple[Company, str], list[Job]] = {}
    for job, company, email in assignments:
        job.unseen_email_queued_at = now
        if email is not None:
            jobs_by_recipient.setdefault((company, email), []).append(job)
    for (company, recipient), jobs in jobs_by_recipient.items():
        message = _build_message(jobs, company, recipient)
        enqueue_mail(session, message, now=now, lifetime=MAIL_LIFETIME)
