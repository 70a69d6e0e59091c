"""The Board, and the filtered job lists behind history and a driver's Jobs tab."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    Text,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal,
    or_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.core.paging import PagedQuery, PageParams, RowPage
from winchline.dispatch.attention import ATTENTION_CONDITIONS, find_permit_problems
from winchline.dispatch.job_summaries import (
    add_computed_fields,
    bind_card_parameters,
    select_job_cards,
)
from winchline.dispatch.schemas import Board, BoardGroup, JobGroup, JobPage
from winchline.jobs.models import Job
from winchline.jobs.queries import Driver, build_job_search_conditions, select_visible_jobs
from winchline.jobs.rules import JobStatus
from winchline.jobs.viewers import UnboundMember
from winchline.permits.queries import load_permit_summaries
from winchline.permits.schemas import PermitSummary

PermitsByJobId = Mapping[UUID, Sequence[PermitSummary]]

_IS_UNFINISHED = Job.closed_at.is_(None)
_NEEDS_ATTENTION = or_(
    Job.id == any_(bindparam("job_ids_with_permit_problems")), *ATTENTION_CONDITIONS.values()
)
_JOB_GROUP = case(
    (_NEEDS_ATTENTION, JobGroup.NEEDS_ATTENTION.value), else_=cast(Job.status, Text)
).label("job_group")


@dataclass(frozen=True)
class JobFilters:
    statuses: frozenset[JobStatus] = frozenset()
    group: JobGroup | None = None
    is_finished: bool | None = None
    search_words: tuple[str, ...] = ()


@lru_cache(maxsize=128)
def _build_list_query(user: UnboundMember, filters: JobFilters) -> PagedQuery:
    conditions = build_job_search_conditions(user, filters.search_words)
    if filters.statuses:
        conditions.append(Job.status.in_(filters.statuses))
    if filters.is_finished is not None:
        conditions.append(~_IS_UNFINISHED if filters.is_finished else _IS_UNFINISHED)
    if filters.group is not None:
        conditions += [_IS_UNFINISHED, literal(filters.group.value) == _JOB_GROUP]
    return PagedQuery(
        select_job_cards(user).where(*conditions),
        [Job.scheduled_at, Job.ticket_number],
        descending=filters.group is None and filters.is_finished is not False,
    )


def _bind_group_parameters(
    user: Member, now: datetime, permits: PermitsByJobId
) -> dict[str, object]:
    """`permits` holds those of every unfinished job."""
    job_ids = [job_id for job_id in permits if find_permit_problems(permits[job_id])]
    return bind_card_parameters(user, now) | {"job_ids_with_permit_problems": job_ids}


def _build_job_page(rows: RowPage, user: Member, permits: PermitsByJobId) -> JobPage:
    for row in rows.items:
        add_computed_fields(row, user, permits.get(row["id"], ()))
    return JobPage.model_validate(rows)


async def list_jobs(
    session: AsyncSession, user: Member, filters: JobFilters, *, page: PageParams, now: datetime
) -> JobPage:
    query = _build_list_query(UnboundMember(user.is_driver), filters)
    if filters.group is None:
        rows = await query.fetch_page(session, page, **bind_card_parameters(user, now))
        permits = await load_permit_summaries(session, user, [row["id"] for row in rows.items])
    else:
        permits = await load_permit_summaries(session, user)
        rows = await query.fetch_page(session, page, **_bind_group_parameters(user, now, permits))
    return _build_job_page(rows, user, permits)


async def load_board(session: AsyncSession, user: Member, *, limit: int, now: datetime) -> Board:
    permits = await load_permit_summaries(session, user)
    parameters = _bind_group_parameters(user, now, permits)
    count_rows = await session.execute(
        select_visible_jobs(user)
        .with_only_columns(_JOB_GROUP, func.count())
        .outerjoin_from(Job, Driver, Driver.id == Job.driver_id)
        .where(_IS_UNFINISHED)
        .group_by(_JOB_GROUP.name),
        parameters,
    )
    counts = dict(count_rows.all())

    groups = []
    for group in JobGroup:
        query = _build_list_query(UnboundMember(user.is_driver), JobFilters(group=group))
        rows = await query.fetch_page(session, PageParams(limit=limit), **parameters)
        page = _build_job_page(rows, user, permits)
        groups.append(BoardGroup(group=group, count=counts.get(group, 0), **dict(page)))
    return Board(groups=groups)
