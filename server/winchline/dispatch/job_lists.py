"""The job lists behind history, a driver's Jobs tab and the later pages of a Board group."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache

from sqlalchemy import ColumnElement, literal
from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.core.paging import PagedQuery, PageParams
from winchline.dispatch.board import JOB_GROUP
from winchline.dispatch.job_summaries import (
    SORT_COLUMNS,
    add_computed_fields,
    bind_card_parameters,
    select_job_cards,
)
from winchline.dispatch.schemas import JobGroup, JobPage
from winchline.jobs.models import Job
from winchline.jobs.queries import build_job_search_conditions
from winchline.jobs.rules import JobStatus
from winchline.jobs.viewers import UnboundMember

_IS_UNFINISHED = Job.closed_at.is_(None)


@dataclass(frozen=True)
class JobFilters:
    statuses: frozenset[JobStatus]
    group: JobGroup | None
    is_finished: bool | None


@lru_cache(maxsize=64)
def _build_list_query(user: UnboundMember, filters: JobFilters) -> PagedQuery:
    conditions: list[ColumnElement[bool]] = []
    if filters.statuses:
        conditions.append(Job.status.in_(filters.statuses))
    if filters.is_finished is not None:
        conditions.append(~_IS_UNFINISHED if filters.is_finished else _IS_UNFINISHED)
    if filters.group is not None:
        conditions += [_IS_UNFINISHED, literal(filters.group.value) == JOB_GROUP]
    return PagedQuery(
        select_job_cards(user).where(*conditions),
        SORT_COLUMNS,
        descending=filters.group is None and filters.is_finished is not False,
    )


async def list_jobs(
    session: AsyncSession,
    user: Member,
    filters: JobFilters,
    search_words: Sequence[str],
    *,
    page: PageParams,
    now: datetime,
) -> JobPage:
    query = _build_list_query(UnboundMember(user.is_driver), filters)
    if search_words:
        query = query.add_conditions(await build_job_search_conditions(session, user, search_words))
    # The rows hold no entities, so the connection spares them the ORM's processing.
    connection = await session.connection()
    rows = await query.fetch_page(connection, page, **bind_card_parameters(user, now))
    for row in rows.items:
        add_computed_fields(row, user)
    return JobPage.model_validate(rows)
