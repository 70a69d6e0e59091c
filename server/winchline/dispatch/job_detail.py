from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import Company
from winchline.accounts.queries import load_blanket_permits
from winchline.dispatch.job_summaries import (
    add_computed_fields,
    bind_card_parameters,
    select_job_cards,
)
from winchline.dispatch.schemas import JobCardFields, JobDetail
from winchline.jobs.models import Job
from winchline.jobs.queries import JobNotFoundError
from winchline.jobs.timeline import list_timeline_entries
from winchline.jobs.viewers import UnboundMember
from winchline.permits.coverage import TRIP_DATE
from winchline.permits.queries import list_job_permits
from winchline.waybills.service import list_job_waybills

_DETAIL_FIELD_NAMES = JobDetail.model_fields.keys() - JobCardFields.model_fields.keys()
_DETAIL_COLUMNS = [column for column in Job.__table__.columns if column.key in _DETAIL_FIELD_NAMES]


@cache
def _select_job(user: UnboundMember) -> Select[*tuple[Any, ...]]:
    return (
        select_job_cards(user)
        .add_columns(*_DETAIL_COLUMNS, TRIP_DATE.label("trip_date"))
        .join(Company, Company.id == Job.company_id)
        .where(Job.id == bindparam("job_id"))
    )


async def load_job_detail(
    session: AsyncSession, user: Member, job_id: UUID, now: datetime
) -> JobDetail:
    result = await session.execute(
        _select_job(UnboundMember(user.is_driver)),
        bind_card_parameters(user, now) | {"job_id": job_id},
    )
    row = result.one_or_none()
    if row is None:
        raise JobNotFoundError(job_id)

    job = row._asdict()
    add_computed_fields(job, user)
    blanket_permits = await load_blanket_permits(session, user.company_id)
    job |= {
        "permits": await list_job_permits(session, user, job_id, now),
        "timeline": await list_timeline_entries(session, job_id),
        "waybills": await list_job_waybills(session, job_id),
        "blanket_permits": list(blanket_permits.values()),
    }
    return JobDetail.model_validate(job)
