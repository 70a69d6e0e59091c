from datetime import date, timedelta

from sqlalchemy import ColumnElement, Numeric, cast, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import User
from winchline.analytics.schemas import Analytics, DriverJobCount, WeekJobCount
from winchline.jobs.date_range import DateRange, is_scheduled_in
from winchline.jobs.models import Job
from winchline.jobs.queries import is_job_visible
from winchline.jobs.rules import JobStatus


def _compute_share(count: int, total_count: int) -> float | None:
    return count / total_count if total_count else None


def _list_week_starts(date_range: DateRange) -> list[date]:
    first_monday = date_range.first_date - timedelta(days=date_range.first_date.weekday())
    week_count = (date_range.last_date - first_monday) // timedelta(weeks=1) + 1
    return [first_monday + timedelta(weeks=index) for index in range(week_count)]


async def _count_jobs_by_status(
    session: AsyncSession, is_selected: ColumnElement[bool]
) -> dict[JobStatus, int]:
    rows = await session.execute(
        select(Job.status, func.count()).where(is_selected).group_by(Job.status)
    )
    return dict.fromkeys(JobStatus, 0) | dict(rows.all())


async def _count_jobs_per_driver(
    session: AsyncSession, is_selected: ColumnElement[bool]
) -> list[DriverJobCount]:
    rows = await session.execute(
        select(User.id, User.name, func.count())
        .join(Job, Job.driver_id == User.id)
        .where(is_selected)
        .group_by(User.id)
        .order_by(func.count().desc(), User.name)
    )
    return [
        DriverJobCount(driver_id=driver_id, driver_name=driver_name, count=count)
        for driver_id, driver_name, count in rows
    ]


async def _count_jobs_per_week(
    session: AsyncSession, is_selected: ColumnElement[bool], date_range: DateRange
) -> list[WeekJobCount]:
    week_starts = _list_week_starts(date_range)
    # Python computes the boundaries, because PostgreSQL's time zone data can differ from its own.
    boundaries = array([date_range.get_day_start(week_start) for week_start in week_starts])
    week_number = func.width_bucket(Job.scheduled_at, boundaries).label("week_number")
    rows = await session.execute(
        select(week_number, func.count()).where(is_selected).group_by("week_number")
    )
    counts_by_week_number = dict(rows.all())
    return [
        WeekJobCount(
            week_start=week_start,
            count=counts_by_week_number.get(number, 0),
            is_partial=week_start < date_range.first_date
            or week_start + timedelta(days=6) > date_range.last_date,
        )
        for number, week_start in enumerate(week_starts, start=1)
    ]


async def compute_analytics(
    session: AsyncSession, user: Member, date_range: DateRange
) -> Analytics:
    is_selected = is_job_visible(user) & is_scheduled_in(date_range)
    approved_totals = await session.execute(
        select(
            func.count(),
            func.count().filter(Job.return_count == 0),
            func.coalesce(func.sum(Job.rate), 0),
            cast(func.avg(Job.rate), Numeric(12, 2)),
        ).where(is_selected, Job.status == JobStatus.APPROVED)
    )
    ticket_count, never_returned_count, total_revenue, revenue_per_ticket = approved_totals.one()
    counts = await _count_jobs_by_status(session, is_selected)

    return Analytics(
        first_date=date_range.first_date,
        last_date=date_range.last_date,
        job_count=sum(counts.values()),
        total_revenue=total_revenue,
        revenue_per_ticket=revenue_per_ticket,
        approval_rate=_compute_share(
            counts[JobStatus.APPROVED], counts[JobStatus.APPROVED] + counts[JobStatus.REJECTED]
        ),
        never_returned_rate=_compute_share(never_returned_count, ticket_count),
        jobs_by_status=counts,
        jobs_per_driver=await _count_jobs_per_driver(session, is_selected),
        jobs_per_week=await _count_jobs_per_week(session, is_selected, date_range),
    )
