"""The Board, and the filtered job lists behind history and a driver's Jobs tab."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    any_,
    case,
    cast,
    func,
    literal,
    or_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.core.paging import PageParams, RowPage, fetch_page
from winchline.dispatch.attention import build_attention_conditions, find_permit_problems
from winchline.dispatch.job_summaries import add_computed_fields, select_job_cards
from winchline.dispatch.schemas import Board, BoardGroup, JobGroup, JobPage
from winchline.jobs.models import Job
from winchline.jobs.queries import Driver, build_job_search_conditions, select_visible_jobs
from winchline.jobs.rules import JobStatus
from winchline.permits.queries import load_permit_summaries
from winchline.permits.schemas import PermitSummary

PermitsByJobId = Mapping[UUID, Sequence[PermitSummary]]

_IS_UNFINISHED = Job.closed_at.is_(None)


@dataclass(frozen=True)
class JobFilters:
    statuses: Sequence[JobStatus]
    group: JobGroup | None
    is_finished: bool | None
    search_words: Sequence[str]


def _has_id_in(job_ids: list[UUID]) -> ColumnElement[bool]:
    # Unlike IN, one array parameter gives the same prepared statement for any number of ids.
    return Job.id == any_(literal(job_ids, ARRAY(Uuid)))


def _build_group_expression(permits: PermitsByJobId, now: datetime) -> ColumnElement[str]:
    """Return the JobGroup of an unfinished job, given the permits of every unfinished job."""
    flagged_job_ids = [
        job_id for job_id, job_permits in permits.items() if find_permit_problems(job_permits)
    ]
    needs_attention = or_(_has_id_in(flagged_job_ids), *build_attention_conditions(now).values())
    return case((needs_attention, JobGroup.NEEDS_ATTENTION.value), else_=cast(Job.status, Text))


async def _fetch_job_rows(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageParams,
    *,
    is_latest_first: bool = False,
) -> RowPage:
    sort_columns = [Job.scheduled_at, Job.ticket_number]
    return await fetch_page(
        session, statement, sort_columns=sort_columns, page=page, descending=is_latest_first
    )


def _build_job_page(rows: RowPage, user: Member, permits: PermitsByJobId) -> JobPage:
    for row in rows.items:
        add_computed_fields(row, user, permits.get(row["id"], ()))
    return JobPage.model_validate(rows)


async def list_jobs(
    session: AsyncSession, user: Member, filters: JobFilters, *, page: PageParams, now: datetime
) -> JobPage:
    conditions = build_job_search_conditions(user, filters.search_words)
    if filters.statuses:
        conditions.append(Job.status.in_(filters.statuses))
    if filters.is_finished is not None:
        conditions.append(~_IS_UNFINISHED if filters.is_finished else _IS_UNFINISHED)
    permits = None
    if filters.group is not None:
        permits = await load_permit_summaries(session, user, _IS_UNFINISHED)
        conditions += [_IS_UNFINISHED, _build_group_expression(permits, now) == filters.group.value]

    statement = select_job_cards(user, now).where(*conditions)
    is_latest_first = filters.group is None and filters.is_finished is not False
    rows = await _fetch_job_rows(session, statement, page, is_latest_first=is_latest_first)
    if permits is None:
        job_ids = [row["id"] for row in rows.items]
        permits = await load_permit_summaries(session, user, _has_id_in(job_ids))
    return _build_job_page(rows, user, permits)


async def load_board(session: AsyncSession, user: Member, *, limit: int, now: datetime) -> Board:
    permits = await load_permit_summaries(session, user, _IS_UNFINISHED)
    job_group = _build_group_expression(permits, now).label("job_group")
    count_rows = await session.execute(
        select_visible_jobs(user)
        .with_only_columns(job_group, func.count())
        .outerjoin_from(Job, Driver, Driver.id == Job.driver_id)
        .where(_IS_UNFINISHED)
        .group_by(job_group.name)
    )
    counts = dict(count_rows.all())

    unfinished_jobs = select_job_cards(user, now).where(_IS_UNFINISHED)
    groups = []
    for group in JobGroup:
        statement = unfinished_jobs.where(job_group == group.value)
        rows = await _fetch_job_rows(session, statement, PageParams(limit=limit))
        page = _build_job_page(rows, user, permits)
        groups.append(BoardGroup(group=group, count=counts.get(group, 0), **dict(page)))
    return Board(groups=groups)
