from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.jobs.models import Job
from winchline.jobs.queries import select_visible_jobs
from winchline.jobs.schemas import JobSuggestions

RECENT_JOB_COUNT = 500
MAX_SUGGESTION_COUNT = 100


def _list_distinct_values(values: Iterable[str]) -> list[str]:
    """Keep the first spelling of values that differ only in letter case."""
    spellings: dict[str, str] = {}
    for value in values:
        spellings.setdefault(value.casefold(), value)
    return list(spellings.values())[:MAX_SUGGESTION_COUNT]


async def load_job_suggestions(session: AsyncSession, user: Member) -> JobSuggestions:
    result = await session.execute(
        select_visible_jobs(user)
        .with_only_columns(Job.customer, Job.pickup, Job.dropoff)
        .order_by(Job.ticket_number.desc())
        .limit(RECENT_JOB_COUNT)
    )
    jobs = result.all()
    return JobSuggestions(
        customers=_list_distinct_values(job.customer for job in jobs),
        locations=_list_distinct_values(
            location for job in jobs for location in (job.pickup, job.dropoff)
        ),
    )
